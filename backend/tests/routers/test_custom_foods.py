import asyncio
from uuid import uuid4

import pytest

from app.services.tracking import custom_food_service
from tests.factories import COOKED_LENTILS_ID, build_log_entry

FOOD_ID = "0b6f6c1e-5f0a-4d53-9a55-3f1c2b7d8e90"
UPC_A = "036000291452"
EAN_13 = "0036000291452"


async def put_food(client, account, food_id=FOOD_ID, **fields):
    body = {"name": "Smoked tofu", "per100g": {"kcal": 160, "protein": 17}, **fields}
    return await client.put(f"/custom-foods/{food_id}", json=body, headers=account.headers)


async def list_foods(client, account):
    return (await client.get("/custom-foods", headers=account.headers)).json()


async def search_food_ids(client, account, query, **parameters):
    response = await client.get("/foods", params={"q": query, **parameters}, headers=account.headers)
    return [food["id"] for food in response.json()]


async def delete_food(client, account):
    return await client.delete(f"/custom-foods/{FOOD_ID}", headers=account.headers)


async def log_food(client, account):
    entry = build_log_entry(foodId=FOOD_ID, grams=50)
    return await client.post("/log-entries", json=entry, headers=account.headers)


async def test_repeated_put_stores_one_food(client, member):
    await put_food(client, member)
    response = await put_food(client, member)
    assert await list_foods(client, member) == [response.json()]


async def test_put_replaces_the_nutrients(client, member):
    await put_food(client, member)
    await put_food(client, member, per100g={"kcal": 150})
    assert (await list_foods(client, member))[0]["per100g"] == {"kcal": 150}


async def test_put_keeps_the_label_format(client, member):
    label_format = {"basis": "per_serving", "servingSize": 30, "energyUnit": "kJ", "sodiumForm": "salt"}
    await put_food(client, member, labelFormat=label_format)
    assert (await list_foods(client, member))[0]["labelFormat"] == label_format


async def test_entry_omits_the_nutrients_that_the_label_lacks(client, member):
    await put_food(client, member)
    assert (await log_food(client, member)).json()["nutrients"] == {"kcal": 80, "protein": 8.5}


async def test_replayed_put_does_not_restore_a_deleted_food(client, member):
    await put_food(client, member)
    await delete_food(client, member)
    assert (await put_food(client, member)).status_code == 200
    assert await list_foods(client, member) == []


async def test_queued_entry_syncs_after_its_food_is_deleted(client, member):
    await put_food(client, member)
    await delete_food(client, member)
    assert (await log_food(client, member)).status_code == 201


async def test_other_member_cannot_find_the_food(client, member, other_member):
    await put_food(client, member)
    assert await list_foods(client, other_member) == []
    assert FOOD_ID not in await search_food_ids(client, other_member, "smoked tofu")


async def test_put_rejects_the_id_of_a_bundled_food(client, member):
    assert (await put_food(client, member, COOKED_LENTILS_ID)).status_code == 422


@pytest.mark.parametrize("query", ["berry", "BARS berries", "jalap", "jalapeño", "acme bar"])
async def test_search_lists_a_custom_food_first(client, member, query):
    await put_food(client, member, name="Jalapeno and berries bar", description="Acme")
    assert (await search_food_ids(client, member, query))[0] == FOOD_ID


@pytest.mark.parametrize("query", ["%", "_", ".*", "(", "tofu pie", ""])
async def test_search_omits_a_custom_food_that_does_not_match(client, member, query):
    await put_food(client, member)
    assert FOOD_ID not in await search_food_ids(client, member, query)


async def test_search_omits_a_deleted_food(client, member):
    await put_food(client, member)
    await delete_food(client, member)
    assert FOOD_ID not in await search_food_ids(client, member, "smoked tofu")


@pytest.mark.parametrize("limit", [1, 3])
async def test_search_limit_covers_custom_and_bundled_foods(client, member, limit):
    await put_food(client, member)
    assert len(await search_food_ids(client, member, "tofu", limit=limit)) == limit


async def test_upc_a_is_stored_as_ean_13(client, member):
    assert (await put_food(client, member, barcode=UPC_A)).json()["barcode"] == EAN_13


async def test_barcode_moves_to_the_latest_food(client, member):
    await put_food(client, member, name="First", barcode=UPC_A)
    await put_food(client, member, uuid4(), name="Second", barcode=EAN_13)
    assert [food["barcode"] for food in await list_foods(client, member)] == [None, EAN_13]


async def test_members_can_save_the_same_barcode(client, member, other_member):
    await put_food(client, member, barcode=EAN_13)
    await put_food(client, other_member, uuid4(), barcode=EAN_13)
    assert (await list_foods(client, member))[0]["barcode"] == EAN_13


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "a\x00b"),
        pytest.param("name", "a" * 1_000_000, id="name-1MB"),
        ("barcode", "12345"),
        ("barcode", "٠" * 13),  # noqa: RUF001
        ("per100g", {"kcal": 1700}),
        ("per100g", {"protein": 170}),
        ("per100g", {"protein": -1}),
        ("per100g", {"caffeine": 1}),
        ("portions", [{"name": "serving", "grams": 0}]),
    ],
)
async def test_put_names_the_invalid_field(client, member, field, value):
    response = await put_food(client, member, **{field: value})
    assert response.status_code == 422
    assert next(iter(response.json()["fields"])).startswith(field)


async def test_limit_refuses_a_new_food_but_not_an_edit(client, member, monkeypatch):
    monkeypatch.setattr(custom_food_service, "MAX_CUSTOM_FOOD_COUNT", 1)
    await put_food(client, member)
    assert (await put_food(client, member, uuid4())).json()["code"] == "custom_food_limit"
    assert (await put_food(client, member, name="Renamed")).status_code == 200


async def test_simultaneous_puts_leave_the_barcode_on_one_food(concurrent_client, committed_member):
    food_ids = [uuid4(), uuid4()] * 2
    responses = await asyncio.gather(
        *(put_food(concurrent_client, committed_member, food_id, barcode=EAN_13) for food_id in food_ids)
    )
    assert {response.status_code for response in responses} == {200}
    barcodes = [food["barcode"] for food in await list_foods(concurrent_client, committed_member)]
    assert sorted(barcodes, key=bool) == [None, EAN_13]
