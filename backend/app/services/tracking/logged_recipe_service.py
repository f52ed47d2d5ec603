"""What has become of the recipes that the app offers as recent and usual foods."""

from datetime import timedelta

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.foods import Food, FoodSource
from app.models.log_entries import LogEntry
from app.models.recipes import Recipe
from app.schemas.foods import FoodRead
from app.schemas.recipes import LoggedRecipeChanges
from app.services.recipes.recipe_columns import build_recipe_food
from app.services.recipes.recipe_service import is_readable

# The app's history has 30 days, and the phone's date can be one day behind UTC.
HISTORY_LENGTH = timedelta(days=31)


async def get_recipe_changes(session: AsyncSession, user: User) -> LoggedRecipeChanges:
    logged_ids = select(LogEntry.food_id).where(
        LogEntry.user_id == user.id, LogEntry.date >= (clock.get_now() - HISTORY_LENGTH).date()
    )
    statement = (
        select(Food, Recipe)
        .outerjoin(Recipe, col(Recipe.id) == Food.id)
        .where(col(Food.id).in_(logged_ids), Food.source == FoodSource.RECIPE)
        .where(or_(col(Food.deleted_at).is_not(None), Recipe.version > 1))
        .order_by(col(Food.id))
    )
    changes = LoggedRecipeChanges(edited_foods=[], unavailable_ids=[])
    for food, recipe in await session.exec(statement):
        # `food` holds the last approved version.
        loggable_food = build_recipe_food(recipe) if recipe and is_readable(recipe, user) else food
        if food.deleted_at is not None or not loggable_food.portions:
            changes.unavailable_ids.append(food.id)
        else:
            changes.edited_foods.append(FoodRead.model_validate(loggable_food))
    return changes
