from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from app.models.events import EventState
from app.schemas.cities import CityId, CityRead
from app.schemas.common import ApiModel, PageQuery, Text
from app.schemas.members import MemberRead


class EventUpdate(ApiModel):
    title: Text = Field(min_length=3, max_length=120)
    description: Text = Field(default="", max_length=2000)
    city_id: CityId
    place: Text = Field(min_length=1, max_length=200)
    starts_at: datetime = Field(description="Without a UTC offset, this is the local time of the city.")
    capacity: int = Field(ge=2, le=500)


class EventCreate(EventUpdate):
    id: UUID = Field(default_factory=uuid4)


class EventQuery(PageQuery):
    city_id: CityId | None = None
    is_mine: bool = False


class EventRead(ApiModel):
    id: UUID
    organiser_id: UUID | None
    organiser: MemberRead | None
    title: str
    description: str
    city_id: int
    city: CityRead
    place: str
    starts_at: datetime
    local_starts_at: str = Field(description="`startsAt` in the city's time zone, as YYYY-MM-DDTHH:MM.")
    capacity: int
    attendee_count: int
    chat_channel_id: UUID
    state: EventState
    is_attending: bool


class EventDetail(EventRead):
    attendees: list[MemberRead]
