from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.models.columns import get_timestamp
from app.models.images import ImageAudience, get_image_url


class Post(SQLModel):
    """The columns that threads, replies and chat messages share."""

    # Chosen by the phone, and the idempotency key of the create request.
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # None once the post is erased.
    author_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL")
    is_hidden: bool = False
    created_at: datetime = Field(default_factory=get_timestamp)


class PostWithImage(Post):
    image_id: UUID | None = Field(default=None, foreign_key="images.id", ondelete="SET NULL", index=True)

    @property
    def image_url(self) -> str | None:
        return None if self.image_id is None else get_image_url(self.image_id)

    @property
    def image_audience(self) -> ImageAudience:
        return ImageAudience.MODERATORS if self.is_hidden else ImageAudience.MEMBERS
