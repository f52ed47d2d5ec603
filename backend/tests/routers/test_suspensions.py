import pytest
from sqlmodel import select

from app.models.audit import AuditEntry
from tests.api_requests import get_json, list_item_ids
from tests.community_factories import THREAD, build_event, suspend_account
from tests.recipe_requests import post_recipe


@pytest.fixture(autouse=True)
async def suspend_member(fixed_clock, client, member, moderator):
    await suspend_account(client, moderator, member)


async def test_suspended_member_cannot_post_or_organise(client, member):
    for path, body in (("/threads", THREAD), ("/events", build_event())):
        response = await client.post(path, json=body, headers=member.headers)

        assert response.json()["code"] == "posting_suspended"


async def test_suspended_member_reads_the_reason_and_end(client, member):
    suspension = (await get_json(client, member, "/me/suspension"))["suspension"]

    assert suspension == {"reason": "Advertising", "endsAt": "2027-01-09T12:00:00Z"}


async def test_suspension_expires(client, member, fixed_clock):
    fixed_clock.advance_time(days=1)

    assert (await client.post("/threads", json=THREAD, headers=member.headers)).status_code == 201


async def test_moderator_lifts_a_listed_suspension(client, member, moderator):
    [member_id] = await list_item_ids(client, moderator, "/moderation/suspensions")

    await client.delete(f"/moderation/suspensions/{member_id}", headers=moderator.headers)

    assert await get_json(client, member, "/me/suspension") == {"suspension": None}


async def test_suspension_is_in_the_audit_log(session, member):
    entry = (await session.exec(select(AuditEntry).filter_by(target_user_id=member.user.id))).one()

    assert (entry.action, entry.reason) == ("suspend", "Advertising")


async def test_suspended_member_cannot_submit_a_recipe(client, member):
    assert (await post_recipe(client, member)).json()["code"] == "posting_suspended"


async def test_suspended_member_saves_a_recipe_draft(client, member):
    assert (await post_recipe(client, member, isDraft=True)).json()["status"] == "draft"
