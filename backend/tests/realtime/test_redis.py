"""Two API processes that share a real Redis. This needs `redis-server` on the PATH."""

import asyncio
import subprocess

import pytest
from redis.asyncio import Redis

from dev.api_process import HOST, find_free_port, run_api_process

SUBSCRIPTION_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.1


@pytest.fixture(scope="module")
def redis_url(tmp_path_factory):
    port = find_free_port()
    command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
    with subprocess.Popen(command, cwd=tmp_path_factory.mktemp("redis")) as process:
        yield f"redis://{HOST}:{port}"
        process.terminate()


@pytest.fixture(scope="module")
def api_urls(settings, session_factory, redis_url):
    redis_settings = settings.model_copy(update={"redis_url": redis_url})
    with run_api_process(redis_settings) as first_api, run_api_process(redis_settings) as second_api:
        yield first_api.url, second_api.url


@pytest.fixture
async def chats(open_chat, member, other_member, api_urls, redis_url):
    """One client on each process. A process subscribes to Redis after its first client connects."""
    chats = await open_chat(member, url=api_urls[0]), await open_chat(other_member, url=api_urls[1])
    async with Redis.from_url(redis_url) as redis, asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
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
