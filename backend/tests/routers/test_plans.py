from uuid import UUID

import pytest

from app.models.recipes import Recipe, RecipeStatus
from app.services.plans.plan_seed_service import get_bundled_plan_id
from tests.api_requests import get_json
from tests.factories import create_account
from tests.plan_factories import FREE_PLAN_ID, PREMIUM_PLAN_ID, get_plan, list_day_kcal, list_days
from tests.recipe_requests import put_recipe


async def test_list_has_the_bundled_plans_with_covers(client, member):
    plans = (await client.get("/plans", headers=member.headers)).json()
    assert len([plan for plan in plans if plan["photoUrl"]]) >= 12


async def test_member_reads_every_day_of_a_free_plan(client, member):
    assert len(list_days(await get_plan(client, member, FREE_PLAN_ID))) == 7


@pytest.mark.parametrize("is_scaled", [False, True])
async def test_member_reads_only_day_one_of_a_premium_plan(client, member, is_scaled):
    plan = await get_plan(client, member, PREMIUM_PLAN_ID, isScaled=is_scaled)
    assert (plan["isLocked"], list_days(plan)) == (True, [1])


async def test_subscriber_reads_every_day_of_a_premium_plan(client, subscriber):
    assert len(list_days(await get_plan(client, subscriber, PREMIUM_PLAN_ID))) == 7


async def test_scaled_plan_matches_the_members_target(client, member):
    target_kcal = (await client.get("/me/targets", headers=member.headers)).json()["kcal"]
    plan = await get_plan(client, member, FREE_PLAN_ID, isScaled=True)
    assert list_day_kcal(plan) == pytest.approx([target_kcal] * 7, rel=0.05)


async def test_scaling_leaves_the_stored_plan_unchanged(client, member):
    expected = await get_plan(client, member, FREE_PLAN_ID)
    await get_plan(client, member, FREE_PLAN_ID, isScaled=True)
    assert await get_plan(client, member, FREE_PLAN_ID) == expected


async def test_repeated_dinner_is_marked_as_leftovers(client, member):
    plan = await get_plan(client, member, get_bundled_plan_id("on-a-budget"))
    assert [meal["meal"] for meal in plan["dayMeals"] if meal["isLeftover"]] == ["lunch"] * 6


async def test_account_without_targets_gets_no_coverage(client, session, settings):
    account = await create_account(session, settings, profile=None)
    assert (await get_plan(client, account, FREE_PLAN_ID))["coverage"] is None


async def test_unpublished_recipe_is_left_out(client, session, member):
    recipe_id = (await get_plan(client, member, FREE_PLAN_ID))["dayMeals"][0]["recipeId"]
    (await session.get(Recipe, UUID(recipe_id))).status = RecipeStatus.DRAFT
    await session.commit()
    plan = await get_plan(client, member, FREE_PLAN_ID, isScaled=True)
    assert recipe_id not in {meal["recipeId"] for meal in plan["dayMeals"]}


async def test_dinner_is_cooked_with_its_leftovers(client, member):
    meals = (await get_plan(client, member, get_bundled_plan_id("on-a-budget")))["dayMeals"]
    dinner, lunch = meals[2], meals[5]
    assert dinner["batchServings"] == dinner["servings"] + lunch["servings"]


async def test_listed_diet_type_follows_an_edited_recipe(client, member, moderator):
    recipe_id = (await get_plan(client, member, FREE_PLAN_ID))["dayMeals"][0]["recipeId"]
    await put_recipe(client, moderator, recipe_id, dietType="vegetarian")

    diet_types = {plan["id"]: plan["dietType"] for plan in await get_json(client, member, "/plans")}

    assert diet_types[FREE_PLAN_ID] == "vegetarian"
