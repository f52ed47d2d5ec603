import asyncio
from uuid import uuid4

import pytest

from tests.account_requests import put_profile
from tests.api_requests import get_invalid_fields, get_json

PATH = "/me/weight-entries"

pytestmark = pytest.mark.usefixtures("fixed_clock")


async def post_weight(client, account, **fields):
    body = {"id": str(uuid4()), "date": "2027-01-09", "kg": 61, **fields}
    return await client.post(PATH, json=body, headers=account.headers)


async def list_weights(client, account):
    return [(entry["date"], entry["kg"]) for entry in await get_json(client, account, PATH)]


async def get_weight_of_targets(client, account):
    return (await get_json(client, account, "/me/targets"))["weightKg"]


async def test_profile_corrects_weight_of_same_day(client, member):
    await put_profile(client, member, weightKg=66)

    assert await list_weights(client, member) == [("2027-01-08", 66)]


async def test_profile_records_changed_weight_on_local_date(client, member):
    await put_profile(client, member, weightKg=66, timeZone="Pacific/Auckland")

    assert await list_weights(client, member) == [("2027-01-09", 66), ("2027-01-08", 60)]


async def test_profile_with_same_weight_adds_no_entry(fixed_clock, client, member):
    fixed_clock.advance_time(days=1)

    await put_profile(client, member, goal="gain")

    assert await list_weights(client, member) == [("2027-01-08", 60)]


async def test_latest_entry_becomes_profile_weight(client, member):
    await post_weight(client, member, kg=60.4)

    assert (await get_json(client, member, "/me"))["weightKg"] == 60.4


@pytest.mark.parametrize(("kg", "expected_kg"), [(61.9, 60), (62, 62), (58.1, 60), (58, 58)])
async def test_targets_are_recalculated_from_2_kg(client, member, kg, expected_kg):
    await post_weight(client, member, kg=kg)

    assert await get_weight_of_targets(client, member) == expected_kg


async def test_threshold_tolerates_floating_point_error(client, member):
    await put_profile(client, member, weightKg=64.1)

    await post_weight(client, member, kg=62.1)

    assert await get_weight_of_targets(client, member) == 62.1


async def test_small_changes_accumulate_to_threshold(fixed_clock, client, member):
    for kg in (59.5, 59, 58.5, 58):
        fixed_clock.advance_time(minutes=1)
        await post_weight(client, member, kg=kg)

    assert await get_weight_of_targets(client, member) == 58


async def test_backdated_entry_does_not_recalculate(client, member):
    await post_weight(client, member, kg=80, date="2026-06-01")

    assert await get_weight_of_targets(client, member) == 60


async def test_deleting_latest_entry_restores_targets(client, member):
    entry_id = (await post_weight(client, member, kg=160)).json()["id"]

    await client.delete(f"{PATH}/{entry_id}", headers=member.headers)

    assert await get_weight_of_targets(client, member) == 60


async def test_deleting_only_entry_keeps_profile_weight(client, member):
    [entry] = await get_json(client, member, PATH)

    await client.delete(f"{PATH}/{entry['id']}", headers=member.headers)

    assert (await get_json(client, member, "/me"))["weightKg"] == 60


async def test_simultaneous_replays_store_one_entry(concurrent_client, committed_member):
    entry_id = str(uuid4())

    await asyncio.gather(*(post_weight(concurrent_client, committed_member, id=entry_id) for _ in range(4)))

    assert await list_weights(concurrent_client, committed_member) == [("2027-01-09", 61), ("2027-01-08", 60)]


@pytest.mark.parametrize(
    ("field", "value"),
    [("kg", 29.9), ("kg", 300.1), ("kg", "Infinity"), ("date", "2027-01-10"), ("date", "9999-12-31")],
)
async def test_invalid_field_is_named(client, member, field, value):
    assert get_invalid_fields(await post_weight(client, member, **{field: value})) == [field]
