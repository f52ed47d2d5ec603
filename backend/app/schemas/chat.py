from datetime import datetime
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from app.models.chat import ChannelKind, ChannelTopic
from app.schemas.common import ApiModel, Text
from app.schemas.images import ImageUrl
from app.schemas.members import MemberRead

MAX_SEQUENCE = 2**31 - 1


class ChannelRequest(ApiModel):
    channel_id: UUID


class JoinRequest(ChannelRequest):
    @model_validator(mode="before")
    @classmethod
    def accept_bare_channel_id(cls, payload: object) -> object:
        return {"channelId": payload} if isinstance(payload, str) else payload


class MessageCreate(ChannelRequest):
    id: UUID = Field(default_factory=uuid4)
    text: Text = Field(default="", max_length=2000)
    image_url: ImageUrl | None = None

    @classmethod
    def parse_payload(cls, payload: object, default_channel_id: UUID | None) -> Self:
        if isinstance(payload, dict):
            payload = {"channelId": default_channel_id, **payload}
        return cls.model_validate(payload)


class HistoryRequest(ChannelRequest):
    before: UUID | None = None
    limit: int = Field(default=50, ge=1, le=100)


class ReadPositionUpdate(ChannelRequest):
    sequence: int = Field(ge=0, le=MAX_SEQUENCE)


class MessageRead(ApiModel):
    id: UUID
    channel_id: UUID
    sequence: int
    author: MemberRead
    text: str
    image_url: str | None
    hidden: bool
    created_at: datetime


class ChannelRead(ApiModel):
    id: UUID
    kind: ChannelKind
    name: str
    name_es: str | None
    topic: ChannelTopic | None
    city_id: int | None
    event_id: UUID | None
    hidden: bool
    is_member: bool
    unread_count: int
    last_message: MessageRead | None
