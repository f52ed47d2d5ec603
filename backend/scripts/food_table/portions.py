"""Converts USDA household measures to the app's portion names."""

import re

from app.content.food_table import Portion, parse_portion, split_list
from scripts.food_table.sr28 import UsdaFood, UsdaMeasure

MAX_PORTION_COUNT = 5
MAX_NAME_LENGTH = 24
# Common foods omit US label and package sizes, and measures far larger than their default portion.
US_RETAIL_NAMES = ("serving", "pack", "bottle")
MAX_SIZE_RATIO = 30
# Liquids with more kcal per 100 g are spirits, syrups or concentrates.
MAX_DRINK_KCAL = 100
FLUID_OUNCES_PER_CUP = 8
TABLESPOONS_PER_CUP = 16
TEASPOONS_PER_TABLESPOON = 3

# The first word of a USDA measure, by the portion name that replaces it.
USDA_WORDS = {
    "cup": "cup",
    "tbsp": "tbsp tablespoon",
    "tsp": "tsp teaspoon",
    "slice": "slice",
    "clove": "clove",
    "can": "can",
    "bottle": "bottle",
    "bar": "bar",
    "sheet": "sheet",
    "scoop": "scoop",
    "pot": "container",
    "pack": "package packet pack bag pouch envelope box",
    "serving": "serving nlea portion order",
    "piece": "piece item unit each whole fruit berry cookie cracker biscuit patty link roll muffin pastry "
    "doughnut waffle pancake tortilla pepper mushroom egg strip spear bagel burrito cake olive date burger",
}
PORTION_NAMES = {word: name for name, words in USDA_WORDS.items() for word in words.split()}
SIZE_PATTERN = re.compile(r"(?<!extra )\b(small|medium|large)\b")
# The app converts weights itself, and bulk measures are not portions.
IGNORED_PATTERN = re.compile(r"^(oz|lb|ml|g|grams?|quart|gallon|liter|cubic|recipe)\b|yield")


def convert_measures(measures: list[UsdaMeasure], *, keep_unmapped: bool) -> list[Portion]:
    """Return one portion per name. `keep_unmapped` retains measures outside the portion vocabulary."""
    grams_by_name: dict[str, float] = {}
    for measure in measures:
        if IGNORED_PATTERN.search(measure.text.lower()):
            continue
        text = measure.text.lower().partition("(")[0].strip()
        name = _map_measure(text)
        if name is None and keep_unmapped:
            name = re.split(r"[,;=]", text)[0].strip()
        if name and len(name) <= MAX_NAME_LENGTH:
            grams_by_name.setdefault(name, measure.grams / measure.count)
    portions = [Portion(name, grams) for name, grams in grams_by_name.items()]
    # One fluid ounce is too small to be the default portion.
    return sorted(portions, key=lambda portion: portion.name == "fl oz")


def choose_default_count(food: UsdaFood, portions: list[Portion]) -> float:
    """Return USDA's count for the first of `portions` (5 for "5 crackers"), to the nearest quarter."""
    if not portions:
        return 1
    if portions[0].name == "fl oz" and food.per100g["kcal"] <= MAX_DRINK_KCAL:
        return FLUID_OUNCES_PER_CUP
    count = next(item.count for item in food.measures if item.grams / item.count == portions[0].grams)
    return max(1, round(count * 4)) / 4


def resolve_portions(cell: str, usda_portions: list[Portion], *, append_usda: bool) -> list[Portion]:
    """Resolve a list such as "cup;handful=30". A name without grams takes them from `usda_portions`."""
    usda_grams = {portion.name: portion.grams for portion in usda_portions}
    if "cup" in usda_grams:
        usda_grams.setdefault("tbsp", usda_grams["cup"] / TABLESPOONS_PER_CUP)
    if "tbsp" in usda_grams:
        usda_grams.setdefault("tsp", usda_grams["tbsp"] / TEASPOONS_PER_TABLESPOON)

    portions = []
    for item in split_list(cell):
        if "=" not in item and item not in usda_grams:
            raise ValueError(f"portion {item!r} needs grams; USDA lists only {usda_grams}")
        portions.append(parse_portion(item) if "=" in item else Portion(item, usda_grams[item]))
    if append_usda:
        portions += [portion for portion in usda_portions if _is_useful_addition(portion, portions)]
    return portions[:MAX_PORTION_COUNT]


def _is_useful_addition(candidate: Portion, portions: list[Portion]) -> bool:
    return (
        candidate.name not in US_RETAIL_NAMES
        and candidate.grams <= MAX_SIZE_RATIO * portions[0].grams
        and all(candidate.name != portion.name and candidate.grams != portion.grams for portion in portions)
    )


def _map_measure(text: str) -> str | None:
    first_word = re.split(r"[ ,]", text)[0]
    name = PORTION_NAMES.get(first_word) or PORTION_NAMES.get(first_word.removesuffix("s"))
    size = SIZE_PATTERN.search(text)
    if size and name in (None, "piece") and first_word not in ("leaf", "head", "strip"):
        return size[1]
    return name
