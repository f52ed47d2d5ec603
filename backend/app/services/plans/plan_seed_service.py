"""Copies the ready-made plans into the database."""

from collections.abc import Mapping
from dataclasses import replace
from uuid import UUID, uuid5

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.plan_library import PlanRecord, list_plan_paths, load_plan_library
from app.models.plans import Plan
from app.services.plans import plan_meal_service
from app.services.recipes.recipe_seed_service import get_library_recipe_id
from app.services.shared.content_version_service import update_content_version

PLAN_ID_NAMESPACE = UUID("0c8f5a71-3e2d-4b96-a4d8-91b7e6c2f350")


def get_bundled_plan_id(slug: str) -> UUID:
    """A bundled plan has the same id in every database and release."""
    return uuid5(PLAN_ID_NAMESPACE, slug)


async def build_plan(session: AsyncSession, slug: str, record: PlanRecord) -> Plan:
    meals = [
        replace(meal, recipe_id=str(get_library_recipe_id(meal.recipe_id))) for meal in record.list_meals()
    ]
    return Plan(
        **record.model_dump(exclude={"cover", "days"}),
        id=get_bundled_plan_id(slug),
        slug=slug,
        is_published=True,
        days=len(record.days),
        diet_type=plan_meal_service.derive_diet_type(await plan_meal_service.load_recipes(session, meals)),
        cover_recipe_id=get_library_recipe_id(record.cover),
        day_meals=plan_meal_service.serialize_meals(meals),
    )


async def store_plans(session: AsyncSession, records: Mapping[str, PlanRecord]) -> None:
    """Make `records` the published bundled plans, except for those that moderators have changed."""
    stored_plans = (await session.exec(select(Plan).where(col(Plan.slug).is_not(None)))).all()
    edited_slugs = {plan.slug for plan in stored_plans if plan.is_edited}
    # Plans that left the files are only unpublished, since members may be following them.
    for plan in stored_plans:
        if plan.slug not in records and not plan.is_edited:
            plan.is_published = False
    for slug, record in records.items():
        if slug not in edited_slugs:
            await session.merge(await build_plan(session, slug, record))


async def seed_plans(session: AsyncSession) -> None:
    if await update_content_version(session, "plans", list_plan_paths()):
        await store_plans(session, load_plan_library())
