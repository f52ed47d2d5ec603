import asyncio
from unittest.mock import AsyncMock

import pytest

from app.models.recipes import Recipe
from app.services.recipes import recipe_cover_service
from tests.recipe_requests import (
    LIBRARY_RECIPE_ID,
    build_ingredient,
    create_recipe,
    decode_picture,
    put_recipe,
)


@pytest.fixture
async def library_recipe(session_factory):
    async with session_factory() as session:
        return await session.get(Recipe, LIBRARY_RECIPE_ID)


@pytest.mark.parametrize(("url_column", "expected_side"), [("thumbnail_url", 480), ("photo_url", 1080)])
async def test_library_cover_is_webp_without_a_token(client, library_recipe, url_column, expected_side):
    picture = decode_picture(await client.get(getattr(library_recipe, url_column)))

    assert (picture.format, picture.width) == ("WEBP", expected_side)


async def test_library_cover_is_immutable_in_shared_caches(client, library_recipe):
    response = await client.get(library_recipe.thumbnail_url)

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_simultaneous_requests_render_cover_once(concurrent_client, library_recipe, monkeypatch):
    render_cover_file = AsyncMock(wraps=recipe_cover_service.render_cover_file)
    monkeypatch.setattr(recipe_cover_service, "render_cover_file", render_cover_file)

    await asyncio.gather(*(concurrent_client.get(library_recipe.thumbnail_url) for _ in range(8)))

    assert render_cover_file.await_count == 1


async def test_unknown_cover_version_is_not_rendered(client, library_recipe):
    response = await client.get(library_recipe.thumbnail_url.replace(library_recipe.cover_version, "0" * 12))

    assert response.status_code == 404


async def test_members_recipe_without_photo_gets_illustration(client, member):
    recipe = await create_recipe(client, member, isDraft=True, ingredients=[])

    assert decode_picture(await client.get(recipe["thumbnailUrl"], headers=member.headers)).width == 480


async def test_cover_url_changes_with_ingredients(client, member):
    recipe = await create_recipe(client, member)

    response = await put_recipe(client, member, recipe["id"], ingredients=[build_ingredient(key="tomato")])

    assert response.json()["photoUrl"] != recipe["photoUrl"]
