"""Builds the text index over the titles and ingredients of the approved recipes."""

import asyncio
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.foods import Food
from app.models.recipes import Recipe, RecipeOrigin, RecipeStatus, StoredIngredient
from app.nutrition.cuisine import Cuisine
from app.search.text_index import SearchDocument, TextIndex

# The id, title, cuisine and ingredients.
SearchableRecipe = tuple[UUID, str, Cuisine, list[StoredIngredient]]


class RecipeSearchIndex:
    def __init__(self, recipes: Sequence[SearchableRecipe], food_names: Mapping[str, str]) -> None:
        def get_food_name(item: StoredIngredient) -> str:
            return str(item["custom_food"]["name"]) if "custom_food" in item else food_names[item["food_id"]]

        self.recipe_ids = [recipe_id for recipe_id, *_ in recipes]
        self.text_index = TextIndex(
            [
                SearchDocument(names=(title,), keywords=(cuisine, *map(get_food_name, ingredients)))
                for _, title, cuisine, ingredients in recipes
            ]
        )

    def search_recipe_ids(self, query: str) -> list[UUID]:
        return [self.recipe_ids[index] for index in self.text_index.search(query)]


def remove_qualifier(food_name: str) -> str:
    """Convert "Lentils, dry" to "Lentils"."""
    return food_name.partition(",")[0]


async def load_search_index(session: AsyncSession, origin: RecipeOrigin) -> RecipeSearchIndex:
    recipes = await session.exec(
        select(Recipe.id, Recipe.title, col(Recipe.cuisine), col(Recipe.ingredients))
        .where(Recipe.origin == origin, Recipe.status == RecipeStatus.APPROVED)
        .order_by(col(Recipe.position), col(Recipe.id))
    )
    foods = await session.exec(
        select(Food.id, Food.name, Food.name_es).where(col(Food.external_id).is_not(None))
    )
    food_names = {
        str(food_id): f"{remove_qualifier(name)} {remove_qualifier(name_es or '')}"
        for food_id, name, name_es in foods
    }
    return await asyncio.to_thread(RecipeSearchIndex, recipes.all(), food_names)
