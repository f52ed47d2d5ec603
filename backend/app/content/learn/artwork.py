"""Draws the picture that an ArtReference names, mostly with the artwork of the recipe covers."""

import math
from functools import cache

from PIL import Image, ImageStat

from app.content.covers import render_dish, render_piece
from app.content.learn import LEARN_DIRECTORY
from app.content.learn.drawing import Point, draw_circle, paste_centred
from app.content.learn.style import DARK_PLATE, LIGHT_PLATE, WHITE
from app.content.recipe_library import RecipeRecord, load_recipe_library

# A dish spans about three quarters of the image that `render_dish` returns.
DISH_SCALE = 1.33
ICON_SCALE = 0.64
PIECE_SCALE = 0.25
PIECE_COUNT = 13
GOLDEN_ANGLE = math.pi * (3 - math.sqrt(5))
# Pieces that are all lighter than this would disappear on a white plate.
PALE_LUMINANCE = 150


@cache
def _load_recipes_by_slug() -> dict[str, RecipeRecord]:
    return {recipe.slug: recipe for recipe in load_recipe_library()}


def _render_recipe(slug: str, size: int) -> Image.Image:
    recipe = _load_recipes_by_slug()[slug]
    ingredients = [(item.food_key, item.grams) for item in recipe.ingredients]
    return render_dish(slug, recipe.cover, ingredients, size, recipe.title)


def draw_artwork(image: Image.Image, reference: str, centre: Point, diameter: int) -> None:
    kind, _, name = reference.partition("/")
    if kind == "dish":
        paste_centred(image, _render_recipe(name, round(diameter * DISH_SCALE)), centre)
        return
    draw_circle(image, centre, diameter // 2, WHITE)
    if kind == "food":
        _draw_plated_foods(image, name.split("+"), centre, diameter)
    else:
        size = round(diameter * ICON_SCALE)
        with Image.open(LEARN_DIRECTORY / "icons" / f"{name}.webp") as icon:
            paste_centred(image, icon.convert("RGBA").resize((size, size), Image.Resampling.LANCZOS), centre)


def _draw_plated_foods(image: Image.Image, food_keys: list[str], centre: Point, diameter: int) -> None:
    """Spread the foods evenly over a plate, along a Fermat spiral."""
    pieces = [render_piece(key, round(diameter * PIECE_SCALE)) for key in food_keys]
    luminances = [ImageStat.Stat(piece.convert("L"), piece.getchannel("A")).mean[0] for piece in pieces]
    draw_circle(
        image, centre, round(diameter * 0.45), DARK_PLATE if min(luminances) > PALE_LUMINANCE else LIGHT_PLATE
    )
    for index in reversed(range(PIECE_COUNT)):
        distance = 0.32 * diameter * math.sqrt((index + 0.3) / PIECE_COUNT)
        angle = index * GOLDEN_ANGLE
        position = (
            round(centre[0] + distance * math.cos(angle)),
            round(centre[1] + distance * math.sin(angle)),
        )
        piece = pieces[index % len(pieces)].rotate(math.degrees(angle), Image.Resampling.BICUBIC, expand=True)
        paste_centred(image, piece, position)
