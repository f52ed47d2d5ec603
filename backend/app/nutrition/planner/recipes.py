"""The facts about a recipe that the planner uses."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from app.nutrition.aisle import Aisle
from app.nutrition.diet import Meal
from app.nutrition.recipe_composition import IngredientFood


class PlannerFood(IngredientFood, Protocol):
    @property
    def name(self) -> str: ...

    @property
    def aisle(self) -> Aisle: ...


@dataclass(frozen=True, slots=True)
class PlannerRecipe:
    id: str
    meal: Meal
    minutes: int
    servings: int
    # The cover layout, such as "soup" or "sandwich".
    dish_type: str
    # (food, grams) pairs for the whole recipe.
    ingredients: Sequence[tuple[PlannerFood, float]]

    @property
    def protein_source(self) -> str:
        """The ingredient that supplies the most protein, without its form: "Tofu" for "Tofu, smoked"."""
        food, _ = max(self.ingredients, key=lambda item: item[0].per100g.get("protein", 0) * item[1])
        return food.name.partition(",")[0]

    @property
    def main_produce(self) -> str:
        """The heaviest fruit or vegetable, or the heaviest ingredient of a recipe that has none."""
        food, _ = max(self.ingredients, key=lambda item: (item[0].aisle == Aisle.FRUIT_VEGETABLES, item[1]))
        return food.name.partition(",")[0]
