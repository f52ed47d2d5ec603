from uuid import UUID

from pydantic import Field, field_validator

from app.nutrition.catalogue import NutrientAmounts
from app.schemas.common import ApiModel, NutrientMap
from app.schemas.foods import FoodRead

MAX_EXCLUDED_FOOD_COUNT = 500


class FoodSuggestionRequest(ApiModel):
    """The state of one day. The app calculates it, because its log includes entries that have not synced."""

    deficits: NutrientMap = Field(description="The amounts missing from the daily minimums.")
    allowances: NutrientMap = Field(description="The most that all suggestions together may add.")
    excluded_food_ids: set[UUID] = Field(default_factory=set, max_length=MAX_EXCLUDED_FOOD_COUNT)

    @field_validator("allowances")
    @classmethod
    def validate_allowances(cls, allowances: NutrientAmounts) -> NutrientAmounts:
        if "kcal" not in allowances:
            raise ValueError("must include kcal")
        return allowances


class FoodSuggestionRead(ApiModel):
    """`grams` is the food's default amount. `nutrientCodes` are the deficits that it helps, best first."""

    food: FoodRead
    grams: float
    nutrient_codes: list[str]
