"""Checks of the temperatures, amounts and durations in a recipe's steps."""

import re
from collections.abc import Iterator

from app.content.recipe_record import RecipeRecord

TEMPERATURE = re.compile(r"(?P<celsius>\d+) ?°C(?: fan)?(?: \((?P<fahrenheit>\d+) ?°F\))?|\d+ ?°F")
# Oven conversion charts round to 25°F, for example 160°C (325°F) and 170°C (325°F).
FAHRENHEIT_TOLERANCE = 15
ABSOLUTE_AMOUNT = re.compile(
    r"\b\d+(?:\.\d+)? ?(?:g|kg|grams?|ml|litres?|cups?)\b(?! (?:\w+ )?(?:tin|dish|jar|pan|pot|basin))"
    r"|(?:\d+|[½¼¾]|\b(?:two|three|four|five|six)) (?:tbsp|tsp|tablespoons?|teaspoons?)\b"
)
# An amount for each serving or piece stays correct when the servings change.
RELATIVE_AMOUNT = re.compile(r"\b(?:per|each|at a time)\b")
DURATION = re.compile(r"(\d+(?:\.\d+)?)(?:(?: to | or |[-–])\d+(?:\.\d+)?)? (minute|hour)")
STORAGE_DURATION = re.compile(r"\b(?:up to|within|keeps? for) \d+ \w+")
OVERNIGHT = re.compile(r"(?<!or )(?<!ideally )(?<!preferably )(?<!up to )\bovernight\b(?!,? (?:or|if)\b)")
OVERNIGHT_MINUTES = 360


def check_temperatures(recipe: RecipeRecord) -> Iterator[str]:
    for match in TEMPERATURE.finditer(" ".join(recipe.steps)):
        if not match["fahrenheit"]:
            yield f"temperature not in the form 200°C (400°F): {match[0]}"
        elif abs(int(match["celsius"]) * 9 / 5 + 32 - int(match["fahrenheit"])) > FAHRENHEIT_TOLERANCE:
            yield f"°C and °F disagree: {match[0]}"


def check_absolute_amounts(recipe: RecipeRecord) -> Iterator[str]:
    for step in recipe.steps:
        if (match := ABSOLUTE_AMOUNT.search(step)) and not RELATIVE_AMOUNT.search(step):
            yield f"step has an amount that does not scale with servings: {match[0]}"


def check_total_minutes(recipe: RecipeRecord) -> Iterator[str]:
    text = STORAGE_DURATION.sub("", " ".join(recipe.steps))
    durations = [float(count) * (60 if unit == "hour" else 1) for count, unit in DURATION.findall(text)]
    if OVERNIGHT.search(text):
        durations.append(OVERNIGHT_MINUTES)
    longest = max(durations, default=0)
    if recipe.minutes < longest:
        yield f"minutes below the longest step ({longest:g}): {recipe.minutes}"
