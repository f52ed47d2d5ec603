"""The order in which the library is browsed."""

import zlib
from collections import defaultdict
from collections.abc import Sequence

import yaml

from app.content.cover_layout import CoverLayout
from app.content.covers.appearance import load_appearances
from app.content.recipe_library import RECIPE_DIRECTORY, RecipeRecord

FEATURED_RECIPES_PATH = RECIPE_DIRECTORY.with_name("featured_recipes.yaml")
MAX_QUICK_MINUTES = 45
COLOURFUL_PIECE_COUNT = 4


def sort_for_browsing(recipes: Sequence[RecipeRecord]) -> list[RecipeRecord]:
    """Start with the featured recipes, then spread each kind of dish evenly over the list."""
    groups: dict[CoverLayout, list[str]] = defaultdict(list)
    for recipe in sorted(recipes, key=_get_appeal_key):
        groups[recipe.cover].append(recipe.slug)
    sort_keys = {
        slug: (index + 1) / len(slugs) for slugs in groups.values() for index, slug in enumerate(slugs)
    }
    featured_slugs: list[str] = yaml.safe_load(FEATURED_RECIPES_PATH.read_bytes())
    sort_keys.update((slug, index - len(featured_slugs)) for index, slug in enumerate(featured_slugs))
    return sorted(recipes, key=lambda recipe: sort_keys[recipe.slug])


def _get_appeal_key(recipe: RecipeRecord) -> tuple[bool, int, int]:
    """Quick recipes with many visible ingredients sort first."""
    appearances = load_appearances()
    piece_count = sum(appearances[item.food_key].role == "piece" for item in recipe.ingredients)
    shuffle_key = zlib.crc32(recipe.title.encode())
    return recipe.minutes > MAX_QUICK_MINUTES, -min(piece_count, COLOURFUL_PIECE_COUNT), shuffle_key
