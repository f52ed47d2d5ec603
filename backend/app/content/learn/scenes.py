"""The scenes of which a lesson video consists."""

import math
from typing import Annotated, Any, Literal

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, model_validator

from app.content.food_table import load_food_table
from app.content.recipe_record import build_slug
from app.nutrition.catalogue import NUTRIENTS_BY_CODE

# A scene lasts long enough to take in its picture and then to read its text at 150 words a minute.
SCENE_BASE_SECONDS = 2
WORDS_PER_SECOND = 2.5

# "icon/<file name>", "food/<food key>+<food key>" or "dish/<recipe slug>".
ArtReference = Annotated[str, StringConstraints(pattern=r"^(icon|food|dish)/[a-z0-9+-]+$")]


class ContentRecord(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class BaseScene(ContentRecord):
    heading: str
    text: str

    def list_lines(self) -> list[str]:
        """Return everything that the scene says, in reading order."""
        return [self.heading, self.text]

    @property
    def seconds(self) -> int:
        word_count = len(" ".join(self.list_lines()).split())
        return SCENE_BASE_SECONDS + math.ceil(word_count / WORDS_PER_SECOND)


class TitleScene(BaseScene):
    kind: Literal["title"] = "title"
    art: ArtReference


class PointScene(BaseScene):
    """A picture above a short text. Steps are numbered."""

    kind: Literal["point", "step"]
    art: ArtReference


class FigureScene(BaseScene):
    kind: Literal["figure"]
    figure: str
    art: ArtReference

    def list_lines(self) -> list[str]:
        return [f"{self.heading}: {self.figure}", self.text]


class DishScene(BaseScene):
    """`heading` is the title of a library recipe."""

    kind: Literal["dish"]

    @property
    def recipe_slug(self) -> str:
        return build_slug(self.heading)


class ChartBar(ContentRecord):
    label: str
    value: float = Field(ge=0)


class ChartScene(BaseScene):
    kind: Literal["chart"]
    unit: str
    bars: list[ChartBar] = Field(min_length=2, max_length=5)
    # The value of a full bar, such as a daily target. By default it is the largest value.
    axis_maximum: float | None = Field(default=None, gt=0)

    @model_validator(mode="before")
    @classmethod
    def calculate_nutrient_bars(cls, fields: dict[str, Any]) -> dict[str, Any]:
        """Convert `nutrient` and each bar's `food` and `grams` to the amounts that the app would log."""
        if "nutrient" not in fields:
            return fields
        fields = dict(fields)
        nutrient = NUTRIENTS_BY_CODE[fields.pop("nutrient")]
        amounts = {food.key: food.per100g for food in load_food_table() if food.key}
        bars = [
            {"label": bar["label"], "value": amounts[bar["food"]][nutrient.code] * bar["grams"] / 100}
            for bar in fields["bars"]
        ]
        return {**fields, "unit": nutrient.unit, "bars": bars}

    def format_value(self, bar: ChartBar) -> str:
        return f"{round(bar.value, 0 if bar.value >= 10 else 1):,g} {self.unit}".replace(" %", "%")

    def list_lines(self) -> list[str]:
        return [self.heading, *(f"{bar.label}: {self.format_value(bar)}" for bar in self.bars), self.text]


class ComparisonSide(ContentRecord):
    label: str
    text: str


class ComparisonScene(BaseScene):
    kind: Literal["comparison"]
    text: Literal[""] = ""
    positive: ComparisonSide
    negative: ComparisonSide

    def list_lines(self) -> list[str]:
        return [self.heading, *(f"{side.label}: {side.text}" for side in (self.positive, self.negative))]


class RecapScene(BaseScene):
    """Each line of `text` is one point."""

    kind: Literal["recap"] = "recap"


Scene = Annotated[
    TitleScene | PointScene | FigureScene | DishScene | ChartScene | ComparisonScene | RecapScene,
    Field(discriminator="kind"),
]
