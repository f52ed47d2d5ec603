import pytest

from tests.api_requests import get_json, list_item_ids
from tests.community_factories import create_event, create_reply, create_thread


@pytest.fixture(autouse=True)
async def block_other_member(client, member, other_member):
    await client.put(f"/me/blocks/{other_member.user.id}", headers=member.headers)


async def test_list_blocked_members_names_them(client, member):
    assert [blocked["displayName"] for blocked in await get_json(client, member, "/me/blocks")] == ["Ben"]


async def test_block_removes_their_threads_replies_and_events(client, member, other_member):
    own_thread_id = await create_thread(client, member)
    await create_reply(client, other_member, own_thread_id)
    await create_thread(client, other_member)
    await create_event(client, other_member)

    assert await list_item_ids(client, member, "/threads") == [own_thread_id]
    assert await list_item_ids(client, member, f"/threads/{own_thread_id}/replies") == []
    assert await list_item_ids(client, member, "/events") == []


async def test_block_changes_nothing_for_the_blocked_member(client, member, other_member):
    thread_id = await create_thread(client, member)

    assert await list_item_ids(client, other_member, "/threads") == [thread_id]


async def test_unblock_shows_their_posts_again(client, member, other_member):
    thread_id = await create_thread(client, other_member)

    await client.delete(f"/me/blocks/{other_member.user.id}", headers=member.headers)

    assert await list_item_ids(client, member, "/threads") == [thread_id]


async def test_member_cannot_block_themselves(client, member):
    assert (await client.put(f"/me/blocks/{member.user.id}", headers=member.headers)).status_code == 422
