"""Decides which foods a member can use."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.accounts import User
from app.models.foods import Food, FoodSource
from app.models.recipes import Recipe, RecipeStatus
from app.services.recipes import recipe_service
from app.services.recipes.recipe_columns import build_recipe_food


class FoodNotFoundError(NotFoundError):
    code = "food_not_found"


async def find_unapproved_recipe_food(session: AsyncSession, user: User, recipe_id: UUID) -> Food | None:
    """Return the current version of an unapproved recipe, if `user` can read it."""
    statement = select(Recipe).where(Recipe.id == recipe_id, Recipe.status != RecipeStatus.APPROVED)
    recipe = (await session.exec(statement)).first()
    return build_recipe_food(recipe) if recipe and recipe_service.is_readable(recipe, user) else None


async def get_loggable_food(session: AsyncSession, user: User, food_id: UUID) -> Food:
    """Return a public food or one of the user's own. Deleted foods count, for queued entries."""
    food = await session.get(Food, food_id)
    if food is not None and food.source == FoodSource.RECIPE:
        food = await find_unapproved_recipe_food(session, user, food_id) or food
    if food is None or food.owner_id not in (None, user.id):
        raise FoodNotFoundError(f"foodId {food_id} does not exist", {"foodId": "does not exist"})
    return food
