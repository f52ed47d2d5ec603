"""The planner's table of the published library, which each API process holds in memory."""

import asyncio

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.recipes import Recipe, RecipeOrigin
from app.nutrition.planner.recipe_table import RecipeTable
from app.nutrition.planner.recipes import PlannerRecipe
from app.services.plans.plan_meal_service import IS_PUBLISHED_RECIPE
from app.services.recipes.recipe_catalogue_service import get_catalogue_version
from app.services.recipes.recipe_ingredient_service import load_ingredient_lists
from app.services.shared.process_cache import ProcessCache


async def load_recipe_table(session: AsyncSession) -> RecipeTable:
    columns = (
        Recipe.id,
        Recipe.meal_type,
        Recipe.diet_type,
        Recipe.minutes,
        Recipe.servings,
        Recipe.cover_layout,
        Recipe.ingredients,
    )
    statement = select(*map(col, columns)).where(IS_PUBLISHED_RECIPE).order_by(col(Recipe.id))
    connection = await session.connection()
    rows = (await connection.execute(statement)).all()
    ingredient_lists = await load_ingredient_lists(session, [row.ingredients for row in rows])
    recipes = [
        PlannerRecipe(
            str(row.id),
            row.meal_type,
            row.diet_type,
            row.minutes,
            row.servings,
            row.cover_layout,
            [(item.food, item.grams) for item in ingredients],
        )
        for row, ingredients in zip(rows, ingredient_lists, strict=True)
    ]
    return await asyncio.to_thread(RecipeTable, recipes)


recipe_table_cache = ProcessCache(load_recipe_table)


async def get_recipe_table(session: AsyncSession) -> RecipeTable:
    return await recipe_table_cache.get_value(
        session, await get_catalogue_version(session, RecipeOrigin.LIBRARY)
    )
