import pytest

from tests.factories import COOKED_LENTILS_ID, PROFILE, create_account

FOOD_SOURCED_DEFICITS = {
    "protein": 40,
    "fibre": 15,
    "vitamin_a": 400,
    "vitamin_c": 50,
    "vitamin_e": 9,
    "folate": 200,
    "choline": 250,
    "calcium": 600,
    "iron": 10,
    "zinc": 5,
    "selenium": 30,
    "potassium": 1500,
    "ala": 0.8,
}


async def post_request(client, account, deficits, **fields):
    body = {"deficits": deficits, "allowances": {"kcal": 700}, **fields}
    return await client.post("/food-suggestions", json=body, headers=account.headers)


async def list_foods(client, account, deficits, **fields):
    response = await post_request(client, account, deficits, **fields)
    return [suggestion["food"] for suggestion in response.json()]


def sum_nutrient(suggestions, code):
    return sum(item["food"]["per100g"].get(code, 0) * item["grams"] / 100 for item in suggestions)


@pytest.mark.parametrize(("code", "amount"), FOOD_SOURCED_DEFICITS.items())
async def test_suggest_foods_gives_three_realistic_portions(client, subscriber, code, amount):
    suggestions = (await post_request(client, subscriber, {code: amount})).json()

    assert [suggestion["grams"] <= 300 for suggestion in suggestions] == [True, True, True]


async def test_suggest_foods_stays_within_remaining_kcal(client, subscriber):
    response = await post_request(client, subscriber, {"iron": 10}, allowances={"kcal": 150})

    assert 0 < sum_nutrient(response.json(), "kcal") <= 150


async def test_suggest_foods_stays_within_upper_limit(client, subscriber):
    response = await post_request(
        client, subscriber, {"selenium": 30}, allowances={"kcal": 700, "selenium": 100}
    )

    assert 0 < sum_nutrient(response.json(), "selenium") <= 100


async def test_suggest_foods_gives_vegan_only_vegan_foods(client, subscriber):
    foods = await list_foods(client, subscriber, {"iodine": 120})

    assert {food["dietType"] for food in foods} == {"vegan"}


async def test_suggest_foods_includes_dairy_or_eggs_for_vegetarian(client, session, settings):
    profile = {**PROFILE, "dietType": "vegetarian"}
    account = await create_account(session, settings, is_subscriber=True, profile=profile)

    foods = await list_foods(client, account, {"iodine": 120})

    assert "vegetarian" in {food["dietType"] for food in foods}


async def test_suggest_foods_omits_allergens(client, session, settings):
    profile = {**PROFILE, "allergens": ["soy", "nuts"]}
    account = await create_account(session, settings, is_subscriber=True, profile=profile)

    foods = await list_foods(client, account, {"calcium": 600})

    assert [{"soy", "nuts"}.isdisjoint(food["allergens"]) for food in foods] == [True, True, True]


@pytest.mark.parametrize(("excluded_ids", "is_expected"), [([], True), ([COOKED_LENTILS_ID], False)])
async def test_suggest_foods_omits_excluded_foods(client, subscriber, excluded_ids, is_expected):
    foods = await list_foods(client, subscriber, {"iron": 10}, excludedFoodIds=excluded_ids)

    assert (COOKED_LENTILS_ID in [food["id"] for food in foods]) is is_expected


async def test_suggest_foods_ignores_nutrient_without_minimum(client, subscriber):
    assert await list_foods(client, subscriber, {"sodium": 500, "sugars": 20}) == []


@pytest.mark.parametrize(
    "fields",
    [{"allowances": {}}, {"allowances": {"kcal": -1}}, {"excludedFoodIds": ["lentils"]}],
)
async def test_suggest_foods_rejects_invalid_request(client, subscriber, fields):
    response = await post_request(client, subscriber, {"iron": 10}, **fields)

    assert response.status_code == 422
