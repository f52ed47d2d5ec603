import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.common import ApiModel, CalendarDate

WeightKg = Annotated[float, Field(ge=30, le=300)]


class WeightEntryCreate(ApiModel):
    id: UUID
    date: CalendarDate
    kg: WeightKg


class WeightEntryRead(ApiModel):
    id: UUID
    date: datetime.date
    kg: float
