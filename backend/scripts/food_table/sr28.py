"""Reads the ASCII release of the USDA National Nutrient Database for Standard Reference, release 28."""

import csv
from dataclasses import dataclass, field
from pathlib import Path

from app.nutrition.catalogue import NutrientAmounts

# SR28 nutrient numbers by nutrient code, in order of preference.
NUTRIENT_NUMBERS = {
    "kcal": (208,), "protein": (203,), "carbs": (205,), "fat": (204,), "fibre": (291,), "sugars": (269,),
    "b12": (418,), "vitamin_a": (320,), "vitamin_c": (401,), "vitamin_d": (328,), "vitamin_e": (323,),
    "vitamin_k": (430,), "thiamin": (404,), "riboflavin": (405,), "niacin": (406,),
    "pantothenic_acid": (410,), "vitamin_b6": (415,), "folate": (435, 417), "choline": (421,),
    "calcium": (301,), "iron": (303,), "zinc": (309,), "selenium": (317,), "magnesium": (304,),
    "potassium": (306,), "phosphorus": (305,), "copper": (312,), "manganese": (315,), "sodium": (307,),
    "ala": (851, 619), "epa": (629,), "dha": (621,), "saturated_fat": (606,),
    "monounsaturated_fat": (645,), "polyunsaturated_fat": (646,), "cholesterol": (601,),
    "histidine": (512,), "isoleucine": (503,), "leucine": (504,), "lysine": (505,), "methionine": (506,),
    "phenylalanine": (508,), "threonine": (502,), "tryptophan": (501,), "valine": (510,),
    "retinol": (319,), "folic_acid": (431,),
}  # fmt: skip
# SR28 states these in grams; the catalogue uses milligrams.
UNIT_FACTORS = {"epa": 1000, "dha": 1000}


@dataclass(frozen=True)
class UsdaMeasure:
    count: float
    text: str
    grams: float


@dataclass
class UsdaFood:
    usda_id: str
    group: str
    description: str
    per100g: NutrientAmounts = field(default_factory=dict)
    measures: list[UsdaMeasure] = field(default_factory=list)


def read_sr28(directory: Path) -> dict[str, UsdaFood]:
    """Return every SR28 food by its five-digit number."""
    foods = {row[0]: UsdaFood(row[0], row[1], row[2]) for row in _read_rows(directory / "FOOD_DES.txt")}
    amounts = {(row[0], int(row[1])): float(row[2]) for row in _read_rows(directory / "NUT_DATA.txt")}
    for usda_id, food in foods.items():
        for code, numbers in NUTRIENT_NUMBERS.items():
            candidates = [amounts[usda_id, number] for number in numbers if (usda_id, number) in amounts]
            if candidates:
                food.per100g[code] = candidates[0] * UNIT_FACTORS.get(code, 1)
    for usda_id, _, count, text, grams, *_ in _read_rows(directory / "WEIGHT.txt"):
        if float(count) > 0 and float(grams) > 0:
            foods[usda_id].measures.append(UsdaMeasure(float(count), text, float(grams)))
    return foods


def _read_rows(path: Path) -> list[list[str]]:
    with path.open(encoding="cp1252", newline="") as file:
        return list(csv.reader(file, delimiter="^", quotechar="~"))
