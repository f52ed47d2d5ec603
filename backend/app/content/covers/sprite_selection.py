"""Resolves the attributes of a piece directive to the sprites that it draws."""

from collections.abc import Mapping
from dataclasses import replace

from app.content.covers.colour import mix_colours
from app.content.covers.dish import Dish
from app.content.covers.sprites import Sprite

DEFAULT_FOOD_LIMIT = 5
# An exponent below 1 keeps minor ingredients visible beside the main one.
PROMINENCE_EXPONENT = 0.7
# A food's coverage is limited by its share of the dish, so that a little onion cannot fill a bowl.
MIN_COVERAGE_LIMIT = 0.06
COVERAGE_PER_SHARE = 4.5


def select_sprites(dish: Dish, attributes: Mapping[str, str]) -> list[Sprite]:
    if "of" in attributes:
        sprites = _select_food_sprites(dish, attributes)
    else:
        colour = attributes["colour"]
        sprites = [Sprite(attributes["shape"], colour, attributes.get("accent", colour))]
    return [_apply_coat(_apply_scale(sprite, attributes), attributes) for sprite in sprites]


def _select_food_sprites(dish: Dish, attributes: Mapping[str, str]) -> list[Sprite]:
    total_prominence = sum(food.prominence for food in dish.select_foods("base piece garnish dal"))
    sprites = []
    for food in dish.select_foods(attributes["of"]):
        appearance = food.appearance
        cooked_shape = appearance.cooked_shape if attributes.get("form") == "cooked" else ""
        if shape_name := attributes.get("shape") or cooked_shape or appearance.shape:
            accent = appearance.accent or appearance.colour
            weight = food.prominence**PROMINENCE_EXPONENT
            share = (
                1 if appearance.role == "base" else food.prominence / max(total_prominence, food.prominence)
            )
            limit = max(MIN_COVERAGE_LIMIT, COVERAGE_PER_SHARE * share)
            sprites.append(Sprite(shape_name, appearance.colour, accent, weight=weight, max_coverage=limit))
    offset = int(attributes.get("offset", 0))
    return sprites[offset : offset + int(attributes.get("limit", DEFAULT_FOOD_LIMIT))]


def _apply_scale(sprite: Sprite, attributes: Mapping[str, str]) -> Sprite:
    scale = float(attributes.get("scale", 1))
    if "max-extent" in attributes:
        scale = min(scale, float(attributes["max-extent"]) / sprite.extent)
    return replace(sprite, scale=scale)


def _apply_coat(sprite: Sprite, attributes: Mapping[str, str]) -> Sprite:
    if "coat" not in attributes:
        return sprite
    colour, percent = attributes["coat"].split()
    return replace(
        sprite,
        colour=mix_colours(sprite.colour, colour, float(percent)),
        accent=mix_colours(sprite.accent, colour, float(percent)),
    )
