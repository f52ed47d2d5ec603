"""Checks that compare recipes with each other."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from itertools import groupby, permutations

import numpy as np

from app.content.food_table import FoodRecord
from app.content.recipe_record import RecipeFault, RecipeRecord
from app.content.recipe_validation.words import get_food_words, split_words

MAX_JACCARD_SIMILARITY = 0.85
MIN_DISTINCT_STEP_SHARE = 0.85


def check_unique_titles(recipes: Sequence[RecipeRecord]) -> Iterator[RecipeFault]:
    recipes_by_slug = defaultdict(list)
    for recipe in recipes:
        recipes_by_slug[recipe.slug].append(recipe)
    for duplicates in recipes_by_slug.values():
        for recipe, other in permutations(duplicates, 2):
            yield RecipeFault(recipe.path, recipe.title, f"duplicate title: {_format_reference(other)}")


def check_ingredient_similarity(recipes: Sequence[RecipeRecord]) -> Iterator[RecipeFault]:
    indices_by_key = defaultdict(list)
    for index, recipe in enumerate(recipes):
        for ingredient in recipe.ingredients:
            indices_by_key[ingredient.food_key].append(index)
    inverted_index = {key: np.array(indices) for key, indices in indices_by_key.items()}
    set_sizes = np.array([len(recipe.ingredients) for recipe in recipes])

    for index, recipe in enumerate(recipes):
        matches = np.concatenate([inverted_index[item.food_key] for item in recipe.ingredients])
        intersection_sizes = np.bincount(matches, minlength=len(recipes))
        similarities = intersection_sizes / (set_sizes + set_sizes[index] - intersection_sizes)
        similarities[index] = 0
        nearest = int(similarities.argmax())
        if similarities[nearest] > MAX_JACCARD_SIMILARITY:
            reference = _format_reference(recipes[nearest])
            message = f"ingredients too similar to {reference}: {similarities[nearest]:.2f}"
            yield RecipeFault(recipe.path, recipe.title, message)


def check_distinct_steps(
    recipes: Sequence[RecipeRecord], foods_by_key: Mapping[str, FoodRecord]
) -> list[RecipeFault]:
    """Report every repeated step if fewer than MIN_DISTINCT_STEP_SHARE of the masked steps are distinct."""
    seen_steps: set[str] = set()
    repetitions = []
    for recipe in recipes:
        foods = [foods_by_key[item.food_key] for item in recipe.ingredients if item.food_key in foods_by_key]
        food_words = {word for food in foods for word in get_food_words(food)}
        for step in recipe.steps:
            masked_step = _mask_step(step, food_words)
            if masked_step in seen_steps:
                repetitions.append(RecipeFault(recipe.path, recipe.title, f"repeated step: {step:.50}"))
            seen_steps.add(masked_step)
    step_count = len(seen_steps) + len(repetitions)
    return repetitions if len(seen_steps) < MIN_DISTINCT_STEP_SHARE * step_count else []


def _mask_step(step: str, food_words: set[str]) -> str:
    """Drop numbers and replace each run of ingredient names with one placeholder."""
    words = ("*" if word in food_words else word for word in split_words(step) if word not in ("the", "and"))
    return " ".join(word for word, _ in groupby(words))


def _format_reference(recipe: RecipeRecord) -> str:
    return f'"{recipe.title}" in {recipe.path.parent.name}/{recipe.path.name}'
