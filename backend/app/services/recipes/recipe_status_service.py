"""Changes a recipe's status, together with the rows that depend on it."""

from uuid import UUID

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.audit import AuditAction, AuditTargetType
from app.models.foods import Food
from app.models.images import ImageAudience
from app.models.plans import Plan
from app.models.recipes import Recipe, RecipeOrigin, RecipeStatus
from app.nutrition.diet import DietType, FoodDietType
from app.services.media import image_service
from app.services.recipes.recipe_catalogue_service import invalidate_catalogue
from app.services.recipes.recipe_columns import derive_food_columns
from app.services.recipes.recipe_service import is_visible_to_moderators
from app.services.shared import audit_service


def get_image_audience(recipe: Recipe) -> ImageAudience:
    if recipe.status == RecipeStatus.APPROVED:
        return ImageAudience.MEMBERS
    return ImageAudience.MODERATORS if is_visible_to_moderators(recipe) else ImageAudience.OWNER


async def update_plan_diet_types(session: AsyncSession, recipe: Recipe) -> None:
    """The plan list shows the stored diet type of each ready-made plan that holds `recipe`."""
    holds_recipe = col(Plan.day_meals).contains([{"recipe_id": str(recipe.id)}])
    for plan in await session.exec(select(Plan).where(col(Plan.owner_id).is_(None), holds_recipe)):
        has_vegetarian_recipe = exists().where(
            col(Recipe.id).in_([UUID(meal["recipe_id"]) for meal in plan.day_meals]),
            col(Recipe.status) == RecipeStatus.APPROVED,
            col(Recipe.diet_type) != FoodDietType.VEGAN,
        )
        is_vegetarian = await session.scalar(select(has_vegetarian_recipe))
        plan.diet_type = DietType.VEGETARIAN if is_vegetarian else DietType.VEGAN


async def set_status(
    session: AsyncSession, recipe: Recipe, status: RecipeStatus, reject_reason: str | None = None
) -> None:
    if RecipeStatus.APPROVED in (recipe.status, status):
        await invalidate_catalogue(session, recipe.origin)
    recipe.status = status
    recipe.reject_reason = reject_reason
    recipe.updated_at = clock.get_now()
    await image_service.set_image_audience(session, recipe.image_id, get_image_audience(recipe))
    if recipe.origin == RecipeOrigin.LIBRARY:
        await update_plan_diet_types(session, recipe)

    # The food is private until the first approval. After that it holds the last approved version, which
    # other members' queued entries need.
    food = await session.get_one(Food, recipe.id)
    is_private = food.owner_id is not None
    if is_private or status == RecipeStatus.APPROVED:
        food.sqlmodel_update(derive_food_columns(dict(recipe)))
    if is_private and status == RecipeStatus.APPROVED:
        food.owner_id = None
        # The newest recipe sorts first.
        recipe.position = -round(recipe.updated_at.timestamp() * 1000)


def record_recipe_action(
    session: AsyncSession, moderator: User, action: AuditAction, recipe: Recipe, reason: str = ""
) -> None:
    target = audit_service.AuditTarget(AuditTargetType.RECIPE, recipe.id, recipe.title, recipe.author_id)
    audit_service.record_action(session, moderator, action, target, reason)
