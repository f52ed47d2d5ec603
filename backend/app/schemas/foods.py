from uuid import UUID

from pydantic import Field

from app.models.foods import FoodSource
from app.nutrition.diet import Allergen, FoodDietType
from app.schemas.common import ApiModel, Text, UnknownKcalShareMap


class Portion(ApiModel):
    """A household measure, and the weight of one such measure."""

    name: Text = Field(min_length=1, max_length=100)
    grams: float = Field(gt=0, le=100_000)


class FoodRead(ApiModel):
    id: UUID
    source: FoodSource
    external_id: str | None
    name: str
    name_es: str | None
    description: str
    aliases: list[str]
    diet_type: FoodDietType
    allergens: list[Allergen] | None
    thumbnail: str
    per100g: dict[str, float]
    unknown_kcal_shares: UnknownKcalShareMap = Field(default_factory=dict)
    portions: list[Portion]
    default_portion_count: float
    search_rank: int
