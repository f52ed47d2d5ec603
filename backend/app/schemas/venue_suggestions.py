from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.schemas.common import ApiModel, Text
from app.schemas.venues import VenueDraft, VenueSummary


class VenueNote(ApiModel):
    note: Text = Field(default="", max_length=500)


class VenueSuggestionCreate(VenueNote):
    draft: VenueDraft


class VenueSuggestionRead(ApiModel):
    """Holds either the `draft` of a missing venue, or the `venue` that is reported as closed down."""

    id: UUID
    author_name: str
    draft: VenueDraft | None
    venue: VenueSummary | None
    note: str
    created_at: datetime


class VenueSuggestionCount(ApiModel):
    count: int
