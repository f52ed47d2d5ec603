"""The schema of one recipe in a library file."""

import re
import unicodedata
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, field_validator

from app.content.cover_layout import CoverLayout
from app.nutrition.cuisine import Cuisine
from app.nutrition.diet import Meal

NonEmptyText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]

# Characters that Unicode normalisation does not decompose to ASCII.
TRANSLITERATIONS = str.maketrans(
    {"ß": "ss", "æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "\u0131": "i", "–": "-"}
)


def convert_to_ascii(text: str) -> str:
    """Return `text` in lower case and without diacritics."""
    decomposed = unicodedata.normalize("NFKD", text.lower().translate(TRANSLITERATIONS))
    return decomposed.encode("ascii", "ignore").decode()


def build_slug(title: str) -> str:
    return "-".join(re.findall(r"[a-z0-9]+", convert_to_ascii(title).replace("'", "")))


class IngredientRecord(BaseModel):
    model_config = ConfigDict(frozen=True)

    food_key: NonEmptyText
    grams: float = Field(gt=0, allow_inf_nan=False)
    note: str | None = None


class RecipeRecord(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    path: Path
    title: NonEmptyText = Field(max_length=100)
    description: NonEmptyText = Field(max_length=300)
    cuisine: Cuisine
    meal: Meal
    servings: int = Field(ge=1, le=20)
    minutes: int = Field(ge=1)
    cover: CoverLayout
    ingredients: tuple[IngredientRecord, ...]
    steps: tuple[NonEmptyText, ...] = Field(min_length=1)

    @property
    def slug(self) -> str:
        return build_slug(self.title)

    @field_validator("ingredients", mode="before")
    @classmethod
    def parse_ingredients(cls, value: object) -> list[dict[str, object]]:
        """Convert the `food-key: grams, note` mapping to IngredientRecord fields."""
        if not isinstance(value, dict) or not value:
            raise ValueError("expected a mapping of food keys to grams")
        ingredients: list[dict[str, object]] = []
        for food_key, quantity in value.items():
            grams, _, note = str(quantity).partition(", ")
            ingredients.append({"food_key": food_key, "grams": grams, "note": note.strip() or None})
        return ingredients


@dataclass(frozen=True)
class RecipeFault:
    path: Path
    title: str
    message: str

    def __str__(self) -> str:
        return f"{self.path.parent.name}/{self.path.name}: {self.title}: {self.message}"
