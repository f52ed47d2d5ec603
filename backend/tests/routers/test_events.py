import asyncio
from collections import Counter

import pytest

from tests.api_requests import get_json, list_item_ids
from tests.community_factories import MADRID_ID, build_event, create_event, put_rsvp
from tests.factories import create_accounts
from tests.venue_factories import BERLIN_ID


@pytest.fixture
async def event(fixed_clock, client, member):
    return await create_event(client, member)


async def fetch_event(client, account, event):
    return await get_json(client, account, f"/events/{event['id']}")


async def test_fifty_simultaneous_rsvps_stay_within_a_capacity_of_two(
    concurrent_client, session_factory, settings
):
    async with session_factory() as session:
        organiser, *guests = await create_accounts(session, settings, 51)
    event = await create_event(concurrent_client, organiser, capacity=2)

    responses = await asyncio.gather(*(put_rsvp(concurrent_client, guest, event) for guest in guests))

    results = Counter((response.status_code, response.json().get("code")) for response in responses)
    assert results == {(200, None): 2, (409, "event_full"): 48}
    assert (await fetch_event(concurrent_client, organiser, event))["attendeeCount"] == 2


async def test_repeated_rsvp_counts_once(client, other_member, event):
    await put_rsvp(client, other_member, event)

    assert (await put_rsvp(client, other_member, event)).json()["attendeeCount"] == 1


@pytest.mark.parametrize("path_template", ["/events/{}/rsvp", "/me"])
async def test_deletion_corrects_the_attendee_count(client, member, other_member, event, path_template):
    await put_rsvp(client, other_member, event)

    await client.delete(path_template.format(event["id"]), headers=other_member.headers)

    assert (await fetch_event(client, member, event))["attendeeCount"] == 0


async def test_past_event_rejects_rsvps(client, other_member, event, fixed_clock):
    fixed_clock.advance_time(days=7)

    assert (await put_rsvp(client, other_member, event)).json()["code"] == "event_closed"


async def test_cancelled_event_rejects_rsvps(client, member, other_member, event):
    await client.post(f"/events/{event['id']}/cancel", headers=member.headers)

    assert (await put_rsvp(client, other_member, event)).json()["code"] == "event_closed"


async def test_cancelled_event_stays_listed_only_for_its_attendees(client, other_member, moderator, event):
    await put_rsvp(client, other_member, event)

    await client.post(f"/events/{event['id']}/cancel", headers=moderator.headers)

    assert await list_item_ids(client, other_member, "/events") == []
    assert await list_item_ids(client, other_member, "/events", isMine=True) == [event["id"]]


async def test_account_deletion_cancels_upcoming_events(client, member, other_member, event):
    await client.delete("/me", headers=member.headers)

    event = await fetch_event(client, other_member, event)
    assert (event["state"], event["organiser"], event["place"]) == ("cancelled", None, "")


async def test_list_events_filters_by_city(client, member, event):
    await create_event(client, member, cityId=MADRID_ID)

    assert await list_item_ids(client, member, "/events", cityId=BERLIN_ID) == [event["id"]]


@pytest.mark.usefixtures("fixed_clock")
@pytest.mark.parametrize(
    ("starts_at", "expected_utc", "expected_local"),
    [
        ("2027-03-27T19:00", "2027-03-27T18:00:00Z", "2027-03-27T19:00"),
        ("2027-03-28T19:00", "2027-03-28T17:00:00Z", "2027-03-28T19:00"),
        ("2027-03-28T19:00-04:00", "2027-03-28T23:00:00Z", "2027-03-29T01:00"),
    ],
)
async def test_start_time_is_in_the_time_zone_of_the_city(
    client, member, starts_at, expected_utc, expected_local
):
    event = await create_event(client, member, cityId=BERLIN_ID, startsAt=starts_at)

    assert (event["startsAt"], event["localStartsAt"]) == (expected_utc, expected_local)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("capacity", 1),
        ("capacity", 501),
        ("startsAt", "0001-01-01T00:00"),
        ("startsAt", "9999-12-31T23:59-12:00"),
    ],
)
async def test_create_event_names_the_invalid_field(client, member, field, value):
    response = await client.post("/events", json=build_event(**{field: value}), headers=member.headers)

    assert list(response.json()["fields"]) == [field]


async def test_update_event_renames_its_channel(client, member, event):
    await client.put(f"/events/{event['id']}", json=build_event(title="Potluck"), headers=member.headers)

    assert (await get_json(client, member, f"/channels/{event['chatChannelId']}"))["name"] == "Potluck"


async def test_update_event_rejects_a_capacity_below_the_attendee_count(client, session, settings, member):
    event = await create_event(client, member, capacity=3)
    for guest in await create_accounts(session, settings, 3):
        await put_rsvp(client, guest, event)

    response = await client.put(
        f"/events/{event['id']}", json=build_event(capacity=2), headers=member.headers
    )

    assert response.json()["code"] == "capacity_too_small"


async def test_attendees_are_listed_only_to_participants(client, member, other_member, subscriber, event):
    await put_rsvp(client, other_member, event)

    assert len((await fetch_event(client, member, event))["attendees"]) == 1
    assert (await fetch_event(client, subscriber, event))["attendees"] == []


async def test_deleting_the_organiser_erases_the_title_and_the_channel_name(
    client, member, other_member, event
):
    await put_rsvp(client, other_member, event)

    await client.delete("/me", headers=member.headers)

    assert (await fetch_event(client, other_member, event))["title"] == ""
    assert (await get_json(client, other_member, f"/channels/{event['chatChannelId']}"))["name"] == ""
