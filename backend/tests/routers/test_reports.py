import asyncio
from dataclasses import replace

import pytest
from sqlmodel import select

from app.models.audit import AuditEntry
from app.models.safety import Report
from app.services.community import report_service
from tests.api_requests import get_json, list_item_ids
from tests.community_factories import (
    THREAD,
    create_reply,
    create_reports,
    create_thread,
    post_report,
    set_post_hidden,
)
from tests.factories import create_accounts
from tests.recipe_requests import upload_picture
from tests.venue_factories import create_venue, save_review


@pytest.fixture
async def thread_id(client, member):
    return await create_thread(client, member)


@pytest.fixture
async def reporters(session, settings):
    return await create_accounts(session, settings, 3)


@pytest.mark.parametrize(("reporter_count", "expected_status"), [(2, 200), (3, 404)])
async def test_three_distinct_reporters_hide_a_thread(
    client, other_member, reporters, thread_id, reporter_count, expected_status
):
    await create_reports(client, reporters[:reporter_count], "thread", thread_id)

    assert (
        await client.get(f"/threads/{thread_id}", headers=other_member.headers)
    ).status_code == expected_status


async def test_one_member_reporting_three_times_hides_nothing(client, other_member, thread_id):
    await create_reports(client, [other_member] * 3, "thread", thread_id)

    assert await list_item_ids(client, other_member, "/threads") == [thread_id]


async def test_simultaneous_reports_hide_a_thread(concurrent_client, session_factory, settings):
    async with session_factory() as session:
        author, *reporters = await create_accounts(session, settings, 4)
    thread_id = await create_thread(concurrent_client, author)

    await asyncio.gather(
        *(post_report(concurrent_client, reporter, "thread", thread_id) for reporter in reporters)
    )

    assert (await get_json(concurrent_client, author, f"/threads/{thread_id}"))["hidden"] is True


async def test_hidden_thread_is_absent_from_every_route(client, member, other_member, reporters):
    image_url = await upload_picture(client, member)
    thread_id = await create_thread(client, member, imageUrl=image_url)

    await create_reports(client, reporters, "thread", thread_id)

    assert await list_item_ids(client, other_member, "/threads") == []
    assert await list_item_ids(client, other_member, "/threads", q="tofu") == []
    assert (await post_report(client, other_member, "thread", thread_id)).status_code == 404
    for path in (f"/threads/{thread_id}/replies", image_url):
        assert (await client.get(path, headers=other_member.headers)).status_code == 404


async def test_image_added_to_a_hidden_thread_is_hidden(client, member, other_member, moderator, thread_id):
    await set_post_hidden(client, moderator, "thread", thread_id, True)
    body = {**THREAD, "imageUrl": await upload_picture(client, member)}

    (await client.put(f"/threads/{thread_id}", json=body, headers=member.headers)).raise_for_status()

    assert (await client.get(body["imageUrl"], headers=other_member.headers)).status_code == 404


@pytest.mark.parametrize("path_template", ["/threads/{}", "/me"])
async def test_deletion_removes_the_reports_of_a_thread_and_its_replies(
    client, session, member, other_member, thread_id, path_template
):
    await create_reports(client, [other_member], "thread", thread_id)
    await create_reports(client, [other_member], "reply", await create_reply(client, member, thread_id))

    await client.delete(path_template.format(thread_id), headers=member.headers)

    assert await session.scalar(select(Report).filter_by(reporter_id=other_member.user.id)) is None


async def test_hidden_thread_is_marked_for_its_author_and_moderators(
    client, member, moderator, reporters, thread_id
):
    await create_reports(client, reporters, "thread", thread_id)

    for viewer in (member, moderator):
        assert [thread["hidden"] for thread in (await get_json(client, viewer, "/threads"))["items"]] == [
            True
        ]


async def test_the_same_members_cannot_hide_a_restored_thread(
    client, other_member, moderator, reporters, thread_id
):
    await create_reports(client, reporters, "thread", thread_id)
    await set_post_hidden(client, moderator, "thread", thread_id, False)

    await create_reports(client, [*reporters, other_member], "thread", thread_id)

    assert await list_item_ids(client, other_member, "/threads") == [thread_id]


async def test_case_of_a_review_names_its_venue(client, session, member, other_member, moderator):
    review = (await save_review(client, member, await create_venue(session, name="Green"))).json()
    await post_report(client, other_member, "review", review["id"])

    [case] = (await get_json(client, moderator, "/moderation/cases"))["items"]

    assert (case["parentTitle"], case["target"]["text"]) == ("Green", review["text"])


async def test_member_cannot_report_their_own_post(client, member, thread_id):
    assert (await post_report(client, member, "thread", thread_id)).status_code == 422


async def test_reporting_is_rate_limited(client, member, other_member, thread_id, monkeypatch):
    monkeypatch.setattr(report_service, "REPORT_LIMIT", replace(report_service.REPORT_LIMIT, max_attempts=1))
    await post_report(client, other_member, "thread", thread_id)

    response = await post_report(client, other_member, "thread", await create_thread(client, member))

    assert response.status_code == 429


async def test_case_shows_the_item_its_context_and_the_reasons(
    client, member, other_member, moderator, thread_id
):
    await create_reply(client, member, thread_id, "Anyone?")
    await post_report(
        client, member, "reply", await create_reply(client, other_member, thread_id, "Buy my pans")
    )

    [case_id] = await list_item_ids(client, moderator, "/moderation/cases")
    case = await get_json(client, moderator, f"/moderation/cases/{case_id}")

    assert (case["parentTitle"], case["target"]["text"]) == (THREAD["title"], "Buy my pans")
    assert [post["text"] for post in case["context"]] == [THREAD["body"], "Anyone?"]
    assert [report["reason"] for report in case["reports"]] == ["spam"]


@pytest.mark.parametrize("hidden", [True, False])
async def test_decision_resolves_the_case(client, other_member, moderator, thread_id, hidden):
    await post_report(client, other_member, "thread", thread_id)
    [case_id] = await list_item_ids(client, moderator, "/moderation/cases")

    await set_post_hidden(client, moderator, "thread", thread_id, hidden)

    assert await list_item_ids(client, moderator, "/moderation/cases", state="resolved") == [case_id]


@pytest.mark.parametrize(("hidden", "expected_action"), [(True, "hide"), (False, "restore")])
async def test_decision_is_in_the_audit_log(client, session, moderator, thread_id, hidden, expected_action):
    await set_post_hidden(client, moderator, "thread", thread_id, hidden)

    entry = (await session.exec(select(AuditEntry).filter_by(target_id=thread_id))).one()
    assert (entry.moderator_id, entry.action) == (moderator.user.id, expected_action)


async def test_open_case_count_leaves_out_deleted_posts(client, member, other_member, moderator, thread_id):
    for target_id in (thread_id, await create_thread(client, member)):
        await post_report(client, other_member, "thread", target_id)

    await client.delete(f"/threads/{thread_id}", headers=member.headers)

    assert await get_json(client, moderator, "/moderation/open-case-count") == 1
