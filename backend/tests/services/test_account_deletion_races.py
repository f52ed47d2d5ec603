"""Deletes an account while another transaction of its member is still open."""

import asyncio

import pytest
from sqlalchemy import text

from app.schemas.forum import ThreadCreate
from app.services.community import event_service, thread_service
from tests.api_requests import get_json
from tests.community_factories import THREAD, create_event

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.01
IS_BLOCKING_ANOTHER_TRANSACTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


@pytest.fixture
async def session(concurrent_client, session_factory):
    async with session_factory() as session:
        yield session


async def commit_during_deletion(session, client, account):
    await session.flush()
    deletion = asyncio.create_task(client.delete("/me", headers=account.headers))
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await session.scalar(IS_BLOCKING_ANOTHER_TRANSACTION):  # noqa: ASYNC110 (polls PostgreSQL)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
    await session.commit()
    (await deletion).raise_for_status()


async def test_simultaneous_thread_is_erased(concurrent_client, session, member, other_member):
    thread = await thread_service.create_thread(session, member.user, ThreadCreate(**THREAD))

    await commit_during_deletion(session, concurrent_client, member)

    assert (await get_json(concurrent_client, other_member, f"/threads/{thread.id}"))["body"] == ""


async def test_simultaneous_rsvp_is_not_counted(concurrent_client, session, member, other_member):
    event = await create_event(concurrent_client, other_member)
    await event_service.create_rsvp(session, member.user, event["id"])

    await commit_during_deletion(session, concurrent_client, member)

    assert (await get_json(concurrent_client, other_member, f"/events/{event['id']}"))["attendeeCount"] == 0
