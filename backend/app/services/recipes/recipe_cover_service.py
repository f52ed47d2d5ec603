"""Illustrated covers: their URLs, and the files that are rendered on first request."""

import asyncio
import io
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID
from weakref import WeakValueDictionary

from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.covers.render_pool import render_cover_file
from app.content.covers.specification import CoverSpecification
from app.errors import NotFoundError
from app.integrations.media_storage import MediaStorage
from app.models.images import ImageSize, get_image_url
from app.models.recipes import Recipe, RecipeOrigin
from app.services.media.file_cleanup_service import schedule_file_deletion
from app.services.recipes.recipe_columns import Columns
from app.services.recipes.recipe_ingredient_service import Ingredient, load_ingredients

COVER_SIDES = {ImageSize.LIST: 480, ImageSize.FULL: 1080}

# Simultaneous requests for one cover wait for a single rendering.
render_locks: WeakValueDictionary[str, asyncio.Lock] = WeakValueDictionary()


def get_storage_key(origin: RecipeOrigin, recipe_id: UUID, version: str, size: ImageSize) -> str:
    return f"covers/{origin}/{recipe_id}-{version}-{size}.webp"


def specify_cover(
    seed: str, layout: str, title: str, ingredients: Sequence[Ingredient]
) -> CoverSpecification:
    drawable_foods = tuple((item.food.key, item.grams) for item in ingredients if item.food.key is not None)
    return CoverSpecification(seed, layout, title, drawable_foods)


def specify_recipe_cover(recipe: Recipe, ingredients: Sequence[Ingredient]) -> CoverSpecification:
    return specify_cover(recipe.slug or str(recipe.id), recipe.cover_layout, recipe.title, ingredients)


def derive_picture_columns(
    origin: RecipeOrigin, recipe_id: UUID, cover: CoverSpecification, image_id: UUID | None = None
) -> Columns:
    version = cover.calculate_version()
    urls = {
        size: get_image_url(image_id, size)
        if image_id
        else f"/covers/{origin}/{recipe_id}/{version}/{size}.webp"
        for size in ImageSize
    }
    return {
        "cover_layout": cover.layout,
        "cover_version": version,
        "photo_url": urls[ImageSize.FULL],
        "thumbnail_url": urls[ImageSize.LIST],
    }


async def get_cover_file(
    session: AsyncSession,
    storage: MediaStorage,
    origin: RecipeOrigin,
    recipe_id: UUID,
    version: str,
    size: ImageSize,
) -> Path:
    """Return the stored cover, after rendering it if necessary. Rendering closes `session`."""
    key = get_storage_key(origin, recipe_id, version, size)
    if path := await asyncio.to_thread(storage.find_file, key):
        return path
    recipe = await session.get(Recipe, recipe_id)
    if recipe is None or recipe.origin != origin or recipe.cover_version != version:
        raise NotFoundError(f"recipe {recipe_id} has no cover of version {version}")
    cover = specify_recipe_cover(recipe, await load_ingredients(session, recipe))
    # A page of uncached covers would otherwise hold every database connection while it renders.
    await session.close()
    async with render_locks.setdefault(key, asyncio.Lock()):
        while (path := await asyncio.to_thread(storage.find_file, key)) is None:
            content = await render_cover_file(cover, COVER_SIDES[size])
            await asyncio.to_thread(storage.save_file, key, io.BytesIO(content))
    return path


def delete_cover_files(session: AsyncSession, recipe: Recipe) -> None:
    schedule_file_deletion(
        session, [get_storage_key(recipe.origin, recipe.id, recipe.cover_version, size) for size in ImageSize]
    )
