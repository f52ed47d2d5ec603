"""Checks that a recipe's ingredient list and its steps agree."""

import re
from collections.abc import Iterator, Sequence

from app.content.food_table import FoodRecord
from app.content.recipe_record import RecipeRecord
from app.content.recipe_validation.words import get_food_words, split_words
from app.nutrition.diet import FoodDietType

# These patterns match the output of split_words.
COMMON_FOOD = re.compile(
    r"\b(salt|oil|garlic|onion|rice|sugar|ginger|cumin|turmeric|cinnamon|paprika|lemon|lime|vinegar"
    r"|tomato|carrot|potato|spinach|tofu|parsley|coriander|basil|mint|dill|tahini|avocado)\b"
)
NON_INGREDIENT_MENTION = re.compile(
    r"\b(?:like|size of|resemble|resembling|texture of|without|no|instead of)(?: \w+){1,4}"
    r"|\b\w+ (?:sized?|masher|ricer|cooker|peeler|thermometer|free)\b"
    r"|\b(?:their|it|own|natural|slick of) (?:oil|sugar|salt)\b|\boil (?:\w+ ){0,2}(?:separate|split|rise)\b"
    r"|\b(?:cauliflower|broccoli) rice\b|\b(?:or rice|rice the|rice them)\b"
)
HARD_BOIL = re.compile(
    r"\bboil\w*\b[^.]{0,60}\b(hard|rapidly|vigorously)|\b(hard|rolling|rapid)[ -]boil", re.I
)
HARD_BOIL_DURATION = re.compile(r"\b[1-9]\d minutes")
# Raw beans of these varieties contain enough phytohaemagglutinin to be toxic when undercooked.
HIGH_LECTIN_BEAN_KEY = re.compile(r"(kidney|cannellini).*-(dry|dried)$")


def check_classification(foods: Sequence[FoodRecord]) -> Iterator[str]:
    for food in foods:
        if food.diet_type == FoodDietType.UNKNOWN:
            yield f"unknown diet type: {food.key}"
        if food.allergens is None:
            yield f"unknown allergens: {food.key}"


def check_ingredient_usage(recipe: RecipeRecord, foods: Sequence[FoodRecord]) -> Iterator[str]:
    step_words = split_words(" ".join(recipe.steps))
    listed_words: set[str] = set()
    for food in foods:
        food_words = get_food_words(food)
        listed_words |= food_words
        if food_words.isdisjoint(step_words):
            yield f"ingredient not named in the steps: {food.key}"

    step_text = NON_INGREDIENT_MENTION.sub("", " ".join(step_words))
    for word in sorted(set(COMMON_FOOD.findall(step_text)) - listed_words):
        yield f"steps use an unlisted food: {word}"


def check_hard_boil(recipe: RecipeRecord) -> Iterator[str]:
    for ingredient in recipe.ingredients:
        if HIGH_LECTIN_BEAN_KEY.search(ingredient.food_key) and not any(
            HARD_BOIL.search(step) and HARD_BOIL_DURATION.search(step) for step in recipe.steps
        ):
            yield f"no step boils the beans hard for 10 minutes: {ingredient.food_key}"
