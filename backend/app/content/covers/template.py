"""Expands a layout template (SVG plus the directives in docs/recipe-library.md) to plain SVG."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from xml.etree.ElementTree import Element

import numpy as np

from app.content.covers.assets import load_template
from app.content.covers.colour import substitute_colours
from app.content.covers.dish import Dish
from app.content.covers.pieces import PiecePainter
from app.content.covers.sprite_selection import select_sprites
from app.content.covers.sprites import SpriteSheet

CONDITION_PREFIXES = ("if-", "unless-")
PIECE_DIRECTIVES = {
    "scatter": PiecePainter.draw_scatter,
    "clusters": PiecePainter.draw_clusters,
    "row": PiecePainter.draw_row,
    "ring": PiecePainter.draw_ring,
}


@dataclass(frozen=True)
class TemplateExpander:
    dish: Dish
    generator: np.random.Generator
    has_background: bool
    sheet: SpriteSheet = field(default_factory=SpriteSheet)

    def expand_element(self, element: Element, colours: Mapping[str, str]) -> str:
        attributes = {
            name: substitute_colours(value, colours)
            for name, value in element.attrib.items()
            if not name.startswith(CONDITION_PREFIXES)
        }
        children = [child for child in element if self._meets_conditions(child)]
        match element.tag:
            case "include":
                part = load_template("parts", attributes.pop("part"))
                transform = attributes.pop("transform", "")
                return _format_group(transform, self.expand_element(part, {**colours, **attributes}))
            case "first":
                return self._expand_elements(children[:1], colours)
            case "random":
                return self.expand_element(children[self.generator.integers(len(children))], colours)
            case "repeat":
                return "".join(
                    _format_group(_format_transform(*pose.split()), self._expand_elements(children, colours))
                    for pose in attributes["at"].split(";")
                )
            case "background":
                # Always expanded, so that the dish consumes the same random numbers with and without it.
                markup = self._expand_elements(children, colours)
                return markup if self.has_background else ""
            case tag if tag in PIECE_DIRECTIVES:
                sprites = select_sprites(self.dish, attributes)
                painter = PiecePainter(self.sheet, self.generator, attributes)
                return PIECE_DIRECTIVES[tag](painter, sprites) if sprites else ""
            case tag:
                attribute_text = "".join(f' {name}="{value}"' for name, value in attributes.items())
                return f"<{tag}{attribute_text}>{self._expand_elements(children, colours)}</{tag}>"

    def _expand_elements(self, elements: list[Element], colours: Mapping[str, str]) -> str:
        return "".join(self.expand_element(element, colours) for element in elements)

    def _meets_conditions(self, element: Element) -> bool:
        return all(
            self._evaluate_condition(name.partition("-")[2], value) == name.startswith("if-")
            for name, value in element.attrib.items()
            if name.startswith(CONDITION_PREFIXES)
        )

    def _evaluate_condition(self, subject: str, value: str) -> bool:
        match subject:
            case "title":
                return re.search(value, self.dish.title) is not None
            case "food":
                return any(re.search(value, food.appearance.key) for food in self.dish.foods)
            case "has":
                return bool(self.dish.select_foods(value))
        raise ValueError(f"Unknown template condition: {subject!r}")


def _format_transform(x: str, y: str, angle: str = "0", scale: str = "1") -> str:
    return f"translate({x} {y}) rotate({angle}) scale({scale})"


def _format_group(transform: str, markup: str) -> str:
    return f'<g transform="{transform}">{markup}</g>' if transform else markup
