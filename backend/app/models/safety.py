from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from app.models.columns import create_enum_type, get_timestamp


class ReportTargetType(StrEnum):
    THREAD = "thread"
    REPLY = "reply"
    MESSAGE = "message"
    REVIEW = "review"


class ReportState(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class ModerationCase(SQLModel, table=True):
    """The row of the moderators' queue for one item that was reported or hidden."""

    __tablename__ = "moderation_cases"
    __table_args__ = (UniqueConstraint("target_type", "target_id"), Index(None, "state", "updated_at", "id"))

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    target_type: ReportTargetType = Field(sa_type=create_enum_type(ReportTargetType))
    # Not a foreign key, since it refers to one of four tables. Queries skip cases whose item is gone.
    target_id: UUID
    state: ReportState = Field(sa_type=create_enum_type(ReportState))
    updated_at: datetime


class Report(SQLModel, table=True):
    __tablename__ = "reports"
    # A member reports an item once, so the same members cannot hide a restored item again.
    __table_args__ = (UniqueConstraint("case_id", "reporter_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    case_id: UUID = Field(foreign_key="moderation_cases.id", ondelete="CASCADE")
    reporter_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    reason: str
    details: str = ""
    state: ReportState = Field(default=ReportState.OPEN, sa_type=create_enum_type(ReportState))
    created_at: datetime = Field(default_factory=get_timestamp)


class PostContent(SQLModel):
    """What moderators judge in a thread, reply, message or review."""

    # None except in a thread.
    title: str | None = None
    text: str
    # None except in a review.
    stars: int | None = None
    image_id: UUID | None = Field(default=None, foreign_key="images.id", ondelete="SET NULL", index=True)


class ReportedVersion(PostContent, table=True):
    """An item's content at the time of a report. Reports of the same content share one row."""

    __tablename__ = "reported_versions"

    id: int | None = Field(default=None, primary_key=True)
    case_id: UUID = Field(foreign_key="moderation_cases.id", ondelete="CASCADE", index=True)
    reported_at: datetime = Field(default_factory=get_timestamp)


class Block(SQLModel, table=True):
    __tablename__ = "blocks"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    blocked_user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)


class Suspension(SQLModel, table=True):
    __tablename__ = "suspensions"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    ends_at: datetime = Field(index=True)
    reason: str
