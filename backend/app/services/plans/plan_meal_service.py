"""Converts between a plan's stored meals, their recipes and the API's meals."""

from collections.abc import Iterable, Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.plans import StoredMeals
from app.models.recipes import Recipe, RecipeOrigin, RecipeStatus
from app.nutrition.catalogue import NutrientAmounts
from app.nutrition.diet import Allergen, DietType, FoodDietType, Meal
from app.nutrition.planner.request import PlannedMeal
from app.schemas.plans import PlanMealRead

IS_PUBLISHED_RECIPE = (col(Recipe.origin) == RecipeOrigin.LIBRARY) & (
    col(Recipe.status) == RecipeStatus.APPROVED
)


class PlanRecipe(NamedTuple):
    """The columns of a recipe that a plan shows or measures."""

    id: UUID
    title: str
    photo_url: str
    thumbnail_url: str
    diet_type: FoodDietType
    allergens: list[Allergen] | None
    kcal: float
    per_serving: NutrientAmounts


SELECT_PLAN_RECIPES = select(*(getattr(Recipe, name) for name in PlanRecipe._fields)).where(
    col(Recipe.id) == any_(bindparam("recipe_ids", type_=ARRAY(Uuid))), IS_PUBLISHED_RECIPE
)

RecipesById = Mapping[str, PlanRecipe]
meals_adapter = TypeAdapter(list[PlannedMeal])


def parse_meals(stored_meals: StoredMeals) -> list[PlannedMeal]:
    return meals_adapter.validate_python(stored_meals)


def serialize_meals(meals: list[PlannedMeal]) -> StoredMeals:
    stored_meals: StoredMeals = meals_adapter.dump_python(meals, mode="json")
    return stored_meals


async def load_recipes(session: AsyncSession, meals: Iterable[PlannedMeal]) -> RecipesById:
    """Return the recipes of `meals`, except those that have left the published library."""
    recipe_ids = {UUID(meal.recipe_id) for meal in meals}
    rows = await session.exec(SELECT_PLAN_RECIPES, params={"recipe_ids": list(recipe_ids)})
    return {str(row.id): PlanRecipe(*row) for row in rows}


def derive_diet_type(recipes: RecipesById) -> DietType:
    is_vegan = all(recipe.diet_type == FoodDietType.VEGAN for recipe in recipes.values())
    return DietType.VEGAN if is_vegan else DietType.VEGETARIAN


def describe_meals(meals: Sequence[PlannedMeal], recipes: RecipesById) -> list[PlanMealRead]:
    """Describe the meals whose recipe is among `recipes`."""
    dinners = {(meal.day, meal.recipe_id) for meal in meals if meal.meal == Meal.DINNER}
    leftovers = {
        meal for meal in meals if meal.meal == Meal.LUNCH and (meal.day - 1, meal.recipe_id) in dinners
    }
    extra_servings = {(meal.day - 1, Meal.DINNER, meal.recipe_id): meal.servings for meal in leftovers}
    return [
        PlanMealRead(
            index=index,
            day=meal.day,
            meal=meal.meal,
            recipe_id=recipe.id,
            servings=meal.servings,
            batch_servings=meal.servings + extra_servings.get((meal.day, meal.meal, meal.recipe_id), 0),
            kcal=round(recipe.kcal * meal.servings, 2),
            title=recipe.title,
            thumbnail_url=recipe.thumbnail_url,
            is_leftover=meal in leftovers,
        )
        for index, meal in enumerate(meals)
        if (recipe := recipes.get(meal.recipe_id))
    ]
