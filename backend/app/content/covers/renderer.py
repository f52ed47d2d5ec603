"""Composes the SVG document of a dish or piece and rasterises it."""

import io
import re
import zlib
from collections.abc import Sequence

import numpy as np
import resvg_py
from PIL import Image

from app.content.cover_layout import CoverLayout
from app.content.covers.appearance import find_appearance
from app.content.covers.assets import SVG_NAMESPACE, load_palettes, load_template, load_variants
from app.content.covers.dish import Dish, build_dish, derive_colours
from app.content.covers.sprites import Sprite, SpriteSheet
from app.content.covers.template import TemplateExpander

# Templates span ±200 units and keep the dish within ±150 vertically, which a central 4:3 crop retains.
CANVAS_EXTENT = 200


def render_cover(
    slug: str, layout: str, ingredients: Sequence[tuple[str, float]], size: int, title: str = ""
) -> Image.Image:
    """Return a square RGB cover for the (food key, grams) `ingredients`, deterministic by `slug`.

    Unknown food keys are ignored and an unknown `layout` is drawn as a bowl. `title` selects layout variants
    and emphasises the foods that it names; it defaults to the words of `slug`.
    """
    dish = build_dish(title or slug.replace("-", " "), ingredients)
    markup = _compose_dish(slug, layout, dish, has_background=True)
    return _rasterise_markup(markup, CANVAS_EXTENT, size).convert("RGB")


def render_dish(
    slug: str, layout: str, ingredients: Sequence[tuple[str, float]], size: int, title: str = ""
) -> Image.Image:
    """Return the dish of `render_cover` as RGBA, without the table, cloth and utensils."""
    dish = build_dish(title or slug.replace("-", " "), ingredients)
    return _rasterise_markup(_compose_dish(slug, layout, dish, has_background=False), CANVAS_EXTENT, size)


def render_piece(food_key: str, size: int) -> Image.Image:
    """Return one piece of a food as RGBA. Raise KeyError if the food has no shape."""
    appearance = find_appearance(food_key)
    if appearance is None or not appearance.shape:
        raise KeyError(f"No cover shape for food_key {food_key!r}")
    sprite = Sprite(appearance.shape, appearance.colour, appearance.accent or appearance.colour)
    sheet = SpriteSheet()
    markup = sheet.draw_sprite(sprite)
    return _rasterise_markup(sheet.format_definitions() + markup, sprite.extent, size)


def select_template_name(layout: str, dish: Dish) -> str:
    """Select a variant by the title or the food key of the bread, which shapes a sandwich."""
    text = " ".join([dish.title, *(food.appearance.key for food in dish.select_foods("bread flatbread"))])
    for template_name, pattern in load_variants().get(layout, {}).items():
        if re.search(pattern, text):
            return template_name
    return layout if layout in list(CoverLayout) else CoverLayout.BOWL


def _compose_dish(slug: str, layout: str, dish: Dish, *, has_background: bool) -> str:
    generator = np.random.default_rng(zlib.crc32(slug.encode()))
    scenes = load_palettes().scenes
    colours = derive_colours(dish) | scenes[generator.integers(len(scenes))]
    expander = TemplateExpander(dish, generator, has_background)
    template = load_template("layouts", select_template_name(layout, dish))
    markup = expander.expand_element(template, colours)
    return expander.sheet.format_definitions() + markup


def _rasterise_markup(markup: str, extent: float, size: int) -> Image.Image:
    document = (
        f'<svg xmlns="{SVG_NAMESPACE}" viewBox="{-extent} {-extent} {2 * extent} {2 * extent}" '
        f'width="{size}" height="{size}" fill="none" stroke-linecap="round" stroke-linejoin="round">'
        f"{markup}</svg>"
    )
    png = resvg_py.svg_to_bytes(svg_string=document, skip_system_fonts=True)
    return Image.open(io.BytesIO(png)).convert("RGBA")
