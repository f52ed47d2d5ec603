"""Loads the bundled food table. docs/food-data.md describes its columns."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Literal

from app.nutrition.aisle import Aisle
from app.nutrition.catalogue import NUTRIENTS_BY_CODE, NutrientAmounts
from app.nutrition.diet import Allergen, FoodDietType

FOOD_TABLE_PATH = Path(__file__).parents[2] / "data" / "foods.csv"
LIST_SEPARATOR = ";"
UNKNOWN_ALLERGENS = "unknown"


@dataclass(frozen=True)
class Portion:
    """A household measure. `grams` is the weight of one such measure."""

    name: str
    grams: float


@dataclass(frozen=True)
class FoodRecord:
    external_id: str
    source: Literal["fdc", "custom"]
    # Only common foods have a key. Recipes refer to their ingredients by it.
    key: str | None
    name: str
    name_es: str | None
    description: str
    aliases: tuple[str, ...]
    diet_type: FoodDietType
    # None means that the allergens are unknown; an empty tuple means that there are none.
    allergens: tuple[Allergen, ...] | None
    aisle: Aisle
    thumbnail: str
    # The first portion is the default. Empty when USDA lists no household measure.
    portions: tuple[Portion, ...]
    default_portion_count: float
    is_suggestable: bool
    search_rank: int
    per100g: NutrientAmounts


@cache
def load_food_table() -> list[FoodRecord]:
    with FOOD_TABLE_PATH.open(encoding="utf-8", newline="") as file:
        return [_parse_row(row) for row in csv.DictReader(file)]


def split_list(cell: str) -> tuple[str, ...]:
    return tuple(item.strip() for item in cell.split(LIST_SEPARATOR) if item.strip())


def parse_allergens(cell: str) -> tuple[Allergen, ...] | None:
    if cell == UNKNOWN_ALLERGENS:
        return None
    return tuple(Allergen(item) for item in split_list(cell))


def parse_portion(text: str) -> Portion:
    name, _, grams = text.rpartition("=")
    return Portion(name, float(grams))


def _parse_row(row: dict[str, str]) -> FoodRecord:
    return FoodRecord(
        external_id=row["external_id"],
        source="fdc" if row["source"] == "fdc" else "custom",
        key=row["key"] or None,
        name=row["name"],
        name_es=row["name_es"] or None,
        description=row["description"],
        aliases=split_list(row["aliases"]),
        diet_type=FoodDietType(row["diet_type"]),
        allergens=parse_allergens(row["allergens"]),
        aisle=Aisle(row["aisle"]),
        thumbnail=row["thumbnail"],
        portions=tuple(parse_portion(item) for item in split_list(row["portions"])),
        default_portion_count=float(row["default_portion_count"]),
        is_suggestable=row["is_suggestable"] == "1",
        search_rank=int(row["search_rank"]),
        per100g={code: float(row[code]) for code in NUTRIENTS_BY_CODE if row[code]},
    )
