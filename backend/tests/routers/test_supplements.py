import asyncio
from uuid import uuid4

import pytest

from app.services.tracking import supplement_service
from app.services.tracking.supplement_service import MAX_SUPPLEMENT_COUNT
from tests.factories import build_log_entry

SUPPLEMENT_ID = "0b0e6c0e-5d0a-4f55-9d0c-3a5a1c7e2f10"
VITAMIN_D = {
    "kind": "vitamin_d",
    "name": "Vitamin D",
    "labelAmounts": [{"code": "vitamin_d", "amount": 1000, "unit": "IU"}],
    "nutrients": {"vitamin_d": 25},
    "weekdays": [1, 4],
}


async def put_supplement(client, account, supplement_id=SUPPLEMENT_ID, **fields):
    body = {**VITAMIN_D, **fields}
    return await client.put(f"/me/supplements/{supplement_id}", json=body, headers=account.headers)


async def delete_supplement(client, account):
    return await client.delete(f"/me/supplements/{SUPPLEMENT_ID}", headers=account.headers)


async def list_supplements(client, account):
    return (await client.get("/me/supplements", headers=account.headers)).json()


async def test_save_supplement_keeps_the_label_as_entered(client, member):
    await put_supplement(client, member)

    assert await list_supplements(client, member) == [{**VITAMIN_D, "id": SUPPLEMENT_ID}]


async def test_save_supplement_replaces_existing_supplement(client, member):
    await put_supplement(client, member)
    await put_supplement(client, member, name="Winter D3")

    assert [supplement["name"] for supplement in await list_supplements(client, member)] == ["Winter D3"]


async def test_save_supplement_sorts_and_deduplicates_weekdays(client, member):
    response = await put_supplement(client, member, weekdays=[7, 1, 7])

    assert response.json()["weekdays"] == [1, 7]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"name": "x" * 61},
        {"name": "B\x0012"},
        {"weekdays": []},
        {"weekdays": [0]},
        {"weekdays": [8]},
        {"nutrients": {}},
        {"nutrients": {"caffeine": 80}},
        {"nutrients": {"b12": -1}},
        {"labelAmounts": []},
        {"labelAmounts": [{"code": "b12", "amount": 0, "unit": "µg"}]},
        {"labelAmounts": [{"code": "b12", "amount": 1, "unit": "kg"}]},
        {"labelAmounts": [{"code": "b12", "amount": 1, "unit": "IU"}]},
    ],
)
async def test_save_supplement_rejects_invalid_field(client, member, fields):
    response = await put_supplement(client, member, **fields)

    assert response.status_code == 422


async def test_simultaneous_replays_store_one_supplement(concurrent_client, committed_member):
    responses = await asyncio.gather(*(put_supplement(concurrent_client, committed_member) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert len(await list_supplements(concurrent_client, committed_member)) == 1


async def test_simultaneous_saves_do_not_exceed_the_limit(concurrent_client, committed_member):
    requests = (
        put_supplement(concurrent_client, committed_member, uuid4()) for _ in range(MAX_SUPPLEMENT_COUNT + 2)
    )
    error_codes = [
        response.json()["code"] for response in await asyncio.gather(*requests) if response.is_error
    ]

    assert error_codes == ["supplement_limit_reached"] * 2


async def test_delete_supplement_is_idempotent(client, member):
    await put_supplement(client, member)
    await delete_supplement(client, member)

    assert (await delete_supplement(client, member)).status_code == 204
    assert await list_supplements(client, member) == []


async def test_delete_supplement_keeps_logged_doses(client, member):
    await put_supplement(client, member)
    dose = build_log_entry(
        foodId=None, grams=None, name="D", nutrients={}, isSupplement=True, supplementId=SUPPLEMENT_ID
    )
    await client.post("/log-entries", json=dose, headers=member.headers)

    await delete_supplement(client, member)

    date_range = {"startDate": dose["date"], "endDate": dose["date"]}
    assert len((await client.get("/log-entries", params=date_range, headers=member.headers)).json()) == 1


async def test_other_member_cannot_read_supplement(client, member, other_member):
    await put_supplement(client, member)

    assert await list_supplements(client, other_member) == []


async def test_scheduled_doses_are_summed_by_weekday(client, session, member):
    await put_supplement(client, member, weekdays=[1, 4])
    await put_supplement(client, member, uuid4(), weekdays=[1])

    doses = await supplement_service.sum_scheduled_doses_by_weekday(session, member.user)

    assert (doses[1], doses[2], doses[4]) == ({"vitamin_d": 50}, {}, {"vitamin_d": 25})
