from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from app.models.columns import create_enum_type
from app.models.posts import PostWithImage


class ChannelKind(StrEnum):
    TOPIC = "topic"
    CITY = "city"
    EVENT = "event"


class ChannelTopic(StrEnum):
    GENERAL = "general"
    BEGINNERS = "beginners"
    COOKING = "cooking"
    NUTRITION = "nutrition"
    FITNESS = "fitness"
    TRAVEL = "travel"


class Channel(SQLModel, table=True):
    __tablename__ = "channels"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: ChannelKind = Field(sa_type=create_enum_type(ChannelKind))
    name: str
    name_es: str | None = None
    topic: ChannelTopic | None = Field(default=None, sa_type=create_enum_type(ChannelTopic), unique=True)
    city_id: int | None = Field(default=None, foreign_key="cities.id", ondelete="RESTRICT", unique=True)
    is_hidden: bool = Field(default=False, index=True)
    last_sequence: int = 0


class ChannelMember(SQLModel, table=True):
    """Grants access to a channel. Cancelling an RSVP deletes the row of the event's channel."""

    __tablename__ = "channel_members"

    channel_id: UUID = Field(foreign_key="channels.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    last_read_sequence: int = 0


class Message(PostWithImage, table=True):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("channel_id", "sequence"), Index(None, "author_id"))

    channel_id: UUID = Field(foreign_key="channels.id", ondelete="CASCADE")
    # Numbers a channel's messages from 1, in the order in which they were committed.
    sequence: int
    text: str
