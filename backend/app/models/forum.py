from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlmodel import Field

from app.models.columns import create_enum_type
from app.models.posts import Post, PostWithImage


class ThreadCategory(StrEnum):
    QUESTIONS = "questions"
    BEGINNERS = "beginners"
    COOKING = "cooking"
    NUTRITION = "nutrition"
    EATING_OUT = "eating_out"
    GENERAL = "general"


class Thread(PostWithImage, table=True):
    __tablename__ = "threads"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "category", "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
        # Every search would scan the pending list of `fastupdate`.
        Index(None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    category: ThreadCategory = Field(sa_type=create_enum_type(ThreadCategory))
    title: str = ""
    body: str = ""
    # The tokens of `title` and `body` with their stems, in lower case and without accents.
    search_vector: str = Field(default="", sa_type=TSVECTOR)
    edited_at: datetime | None = None


class Reply(Post, table=True):
    __tablename__ = "replies"
    __table_args__ = (
        Index(None, "thread_id", "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
    )

    thread_id: UUID = Field(foreign_key="threads.id", ondelete="CASCADE")
    body: str
    edited_at: datetime | None = None
