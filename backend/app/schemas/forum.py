from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from app.models.forum import ThreadCategory
from app.schemas.common import ApiModel, PageQuery, Text
from app.schemas.images import ImageUrl
from app.schemas.members import MemberRead

MAX_BODY_LENGTH = 5000


class ThreadUpdate(ApiModel):
    category: ThreadCategory
    title: Text = Field(min_length=5, max_length=120)
    body: Text = Field(max_length=MAX_BODY_LENGTH)
    image_url: ImageUrl | None = None


class ThreadCreate(ThreadUpdate):
    id: UUID = Field(default_factory=uuid4)


class ThreadQuery(PageQuery):
    category: ThreadCategory | None = None
    q: Text = Field(default="", max_length=100)
    is_mine: bool = False


class ReplyUpdate(ApiModel):
    body: Text = Field(min_length=1, max_length=MAX_BODY_LENGTH)


class ReplyCreate(ReplyUpdate):
    id: UUID = Field(default_factory=uuid4)


class ForumPostRead(ApiModel):
    id: UUID
    author_id: UUID | None
    author: MemberRead | None = Field(description="Null for a deleted thread whose replies remain.")
    body: str
    hidden: bool
    created_at: datetime
    edited_at: datetime | None


class ThreadRead(ForumPostRead):
    category: ThreadCategory
    title: str
    image_url: str | None
    reply_count: int


class ReplyRead(ForumPostRead):
    thread_id: UUID
