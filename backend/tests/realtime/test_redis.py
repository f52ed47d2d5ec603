"""Two API processes that share a real Redis. This needs `redis-server` on the PATH."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import ExitStack

import httpx
import pytest
from redis.asyncio import Redis

from app.settings import BACKEND_DIRECTORY

START_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture(scope="module")
def start_process():
    with ExitStack() as exit_stack:

        def start_process(command, **options):
            process = exit_stack.enter_context(subprocess.Popen(command, **options))
            exit_stack.callback(process.kill)

        yield start_process


@pytest.fixture(scope="module")
def redis_url(start_process, tmp_path_factory):
    port = find_free_port()
    start_process(
        ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""],
        cwd=tmp_path_factory.mktemp("redis"),
    )
    return f"redis://127.0.0.1:{port}"


@pytest.fixture(scope="module")
def api_urls(start_process, settings, session_factory, redis_url):
    environment = {**os.environ, "DATABASE_URL": settings.database_url, "REDIS_URL": redis_url}
    urls = []
    for _ in range(2):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            command = [sys.executable, "-m", "uvicorn", "dev.main:app", "--fd", str(listener.fileno())]
            start_process(command, cwd=BACKEND_DIRECTORY, env=environment, pass_fds=[listener.fileno()])
            urls.append(f"http://127.0.0.1:{listener.getsockname()[1]}")
    for url in urls:
        httpx.get(f"{url}/health", timeout=START_TIMEOUT_SECONDS, trust_env=False).raise_for_status()
    return urls


@pytest.fixture
async def chats(open_chat, member, other_member, api_urls, redis_url):
    """One client on each process. A process subscribes to Redis after its first client connects."""
    chats = await open_chat(member, url=api_urls[0]), await open_chat(other_member, url=api_urls[1])
    async with Redis.from_url(redis_url) as redis, asyncio.timeout(START_TIMEOUT_SECONDS):
        while True:
            [(_, subscriber_count)] = await redis.pubsub_numsub("socketio")
            if subscriber_count >= len(api_urls):
                return chats
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def test_message_reaches_a_client_of_another_process(chats):
    sender, receiver = chats

    await sender.send_message("Across")

    assert (await receiver.receive_event("message"))["text"] == "Across"


async def test_ended_membership_stops_delivery_in_another_process(client, other_member, chats, channel_id):
    sender, receiver = chats
    await client.delete(f"/channels/{channel_id}/membership", headers=other_member.headers)

    await sender.send_message()

    await receiver.receive_event("access_ended")
    assert receiver.events["message"].empty()
