from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.models.columns import create_enum_type, get_timestamp


class AuditAction(StrEnum):
    CREATE = "create"
    EDIT = "edit"
    DELETE = "delete"
    PUBLISH = "publish"
    UNPUBLISH = "unpublish"
    APPROVE = "approve"
    REJECT = "reject"
    HIDE = "hide"
    RESTORE = "restore"
    CLOSE = "close"
    SUSPEND = "suspend"


class AuditTargetType(StrEnum):
    RECIPE = "recipe"
    PLAN = "plan"
    COURSE = "course"
    LESSON = "lesson"
    GUIDE = "guide"
    VENUE = "venue"
    VENUE_SUGGESTION = "venue_suggestion"
    REVIEW = "review"
    THREAD = "thread"
    REPLY = "reply"
    MESSAGE = "message"
    CHANNEL = "channel"
    EVENT = "event"
    MEMBER = "member"


class AuditEntry(SQLModel, table=True):
    """One action of a moderator."""

    __tablename__ = "audit_entries"

    id: int | None = Field(default=None, primary_key=True)
    moderator_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    action: AuditAction = Field(sa_type=create_enum_type(AuditAction))
    target_type: AuditTargetType = Field(sa_type=create_enum_type(AuditTargetType))
    target_id: str
    target_label: str
    # The member whom `target_label` names or quotes. Deleting their account erases the label and reason.
    target_user_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="SET NULL", index=True)
    reason: str = ""
    created_at: datetime = Field(default_factory=get_timestamp)
