"""Validates the recipe library. Usage: python -m scripts.validate_recipes [path...]"""

from pathlib import Path
from typing import Annotated

import typer

from app.content.food_table import load_food_table
from app.content.recipe_library import RECIPE_DIRECTORY, parse_recipe_directory
from app.content.recipe_validation.summary import MAX_QUICK_MINUTES, summarise_recipes
from app.content.recipe_validation.validator import index_foods_by_key, validate_library
from app.nutrition.diet import Meal


def validate_recipes(
    paths: Annotated[list[Path] | None, typer.Argument(exists=True, resolve_path=True)] = None,
) -> None:
    """Print the faults in PATHS (default: all files). Duplicates are searched in the whole library."""
    selected_paths = paths or [RECIPE_DIRECTORY]
    for path in selected_paths:
        if not path.is_relative_to(RECIPE_DIRECTORY):
            raise typer.BadParameter(f"{path} is outside {RECIPE_DIRECTORY}")

    def is_selected(path: Path) -> bool:
        return any(path.is_relative_to(selected_path) for selected_path in selected_paths)

    foods_by_key = index_foods_by_key(load_food_table())
    library = parse_recipe_directory()
    library_faults = library.faults + validate_library(library.recipes, foods_by_key)
    faults = [fault for fault in library_faults if is_selected(fault.path)]
    for fault in faults:
        typer.echo(fault)

    recipes = [recipe for recipe in library.recipes if is_selected(recipe.path)]
    summary = summarise_recipes(recipes, foods_by_key)
    meal_counts = ", ".join(f"{meal} {summary.counts_by_meal[meal]}" for meal in Meal)
    typer.echo(
        f"{len(faults)} faults in {len(recipes)} recipes ({meal_counts}); {summary.vegan_share:.0%} vegan; "
        f"{summary.quick_share:.0%} in {MAX_QUICK_MINUTES} minutes or less"
    )
    raise typer.Exit(1 if faults else 0)


if __name__ == "__main__":
    typer.run(validate_recipes)
