"""Reads plans, and decides how much of each a member can see."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.accounts import User
from app.models.plans import Plan
from app.models.recipes import Recipe
from app.nutrition.diet import Allergen
from app.nutrition.planner.scaling import scale_meals
from app.schemas.plans import CoverageRead, PlanRead, PlanSummary
from app.services.plans import plan_coverage_service, plan_meal_service, plan_state_service
from app.services.tracking import target_service


class PlanNotFoundError(NotFoundError):
    code = "plan_not_found"

    def __init__(self, plan_id: UUID) -> None:
        super().__init__(f"plan {plan_id} does not exist")


def get_cover_fields(cover: Recipe | plan_meal_service.PlanRecipe | None) -> dict[str, str | None]:
    return {
        "photo_url": cover.photo_url if cover else None,
        "thumbnail_url": cover.thumbnail_url if cover else None,
    }


async def list_plans(session: AsyncSession, *, includes_drafts: bool = False) -> list[PlanSummary]:
    """Return the ready-made plans: drafts first, then the free ones."""
    statement = (
        select(Plan, Recipe)
        .outerjoin(Recipe, col(Recipe.id) == Plan.cover_recipe_id)
        .where(col(Plan.owner_id).is_(None))
        .order_by(col(Plan.is_published), col(Plan.premium), col(Plan.slug), col(Plan.title))
    )
    if not includes_drafts:
        statement = statement.where(Plan.is_published)
    rows = await session.exec(statement)
    return [PlanSummary.model_validate(dict(plan) | get_cover_fields(cover)) for plan, cover in rows]


async def get_plan(session: AsyncSession, user: User, plan_id: UUID, *, is_scaled: bool = False) -> Plan:
    """Return a plan that `user` can open. A scaled plan is a copy that belongs to no session."""
    plan = await session.get(Plan, plan_id)
    if plan is None or plan.owner_id not in (None, user.id):
        raise PlanNotFoundError(plan_id)
    if plan.owner_id is None and not plan.is_published and not user.is_moderator:
        raise PlanNotFoundError(plan_id)
    return await scale_plan(session, user, plan) if is_scaled and plan.owner_id is None else plan


async def scale_plan(session: AsyncSession, user: User, plan: Plan) -> Plan:
    target_kcal = (await target_service.get_current_targets(session, user)).kcal
    meals = plan_meal_service.parse_meals(plan.day_meals)
    recipes = await plan_meal_service.load_recipes(session, meals)
    kcal_per_serving = {recipe_id: recipe.kcal for recipe_id, recipe in recipes.items()}
    scaled_meals = scale_meals(
        (meal for meal in meals if meal.recipe_id in recipes), kcal_per_serving, target_kcal
    )
    day_meals = plan_meal_service.serialize_meals(scaled_meals)
    return Plan.model_validate(plan, update={"kcal_per_day": target_kcal, "day_meals": day_meals})


async def can_read_all_days(session: AsyncSession, user: User, plan: Plan) -> bool:
    """The plan that a member follows stays readable after their subscription lapses."""
    if not plan.premium or user.is_subscriber or (user.is_moderator and plan.owner_id is None):
        return True
    enrolment = await plan_state_service.find_active_enrolment(session, user)
    return enrolment is not None and enrolment.plan_id == plan.id


async def describe_plan(session: AsyncSession, user: User, plan: Plan) -> PlanRead:
    is_locked = not await can_read_all_days(session, user, plan)
    meals = plan_meal_service.parse_meals(plan.day_meals)
    recipes = await plan_meal_service.load_recipes(session, meals)
    day_meals = plan_meal_service.describe_meals(meals, recipes)
    cover: Recipe | plan_meal_service.PlanRecipe | None = recipes.get(str(plan.cover_recipe_id))
    if cover is None and plan.cover_recipe_id:
        cover = await session.get(Recipe, plan.cover_recipe_id)

    coverage = None
    if targets := await target_service.find_current_targets(session, user):
        goals = await plan_coverage_service.load_goals(session, user, targets)
        coverage = CoverageRead.model_validate(plan_coverage_service.measure_coverage(meals, recipes, goals))

    details = {
        "diet_type": plan_meal_service.derive_diet_type(recipes),
        "allergens": [
            allergen
            for allergen in Allergen
            if any(recipe.allergens is None or allergen in recipe.allergens for recipe in recipes.values())
        ],
        "is_personal": plan.owner_id is not None,
        "is_locked": is_locked,
        "day_meals": [meal for meal in day_meals if meal.day == 1 or not is_locked],
        "coverage": coverage,
    }
    return PlanRead.model_validate(dict(plan) | get_cover_fields(cover) | details)
