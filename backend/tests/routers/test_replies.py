from uuid import uuid4

import pytest

from tests.api_requests import get_json, list_item_ids, post_json
from tests.community_factories import create_reply, create_thread, set_post_hidden


@pytest.fixture
async def thread_id(client, member):
    return await create_thread(client, member)


async def test_list_replies_is_oldest_first(client, member, thread_id):
    reply_ids = [await create_reply(client, member, thread_id) for _ in range(3)]

    assert await list_item_ids(client, member, f"/threads/{thread_id}/replies") == reply_ids


async def test_list_my_replies_leaves_out_other_members(client, member, other_member, thread_id):
    await create_reply(client, other_member, thread_id)
    reply_id = await create_reply(client, member, thread_id)

    assert await list_item_ids(client, member, "/me/replies") == [reply_id]


async def test_resent_reply_is_stored_once(client, member, thread_id):
    body = {"id": str(uuid4()), "body": "Use cornflour."}

    for _ in range(2):
        await post_json(client, member, f"/threads/{thread_id}/replies", body)

    assert await list_item_ids(client, member, f"/threads/{thread_id}/replies") == [body["id"]]


async def test_update_reply_marks_it_as_edited(client, member, thread_id):
    reply_id = await create_reply(client, member, thread_id)

    reply = (await client.put(f"/replies/{reply_id}", json={"body": "New"}, headers=member.headers)).json()

    assert reply["body"] == "New"
    assert reply["editedAt"] is not None


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_only_the_author_can_change_a_reply(client, member, other_member, thread_id, method):
    reply_id = await create_reply(client, other_member, thread_id)

    response = await client.request(
        method, f"/replies/{reply_id}", json={"body": "x"}, headers=member.headers
    )

    assert response.status_code == 404


@pytest.mark.parametrize("path_template", ["/replies/{}", "/me"])
async def test_deletion_corrects_the_reply_count(client, member, other_member, thread_id, path_template):
    await create_reply(client, member, thread_id)
    reply_id = await create_reply(client, other_member, thread_id)

    await client.delete(path_template.format(reply_id), headers=other_member.headers)

    assert (await get_json(client, member, f"/threads/{thread_id}"))["replyCount"] == 1


async def test_hidden_reply_is_absent_from_the_list_and_count(
    client, member, other_member, moderator, thread_id
):
    await set_post_hidden(
        client, moderator, "reply", await create_reply(client, other_member, thread_id), True
    )

    assert await list_item_ids(client, member, f"/threads/{thread_id}/replies") == []
    assert (await get_json(client, member, f"/threads/{thread_id}"))["replyCount"] == 0


async def test_hidden_thread_takes_no_replies(client, member, moderator, thread_id):
    await set_post_hidden(client, moderator, "thread", thread_id, True)

    response = await client.post(f"/threads/{thread_id}/replies", json={"body": "x"}, headers=member.headers)

    assert response.json()["code"] == "thread_closed"
