"""Copies the recipe library into the database."""

from uuid import UUID, uuid5

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.covers.assets import list_artwork_paths
from app.content.food_table import FOOD_TABLE_PATH
from app.content.recipe_library import RECIPE_DIRECTORY, RecipeRecord, load_recipe_library
from app.content.recipe_order import FEATURED_RECIPES_PATH, sort_for_browsing
from app.models.foods import Food
from app.models.recipes import Recipe, RecipeOrigin, RecipeStatus
from app.services.recipes.recipe_catalogue_service import invalidate_catalogue
from app.services.recipes.recipe_columns import Columns, derive_food_columns, derive_ingredient_columns
from app.services.recipes.recipe_cover_service import derive_picture_columns, specify_cover
from app.services.recipes.recipe_ingredient_service import Ingredient
from app.services.shared.bulk_writes import upsert_rows
from app.services.shared.content_version_service import update_content_version

RECIPE_ID_NAMESPACE = UUID("b3a9e0d4-52c7-4e1b-8f36-7d0c9a41e5f2")


def get_library_recipe_id(slug: str) -> UUID:
    """A library recipe has the same id in every database and release."""
    return uuid5(RECIPE_ID_NAMESPACE, slug)


def build_recipe_row(record: RecipeRecord, position: int, foods_by_key: dict[str | None, Food]) -> Columns:
    slug = record.slug
    recipe_id = get_library_recipe_id(slug)
    ingredients = [
        Ingredient(foods_by_key[item.food_key], item.grams, item.note) for item in record.ingredients
    ]
    cover = specify_cover(slug, record.cover, record.title, ingredients)
    return {
        "id": recipe_id,
        "slug": slug,
        "origin": RecipeOrigin.LIBRARY,
        "status": RecipeStatus.APPROVED,
        "position": position,
        "meal_type": record.meal,
        **record.model_dump(include={"title", "description", "cuisine", "servings", "minutes", "steps"}),
        **derive_ingredient_columns(ingredients, record.servings),
        **derive_picture_columns(RecipeOrigin.LIBRARY, recipe_id, cover),
    }


async def store_library(session: AsyncSession, records: list[RecipeRecord]) -> None:
    """Make `records` the published library, except for the recipes that moderators have changed."""
    common_foods = await session.exec(
        select(Food).where(col(Food.key).is_not(None), col(Food.deleted_at).is_(None))
    )
    foods_by_key = {food.key: food for food in common_foods}
    edited_slugs = set(await session.exec(select(Recipe.slug).where(col(Recipe.is_edited))))
    rows = [
        build_recipe_row(record, position, foods_by_key)
        for position, record in enumerate(sort_for_browsing(records))
        if record.slug not in edited_slugs
    ]
    # Recipes that left the files are unpublished, since plans refer to them. The upsert restores the rest.
    await session.exec(
        update(Recipe)
        .where(col(Recipe.slug).is_not(None), ~col(Recipe.is_edited))
        .values(status=RecipeStatus.DRAFT)
    )
    if rows:
        await upsert_rows(session, Food, [derive_food_columns(row) for row in rows])
        await upsert_rows(session, Recipe, rows)
    await invalidate_catalogue(session, RecipeOrigin.LIBRARY)


async def seed_recipes(session: AsyncSession) -> None:
    paths = [*RECIPE_DIRECTORY.rglob("*.yaml"), FEATURED_RECIPES_PATH, FOOD_TABLE_PATH, *list_artwork_paths()]
    if await update_content_version(session, "recipes", paths):
        await store_library(session, load_recipe_library())
