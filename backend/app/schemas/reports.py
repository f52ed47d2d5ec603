from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.models.safety import ReportState, ReportTargetType
from app.schemas.common import ApiModel, PageQuery, Text
from app.schemas.members import MemberRead


class ReportCreate(ApiModel):
    target_type: ReportTargetType
    target_id: UUID
    reason: Text = Field(min_length=1, max_length=500)
    details: Text = Field(default="", max_length=500)


class ReportRead(ApiModel):
    id: UUID
    reason: str
    details: str
    state: ReportState
    created_at: datetime


class OwnReportRead(ReportRead):
    """A report as its reporter receives it. No other response names a reporter."""

    target_type: ReportTargetType
    target_id: UUID
    reporter_id: UUID


class VisibilityUpdate(ApiModel):
    hidden: bool
    reason: Text = Field(default="", max_length=500)


class CaseQuery(PageQuery):
    state: ReportState = ReportState.OPEN


class CasePost(ApiModel):
    id: UUID
    author: MemberRead
    text: str
    image_url: str | None
    hidden: bool
    created_at: datetime


class CaseTarget(CasePost):
    """The reported item as it is now."""

    title: str | None = Field(description="Null except in a thread.")
    stars: int | None = Field(description="Null except in a review.")


class ReportedVersionRead(ApiModel):
    """The target's content at the time of one or more reports."""

    id: int
    title: str | None
    text: str
    stars: int | None
    image_url: str | None
    reported_at: datetime = Field(description="The time of the first report of this content.")
    is_current: bool = Field(description="False if the author has since changed the content.")


class CaseRead(ApiModel):
    id: UUID
    state: ReportState
    target_type: ReportTargetType
    target: CaseTarget
    reported_versions: list[ReportedVersionRead] = Field(description="Oldest first.")
    parent_id: UUID = Field(description="The thread, channel or venue in which the target appears.")
    parent_title: str
    reports: list[ReportRead]


class CaseDetail(CaseRead):
    context: list[CasePost] = Field(description="The posts that led up to the target, oldest first.")
