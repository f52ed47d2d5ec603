from uuid import UUID, uuid4

import pytest
from sqlmodel import col, select

from app.models.recipes import Recipe
from app.models.supplements import Supplement
from app.services.plans.personal_plan_service import list_recent_recipe_ids
from app.services.recipes.recipe_ingredient_service import load_foods
from tests.factories import COOKED_LENTILS_ID, PROFILE, create_account
from tests.plan_factories import FREE_PLAN_ID, get_enrolment, get_plan, list_day_kcal, start_plan
from tests.recipe_requests import create_recipe


async def create_plan(client, account, **options):
    response = await client.post("/personal-plans", json={"dayCount": 2, **options}, headers=account.headers)
    return response.json()


async def list_alternatives(client, account, plan_id, meal_index=0):
    path = f"/personal-plans/{plan_id}/meals/{meal_index}/alternatives"
    return (await client.get(path, headers=account.headers)).json()


async def swap_first_meal(client, account, plan_id, recipe_id):
    path = f"/personal-plans/{plan_id}/meals/0"
    return (await client.put(path, json={"recipeId": recipe_id}, headers=account.headers)).json()


@pytest.fixture
async def plan(client, subscriber):
    return await create_plan(client, subscriber)


@pytest.fixture
async def iron_supplement(session, subscriber):
    fields = {"kind": "iron", "name": "Iron", "label_amounts": [], "nutrients": {"iron": 70}, "weekdays": [1]}
    session.add(Supplement(user_id=subscriber.user.id, id=uuid4(), **fields))
    await session.commit()


@pytest.mark.parametrize("day_count", [0, 15])
async def test_day_count_is_bounded(client, subscriber, day_count):
    assert "dayCount" in (await create_plan(client, subscriber, dayCount=day_count))["fields"]


async def test_plan_matches_the_members_target(client, subscriber, plan):
    target_kcal = (await client.get("/me/targets", headers=subscriber.headers)).json()["kcal"]
    assert list_day_kcal(plan) == pytest.approx([target_kcal] * 2, rel=0.05)


async def test_plan_avoids_the_allergens_of_the_profile(client, session, settings):
    profile = {**PROFILE, "allergens": ["soy", "gluten"]}
    account = await create_account(session, settings, is_subscriber=True, profile=profile)
    assert {"soy", "gluten"}.isdisjoint((await create_plan(client, account))["allergens"])


async def test_plan_avoids_every_form_of_a_disliked_food(client, session, subscriber):
    plan = await create_plan(client, subscriber, dayCount=14, dislikedFoodIds=[COOKED_LENTILS_ID])
    recipe_ids = [UUID(meal["recipeId"]) for meal in plan["dayMeals"]]
    recipes = await session.exec(select(Recipe).where(col(Recipe.id).in_(recipe_ids)))
    foods = await load_foods(
        session, {UUID(item["food_id"]) for recipe in recipes for item in recipe.ingredients}
    )
    assert [food.name for food in foods if "lentil" in food.name.lower()] == []


async def test_impossible_cooking_time_is_named(client, subscriber):
    assert (await create_plan(client, subscriber, maxMinutes=5))["code"] == "relax_cooking_time"


async def test_supplement_above_an_upper_limit_is_named(client, subscriber, iron_supplement):
    assert (await create_plan(client, subscriber))["code"] == "relax_supplements"


async def test_uncounted_supplement_still_shows_in_the_coverage(client, subscriber, iron_supplement):
    plan = await create_plan(client, subscriber, countsSupplements=False)
    assert plan["coverage"]["exceededCodes"] == ["iron"]


async def test_regenerating_deletes_the_unstarted_plan(client, subscriber, plan):
    await create_plan(client, subscriber)
    assert (await get_plan(client, subscriber, plan["id"]))["code"] == "plan_not_found"


async def test_regenerating_keeps_the_active_plan(client, subscriber, plan):
    await start_plan(client, subscriber, plan["id"])
    await create_plan(client, subscriber)
    assert (await get_enrolment(client, subscriber))["plan"] == plan


async def test_recipes_of_completed_plan_count_as_recent(client, session, fixed_clock, subscriber, plan):
    await start_plan(client, subscriber, plan["id"])
    fixed_clock.advance_time(days=2)
    expected_ids = {meal["recipeId"] for meal in plan["dayMeals"]}
    assert await list_recent_recipe_ids(session, subscriber.user) == expected_ids


async def test_swap_changes_one_meal_of_the_active_plan(client, subscriber, plan):
    await start_plan(client, subscriber, plan["id"])
    meal = (await list_alternatives(client, subscriber, plan["id"]))[0]["meal"]
    await swap_first_meal(client, subscriber, plan["id"], meal["recipeId"])
    assert (await get_enrolment(client, subscriber))["plan"]["dayMeals"] == [meal, *plan["dayMeals"][1:]]


async def test_swap_rejects_a_recipe_that_was_not_offered(client, subscriber, plan):
    dinner_id = plan["dayMeals"][2]["recipeId"]
    assert (await swap_first_meal(client, subscriber, plan["id"], dinner_id))["code"] == "swap_unavailable"


async def test_swap_rejects_a_plan_that_is_not_the_members(client, subscriber):
    assert (await swap_first_meal(client, subscriber, FREE_PLAN_ID, str(uuid4())))["code"] == "plan_not_found"


async def test_alternatives_reject_an_unknown_meal(client, subscriber, plan):
    assert (await list_alternatives(client, subscriber, plan["id"], meal_index=99))["code"] == "not_found"


async def test_planner_works_after_custom_food_of_library_recipe_is_deleted(client, moderator, subscriber):
    food_id = str(uuid4())
    food = {"name": "Market seitan", "dietType": "vegan", "per100g": {"kcal": 140}}
    await client.put(f"/custom-foods/{food_id}", json=food, headers=moderator.headers)
    await create_recipe(client, moderator, origin="library", ingredients=[{"foodId": food_id, "grams": 400}])
    await client.delete("/me", headers=moderator.headers)

    assert (await create_plan(client, subscriber))["days"] == 2
