"""Decides which foods a member can use."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.accounts import User
from app.models.foods import Food


class FoodNotFoundError(NotFoundError):
    code = "food_not_found"


async def get_loggable_food(session: AsyncSession, user: User, food_id: UUID) -> Food:
    """Return a public food or one of the user's own. Deleted foods count, for queued entries."""
    food = await session.get(Food, food_id)
    if food is None or food.owner_id not in (None, user.id):
        raise FoodNotFoundError(f"foodId {food_id} does not exist", {"foodId": "does not exist"})
    return food
