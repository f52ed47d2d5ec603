from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.schemas.common import ApiModel, Text

MAX_STARS = 5


class ReviewWrite(ApiModel):
    stars: int = Field(ge=1, le=MAX_STARS, strict=True)
    text: Text = Field(min_length=10, max_length=2000)


class ReviewRead(ApiModel):
    id: UUID
    venue_id: UUID
    user_id: UUID = Field(validation_alias="author_id")
    author_name: str
    stars: int
    text: str
    is_hidden: bool
    created_at: datetime
    updated_at: datetime
