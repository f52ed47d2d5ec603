"""Checks the artwork in data/covers."""

import re

import pytest

from app.content.cover_layout import CoverLayout
from app.content.covers import render_dish, renderer
from app.content.covers.appearance import load_appearances, load_title_overrides
from app.content.covers.assets import COVER_DIRECTORY, load_palettes, load_shape, load_template, load_variants
from app.content.covers.colour import substitute_colours
from app.content.food_table import load_food_table

LAYOUT_NAMES = sorted(path.stem for path in COVER_DIRECTORY.glob("layouts/*.xml"))
ELEMENTS = [
    element
    for path in COVER_DIRECTORY.glob("*/*.xml")
    for element in load_template(path.parent.name, path.stem).iter()
]


def get_attribute_values(*names):
    return {element.attrib[name] for element in ELEMENTS for name in names if name in element.attrib}


@pytest.fixture(params=LAYOUT_NAMES)
def layout(request, monkeypatch):
    """Each layout template in turn, including those that only a title can select."""
    monkeypatch.setattr(renderer, "select_template_name", lambda layout, dish: layout)
    return request.param


def test_every_food_key_has_an_appearance():
    assert set(load_appearances()) == {food.key for food in load_food_table() if food.key}


def test_templates_match_the_layouts_and_variants():
    variant_names = {name for variants in load_variants().values() for name in variants}

    assert set(LAYOUT_NAMES) == set(CoverLayout) | variant_names


def test_part_files_match_the_included_parts():
    assert {path.stem for path in COVER_DIRECTORY.glob("parts/*.xml")} == get_attribute_values("part")


def test_every_referenced_shape_loads():
    names = get_attribute_values("shape")
    names |= {name for item in load_appearances().values() for name in (item.shape, item.cooked_shape)}
    names |= {override.values.get("shape") for override in load_title_overrides()}

    for name in filter(None, names):
        assert substitute_colours(load_shape(name).markup, {"main": "#aa5500", "accent": "#00aa55"})


def test_every_colour_expression_resolves_without_ingredients():
    palettes = load_palettes()
    colours = (
        palettes.defaults | palettes.scenes[0] | dict.fromkeys(("main", "edge", "crust", "skin"), "#aa5500")
    )

    for element in ELEMENTS:
        assert "{" not in substitute_colours(" ".join(element.attrib.values()), colours)


def test_selectors_name_existing_roles_and_groups():
    known_names = {name for item in load_appearances().values() for name in (item.role, item.group)}
    known_names |= {override.values.get("group") for override in load_title_overrides()}
    known_names.add("accompaniment")

    assert (
        set(re.findall(r"\w+", " ".join(get_attribute_values("of", "if-has", "unless-has")))) <= known_names
    )


def test_layout_renders_without_ingredients(layout):
    assert render_dish("empty", layout, [], 32).getbbox()


def test_dish_fits_a_4_by_3_crop(layout):
    dish = render_dish("everything", layout, [(key, 100) for key in load_appearances()], 200)
    _, top, _, bottom = dish.getchannel("A").point(lambda alpha: 255 * (alpha > 128)).getbbox()

    assert 25 <= top < bottom <= 175
