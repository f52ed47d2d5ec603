"""Suggests foods that suit a member's diet and allergens."""

import asyncio

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.models.foods import Food
from app.models.targets import Targets
from app.nutrition.amounts import scale_amounts
from app.nutrition.catalogue import NutrientAmounts
from app.nutrition.diet import FoodDietType
from app.nutrition.food_suggestions import Deficit, FoodPortion, suggest_foods_for_deficit
from app.schemas.food_suggestions import FoodSuggestionRead, FoodSuggestionRequest
from app.schemas.foods import FoodRead
from app.services.shared.process_cache import ProcessCache
from app.services.tracking import target_service


def build_default_portion(food: Food, key: str) -> FoodPortion:
    grams = food.portions[0]["grams"] * food.default_portion_count
    return FoodPortion(
        key=key,
        aisle=food.aisle,
        thumbnail=food.thumbnail,
        allergens=frozenset(food.allergens or ()),
        search_rank=food.search_rank,
        grams=grams,
        amounts=scale_amounts(food.per100g, grams / 100),
    )


async def load_suggestable_foods(session: AsyncSession) -> list[tuple[FoodRead, FoodPortion]]:
    statement = (
        select(Food).where(Food.is_suggestable, col(Food.deleted_at).is_(None)).order_by(col(Food.key))
    )
    return [
        (FoodRead.model_validate(food), build_default_portion(food, food.key))
        for food in await session.exec(statement)
        if food.key is not None
    ]


suggestable_foods = ProcessCache(load_suggestable_foods)


def is_suitable(food: FoodRead, user: User) -> bool:
    """An unknown diet type or unknown allergens never count as suitable."""
    if food.diet_type not in (FoodDietType.VEGAN, user.diet_type):
        return False
    return food.allergens is not None and set(food.allergens).isdisjoint(user.allergens)


def build_deficits(missing_amounts: NutrientAmounts, targets: Targets) -> list[Deficit]:
    minimums = {code: intake_range["min"] for code, intake_range in targets.micro.items()}
    minimums.update(protein=targets.protein_g, fibre=targets.fibre_g)
    return [
        Deficit(code, amount, minimums[code])
        for code, amount in missing_amounts.items()
        if minimums.get(code)
    ]


async def suggest_foods(
    session: AsyncSession, user: User, request: FoodSuggestionRequest
) -> list[FoodSuggestionRead]:
    deficits = build_deficits(request.deficits, await target_service.get_current_targets(session, user))
    foods_with_portions = await suggestable_foods.get_value(session)
    portions = [
        portion
        for food, portion in foods_with_portions
        if is_suitable(food, user) and food.id not in request.excluded_food_ids
    ]
    suggestions = await asyncio.to_thread(suggest_foods_for_deficit, portions, deficits, request.allowances)

    foods_by_key = {portion.key: food for food, portion in foods_with_portions}
    return [
        FoodSuggestionRead(
            food=foods_by_key[suggestion.portion.key],
            grams=suggestion.portion.grams,
            nutrient_codes=suggestion.nutrient_codes,
        )
        for suggestion in suggestions
    ]
