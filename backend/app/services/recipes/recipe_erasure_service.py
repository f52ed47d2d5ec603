"""Removes a member's recipes and uploads when their account is deleted."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.models.foods import Food
from app.models.images import Image
from app.models.recipes import Recipe
from app.services.media import image_service
from app.services.recipes import recipe_editing_service

ERASED_FOOD_COLUMNS = {"name": "Deleted recipe", "name_es": "Receta eliminada", "thumbnail": "plate"}


async def erase_member_recipes(session: AsyncSession, user: User) -> None:
    authored_ids = select(Recipe.id).where(Recipe.author_id == user.id)
    # A moderator owns the food of a library recipe until it is first published.
    private_ids = select(Food.id).where(Food.owner_id == user.id)
    statement = select(Recipe).where(col(Recipe.id).in_(authored_ids.union(private_ids))).with_for_update()
    for recipe in (await session.exec(statement)).all():
        food = await recipe_editing_service.delete_recipe(session, recipe)
        food.sqlmodel_update(ERASED_FOOD_COLUMNS)
    await image_service.delete_images(session, col(Image.owner_id) == user.id)
