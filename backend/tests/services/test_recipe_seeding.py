from unittest.mock import Mock

import pytest

from app.content.recipe_library import RECIPE_DIRECTORY, load_recipe_library
from app.services.recipes import recipe_seed_service
from tests.recipe_requests import (
    LIBRARY_RECIPE_ID,
    LIBRARY_RECIPE_TITLE,
    get_recipe,
    post_decision,
    put_recipe,
)


@pytest.fixture(scope="module")
def record():
    records = load_recipe_library(RECIPE_DIRECTORY / "italian")
    return next(record for record in records if record.title == LIBRARY_RECIPE_TITLE)


async def reseed_library(session, records):
    await recipe_seed_service.store_library(session, records)
    await session.commit()


async def test_seeding_unchanged_files_parses_nothing(session, monkeypatch):
    load_library = Mock()
    monkeypatch.setattr(recipe_seed_service, "load_recipe_library", load_library)

    await recipe_seed_service.seed_recipes(session)

    assert load_library.call_count == 0


async def test_reseeding_applies_changed_file(client, session, member, record):
    await reseed_library(session, [record.model_copy(update={"minutes": 99})])

    assert (await get_recipe(client, member, LIBRARY_RECIPE_ID)).json()["minutes"] == 99


async def test_reseeding_keeps_moderators_edit(client, session, moderator, record):
    await put_recipe(client, moderator, LIBRARY_RECIPE_ID, title="Edited title")

    await reseed_library(session, [record])

    assert (await get_recipe(client, moderator, LIBRARY_RECIPE_ID)).json()["title"] == "Edited title"


async def test_reseeding_keeps_recipe_unpublished(client, session, member, moderator, record):
    await post_decision(client, moderator, LIBRARY_RECIPE_ID, "unpublish")

    await reseed_library(session, [record])

    assert (await get_recipe(client, member, LIBRARY_RECIPE_ID)).status_code == 404


async def test_reseeding_unpublishes_recipe_that_left_the_files(client, session, moderator):
    await reseed_library(session, [])

    assert (await get_recipe(client, moderator, LIBRARY_RECIPE_ID)).json()["status"] == "draft"
