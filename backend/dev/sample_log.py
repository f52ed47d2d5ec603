"""An invented month of meals for the subscriber's test login."""

from datetime import date, timedelta
from random import Random
from uuid import uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.foods import Food
from app.nutrition.diet import Meal
from app.schemas.foods import Portion
from app.schemas.log_entries import LogEntryCreate
from app.services.tracking import log_service
from dev.sample_accounts import SUBSCRIBER_EMAIL

DAY_COUNT = 30
UNLOGGED_DAY_OFFSETS = {11, 23}
MEALS_LOGGED_TODAY = (Meal.BREAKFAST, Meal.LUNCH)

# A menu maps a food's key to a count of its first portion.
PORRIDGE = {"rolled-oats": 0.5, "soya-milk": 1, "banana": 1, "ground-flaxseed": 1}
MENUS: dict[Meal, list[dict[str, float]]] = {
    Meal.BREAKFAST: [
        PORRIDGE,
        PORRIDGE | {"blueberries": 0.5},
        {"wholemeal-toast": 2, "peanut-butter": 1.5, "orange": 1, "coffee": 1},
        {"muesli": 0.75, "soya-milk": 1, "strawberries": 1},
    ],
    Meal.LUNCH: [
        {"lentils-cooked": 1, "quinoa-cooked": 0.75, "spinach": 2, "tomato": 1, "tahini": 1},
        {"pitta": 1, "falafel": 4, "hummus": 0.25, "cucumber": 0.5, "red-pepper": 0.5},
        {"sweet-potato-baked": 1, "black-beans-cooked": 1, "avocado": 0.5, "salsa": 3},
        {"sourdough-bread": 1, "baked-beans": 1, "mushrooms-cooked": 0.5, "rocket": 1},
    ],
    Meal.DINNER: [
        {"calcium-set-tofu": 1.5, "brown-rice-cooked": 1, "broccoli-cooked": 1, "sesame-seeds": 1},
        {"wholewheat-pasta-cooked": 2, "passata": 0.5, "fortified-nutritional-yeast": 1, "olive-oil": 1},
        {"chickpeas-cooked": 1, "coconut-milk": 0.25, "kale-cooked": 1, "white-rice-cooked": 0.75},
        {"tempeh-cooked": 1, "rice-noodles-cooked": 1, "pak-choi-cooked": 1, "rapeseed-oil": 1},
    ],
    Meal.SNACK: [
        {"apple": 1, "almonds": 1},
        {"soya-yogurt": 1, "walnuts": 0.5, "kiwi": 1},
        {"dark-chocolate": 2, "brazil-nuts": 1, "clementine": 2},
    ],
}


def build_entry_request(food: Food, portion_count: float, entry_date: date, meal: Meal) -> LogEntryCreate:
    portion = Portion.model_validate(food.portions[0])
    grams = portion.grams * portion_count
    return LogEntryCreate(
        id=uuid4(), date=entry_date, meal=meal, food_id=food.id, grams=grams, portion=portion
    )


async def seed_sample_log(session: AsyncSession) -> None:
    user = (await session.exec(select(User).where(User.email == SUBSCRIBER_EMAIL))).one()
    food_keys = {key for menus in MENUS.values() for menu in menus for key in menu}
    foods = await session.exec(select(Food).where(col(Food.key).in_(food_keys)))
    foods_by_key = {food.key: food for food in foods}
    today = clock.get_local_date(user.time_zone)
    random = Random(0)

    for day_offset in sorted(set(range(DAY_COUNT)) - UNLOGGED_DAY_OFFSETS, reverse=True):
        entry_date = today - timedelta(days=day_offset)
        for meal in MEALS_LOGGED_TODAY if entry_date == today else MENUS:
            for key, portion_count in random.choice(MENUS[meal]).items():
                request = build_entry_request(foods_by_key[key], portion_count, entry_date, meal)
                await log_service.create_entry(session, user, request)
