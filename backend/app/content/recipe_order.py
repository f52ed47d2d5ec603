"""The order in which the library is browsed."""

import zlib
from collections import defaultdict
from collections.abc import Sequence

from app.content.cover_layout import CoverLayout
from app.content.covers.appearance import load_appearances
from app.content.recipe_record import RecipeRecord

LEADING_LAYOUTS = (
    CoverLayout.BOWL,
    CoverLayout.CURRY_RICE,
    CoverLayout.NOODLES,
    CoverLayout.PORRIDGE,
    CoverLayout.TACOS,
    CoverLayout.SALAD,
    CoverLayout.PIZZA,
    CoverLayout.NOODLE_SOUP,
    CoverLayout.PANCAKES,
    CoverLayout.TRAY_BAKE,
    CoverLayout.SUSHI,
    CoverLayout.PASTA,
)
LAYOUT_ORDER = tuple(dict.fromkeys((*LEADING_LAYOUTS, *CoverLayout)))
MAX_QUICK_MINUTES = 45
COLOURFUL_PIECE_COUNT = 5


def sort_for_browsing(recipes: Sequence[RecipeRecord]) -> list[RecipeRecord]:
    """Spread each kind of dish evenly over the list, with its quick and colourful recipes first."""
    groups: dict[CoverLayout, list[RecipeRecord]] = defaultdict(list)
    for recipe in sorted(recipes, key=_get_appeal_key):
        groups[recipe.cover].append(recipe)
    keyed_recipes = [
        ((index / len(group), LAYOUT_ORDER.index(layout)), recipe)
        for layout, group in groups.items()
        for index, recipe in enumerate(group)
    ]
    return [recipe for _, recipe in sorted(keyed_recipes, key=lambda pair: pair[0])]


def _get_appeal_key(recipe: RecipeRecord) -> tuple[bool, int, int]:
    appearances = load_appearances()
    piece_count = sum(appearances[item.food_key].role == "piece" for item in recipe.ingredients)
    shuffle_key = zlib.crc32(recipe.title.encode())
    return recipe.minutes > MAX_QUICK_MINUTES, -min(piece_count, COLOURFUL_PIECE_COUNT), shuffle_key
