from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.models.accounts import Role
from app.schemas.common import ApiModel, Text


class MemberRead(ApiModel):
    """All that one member may learn about another."""

    id: UUID
    display_name: str
    role: Role


class SuspensionCreate(ApiModel):
    day_count: int = Field(ge=1, le=365)
    reason: Text = Field(min_length=1, max_length=500)


class SuspensionRead(ApiModel):
    ends_at: datetime
    reason: str


class PostingStatus(ApiModel):
    suspension: SuspensionRead | None


class SuspendedMember(MemberRead, SuspensionRead):
    pass
