"""A member's favourite recipes. Both writes are idempotent, because the app queues them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import load_only
from sqlmodel import col, delete, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError
from app.models.accounts import User
from app.models.recipes import FavouriteRecipe, Recipe, RecipeStatus
from app.services.recipes.recipe_catalogue_service import SUMMARY_COLUMNS
from app.services.recipes.recipe_service import get_readable_recipe

# The app stores the whole list under one key.
MAX_FAVOURITE_COUNT = 500


class TooManyFavouritesError(ConflictError):
    code = "too_many_favourites"


async def list_favourites(session: AsyncSession, user: User) -> Sequence[Recipe]:
    """Oldest first. Another member's recipe is left out while it is not approved."""
    statement = (
        select(Recipe)
        .options(load_only(*SUMMARY_COLUMNS))
        .join(FavouriteRecipe)
        .where(
            FavouriteRecipe.user_id == user.id,
            or_(Recipe.status == RecipeStatus.APPROVED, Recipe.author_id == user.id),
        )
        .order_by(col(FavouriteRecipe.created_at))
    )
    return (await session.exec(statement)).all()


async def add_favourite(session: AsyncSession, user: User, recipe_id: UUID) -> Recipe:
    recipe = await get_readable_recipe(session, user, recipe_id, for_update=True)
    other_favourites = select(func.count()).where(
        FavouriteRecipe.user_id == user.id, FavouriteRecipe.recipe_id != recipe_id
    )
    if (await session.exec(other_favourites)).one() >= MAX_FAVOURITE_COUNT:
        raise TooManyFavouritesError(f"a member can have at most {MAX_FAVOURITE_COUNT} favourites")
    await session.exec(
        insert(FavouriteRecipe).values(user_id=user.id, recipe_id=recipe_id).on_conflict_do_nothing()
    )
    return recipe


async def remove_favourite(session: AsyncSession, user: User, recipe_id: UUID) -> None:
    await session.exec(
        delete(FavouriteRecipe).where(
            col(FavouriteRecipe.user_id) == user.id, col(FavouriteRecipe.recipe_id) == recipe_id
        )
    )
