"""Builds the text index over the titles and ingredients of the approved recipes."""

import asyncio
from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import JSONPATH
from sqlmodel import cast, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.foods import Food
from app.models.recipes import Recipe, RecipeOrigin, RecipeStatus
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
    sugars_g: float
    bundled_food_ids: list[str]
    custom_food_names: list[str]


def query_ingredients(json_path: str) -> ColumnElement[list[str]]:
    return func.jsonb_path_query_array(Recipe.ingredients, cast(json_path, JSONPATH))


# The fields of SearchableRecipe. Whole rows would raise the memory of the API process by tens of megabytes.
SEARCHABLE_COLUMNS: list[Any] = [
    Recipe.id,
    Recipe.title,
    Recipe.cuisine,
    Recipe.meal_type,
    Recipe.cover_layout,
    func.coalesce(col(Recipe.per_serving)["sugars"].as_float(), 0),
    query_ingredients("$[*] ? (!exists(@.custom_food)).food_id"),
    query_ingredients("$[*].custom_food.name"),
]


def is_dessert(recipe: SearchableRecipe) -> bool:
    return (
        recipe.meal_type == Meal.SNACK
        and recipe.cover_layout in DESSERT_LAYOUTS
        and recipe.sugars_g >= DESSERT_MIN_SUGARS_G
    )


def list_keywords(recipe: SearchableRecipe, food_names: FoodNames) -> list[str]:
    keywords = [recipe.cuisine, CUISINE_EQUIVALENTS.get(recipe.cuisine, "")]
    if is_dessert(recipe):
        keywords += ["dessert", "postre"]
    for food_id in recipe.bundled_food_ids:
        keywords += food_names[food_id]
    return keywords + recipe.custom_food_names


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
        select(*SEARCHABLE_COLUMNS)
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
