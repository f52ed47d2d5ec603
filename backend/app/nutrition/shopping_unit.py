"""The measures of a shopping list."""

from enum import StrEnum


class ShoppingUnit(StrEnum):
    GRAM = "g"
    MILLILITRE = "ml"
    PIECE = "piece"
    TIN = "tin"
    BUNCH = "bunch"
    BULB = "bulb"
    SLICE = "slice"
    SHEET = "sheet"
    TEASPOON = "tsp"
    TABLESPOON = "tbsp"
