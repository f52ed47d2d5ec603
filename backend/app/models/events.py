from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field, SQLModel

from app import clock
from app.models.columns import get_timestamp


class EventState(StrEnum):
    UPCOMING = "upcoming"
    CANCELLED = "cancelled"
    PAST = "past"


def get_event_state(starts_at: datetime, *, is_cancelled: bool) -> EventState:
    if is_cancelled:
        return EventState.CANCELLED
    return EventState.UPCOMING if starts_at > clock.get_now() else EventState.PAST


class Event(SQLModel, table=True):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("attendee_count BETWEEN 0 AND capacity", name="attendee_count"),
        Index(None, "starts_at", "id"),
        Index(None, "city_id", "starts_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    organiser_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    city_id: int = Field(foreign_key="cities.id", ondelete="RESTRICT")
    chat_channel_id: UUID = Field(foreign_key="channels.id", ondelete="RESTRICT", unique=True)
    title: str
    description: str
    place: str
    starts_at: datetime
    # The organiser is not counted in `capacity` or `attendee_count`.
    capacity: int
    attendee_count: int = 0
    is_cancelled: bool = False

    @property
    def state(self) -> EventState:
        return get_event_state(self.starts_at, is_cancelled=self.is_cancelled)


class Rsvp(SQLModel, table=True):
    __tablename__ = "rsvps"

    event_id: UUID = Field(foreign_key="events.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    created_at: datetime = Field(default_factory=get_timestamp)
