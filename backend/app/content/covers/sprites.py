"""Coloured shapes, each defined once in the SVG document and drawn by reference."""

import math
from dataclasses import dataclass

from app.content.covers.assets import load_shape
from app.content.covers.colour import COLOUR_EXPRESSION, shade_colour, substitute_colours

SHADOW_COLOUR = "#3a1d05"
SHADOW_OPACITY = 0.2
SHADOW_OFFSET = 1 + 1.8j


@dataclass(frozen=True)
class Sprite:
    shape_name: str
    colour: str
    accent: str
    scale: float = 1
    weight: float = 1
    """Relative share of the pieces when several sprites are scattered together."""
    max_coverage: float = math.inf

    @property
    def radius(self) -> float:
        return load_shape(self.shape_name).radius * self.scale

    @property
    def extent(self) -> float:
        return load_shape(self.shape_name).extent * self.scale


class SpriteSheet:
    def __init__(self) -> None:
        self._definitions: dict[str, str] = {}

    def draw_sprite(self, sprite: Sprite, position: complex = 0, angle: float = 0, shade: int = 0) -> str:
        element_id = f"{sprite.shape_name}-{sprite.colour[1:]}-{sprite.accent[1:]}-{shade}"
        if element_id not in self._definitions:
            colours = {
                "main": shade_colour(sprite.colour, shade),
                "accent": shade_colour(sprite.accent, shade),
            }
            self._definitions[element_id] = substitute_colours(load_shape(sprite.shape_name).markup, colours)
        return _format_reference(element_id, position, angle, sprite.scale)

    def draw_shadow(self, sprite: Sprite, position: complex, angle: float) -> str:
        element_id = f"{sprite.shape_name}-shadow"
        if element_id not in self._definitions:
            silhouette = COLOUR_EXPRESSION.sub(SHADOW_COLOUR, load_shape(sprite.shape_name).silhouette)
            opacity = f'fill-opacity="{SHADOW_OPACITY}" stroke-opacity="{SHADOW_OPACITY}"'
            self._definitions[element_id] = f"<g {opacity}>{silhouette}</g>"
        offset = SHADOW_OFFSET * min(sprite.radius / 7, 1)
        return _format_reference(element_id, position + offset, angle, sprite.scale)

    def format_definitions(self) -> str:
        groups = (f'<g id="{element_id}">{markup}</g>' for element_id, markup in self._definitions.items())
        return f"<defs>{''.join(groups)}</defs>"


def _format_reference(element_id: str, position: complex, angle: float, scale: float) -> str:
    transform = f"translate({position.real:.1f} {position.imag:.1f}) rotate({angle:.0f}) scale({scale:.2f})"
    return f'<use href="#{element_id}" transform="{transform}"/>'
