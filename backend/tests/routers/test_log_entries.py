import asyncio
import json
from uuid import UUID, uuid4

import pytest

from app.models.foods import Food
from tests.factories import COOKED_LENTILS_ID, PROFILE, build_log_entry, create_account


async def post_entry(client, account, **fields):
    return await client.post("/log-entries", json=build_log_entry(**fields), headers=account.headers)


async def list_entries(client, account, date="2026-12-01"):
    response = await client.get(
        "/log-entries", params={"startDate": date, "endDate": date}, headers=account.headers
    )
    return response.json()


async def update_lentils(session, **fields):
    food = await session.get(Food, UUID(COOKED_LENTILS_ID))
    food.sqlmodel_update(fields)
    await session.commit()


@pytest.fixture
async def entry_id(client, member):
    return (await post_entry(client, member, grams=150)).json()["id"]


async def test_create_entry_scales_nutrients_by_grams(client, member):
    response = await post_entry(client, member, grams=150)

    assert response.json()["nutrients"]["kcal"] == 174


async def test_create_entry_keeps_fractions_of_a_microgram(client, session, member):
    await update_lentils(session, per100g={"b12": 0.38})

    response = await post_entry(client, member, grams=250)

    assert response.json()["nutrients"] == {"b12": 0.95}


async def test_create_entry_accepts_name_and_nutrients_in_place_of_food(client, member):
    await post_entry(client, member, foodId=None, grams=None, name="B12", nutrients={"b12": 25})

    assert [entry["nutrients"] for entry in await list_entries(client, member)] == [{"b12": 25}]


async def test_create_entry_accepts_deleted_food(client, session, member, fixed_clock):
    await update_lentils(session, deleted_at=fixed_clock.now)

    assert (await post_entry(client, member)).status_code == 201


async def test_create_entry_rejects_food_of_another_member(client, session, member, other_member):
    await update_lentils(session, owner_id=other_member.user.id)

    assert (await post_entry(client, member)).json()["code"] == "food_not_found"


async def test_replayed_create_stores_one_entry(client, member, entry_id):
    await post_entry(client, member, id=entry_id)

    assert len(await list_entries(client, member)) == 1


async def test_simultaneous_creates_with_one_id_store_one_entry(concurrent_client, committed_member):
    entry_id = str(uuid4())

    await asyncio.gather(*(post_entry(concurrent_client, committed_member, id=entry_id) for _ in range(8)))

    assert len(await list_entries(concurrent_client, committed_member)) == 1


async def test_replayed_create_keeps_later_edit(client, member, entry_id):
    await client.patch(f"/log-entries/{entry_id}", json={"grams": 300}, headers=member.headers)

    response = await post_entry(client, member, id=entry_id, grams=150)

    assert response.json()["grams"] == 300


async def test_replayed_create_does_not_restore_deleted_entry(client, member, entry_id):
    await client.delete(f"/log-entries/{entry_id}", headers=member.headers)

    await post_entry(client, member, id=entry_id)

    assert await list_entries(client, member) == []


async def test_restore_entry_undoes_deletion(client, member, entry_id):
    await client.delete(f"/log-entries/{entry_id}", headers=member.headers)

    await client.post(f"/log-entries/{entry_id}/restore", headers=member.headers)

    assert [entry["id"] for entry in await list_entries(client, member)] == [entry_id]


async def test_update_grams_rescales_snapshot_and_ignores_changed_food(client, session, member, entry_id):
    await update_lentils(session, per100g={"kcal": 999})

    response = await client.patch(f"/log-entries/{entry_id}", json={"grams": 300}, headers=member.headers)

    assert response.json()["nutrients"]["kcal"] == 348


async def test_update_entry_moves_it_to_another_date_and_meal(client, member, entry_id):
    change = {"date": "2026-12-02", "meal": "dinner"}

    await client.patch(f"/log-entries/{entry_id}", json=change, headers=member.headers)

    assert [entry["meal"] for entry in await list_entries(client, member, "2026-12-02")] == ["dinner"]


async def test_list_entries_excludes_other_members(client, other_member, entry_id):
    assert await list_entries(client, other_member) == []


@pytest.mark.parametrize(
    ("time_zone", "date", "expected_status"),
    [("UTC", "2027-01-09", 201), ("UTC", "2027-01-10", 422), ("Pacific/Auckland", "2027-01-10", 201)],
)
async def test_future_date_limit_uses_member_time_zone(
    client, session, settings, fixed_clock, time_zone, date, expected_status
):
    account = await create_account(session, settings, profile={**PROFILE, "timeZone": time_zone})

    assert (await post_entry(client, account, date=date)).status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("grams", 0),
        ("grams", 5001),
        ("grams", float("nan")),
        ("grams", float("inf")),
        ("date", "9999-12-31"),
        ("name", "nul\x00character"),
        pytest.param("name", "\ud800", id="name-lone-surrogate"),
        pytest.param("name", "x" * 1_000_000, id="name-1MB"),
    ],
)
async def test_create_entry_names_invalid_field(client, member, field, value):
    response = await client.post(
        "/log-entries",
        content=json.dumps(build_log_entry(**{field: value})),
        headers={**member.headers, "Content-Type": "application/json"},
    )

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_list_entries_rejects_range_above_92_days(client, member):
    params = {"startDate": "2026-01-01", "endDate": "2026-04-03"}

    response = await client.get("/log-entries", params=params, headers=member.headers)

    assert list(response.json()["fields"]) == ["endDate"]
