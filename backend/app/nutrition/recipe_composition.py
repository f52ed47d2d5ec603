"""Derives a recipe's nutrition, diet type and allergens from its (food, grams) pairs."""

from collections.abc import Iterable, Sequence
from typing import Protocol

from app.nutrition.amounts import scale_amounts, sum_amounts
from app.nutrition.catalogue import NutrientAmounts, UnknownKcalShares
from app.nutrition.diet import Allergen, FoodDietType

MAX_UNKNOWN_KCAL_SHARE = 0.3
SHARE_DECIMAL_PLACES = 3


class IngredientFood(Protocol):
    @property
    def per100g(self) -> NutrientAmounts: ...

    @property
    def diet_type(self) -> FoodDietType: ...

    @property
    def allergens(self) -> Sequence[str] | None:
        """Allergen values, or None when they are unknown."""


WeighedFood = tuple[IngredientFood, float]


def calculate_unknown_kcal_share(portions: Sequence[NutrientAmounts], code: str) -> float:
    total_kcal = sum(amounts.get("kcal", 0) for amounts in portions)
    unknown_kcal = sum(amounts.get("kcal", 0) for amounts in portions if code not in amounts)
    return unknown_kcal / total_kcal if total_kcal else 0


def has_sufficient_data(portions: Sequence[NutrientAmounts], code: str) -> bool:
    """B12 always has sufficient data, because a food that does not state it cannot be relied on."""
    return code == "b12" or calculate_unknown_kcal_share(portions, code) <= MAX_UNKNOWN_KCAL_SHARE


def calculate_nutrition_per_serving(ingredients: Iterable[WeighedFood], servings: int) -> NutrientAmounts:
    """Sum the ingredients' nutrients, without cooking losses, and divide by `servings`.

    A zero needs sufficient data, or the zeros of water or oil would stand for unknown values.
    """
    portions = [scale_amounts(food.per100g, grams / 100 / servings) for food, grams in ingredients]
    totals = sum_amounts(portions)
    return {code: total for code, total in totals.items() if total > 0 or has_sufficient_data(portions, code)}


def calculate_unknown_kcal_shares(ingredients: Iterable[WeighedFood]) -> UnknownKcalShares:
    """With these shares, a logged recipe is judged as its ingredients would be if logged separately."""
    portions = [scale_amounts(food.per100g, grams / 100) for food, grams in ingredients]
    return {
        code: round(calculate_unknown_kcal_share(portions, code), SHARE_DECIMAL_PLACES)
        for code in sum_amounts(portions)
        if any(code not in amounts for amounts in portions)
    }


def calculate_grams_per_serving(ingredients: Iterable[WeighedFood], servings: int) -> float:
    return sum(grams for _, grams in ingredients) / servings


def derive_diet_type(ingredients: Iterable[WeighedFood]) -> FoodDietType:
    """Return the strictest diet type that every ingredient is known to satisfy."""
    diet_types = {food.diet_type for food, _ in ingredients}
    if not diet_types or FoodDietType.UNKNOWN in diet_types:
        return FoodDietType.UNKNOWN
    if FoodDietType.VEGETARIAN in diet_types:
        return FoodDietType.VEGETARIAN
    return FoodDietType.VEGAN


def derive_allergens(ingredients: Iterable[WeighedFood]) -> tuple[Allergen, ...] | None:
    """Return the union of the ingredients' allergens, or None if any ingredient's are unknown."""
    present: set[str] = set()
    for food, _ in ingredients:
        if food.allergens is None:
            return None
        present.update(food.allergens)
    return tuple(allergen for allergen in Allergen if allergen in present)
