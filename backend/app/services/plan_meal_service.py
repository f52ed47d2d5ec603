"""Converts between a plan's stored meals, their recipes and the API's meals."""

from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.plans import StoredMeals
from app.models.recipes import Recipe, RecipeOrigin, RecipeStatus
from app.nutrition.diet import DietType, FoodDietType, Meal
from app.nutrition.planner.request import PlannedMeal
from app.schemas.plans import PlanMealRead

IS_PUBLISHED_RECIPE = (col(Recipe.origin) == RecipeOrigin.LIBRARY) & (
    col(Recipe.status) == RecipeStatus.APPROVED
)

RecipesById = Mapping[str, Recipe]
meals_adapter = TypeAdapter(list[PlannedMeal])


def parse_meals(stored_meals: StoredMeals) -> list[PlannedMeal]:
    return meals_adapter.validate_python(stored_meals)


def serialize_meals(meals: list[PlannedMeal]) -> StoredMeals:
    stored_meals: StoredMeals = meals_adapter.dump_python(meals, mode="json")
    return stored_meals


async def load_recipes(session: AsyncSession, meals: Iterable[PlannedMeal]) -> RecipesById:
    """Return the recipes of `meals`, except those that have left the published library."""
    recipe_ids = {UUID(meal.recipe_id) for meal in meals}
    recipes = await session.exec(select(Recipe).where(col(Recipe.id).in_(recipe_ids), IS_PUBLISHED_RECIPE))
    return {str(recipe.id): recipe for recipe in recipes}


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
