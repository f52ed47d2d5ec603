"""Browsing and searching the approved recipes, which each API process holds in memory."""

import asyncio
from bisect import bisect_right
from collections.abc import Iterable
from functools import partial
from itertools import islice
from operator import itemgetter
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.content_versions import ContentVersion
from app.models.recipes import Recipe, RecipeOrigin, RecipeStatus
from app.nutrition.diet import Allergen, FoodDietType
from app.schemas.common import Page
from app.schemas.recipes import RecipeQuery, RecipeSummary
from app.search.recipe_query import QUICK_MAX_MINUTES, ParsedQuery, parse_recipe_query
from app.services.recipes.recipe_search_service import load_search_index
from app.services.shared.paging import decode_cursor, split_page
from app.services.shared.process_cache import ProcessCache

SUMMARY_COLUMNS = [getattr(Recipe, name) for name in RecipeSummary.model_fields]

# The browse position or the search rank, then the recipe's id.
SortKey = tuple[int, UUID]
sort_key_adapter = TypeAdapter(SortKey)


class RecipeCatalogue:
    def __init__(self, entries: list[tuple[SortKey, RecipeSummary]]) -> None:
        self.sort_keys = [key for key, _ in entries]
        self.recipes = {recipe.id: recipe for _, recipe in entries}


async def load_catalogue(session: AsyncSession, origin: RecipeOrigin) -> RecipeCatalogue:
    statement = (
        select(Recipe.position, *SUMMARY_COLUMNS)
        .where(Recipe.origin == origin, Recipe.status == RecipeStatus.APPROVED)
        .order_by(col(Recipe.position), col(Recipe.id))
    )
    rows = (await session.exec(statement)).all()
    return await asyncio.to_thread(
        lambda: RecipeCatalogue([((row.position, row.id), RecipeSummary.model_validate(row)) for row in rows])
    )


catalogues = {origin: ProcessCache(partial(load_catalogue, origin=origin)) for origin in RecipeOrigin}
search_indexes = {origin: ProcessCache(partial(load_search_index, origin=origin)) for origin in RecipeOrigin}


def get_version_name(origin: RecipeOrigin) -> str:
    return f"{origin}_recipe_catalogue"


async def get_catalogue_version(session: AsyncSession, origin: RecipeOrigin) -> str | None:
    """Return a value that changes whenever the approved recipes of `origin` do."""
    statement = select(ContentVersion.digest).where(ContentVersion.name == get_version_name(origin))
    return (await session.exec(statement)).first()


async def invalidate_catalogue(session: AsyncSession, origin: RecipeOrigin) -> None:
    digest = uuid4().hex
    await session.exec(
        insert(ContentVersion)
        .values(name=get_version_name(origin), digest=digest)
        .on_conflict_do_update(index_elements=["name"], set_={"digest": digest})
    )


def is_free_of(recipe: RecipeSummary, allergens: Iterable[Allergen]) -> bool:
    return all(recipe.allergens is not None and allergen not in recipe.allergens for allergen in allergens)


def matches_filters(recipe: RecipeSummary, query: RecipeQuery) -> bool:
    return (
        query.cuisine in (None, recipe.cuisine)
        and query.meal_type in (None, recipe.meal_type)
        and (not query.vegan_only or recipe.diet_type == FoodDietType.VEGAN)
        and (query.rich_in is None or query.rich_in in recipe.rich_in)
        and (query.max_kcal is None or recipe.kcal <= query.max_kcal)
        and (query.max_minutes is None or recipe.minutes <= query.max_minutes)
        and is_free_of(recipe, query.excluded_allergens)
    )


def matches_typed_filters(recipe: RecipeSummary, query_text: str, query: ParsedQuery) -> bool:
    """A title that contains `query_text` passes the meal and time filters: "Dinner rolls" are a snack."""
    matches_meal = not query.meal_types or recipe.meal_type in query.meal_types
    matches_time = not query.is_quick or recipe.minutes <= QUICK_MAX_MINUTES
    return (
        ((matches_meal and matches_time) or (query.text != "" and query_text.lower() in recipe.title.lower()))
        and (not query.is_vegan or recipe.diet_type == FoodDietType.VEGAN)
        and query.rich_in.issubset(recipe.rich_in)
        and is_free_of(recipe, query.excluded_allergens)
    )


async def list_recipes(session: AsyncSession, query: RecipeQuery) -> Page[RecipeSummary]:
    version = await get_catalogue_version(session, query.origin)
    catalogue = await catalogues[query.origin].get_value(session, version)
    sort_keys = catalogue.sort_keys
    parsed_query = parse_recipe_query(query.q)
    if query.q:
        search_index = await search_indexes[query.origin].get_value(session, version)
        sort_keys = list(enumerate(search_index.search_recipe_ids(parsed_query.text)))

    start = bisect_right(sort_keys, decode_cursor(query.cursor, sort_key_adapter)) if query.cursor else 0
    matches = (
        (key, recipe)
        for key in islice(sort_keys, start, None)
        if (recipe := catalogue.recipes.get(key[1]))
        and matches_filters(recipe, query)
        and matches_typed_filters(recipe, query.q, parsed_query)
    )
    entries, next_cursor = split_page(list(islice(matches, query.limit + 1)), query.limit, itemgetter(0))
    return Page[RecipeSummary](items=[recipe for _, recipe in entries], next_cursor=next_cursor)
