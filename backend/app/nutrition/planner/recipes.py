"""The facts about a recipe that the planner uses."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from app.nutrition.aisle import Aisle
from app.nutrition.diet import FoodDietType, Meal
from app.nutrition.recipe_composition import IngredientFood

PRODUCE_AISLES = {Aisle.FRUIT_VEGETABLES, Aisle.FROZEN}
MIN_PRODUCE_GRAMS_PER_SERVING = 30
# These are the base of most sauces, so they do not make two dishes similar.
BASE_PRODUCE_KINDS = {"onion", "tomato"}


class PlannerFood(IngredientFood, Protocol):
    @property
    def name(self) -> str: ...

    @property
    def aisle(self) -> Aisle: ...


def get_food_kind(food: PlannerFood) -> str:
    """Return "beans" for "Pinto beans, cooked"."""
    return food.name.partition(",")[0].rpartition(" ")[2].lower()


@dataclass(frozen=True, slots=True)
class PlannerRecipe:
    id: str
    meal: Meal
    # An author can mark a recipe vegetarian although every listed ingredient is vegan.
    diet_type: FoodDietType
    minutes: int
    servings: int
    # The cover layout, such as "soup" or "sandwich".
    dish_type: str
    # (food, grams) pairs for the whole recipe.
    ingredients: Sequence[tuple[PlannerFood, float]]

    @property
    def protein_source(self) -> str:
        """The kind of the ingredient that supplies the most protein."""
        food, _ = max(self.ingredients, key=lambda item: item[0].per100g.get("protein", 0) * item[1])
        return get_food_kind(food)

    @property
    def produce_kinds(self) -> set[str]:
        """The kinds of fruit and vegetable that are a noticeable part of a serving."""
        return {
            get_food_kind(food)
            for food, grams in self.ingredients
            if food.aisle in PRODUCE_AISLES and grams / self.servings >= MIN_PRODUCE_GRAMS_PER_SERVING
        } - BASE_PRODUCE_KINDS
