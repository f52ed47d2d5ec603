"""What courses, lessons and guides have in common: visibility, order, covers and recipe links."""

import asyncio
from collections.abc import Sequence
from pathlib import Path
from typing import TypeVar
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.errors import NotFoundError
from app.integrations.media_storage import MediaStorage
from app.models.learn import CatalogueItem, LearnItem
from app.models.recipes import Recipe, RecipeStatus
from app.schemas.learn import CatalogueItemRead, LinkedRecipe

ItemT = TypeVar("ItemT", bound=LearnItem)


def select_items(model: type[ItemT]) -> SelectOfScalar[ItemT]:
    """Select what moderators can see, in its order."""
    return select(model).where(~col(model.is_deleted)).order_by(col(model.position), col(model.id))


def select_published_items(model: type[ItemT]) -> SelectOfScalar[ItemT]:
    return select_items(model).where(col(model.is_published))


async def get_item(session: AsyncSession, statement: SelectOfScalar[ItemT], item_id: UUID) -> ItemT:
    item = (await session.exec(statement.filter_by(id=item_id))).first()
    if item is None:
        raise NotFoundError(f"no course, lesson or guide with id {item_id} is available")
    return item


def describe_item(item: CatalogueItem, pending_keys: set[str]) -> CatalogueItemRead:
    has_cover = item.cover_key is not None and item.cover_key not in pending_keys
    return CatalogueItemRead(**item.model_dump(), cover_url=f"/{item.cover_key}" if has_cover else None)


async def list_linked_recipes(session: AsyncSession, slugs: Sequence[str]) -> list[LinkedRecipe]:
    """Return the published library recipes among `slugs`, in that order."""
    if not slugs:
        return []
    statement = select(Recipe).where(col(Recipe.slug).in_(slugs), Recipe.status == RecipeStatus.APPROVED)
    recipes = [LinkedRecipe.model_validate(recipe) for recipe in await session.exec(statement)]
    return sorted(recipes, key=lambda recipe: slugs.index(recipe.slug))


async def get_media_file(storage: MediaStorage, key: str | None) -> Path:
    path = await asyncio.to_thread(storage.find_file, key) if key else None
    if path is None:
        raise NotFoundError("the file is not in the media storage")
    return path
