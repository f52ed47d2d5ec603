"""Matches a file's columns by name, because they vary by exporter, year and account."""

import re
import unicodedata
from dataclasses import dataclass, field

from app.nutrition.catalogue import NUTRIENTS, NUTRIENTS_BY_CODE

HEADER_PATTERN = re.compile(r"(?P<name>.*)\((?P<unit>[^()]*)\)\s*", re.DOTALL)
# Case folding turns the micro sign into the Greek letter.
MICROGRAMS_PER_UNIT = {"g": 1_000_000, "mg": 1000, "μg": 1, "ug": 1, "mcg": 1}
KCAL_PER_UNIT = {"kcal": 1, "kj": 1 / 4.184}
VITAMIN_D_MICROGRAMS_PER_IU = 0.025

FIELD_NAMES = {
    "date": "date",
    "day": "date",
    "meal": "meal",
    "group": "meal",
    "name": "name",
    "foodname": "name",
    "amount": "amount",
    "category": "category",
    "weightkg": "weight",
    "entryid": "id",
}
CRONOMETER_NUTRIENT_CODES = {
    "energy": "kcal",
    "fiber": "fibre",
    "b1thiamine": "thiamin",
    "b2riboflavin": "riboflavin",
    "b3niacin": "niacin",
    "b5pantothenicacid": "pantothenic_acid",
    "b6pyridoxine": "vitamin_b6",
    "b12cobalamin": "b12",
    "saturated": "saturated_fat",
    "monounsaturated": "monounsaturated_fat",
    "polyunsaturated": "polyunsaturated_fat",
    "ala": "ala",
    "epa": "epa",
    "dha": "dha",
}


def normalize_name(text: str) -> str:
    return "".join(
        character for character in unicodedata.normalize("NFKC", text).casefold() if character.isalnum()
    )


NUTRIENT_CODES = {
    normalize_name(nutrient.name): nutrient.code for nutrient in NUTRIENTS
} | CRONOMETER_NUTRIENT_CODES


@dataclass(frozen=True)
class NutrientColumn:
    index: int
    # Converts the column's unit to the catalogue's.
    factor: float


@dataclass
class Columns:
    field_indexes: dict[str, int] = field(default_factory=dict)
    nutrients: dict[str, NutrientColumn] = field(default_factory=dict)
    # Headers of tracked nutrients whose unit cannot be converted, such as vitamin A in IU.
    unconvertible_headers: list[str] = field(default_factory=list)


def find_unit_factor(code: str, unit: str) -> float | None:
    if code == "kcal":
        return KCAL_PER_UNIT.get(unit)
    if code == "vitamin_d" and unit == "iu":
        return VITAMIN_D_MICROGRAMS_PER_IU
    if unit not in MICROGRAMS_PER_UNIT:
        return None
    return MICROGRAMS_PER_UNIT[unit] / MICROGRAMS_PER_UNIT[normalize_name(NUTRIENTS_BY_CODE[code].unit)]


def match_columns(headers: list[str]) -> Columns:
    columns = Columns()
    for index, header in enumerate(headers):
        if field_name := FIELD_NAMES.get(normalize_name(header)):
            columns.field_indexes.setdefault(field_name, index)
            continue
        match = HEADER_PATTERN.fullmatch(header)
        name, unit = match.groups() if match else (header, "")
        code = NUTRIENT_CODES.get(normalize_name(name))
        if code is None:
            continue
        if factor := find_unit_factor(code, normalize_name(unit)):
            columns.nutrients.setdefault(code, NutrientColumn(index, factor))
        else:
            columns.unconvertible_headers.append(header.strip())
    return columns
