import pytest
from sqlmodel import select

from app.models.audit import AuditEntry
from tests.venue_factories import (
    TAIPEI,
    build_venue,
    get_berlin_venue_count,
    get_venue,
    list_venue_names,
)


@pytest.fixture
async def venue_id(client, moderator):
    return (await client.post("/venues", json=build_venue(), headers=moderator.headers)).json()["id"]


@pytest.fixture
async def suggestion_id(client, member, moderator):
    await client.post("/venue-suggestions", json={"draft": build_venue()}, headers=member.headers)
    return (await list_suggestions(client, moderator))[0]["id"]


async def list_suggestions(client, moderator):
    return (await client.get("/venue-suggestions", headers=moderator.headers)).json()["items"]


def set_closed(client, moderator, venue_id, is_closed):
    return client.put(f"/venues/{venue_id}/closure", json={"isClosed": is_closed}, headers=moderator.headers)


def report_closure(client, account, venue_id, note=""):
    return client.put(f"/venues/{venue_id}/closure-report", json={"note": note}, headers=account.headers)


def approve_suggestion(client, moderator, suggestion_id, **fields):
    path = f"/venue-suggestions/{suggestion_id}/approval"
    return client.post(path, json=build_venue(**fields), headers=moderator.headers)


@pytest.mark.parametrize(
    "fields", [{"name": " "}, {"website": "javascript:alert(1)"}, {"hours": "ask Bob"}, {"lat": 91}]
)
async def test_create_venue_rejects_invalid_field(client, moderator, fields):
    response = await client.post("/venues", json=build_venue(**fields), headers=moderator.headers)

    assert response.json()["fields"].keys() == fields.keys()


async def test_create_venue_increments_city_count(client, member, venue_id):
    assert await get_berlin_venue_count(client, member) == 1


async def test_update_venue_reassigns_city(client, moderator, venue_id):
    await client.put(f"/venues/{venue_id}", json=build_venue(**TAIPEI), headers=moderator.headers)

    city = (await get_venue(client, moderator, venue_id))["city"]

    assert (city["name"], city["venueCount"]) == ("Taipei", 1)
    assert await get_berlin_venue_count(client, moderator) == 0


async def test_closed_venue_moves_to_closed_list(client, moderator, venue_id):
    await set_closed(client, moderator, venue_id, True)

    closed_venues = (await client.get("/venues/closed", headers=moderator.headers)).json()["items"]

    assert [venue["id"] for venue in closed_venues] == [venue_id]
    assert await list_venue_names(client, moderator) == []


async def test_reopened_venue_is_listed(client, moderator, venue_id):
    await set_closed(client, moderator, venue_id, True)
    await set_closed(client, moderator, venue_id, False)

    assert await list_venue_names(client, moderator) == ["Turnip House"]


async def test_venue_changes_are_audited(client, session, moderator, venue_id):
    await client.put(f"/venues/{venue_id}", json=build_venue(name="Swede"), headers=moderator.headers)
    await set_closed(client, moderator, venue_id, True)

    statement = select(AuditEntry.action).where(AuditEntry.target_id == venue_id).order_by(AuditEntry.id)

    assert (await session.exec(statement)).all() == ["create", "edit", "close"]


async def test_pending_suggestion_is_not_listed(client, member, suggestion_id):
    assert await list_venue_names(client, member) == []


async def test_approve_suggestion_adds_corrected_venue(client, moderator, suggestion_id):
    await approve_suggestion(client, moderator, suggestion_id, name="Corrected")

    assert await list_venue_names(client, moderator) == ["Corrected"]


async def test_approve_suggestion_rejects_second_approval(client, moderator, suggestion_id):
    await approve_suggestion(client, moderator, suggestion_id)

    response = await approve_suggestion(client, moderator, suggestion_id)

    assert response.json()["code"] == "venue_suggestion_not_found"


async def test_dismiss_suggestion_empties_queue(client, moderator, suggestion_id):
    await client.delete(f"/venue-suggestions/{suggestion_id}", headers=moderator.headers)

    assert await list_suggestions(client, moderator) == []


async def test_repeated_closure_report_replaces_note(client, member, moderator, venue_id):
    await report_closure(client, member, venue_id, "First")
    await report_closure(client, member, venue_id, "Second")

    assert [suggestion["note"] for suggestion in await list_suggestions(client, moderator)] == ["Second"]


async def test_closing_venue_removes_its_reports(client, member, other_member, moderator, venue_id):
    await report_closure(client, member, venue_id)
    await report_closure(client, other_member, venue_id)

    await set_closed(client, moderator, venue_id, True)

    assert await list_suggestions(client, moderator) == []
