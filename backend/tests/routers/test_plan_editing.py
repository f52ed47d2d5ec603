from uuid import uuid4

import pytest
from sqlmodel import select

from app.content.plan_library import load_plan_library
from app.models.audit import AuditEntry
from app.services.plans.plan_seed_service import store_plans
from tests.plan_factories import FREE_PLAN_ID, get_enrolment, get_plan, start_plan

NEW_PLAN_ID = str(uuid4())


@pytest.fixture
async def save_plan(client, moderator):
    """Saves a copy of the free plan, with `fields` changed."""
    template = await get_plan(client, moderator, FREE_PLAN_ID)

    async def save_plan(plan_id=NEW_PLAN_ID, **fields):
        return await client.put(f"/plans/{plan_id}", json={**template, **fields}, headers=moderator.headers)

    return save_plan


async def list_plan_ids(client, account, path="/plans"):
    return [plan["id"] for plan in (await client.get(path, headers=account.headers)).json()]


async def test_published_plan_is_listed_for_members(client, save_plan, member):
    await save_plan()
    assert NEW_PLAN_ID in await list_plan_ids(client, member)


async def test_draft_is_hidden_from_members(client, save_plan, member):
    await save_plan(isPublished=False)
    assert NEW_PLAN_ID not in await list_plan_ids(client, member)
    assert (await get_plan(client, member, NEW_PLAN_ID))["code"] == "plan_not_found"


async def test_empty_draft_is_listed_for_moderators(client, save_plan, moderator):
    await save_plan(isPublished=False, dayMeals=[])
    assert NEW_PLAN_ID in await list_plan_ids(client, moderator, "/moderation/plans")


@pytest.mark.parametrize("fields", [{"kcalPerDay": 2400}, {"days": 8}])
async def test_publishing_requires_each_day_near_the_stated_kcal(save_plan, fields):
    assert (await save_plan(**fields)).json()["code"] == "plan_kcal_mismatch"


async def test_unknown_recipe_is_rejected(save_plan):
    response = await save_plan(
        dayMeals=[{"day": 1, "meal": "lunch", "recipeId": str(uuid4()), "servings": 1}]
    )
    assert response.json()["code"] == "plan_recipe_unavailable"


async def test_meal_after_the_last_day_is_rejected(save_plan):
    assert "dayMeals" in (await save_plan(days=6)).json()["fields"]


async def test_changes_are_audited(session, save_plan):
    await save_plan()
    await save_plan(isPublished=False)
    actions = await session.exec(select(AuditEntry.action).order_by(AuditEntry.id))
    assert actions.all() == ["create", "publish", "edit", "unpublish"]


async def test_edit_leaves_a_followers_meals_unchanged(client, save_plan, subscriber):
    expected = (await start_plan(client, subscriber, FREE_PLAN_ID)).json()["plan"]["dayMeals"]
    await save_plan(FREE_PLAN_ID, isPublished=False, dayMeals=[])
    assert (await get_enrolment(client, subscriber))["plan"]["dayMeals"] == expected


async def test_unused_plan_can_be_deleted(client, save_plan, moderator):
    await save_plan()
    await client.delete(f"/plans/{NEW_PLAN_ID}", headers=moderator.headers)
    assert NEW_PLAN_ID not in await list_plan_ids(client, moderator, "/moderation/plans")


async def test_started_plan_cannot_be_deleted(client, save_plan, moderator, subscriber):
    await save_plan()
    await start_plan(client, subscriber, NEW_PLAN_ID)
    response = await client.delete(f"/plans/{NEW_PLAN_ID}", headers=moderator.headers)
    assert response.json()["code"] == "plan_in_use"


async def test_seeding_keeps_a_moderators_edit(client, session, save_plan, member):
    await save_plan(FREE_PLAN_ID, title="Edited title")
    await store_plans(session, load_plan_library())
    await session.commit()
    assert (await get_plan(client, member, FREE_PLAN_ID))["title"] == "Edited title"


async def test_seeding_unpublishes_plans_that_left_the_files(client, session, member):
    await store_plans(session, {})
    await session.commit()
    assert await list_plan_ids(client, member) == []
