"""Loads data/shopping_units.yaml, which says how shops sell the recipe ingredients."""

from functools import cache
from pathlib import Path

import yaml
from pydantic import BaseModel

from app.nutrition.shopping_unit import ShoppingUnit

SHOPPING_UNITS_PATH = Path(__file__).parents[2] / "data" / "shopping_units.yaml"


class ShoppingRules(BaseModel):
    omitted: set[str]
    bought_as: dict[str, tuple[str, float]]
    units: dict[ShoppingUnit, dict[str, float]]


@cache
def load_shopping_rules() -> ShoppingRules:
    return ShoppingRules.model_validate(yaml.load(SHOPPING_UNITS_PATH.read_bytes(), yaml.CSafeLoader))
