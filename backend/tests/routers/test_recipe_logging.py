from uuid import uuid4

import pytest

from tests.factories import build_log_entry
from tests.recipe_requests import (
    LIBRARY_RECIPE_ID,
    build_ingredient,
    create_approved_recipe,
    create_recipe,
    get_recipe,
    list_items,
    put_recipe,
)


async def log_recipe(client, account, recipe, grams=250):
    entry = build_log_entry(foodId=recipe["id"], grams=grams)
    return (await client.post("/log-entries", json=entry, headers=account.headers)).raise_for_status().json()


@pytest.fixture
async def recipe(client, member, moderator):
    return await create_approved_recipe(client, member, moderator)


@pytest.fixture
async def partly_known_recipe(client, member, moderator):
    """A custom food that states only its kcal supplies three quarters of the energy."""
    food_id = str(uuid4())
    food = {"name": "Soy mince", "dietType": "vegan", "per100g": {"kcal": 348}}
    (await client.put(f"/custom-foods/{food_id}", json=food, headers=member.headers)).raise_for_status()
    ingredients = [{"foodId": food_id, "grams": 100}, build_ingredient(name="Lentils, cooked")]
    return await create_approved_recipe(client, member, moderator, ingredients=ingredients)


async def test_recipe_states_share_of_kcal_without_a_value(partly_known_recipe):
    assert partly_known_recipe["food"]["unknownKcalShares"]["iron"] == 0.75


async def test_entry_keeps_share_of_kcal_without_a_value(client, other_member, partly_known_recipe):
    entry = await log_recipe(client, other_member, partly_known_recipe)

    assert entry["unknownKcalShares"]["iron"] == 0.75


async def test_two_servings_log_twice_the_kcal(client, member):
    recipe = (await get_recipe(client, member, LIBRARY_RECIPE_ID)).json()
    [serving] = recipe["food"]["portions"]

    entry = await log_recipe(client, member, recipe, grams=2 * serving["grams"])

    assert entry["nutrients"]["kcal"] == pytest.approx(2 * recipe["perServing"]["kcal"])


async def test_author_can_log_draft(client, member):
    entry = await log_recipe(client, member, await create_recipe(client, member, isDraft=True))

    assert entry["nutrients"]["kcal"] == 232


async def test_author_logs_edited_version_before_approval(client, member, recipe):
    await put_recipe(client, member, recipe["id"], title="Unreviewed title")

    assert (await log_recipe(client, member, recipe))["name"] == "Unreviewed title"


async def test_queued_entry_gets_approved_version_of_edited_recipe(client, member, other_member, recipe):
    await put_recipe(client, member, recipe["id"], title="Unreviewed title")

    assert (await log_recipe(client, other_member, recipe))["name"] == "Weekday lentils"


async def test_queued_entry_syncs_after_recipe_is_deleted(client, member, other_member, recipe):
    await client.delete(f"/recipes/{recipe['id']}", headers=member.headers)

    assert (await log_recipe(client, other_member, recipe))["nutrients"]["kcal"] == 232


async def test_queued_entry_syncs_without_title_after_author_is_deleted(client, member, other_member, recipe):
    await client.delete("/me", headers=member.headers)

    entry = await log_recipe(client, other_member, recipe)

    assert (entry["name"], entry["nutrients"]["kcal"]) == ("Deleted recipe", 232)


async def test_deleted_recipe_stays_in_past_logs(client, member, recipe):
    entry = await log_recipe(client, member, recipe)

    (await client.delete(f"/recipes/{recipe['id']}", headers=member.headers)).raise_for_status()

    date_range = {"startDate": entry["date"], "endDate": entry["date"]}
    assert (await client.get("/log-entries", params=date_range, headers=member.headers)).json() == [entry]


async def test_recipe_foods_follow_the_order_of_the_search(client, member):
    recipes = await list_items(client, member, q="lentil")

    foods = await list_items(client, member, "/recipe-foods", q="lentil")

    assert [food["id"] for food in foods] == [recipe["id"] for recipe in recipes]


async def test_own_recipe_foods_leave_out_draft_without_ingredients(client, member):
    await create_recipe(client, member, isDraft=True, ingredients=[])
    await create_recipe(client, member, isDraft=True)

    foods = await list_items(client, member, "/me/recipe-foods")

    assert [food["portions"] for food in foods] == [[{"name": "serving", "grams": 250}]]
