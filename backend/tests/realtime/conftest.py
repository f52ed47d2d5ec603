"""Sockets use their own database connections, so these tests commit instead of rolling back."""

from contextlib import AsyncExitStack

import pytest

from app.models.chat import Channel, ChannelKind
from tests.chat_clients import connect_chat_client, serve_app


@pytest.fixture
def client(concurrent_client):
    return concurrent_client


@pytest.fixture
async def session(client, session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
async def server_url(app, client):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def channel_id(session):
    channel = Channel(kind=ChannelKind.TOPIC, name="Test")
    session.add(channel)
    await session.commit()
    yield str(channel.id)
    await session.delete(channel)
    await session.commit()


@pytest.fixture
async def open_chat(server_url, channel_id):
    async with AsyncExitStack() as exit_stack:

        async def open_chat(account, *, url=server_url, channel_id=channel_id, should_join=True):
            chat = await exit_stack.enter_async_context(connect_chat_client(url, account.token, channel_id))
            if should_join:
                assert (await chat.send_request("join"))["ok"]
            return chat

        yield open_chat


@pytest.fixture
async def sender(open_chat, member):
    return await open_chat(member)


@pytest.fixture
async def receiver(open_chat, other_member):
    return await open_chat(other_member)
