import pytest

from app.nutrition.planner.recipe_table import RecipeTable
from benchmarks.planner_inputs import calculate_per_serving, load_planner_recipes


@pytest.fixture(scope="session")
def recipes():
    return {recipe.id: recipe for recipe in load_planner_recipes()}


@pytest.fixture(scope="session")
def per_serving():
    return calculate_per_serving(load_planner_recipes())


@pytest.fixture(scope="session")
def table():
    return RecipeTable(load_planner_recipes())
