"""Loads the ready-made plans from the YAML files under data/plans. docs/plans.md describes the format."""

from pathlib import Path

import yaml
from pydantic import BaseModel, ConfigDict

from app.nutrition.body_profile import Goal
from app.nutrition.diet import Meal
from app.nutrition.planner.request import PlannedMeal

PLAN_DIRECTORY = Path(__file__).parents[2] / "data" / "plans"


class PlanRecord(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    title: str
    title_es: str
    description: str
    description_es: str
    goal: Goal
    kcal_per_day: int
    premium: bool
    # The slug of the recipe whose picture is the plan's cover.
    cover: str
    # For each meal of a day, the servings by recipe slug.
    days: list[dict[Meal, dict[str, float]]]

    def list_meals(self) -> list[PlannedMeal]:
        """Return the meals, with recipe slugs as ids."""
        return [
            PlannedMeal(day, meal, slug, servings)
            for day, meals in enumerate(self.days, start=1)
            for meal, servings_by_slug in meals.items()
            for slug, servings in servings_by_slug.items()
        ]


def list_plan_paths() -> list[Path]:
    return sorted(PLAN_DIRECTORY.glob("*.yaml"))


def load_plan_library() -> dict[str, PlanRecord]:
    """Return the plans by slug, which is the name of the file."""
    return {
        path.stem: PlanRecord.model_validate(yaml.load(path.read_bytes(), yaml.CSafeLoader))
        for path in list_plan_paths()
    }
