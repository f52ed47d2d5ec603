"""Creates, edits and deletes recipes: a member's own, or the library's for a moderator."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ConflictError, ForbiddenError
from app.models.accounts import User
from app.models.audit import AuditAction
from app.models.foods import Food
from app.models.recipes import Recipe, RecipeOrigin, RecipeStatus
from app.schemas.recipes import RecipeCreate, RecipeUpdate
from app.services.community.posting_service import require_not_suspended
from app.services.media import image_service
from app.services.recipes import recipe_cover_service
from app.services.recipes.recipe_catalogue_service import invalidate_catalogue
from app.services.recipes.recipe_columns import Columns, derive_food_columns
from app.services.recipes.recipe_content_service import apply_content
from app.services.recipes.recipe_service import get_readable_recipe
from app.services.recipes.recipe_status_service import record_recipe_action, set_status
from app.services.shared import rate_limit_service

CREATION_LIMIT = rate_limit_service.RateLimit("recipe_creations", 60, timedelta(hours=1))
# The columns that `apply_content` reads before it sets them.
UNSAVED_RECIPE_COLUMNS: Columns = {"ingredients": [], "cover_version": ""}


def is_editable(recipe: Recipe, user: User) -> bool:
    return user.is_moderator if recipe.origin == RecipeOrigin.LIBRARY else recipe.author_id == user.id


def require_editable(recipe: Recipe, user: User) -> None:
    if not is_editable(recipe, user):
        raise ForbiddenError(f"user {user.id} cannot edit {recipe.origin} recipe {recipe.id}")


async def set_saved_status(session: AsyncSession, user: User, recipe: Recipe, content: RecipeUpdate) -> None:
    if content.is_draft:
        status = RecipeStatus.DRAFT
    elif recipe.origin == RecipeOrigin.LIBRARY:
        status = RecipeStatus.APPROVED
    else:
        await require_not_suspended(session, user)
        status = RecipeStatus.PENDING
    await set_status(session, recipe, status)


async def create_recipe(session: AsyncSession, user: User, request: RecipeCreate) -> Recipe:
    await rate_limit_service.record_attempt(session, CREATION_LIMIT, str(user.id))
    existing_recipe = await session.get(Recipe, request.id, with_for_update=True)
    if existing_recipe is not None and is_editable(existing_recipe, user):
        return await update_recipe(session, user, request.id, request)

    author_id = user.id if request.origin == RecipeOrigin.COMMUNITY else None
    recipe = Recipe(id=request.id, origin=request.origin, author_id=author_id, **UNSAVED_RECIPE_COLUMNS)
    require_editable(recipe, user)
    await apply_content(session, user, recipe, request)
    food_insert = insert(Food).values(owner_id=user.id, **derive_food_columns(dict(recipe)))
    if await session.scalar(food_insert.on_conflict_do_nothing().returning(col(Food.id))) is None:
        raise ConflictError(f"id {request.id} is already in use", {"id": "is already in use"})
    session.add(recipe)
    await set_saved_status(session, user, recipe, request)
    if recipe.origin == RecipeOrigin.LIBRARY:
        record_recipe_action(session, user, AuditAction.CREATE, recipe)
    return recipe


async def update_recipe(session: AsyncSession, user: User, recipe_id: UUID, content: RecipeUpdate) -> Recipe:
    recipe = await get_readable_recipe(session, user, recipe_id, for_update=True)
    require_editable(recipe, user)
    await apply_content(session, user, recipe, content)
    recipe.version += 1
    await set_saved_status(session, user, recipe, content)
    if recipe.origin == RecipeOrigin.LIBRARY:
        recipe.is_edited = True
        record_recipe_action(session, user, AuditAction.EDIT, recipe)
    return recipe


async def delete_recipe(session: AsyncSession, recipe: Recipe) -> Food:
    """Delete `recipe` and its pictures. Return its food, which stays for entries that are still queued."""
    recipe_cover_service.delete_cover_files(session, recipe)
    await image_service.delete_image(session, recipe.image_id)
    await session.delete(recipe)
    if recipe.status == RecipeStatus.APPROVED:
        await invalidate_catalogue(session, recipe.origin)
    food = await session.get_one(Food, recipe.id)
    food.deleted_at = clock.get_now()
    return food


async def delete_own_recipe(session: AsyncSession, user: User, recipe_id: UUID) -> None:
    recipe = await get_readable_recipe(session, user, recipe_id, for_update=True)
    if recipe.author_id != user.id:
        raise ForbiddenError(f"only the author can delete recipe {recipe_id}")
    await delete_recipe(session, recipe)
