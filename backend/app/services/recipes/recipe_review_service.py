"""Moderators' decisions on community recipes, and publication of library recipes."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, NotFoundError
from app.models.accounts import User
from app.models.audit import AuditAction
from app.models.recipes import Recipe, RecipeOrigin, RecipeStatus
from app.nutrition.diet import DietType
from app.services.recipes import recipe_rules
from app.services.recipes.recipe_ingredient_service import load_ingredients
from app.services.recipes.recipe_service import get_readable_recipe
from app.services.recipes.recipe_status_service import record_recipe_action, set_status

STATUS_BY_ACTION = {
    AuditAction.APPROVE: RecipeStatus.APPROVED,
    AuditAction.REJECT: RecipeStatus.REJECTED,
    AuditAction.PUBLISH: RecipeStatus.APPROVED,
    AuditAction.UNPUBLISH: RecipeStatus.DRAFT,
}


class RecipeChangedError(ConflictError):
    code = "recipe_changed"


async def lock_recipe(
    session: AsyncSession, moderator: User, recipe_id: UUID, origin: RecipeOrigin
) -> Recipe:
    recipe = await get_readable_recipe(session, moderator, recipe_id, for_update=True)
    if recipe.origin != origin:
        raise NotFoundError(f"origin of recipe {recipe_id} must be {origin}, got {recipe.origin}")
    return recipe


async def lock_reviewed_recipe(
    session: AsyncSession, moderator: User, recipe_id: UUID, version: int
) -> Recipe:
    recipe = await lock_recipe(session, moderator, recipe_id, RecipeOrigin.COMMUNITY)
    if recipe.version != version:
        raise RecipeChangedError(f"version of recipe {recipe_id} is {recipe.version}, got {version}")
    return recipe


async def apply_action(
    session: AsyncSession, moderator: User, recipe: Recipe, action: AuditAction, reason: str | None = None
) -> Recipe:
    """A repeated action changes nothing and is not logged again."""
    if recipe.status != STATUS_BY_ACTION[action]:
        await set_status(session, recipe, STATUS_BY_ACTION[action], reason)
        record_recipe_action(session, moderator, action, recipe, reason or "")
    return recipe


async def approve_recipe(session: AsyncSession, moderator: User, recipe_id: UUID, version: int) -> Recipe:
    recipe = await lock_reviewed_recipe(session, moderator, recipe_id, version)
    if recipe.status == RecipeStatus.REJECTED:
        raise RecipeChangedError(f"version {version} of recipe {recipe_id} is already rejected")
    return await apply_action(session, moderator, recipe, AuditAction.APPROVE)


async def reject_recipe(
    session: AsyncSession, moderator: User, recipe_id: UUID, version: int, reason: str
) -> Recipe:
    """This also withdraws an approved recipe."""
    recipe = await lock_reviewed_recipe(session, moderator, recipe_id, version)
    return await apply_action(session, moderator, recipe, AuditAction.REJECT, reason)


async def publish_recipe(session: AsyncSession, moderator: User, recipe_id: UUID) -> Recipe:
    recipe = await lock_recipe(session, moderator, recipe_id, RecipeOrigin.LIBRARY)
    ingredients = await load_ingredients(session, recipe)
    recipe_rules.validate_completeness(ingredients, recipe.steps)
    recipe_rules.validate_diet_type(ingredients, DietType.VEGETARIAN)
    recipe.is_edited = True
    return await apply_action(session, moderator, recipe, AuditAction.PUBLISH)


async def unpublish_recipe(session: AsyncSession, moderator: User, recipe_id: UUID) -> Recipe:
    recipe = await lock_recipe(session, moderator, recipe_id, RecipeOrigin.LIBRARY)
    recipe.is_edited = True
    return await apply_action(session, moderator, recipe, AuditAction.UNPUBLISH)
