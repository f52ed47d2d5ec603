import colorsys

import pytest

from app.content.covers import render_cover, render_dish, render_piece
from app.content.covers.colour import evaluate_colour, parse_colour
from app.content.covers.dish import build_dish, derive_colours
from app.content.covers.renderer import select_template_name

INGREDIENTS = [("quinoa-dry", 100), ("firm-tofu", 200), ("spinach", 60), ("cherry-tomatoes", 120)]


def render_pixels(slug="tofu-bowl", layout="bowl", ingredients=INGREDIENTS):
    return render_cover(slug, layout, ingredients, 64).tobytes()


def test_cover_is_an_opaque_square():
    cover = render_cover("tofu-bowl", "bowl", INGREDIENTS, 90)

    assert (cover.mode, cover.size) == ("RGB", (90, 90))


def test_same_slug_gives_the_same_cover():
    assert render_pixels() == render_pixels()


def test_different_slug_gives_a_different_cover():
    assert render_pixels(slug="another-tofu-bowl") != render_pixels()


def test_unknown_food_key_is_ignored():
    assert render_pixels(ingredients=[*INGREDIENTS, ("moon-dust", 500)]) == render_pixels()


def test_unknown_layout_is_drawn_as_a_bowl():
    assert render_pixels(layout="../parts/spoon") == render_pixels()


def test_dish_alone_has_a_transparent_background():
    alpha = render_dish("tofu-bowl", "bowl", INGREDIENTS, 64).getchannel("A")

    assert (alpha.getpixel((0, 63)), alpha.getpixel((32, 32))) == (0, 255)


def test_piece_alone_has_a_transparent_background():
    alpha = render_piece("tomato", 64).getchannel("A")

    assert (alpha.getpixel((0, 0)), alpha.getpixel((32, 32))) == (0, 255)


def test_piece_of_a_food_without_a_shape_is_an_error():
    with pytest.raises(KeyError, match="water"):
        render_piece("water", 64)


@pytest.mark.parametrize(
    ("title", "ingredients", "mixture", "hue_range"),
    [
        ("Tomato soup", {"tomato": 800, "onion": 100, "basil": 15, "vegetable-stock": 500}, "blend", (0, 20)),
        ("Dal", {"red-lentils-dry": 280, "turmeric": 3, "spinach": 200}, "sauce", (30, 50)),
        ("Green smoothie", {"banana": 120, "spinach": 40, "oat-milk": 250}, "blend", (70, 130)),
        ("Palak paneer", {"spinach": 400, "paneer": 200, "tomato": 150}, "sauce", (70, 130)),
        ("Green egg curry", {"coriander": 35, "coconut-milk": 350, "egg-boiled": 330}, "sauce", (70, 130)),
        ("Pesto rosso", {"sun-dried-tomatoes": 90, "basil": 20, "spinach": 150}, "sauce", (0, 25)),
    ],
)
def test_hue_follows_the_ingredients(title, ingredients, mixture, hue_range):
    colour = derive_colours(build_dish(title, list(ingredients.items())))[mixture]
    hue, _, _ = colorsys.rgb_to_hsv(*parse_colour(colour))

    assert hue_range[0] <= 360 * hue <= hue_range[1]


def test_cocoa_makes_the_batter_dark():
    dish = build_dish("Chocolate cake", [("plain-flour", 250), ("sugar", 200), ("cocoa-powder", 45)])

    assert max(parse_colour(derive_colours(dish)["batter"])) < 0.5


def test_food_named_in_the_title_is_the_most_prominent():
    dish = build_dish("Blueberry porridge", [("banana", 120), ("blueberries", 60)])

    assert dish.foods[0].appearance.key == "blueberries"


def test_food_named_in_the_title_precedes_much_heavier_foods():
    dish = build_dish("Radish salad", [("potato", 900), ("radish", 20)])

    assert dish.foods[0].appearance.key == "radish"


def test_accompaniment_does_not_colour_the_blend():
    dip = build_dish("Whipped cottage cheese", [("cottage-cheese", 200)])
    platter = build_dish(
        "Whipped cottage cheese with peppers", [("cottage-cheese", 200), ("red-pepper", 180)]
    )

    assert derive_colours(platter)["blend"] == derive_colours(dip)["blend"]


def test_glaze_in_the_title_colours_the_pieces():
    dish = build_dish("Yangnyeom cauliflower", [("cauliflower", 650)])
    hue, _, _ = colorsys.rgb_to_hsv(*parse_colour(dish.foods[0].appearance.colour))

    assert 360 * hue < 25


@pytest.mark.parametrize(
    ("title", "expected_shape"),
    [("Eggs on toast", "fried-egg"), ("Scrambled eggs", "curd"), ("Egg curry", "egg-half")],
)
def test_title_selects_the_shape_of_eggs(title, expected_shape):
    assert build_dish(title, [("egg", 100)]).foods[0].appearance.shape == expected_shape


def test_title_selects_a_variant():
    assert select_template_name("pancakes", build_dish("Oat waffles", [])) == "waffles"


def test_bread_selects_a_sandwich_variant():
    assert select_template_name("sandwich", build_dish("Gatsby", [("baguette", 200)])) == "baguette"


def test_colour_expression_mixes_by_percent():
    assert evaluate_colour("sauce #ffffff 20", {"sauce": "#000000"}) == "#333333"
