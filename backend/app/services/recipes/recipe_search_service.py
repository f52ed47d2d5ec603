"""Builds the text index over the titles and ingredients of the approved recipes."""

import asyncio
from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.foods import Food
from app.models.recipes import Recipe, RecipeOrigin, RecipeStatus, StoredIngredient
from app.nutrition.catalogue import NutrientAmounts
from app.nutrition.cuisine import Cuisine
from app.nutrition.diet import Meal
from app.search.recipe_documents import CUISINE_EQUIVALENTS, build_glossary, build_recipe_document
from app.search.text_index import TextIndex

DESSERT_LAYOUTS = {"cake", "cookies", "pudding"}
DESSERT_MIN_SUGARS_G = 8

# The English and Spanish names without their qualifiers, by food id.
FoodNames = Mapping[str, tuple[str, str]]


class SearchableRecipe(NamedTuple):
    id: UUID
    title: str
    cuisine: Cuisine
    meal_type: Meal
    cover_layout: str
    per_serving: NutrientAmounts
    ingredients: list[StoredIngredient]


def is_dessert(recipe: SearchableRecipe) -> bool:
    return (
        recipe.meal_type == Meal.SNACK
        and recipe.cover_layout in DESSERT_LAYOUTS
        and recipe.per_serving.get("sugars", 0) >= DESSERT_MIN_SUGARS_G
    )


def list_keywords(recipe: SearchableRecipe, food_names: FoodNames) -> list[str]:
    keywords = [recipe.cuisine, CUISINE_EQUIVALENTS.get(recipe.cuisine, "")]
    if is_dessert(recipe):
        keywords += ["dessert", "postre"]
    for item in recipe.ingredients:
        keywords += [item["custom_food"]["name"]] if "custom_food" in item else food_names[item["food_id"]]
    return keywords


class RecipeSearchIndex:
    def __init__(self, recipes: Sequence[SearchableRecipe], food_names: FoodNames) -> None:
        glossary = build_glossary(food_names.values())
        self.recipe_ids = [recipe.id for recipe in recipes]
        self.text_index = TextIndex(
            [build_recipe_document(item.title, list_keywords(item, food_names), glossary) for item in recipes]
        )

    def search_recipe_ids(self, query: str) -> list[UUID]:
        """An empty `query` matches every recipe, in browse order."""
        if not query:
            return self.recipe_ids
        return [self.recipe_ids[index] for index in self.text_index.search(query)]


def remove_qualifier(food_name: str) -> str:
    """Convert "Lentils, dry" to "Lentils"."""
    return food_name.partition(",")[0]


async def load_search_index(session: AsyncSession, origin: RecipeOrigin) -> RecipeSearchIndex:
    rows = await session.exec(
        select(*(getattr(Recipe, name) for name in SearchableRecipe._fields))
        .where(Recipe.origin == origin, Recipe.status == RecipeStatus.APPROVED)
        .order_by(col(Recipe.position), col(Recipe.id))
    )
    foods = await session.exec(
        select(Food.id, Food.name, Food.name_es).where(col(Food.external_id).is_not(None))
    )
    food_names = {
        str(food_id): (remove_qualifier(name), remove_qualifier(name_es or ""))
        for food_id, name, name_es in foods
    }
    return await asyncio.to_thread(RecipeSearchIndex, [SearchableRecipe(*row) for row in rows], food_names)
