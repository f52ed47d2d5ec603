"""Responses identify their member and target by id, whether or not the app reads those fields."""

from tests.community_factories import THREAD, create_event, create_reply, create_thread, post_report
from tests.venue_factories import create_venue, save_review


async def test_thread_has_author_id(client, member):
    response = await client.post("/threads", json=THREAD, headers=member.headers)

    assert response.json()["authorId"] == str(member.user.id)


async def test_listed_reply_has_author_id(client, member, other_member):
    thread_id = await create_thread(client, member)
    await create_reply(client, other_member, thread_id)

    response = await client.get(f"/threads/{thread_id}/replies", headers=member.headers)

    assert response.json()["items"][0]["authorId"] == str(other_member.user.id)


async def test_event_has_organiser_id(client, member):
    assert (await create_event(client, member))["organiserId"] == str(member.user.id)


async def test_review_has_user_id(client, session, member):
    response = await save_review(client, member, await create_venue(session))

    assert response.json()["userId"] == str(member.user.id)


async def test_own_report_has_target_and_reporter_id(client, member, other_member):
    thread_id = await create_thread(client, other_member)

    report = (await post_report(client, member, "thread", thread_id)).json()

    expected = {"targetType": "thread", "targetId": thread_id, "reporterId": str(member.user.id)}
    assert expected.items() <= report.items()
