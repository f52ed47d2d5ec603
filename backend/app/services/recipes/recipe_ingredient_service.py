"""Converts between a recipe's stored ingredients and their foods."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.foods import Food
from app.models.recipes import Recipe, StoredIngredient

COPIED_FOOD_FIELDS = {"id", "source", "name", "diet_type", "allergens", "thumbnail", "per100g"}


@dataclass(frozen=True)
class Ingredient:
    food: Food
    grams: float
    note: str | None


async def load_foods(session: AsyncSession, food_ids: Iterable[UUID]) -> Sequence[Food]:
    return (await session.exec(select(Food).where(col(Food.id).in_(list(food_ids))))).all()


def parse_ingredient(item: StoredIngredient, foods_by_id: dict[str, Food]) -> Ingredient:
    food = Food.model_validate(item["custom_food"]) if "custom_food" in item else foods_by_id[item["food_id"]]
    return Ingredient(food, item["grams"], item["note"])


async def load_ingredient_lists(
    session: AsyncSession, stored_lists: Sequence[list[StoredIngredient]]
) -> list[list[Ingredient]]:
    """Load the ingredients of many recipes with one query."""
    food_ids = {item["food_id"] for items in stored_lists for item in items}
    foods_by_id = {str(food.id): food for food in await load_foods(session, map(UUID, food_ids))}
    return [[parse_ingredient(item, foods_by_id) for item in items] for items in stored_lists]


async def load_ingredients(session: AsyncSession, recipe: Recipe) -> list[Ingredient]:
    [ingredients] = await load_ingredient_lists(session, [recipe.ingredients])
    return ingredients


def serialize_ingredient(ingredient: Ingredient) -> StoredIngredient:
    food = ingredient.food
    stored = StoredIngredient(food_id=str(food.id), grams=ingredient.grams, note=ingredient.note)
    if food.external_id is None:
        stored["custom_food"] = food.model_dump(mode="json", include=COPIED_FOOD_FIELDS)
    return stored
