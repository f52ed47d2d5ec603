"""Checks of the temperatures, amounts, durations and order of a recipe's steps."""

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
UNITLESS_DURATION = re.compile(
    r"\b(?:for|further|another|last|final|after|every|wait|give \w+) (?:about )?\d+(?:(?: to | or |[-–])\d+)?"
    r"(?=[.,;](?!\d)| and(?! a half)| more(?! (?:second|minute|hour))| to [a-z]"
    r"| (?:before|on|over|until|without)\b)"
)
HEATING_INSTRUCTION = re.compile(
    r"(?:^|[.,;] |\b(?:and|then|meanwhile) )(?:\w+-)?"
    r"(bake|blanch|braise|cook|fry|griddle|grill|poach|roast|sear|simmer|steam(?! dry)|toast)\b",
    re.I,
)
END_CONDITION = re.compile(r"\b(?:seconds?|minutes?|hours?|overnight|until|when|once)\b", re.I)
STARCH_INSTRUCTION = re.compile(
    r"(?:^|\. )(?:Boil|Cook|Steam) the (?:\w+ )?"
    r"(rice|pasta|spaghetti|noodles|potato(?:es)?|bulgur|quinoa|millet)(?: separately)? for \d+ minutes"
)
# A starch can cook during a heating step of at least this duration.
MIN_CONCURRENT_STEP_MINUTES = 10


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
    durations = _parse_duration_minutes(text)
    if OVERNIGHT.search(text):
        durations.append(OVERNIGHT_MINUTES)
    longest = max(durations, default=0)
    if recipe.minutes < longest:
        yield f"minutes below the longest step ({longest:g}): {recipe.minutes}"


def check_duration_units(recipe: RecipeRecord) -> Iterator[str]:
    for match in UNITLESS_DURATION.finditer(" ".join(recipe.steps)):
        yield f"duration without a unit: {match[0]}"


def check_end_conditions(recipe: RecipeRecord) -> Iterator[str]:
    for step in recipe.steps:
        if HEATING_INSTRUCTION.search(step) and not END_CONDITION.search(step):
            yield f"heating step without a duration or end condition: {step:.50}"


def check_starch_order(recipe: RecipeRecord) -> Iterator[str]:
    """Report a last step that starts a starch only after a long heating step has finished."""
    if len(recipe.steps) < 2:
        return
    previous_step, last_step = recipe.steps[-2:]
    if (
        (match := STARCH_INSTRUCTION.search(last_step))
        and HEATING_INSTRUCTION.search(previous_step)
        and sum(_parse_duration_minutes(previous_step)) >= MIN_CONCURRENT_STEP_MINUTES
    ):
        yield f"starch starts after the main dish has finished: {match[1]}"


def _parse_duration_minutes(text: str) -> list[float]:
    return [float(count) * (60 if unit == "hour" else 1) for count, unit in DURATION.findall(text)]
