import datetime
from uuid import UUID

from pydantic import Field

from app.nutrition.diet import Meal
from app.nutrition.entry_limits import MAX_ENTRY_NAME_LENGTH
from app.schemas.common import ApiModel, CalendarDate, Grams, NutrientMap, Text, UnknownKcalShareMap
from app.schemas.foods import Portion


class LogEntryCreate(ApiModel):
    """Holds either `foodId` and `grams`, or `name` and `nutrients`."""

    id: UUID
    date: CalendarDate
    meal: Meal
    food_id: UUID | None = None
    grams: Grams | None = None
    portion: Portion | None = None
    name: Text | None = Field(default=None, min_length=1, max_length=MAX_ENTRY_NAME_LENGTH)
    nutrients: NutrientMap | None = None
    is_supplement: bool = False
    supplement_id: UUID | None = None
    plan_day_ref: Text | None = Field(default=None, max_length=100)


class LogEntryUpdate(ApiModel):
    """An absent or null field keeps its value, except that `grams` also replaces `portion`."""

    date: CalendarDate | None = None
    meal: Meal | None = None
    grams: Grams | None = None
    portion: Portion | None = None
    name: Text | None = Field(default=None, min_length=1, max_length=MAX_ENTRY_NAME_LENGTH)
    nutrients: NutrientMap | None = None


class LogEntryRead(ApiModel):
    id: UUID
    date: datetime.date
    meal: Meal
    food_id: UUID | None
    grams: float | None
    portion: Portion | None
    name: str
    name_es: str | None
    thumbnail: str | None
    nutrients: dict[str, float]
    unknown_kcal_shares: UnknownKcalShareMap = Field(default_factory=dict)
    is_supplement: bool
    supplement_id: UUID | None
    plan_day_ref: str | None
    created_at: datetime.datetime


class DateRangeQuery(ApiModel):
    start_date: CalendarDate
    end_date: CalendarDate
