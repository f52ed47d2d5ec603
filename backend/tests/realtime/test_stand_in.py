from uuid import uuid4

import pytest

from dev import chat_stand_in
from tests.chat_clients import connect_chat_client, serve_app


@pytest.fixture
async def stand_in_url():
    async with serve_app(chat_stand_in.app) as url:
        yield url


@pytest.fixture
async def chat(stand_in_url):
    async with connect_chat_client(stand_in_url, "Ana", str(uuid4())) as chat:
        yield chat


async def test_stand_in_refuses_a_send_from_a_non_member(chat):
    assert (await chat.send_message())["error"]["code"] == "not_channel_member"


async def test_stand_in_pages_its_history(chat):
    await chat.send_request("join")
    messages = [(await chat.send_message(text))["data"] for text in "abc"]

    assert await chat.list_history_texts(before=messages[-1]["id"]) == ["b", "a"]


async def test_stand_in_hides_a_message_after_three_reports(stand_in_url, chat):
    await chat.send_request("join")
    message_id = (await chat.send_message())["data"]["id"]

    for name in ("Ben", "Cleo", "Dev"):
        async with connect_chat_client(stand_in_url, name, chat.channel_id) as reporter:
            await reporter.send_request("report", targetType="message", targetId=message_id, reason="spam")

    assert (await chat.receive_event("message_removed"))["id"] == message_id
