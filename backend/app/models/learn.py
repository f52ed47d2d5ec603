from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Index, String
from sqlalchemy.dialects.postgresql import ARRAY, INT4MULTIRANGE, JSONB, Range
from sqlmodel import Field, SQLModel

from app.models.columns import create_enum_type

MAX_LESSON_SECONDS = 4 * 60 * 60


class LearnCategory(StrEnum):
    COOKING = "cooking"
    NUTRITION = "nutrition"
    BEGINNERS = "beginners"
    ALTERNATIVE = "alternative"


class LearnItem(SQLModel):
    """The columns of everything that moderators edit, order and publish."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    title: str
    position: int = 0
    is_published: bool = False
    # True while the row follows its file in data/learn. A moderator's edit ends that.
    is_bundled: bool = False
    # A deleted item keeps its row, so that seeding cannot bring it back.
    is_deleted: bool = False


class CatalogueItem(LearnItem):
    summary: str
    category: LearnCategory = Field(sa_type=create_enum_type(LearnCategory))
    cover_key: str | None = None


class Course(CatalogueItem, table=True):
    __tablename__ = "courses"

    premium: bool
    # Markdown.
    sources: str = ""


class Guide(CatalogueItem, table=True):
    __tablename__ = "guides"

    # Markdown.
    body: str


class Lesson(LearnItem, table=True):
    __tablename__ = "lessons"
    __table_args__ = (Index(None, "course_id", "position"),)

    course_id: UUID = Field(foreign_key="courses.id", ondelete="CASCADE")
    transcript: str = ""
    recipe_slugs: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    # None until a video is uploaded. A bundled lesson has its key before its RenderJob is complete.
    video_key: str | None = None
    seconds: int = 0


class LessonProgress(SQLModel, table=True):
    __tablename__ = "lesson_progress"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    lesson_id: UUID = Field(foreign_key="lessons.id", ondelete="CASCADE", primary_key=True, index=True)
    position_s: int
    done: bool
    # The seconds that were played, on any phone.
    watched_ranges: list[Range[int]] = Field(sa_type=INT4MULTIRANGE)
    # When `position_s` was reached, which can be long before an offline phone reports it.
    watched_at: datetime


class RenderJob(SQLModel, table=True):
    """A bundled video or cover, which the worker renders into the media storage."""

    __tablename__ = "render_jobs"

    storage_key: str = Field(primary_key=True)
    # Jobs run in ascending order of priority.
    priority: int
    specification: dict[str, Any] = Field(sa_type=JSONB)
    is_complete: bool = False
