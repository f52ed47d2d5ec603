"""How each food is drawn: data/covers/ingredients.csv, adjusted by title_overrides.yaml."""

import csv
import re
from functools import cache
from typing import Literal

from pydantic import BaseModel, ConfigDict, TypeAdapter, field_validator

from app.content.covers.assets import COVER_DIRECTORY, read_yaml


class Appearance(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    key: str
    role: Literal["base", "sauce", "piece", "garnish", "invisible"]
    group: str
    shape: str
    cooked_shape: str
    colour: str
    accent: str
    prominence: float
    """Visible area per gram, relative to a typical vegetable."""
    tint: float
    """Colouring strength per gram when the food is blended."""
    solubility: float
    """Share of `tint` that reaches the sauce when the food is not blended."""


class TitleOverride(BaseModel):
    title: re.Pattern[str]
    food: re.Pattern[str]
    values: dict[str, str | float]

    @field_validator("title", mode="before")
    @classmethod
    def join_alternatives(cls, value: str | list[str]) -> str:
        return value if isinstance(value, str) else "|".join(value)


@cache
def load_appearances() -> dict[str, Appearance]:
    with (COVER_DIRECTORY / "ingredients.csv").open(encoding="utf-8", newline="") as file:
        return {row["key"]: Appearance.model_validate(row) for row in csv.DictReader(file)}


@cache
def load_title_overrides() -> list[TitleOverride]:
    return TypeAdapter(list[TitleOverride]).validate_python(read_yaml("title_overrides.yaml"))


def find_appearance(food_key: str, title: str = "") -> Appearance | None:
    """Return the appearance of a food in the dish with the lower-case ASCII `title`."""
    appearance = load_appearances().get(food_key)
    if appearance is None:
        return None
    for override in load_title_overrides():
        if override.food.search(food_key) and override.title.search(title):
            appearance = Appearance.model_validate(appearance.model_dump() | override.values)
    return appearance
