import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.nutrition.body_profile import MAX_WEIGHT_KG, MIN_WEIGHT_KG
from app.schemas.common import ApiModel, CalendarDate

WeightKg = Annotated[float, Field(ge=MIN_WEIGHT_KG, le=MAX_WEIGHT_KG)]


class WeightEntryCreate(ApiModel):
    id: UUID
    date: CalendarDate
    kg: WeightKg


class WeightEntryRead(ApiModel):
    id: UUID
    date: datetime.date
    kg: float
    created_at: datetime.datetime
