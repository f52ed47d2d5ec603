from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from app.models.learn import MAX_LESSON_SECONDS, LearnCategory
from app.schemas.common import ApiModel, Text

MAX_WATCHED_RANGE_COUNT = MAX_LESSON_SECONDS // 2

VideoSecond = Annotated[int, Field(ge=0, le=MAX_LESSON_SECONDS)]


class WatchedRange(ApiModel):
    start_s: VideoSecond
    # Exclusive.
    end_s: VideoSecond

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end_s <= self.start_s:
            raise ValueError("endS must be greater than startS")
        return self


class LessonProgressUpdate(ApiModel):
    position_s: VideoSecond
    done: bool
    watched_ranges: list[WatchedRange] = Field(default=[], max_length=MAX_WATCHED_RANGE_COUNT)
    watched_at: AwareDatetime | None = Field(default=None, gt=datetime.fromisoformat("2000-01-01T00:00:00Z"))


class LessonProgressRead(ApiModel):
    # The lesson's id.
    id: UUID
    position_s: int
    done: bool
    watched_ranges: list[WatchedRange]
    watched_at: datetime


class LinkedRecipe(ApiModel):
    id: UUID
    slug: str
    title: str
    minutes: int
    thumbnail_url: str


class LessonSummary(ApiModel):
    id: UUID
    title: str
    seconds: int
    is_locked: bool
    is_ready: bool


class CourseLesson(LessonSummary):
    # None while the lesson is locked or not ready.
    video_url: str | None


class LessonRead(CourseLesson):
    video_url_expires_at: datetime
    transcript: str
    recipes: list[LinkedRecipe]
    progress: LessonProgressRead | None


class CatalogueItemRead(ApiModel):
    id: UUID
    title: str
    summary: str
    category: LearnCategory
    cover_url: str | None


class CourseSummary(CatalogueItemRead):
    premium: bool
    lessons: list[LessonSummary]


class CourseRead(CatalogueItemRead):
    premium: bool
    sources: str
    lessons: list[CourseLesson]


class GuideSummary(CatalogueItemRead):
    reading_minutes: int


class GuideRead(GuideSummary):
    body: str
    recipes: list[LinkedRecipe]


class VideoUrlQuery(ApiModel):
    viewer_id: UUID
    # Unix time.
    expires: int = Field(ge=0, le=2**40)
    signature: Text = Field(max_length=64)
