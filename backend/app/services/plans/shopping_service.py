"""Describes recipes' ingredients as shops sell them. The app adds them up, so that its list works offline."""

import asyncio
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.shopping_units import ShoppingRules, load_shopping_rules
from app.models.foods import Food
from app.models.recipes import Recipe
from app.nutrition.aisle import Aisle
from app.nutrition.shopping_unit import ShoppingUnit
from app.schemas.plans import EnrolledRecipe, ShoppingFood
from app.services.plans.plan_meal_service import IS_PUBLISHED_RECIPE
from app.services.recipes.recipe_columns import build_recipe_food
from app.services.recipes.recipe_ingredient_service import load_ingredient_lists

SPOON_UNITS = {Aisle.SPICES: ShoppingUnit.TEASPOON, Aisle.OILS_SAUCES: ShoppingUnit.TABLESPOON}
# The phone stores the active plan, and uses these amounts only until the server confirms a log entry.
NUTRIENT_DECIMAL_PLACES = 3


def get_shopping_unit(food: Food, rules: ShoppingRules) -> tuple[ShoppingUnit, float]:
    """Return the unit in which `food` is listed, and its weight in grams."""
    for unit, grams_by_key in rules.units.items():
        if food.key in grams_by_key:
            return unit, grams_by_key[food.key]
    for portion in food.portions:
        if portion["name"] == SPOON_UNITS.get(food.aisle):
            return SPOON_UNITS[food.aisle], portion["grams"]
    return ShoppingUnit.GRAM, 1


def describe_food(key: str, food: Food, rules: ShoppingRules) -> ShoppingFood:
    unit, unit_grams = get_shopping_unit(food, rules)
    return ShoppingFood.model_validate(dict(food) | {"key": key, "unit": unit, "unit_grams": unit_grams})


async def describe_purchases(
    session: AsyncSession, recipe_ids: set[UUID]
) -> tuple[dict[str, EnrolledRecipe], list[ShoppingFood]]:
    """Return what one serving of each published recipe needs, and those foods in aisle order."""
    statement = select(Recipe).where(col(Recipe.id).in_(recipe_ids), IS_PUBLISHED_RECIPE)
    recipes = (await session.exec(statement)).all()
    rules = await asyncio.to_thread(load_shopping_rules)
    substitute_keys = [key for key, _ in rules.bought_as.values()]
    substitutes = await session.exec(select(Food).where(col(Food.key).in_(substitute_keys)))
    substitutes_by_key = {food.key: food for food in substitutes}
    ingredient_lists = await load_ingredient_lists(session, [recipe.ingredients for recipe in recipes])

    enrolled_recipes = {}
    foods_by_key = {}
    for recipe, ingredients in zip(recipes, ingredient_lists, strict=True):
        shopping_grams: dict[str, float] = {}
        for ingredient in ingredients:
            food, grams = ingredient.food, ingredient.grams
            if food.key in rules.bought_as:
                substitute_key, factor = rules.bought_as[food.key]
                food, grams = substitutes_by_key[substitute_key], grams * factor
            key = food.key or str(food.id)
            if key not in rules.omitted:
                foods_by_key[key] = food
                shopping_grams[key] = round(shopping_grams.get(key, 0) + grams / recipe.servings, 3)
        per100g = build_recipe_food(recipe).per100g
        enrolled_recipes[str(recipe.id)] = EnrolledRecipe(
            serving_grams=recipe.serving_grams,
            per100g={code: round(amount, NUTRIENT_DECIMAL_PLACES) for code, amount in per100g.items()},
            unknown_kcal_shares=recipe.unknown_kcal_shares,
            shopping_grams=shopping_grams,
        )
    shopping_foods = [describe_food(key, food, rules) for key, food in foods_by_key.items()]
    return enrolled_recipes, sorted(shopping_foods, key=lambda food: list(Aisle).index(food.aisle))
