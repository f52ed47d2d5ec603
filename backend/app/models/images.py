from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from app.models.columns import create_enum_type, get_timestamp


class ImageSize(StrEnum):
    LIST = "list"
    FULL = "full"


class ImageAudience(StrEnum):
    """Who can read an image. Its owner always can."""

    OWNER = "owner"
    MODERATORS = "moderators"
    MEMBERS = "members"


def get_image_url(image_id: UUID, size: ImageSize = ImageSize.FULL) -> str:
    return f"/images/{image_id}/{size}.webp"


class Image(SQLModel, table=True):
    """An uploaded picture. It belongs to at most one recipe, post or message."""

    __tablename__ = "images"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("NOT is_attached")),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # None for the photo of a library recipe, which outlives the account of the moderator who uploaded it.
    owner_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    audience: ImageAudience = Field(default=ImageAudience.OWNER, sa_type=create_enum_type(ImageAudience))
    is_attached: bool = False
    width: int
    height: int
    created_at: datetime = Field(default_factory=get_timestamp)

    @property
    def url(self) -> str:
        return get_image_url(self.id)


class ObsoleteFile(SQLModel, table=True):
    """A stored file that a task will delete. Deleting it in the request could not be rolled back."""

    __tablename__ = "obsolete_files"

    id: int | None = Field(default=None, primary_key=True)
    key: str
