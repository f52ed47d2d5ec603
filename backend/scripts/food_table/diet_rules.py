"""Classifies SR28 rows with the rules in diet_rules.yaml."""

import re
from functools import cache
from typing import Literal

from pydantic import BaseModel, ConfigDict, TypeAdapter

from app.nutrition.diet import FoodDietType
from scripts.food_table.source_files import read_yaml


class DietRule(BaseModel):
    model_config = ConfigDict(extra="forbid")

    result: Literal["vegan", "vegetarian", "unknown", "excluded"]
    groups: tuple[str, ...] = ()
    match: tuple[str, ...] = ()
    unless: tuple[str, ...] = ()

    def applies_to(self, group_name: str, description: str) -> bool:
        if self.groups and group_name not in self.groups:
            return False
        if self.match and not _compile_patterns(self.match).search(description):
            return False
        return not (self.unless and _compile_patterns(self.unless).search(description))


def classify_food(group_name: str, description: str, cholesterol_mg: float = 0) -> FoodDietType | None:
    """Return the diet type of an SR28 row, or None if the row is excluded from the table."""
    results = (rule.result for rule in _load_rules() if rule.applies_to(group_name, description))
    result = next(results, "unknown")
    if result == "excluded":
        return None
    # Cholesterol indicates an animal ingredient that the description omits.
    if result == "vegan" and cholesterol_mg > 0:
        return FoodDietType.UNKNOWN
    return FoodDietType(result)


@cache
def _load_rules() -> list[DietRule]:
    return TypeAdapter(list[DietRule]).validate_python(read_yaml("diet_rules.yaml"))


@cache
def _compile_patterns(patterns: tuple[str, ...]) -> re.Pattern[str]:
    # A pattern may end in punctuation, where \b alone would not match.
    return re.compile(rf"\b(?:{'|'.join(patterns)})(?:\b|(?<=\W))", re.IGNORECASE)
