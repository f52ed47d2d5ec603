import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from app.models.plans import PlanEnrolment
from tests.factories import PROFILE, create_account
from tests.plan_factories import (
    ENROLMENT_PATH,
    FREE_PLAN_ID,
    PREMIUM_PLAN_ID,
    get_enrolment,
    get_plan,
    list_days,
    start_plan,
)


async def list_states(session):
    return sorted(await session.exec(select(PlanEnrolment.state)))


@pytest.fixture
async def lapsed_subscriber(client, session, subscriber):
    await start_plan(client, subscriber)
    subscriber.user.subscription_expires_at = datetime(2020, 1, 1, tzinfo=UTC)
    await session.commit()
    return subscriber


async def test_new_member_has_no_enrolment(client, member):
    assert await get_enrolment(client, member) is None


async def test_starting_a_free_plan_requires_a_subscription(client, member):
    assert (await start_plan(client, member, FREE_PLAN_ID)).json()["code"] == "subscription_required"


async def test_start_requires_targets(client, session, settings):
    account = await create_account(session, settings, is_subscriber=True, profile=None)
    assert (await start_plan(client, account)).json()["code"] == "profile_required"


async def test_plan_starts_on_the_members_local_date(client, session, settings, fixed_clock):
    profile = {**PROFILE, "timeZone": "Pacific/Auckland"}
    account = await create_account(session, settings, is_subscriber=True, profile=profile)
    assert (await start_plan(client, account)).json()["startDate"] == "2027-01-09"


async def test_start_keeps_the_scaled_portions(client, subscriber):
    expected = await get_plan(client, subscriber, PREMIUM_PLAN_ID, isScaled=True)
    await start_plan(client, subscriber, isScaled=True)
    assert (await get_enrolment(client, subscriber))["plan"] == expected


async def test_start_replaces_the_active_plan(client, session, subscriber):
    await start_plan(client, subscriber)
    await start_plan(client, subscriber, FREE_PLAN_ID)
    assert (await get_enrolment(client, subscriber))["planId"] == FREE_PLAN_ID
    assert await list_states(session) == ["active", "stopped"]


async def test_stop_ends_the_plan(client, subscriber):
    await start_plan(client, subscriber)
    await client.delete(ENROLMENT_PATH, headers=subscriber.headers)
    assert (await get_enrolment(client, subscriber))["state"] == "stopped"


@pytest.mark.parametrize(
    ("now", "expected_state"),
    [(datetime(2027, 1, 14, 23, 59, tzinfo=UTC), "active"), (datetime(2027, 1, 15, tzinfo=UTC), "completed")],
)
async def test_plan_completes_after_its_last_day(client, fixed_clock, subscriber, now, expected_state):
    await start_plan(client, subscriber)
    fixed_clock.now = now
    assert (await get_enrolment(client, subscriber))["state"] == expected_state


async def test_completed_plan_keeps_its_recipes_for_logging(client, fixed_clock, subscriber):
    await start_plan(client, subscriber)
    fixed_clock.advance_time(days=7)
    enrolment = await get_enrolment(client, subscriber)
    assert enrolment["plan"]["dayMeals"][-1]["recipeId"] in enrolment["recipes"]


async def test_lapsed_subscriber_reads_the_active_plan(client, lapsed_subscriber):
    assert len(list_days((await get_enrolment(client, lapsed_subscriber))["plan"])) == 7


async def test_lapsed_subscriber_cannot_start_a_plan(client, lapsed_subscriber):
    assert (await start_plan(client, lapsed_subscriber)).status_code == 403


async def test_lapsed_subscriber_loses_access_after_stopping(client, lapsed_subscriber):
    await client.delete(ENROLMENT_PATH, headers=lapsed_subscriber.headers)
    enrolment = await get_enrolment(client, lapsed_subscriber)
    first_day_ids = {meal["recipeId"] for meal in enrolment["plan"]["dayMeals"]}
    assert (list_days(enrolment["plan"]), enrolment["recipes"].keys()) == ([1], first_day_ids)


async def test_database_rejects_a_second_active_plan(client, session, subscriber):
    await start_plan(client, subscriber)
    enrolment = (await session.exec(select(PlanEnrolment))).one()
    session.add(PlanEnrolment(**enrolment.model_dump(exclude={"id"})))
    with pytest.raises(IntegrityError, match="ix_plan_enrolments_active"):
        await session.flush()


async def test_simultaneous_starts_leave_one_active_plan(concurrent_client, session_factory, settings):
    async with session_factory() as session:
        account = await create_account(session, settings, is_subscriber=True)
        await asyncio.gather(*(start_plan(concurrent_client, account) for _ in range(3)))
        assert await list_states(session) == ["active", "stopped", "stopped"]


async def test_shopping_foods_have_the_units_that_shops_sell(client, subscriber):
    foods = (await start_plan(client, subscriber, FREE_PLAN_ID)).json()["shoppingFoods"]
    expected = {
        "onion": "piece",
        "black-beans-canned": "tin",
        "soya-milk": "ml",
        "salt": "tsp",
        "spinach": "g",
    }
    assert {food["key"]: food["unit"] for food in foods if food["key"] in expected} == expected


async def test_shopping_foods_omit_water_and_replace_juice_with_fruit(client, subscriber):
    foods = (await start_plan(client, subscriber, FREE_PLAN_ID)).json()["shoppingFoods"]
    assert {food["key"] for food in foods} & {"water", "lemon-juice", "lemon"} == {"lemon"}


async def test_plan_can_start_after_another_has_completed(client, session, fixed_clock, subscriber):
    await start_plan(client, subscriber)
    fixed_clock.advance_time(days=7)
    await start_plan(client, subscriber)
    assert await list_states(session) == ["active", "completed"]
