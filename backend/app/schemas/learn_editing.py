from uuid import UUID

from pydantic import Field

from app.models.learn import LearnCategory
from app.schemas.common import ApiModel, Text
from app.schemas.learn import CatalogueItemRead

MAX_ORDERED_ITEM_COUNT = 2000


class LearnItemFields(ApiModel):
    title: Text = Field(min_length=3, max_length=80)
    is_published: bool


class CatalogueItemFields(LearnItemFields):
    summary: Text = Field(min_length=10, max_length=200)
    category: LearnCategory


class CourseFields(CatalogueItemFields):
    premium: bool
    sources: Text = Field(max_length=5000)


class GuideFields(CatalogueItemFields):
    body: Text = Field(min_length=20, max_length=20_000)


class LessonFields(LearnItemFields):
    transcript: Text = Field(max_length=50_000)


class EditableItem(LearnItemFields):
    id: UUID


class EditableCatalogueItem(CatalogueItemRead):
    is_published: bool


class EditableCourse(CourseFields):
    id: UUID


class EditableGuide(GuideFields):
    id: UUID


class EditableLesson(LessonFields):
    id: UUID
    # 0 until the lesson has a video.
    seconds: int


class ItemOrder(ApiModel):
    ids: list[UUID] = Field(max_length=MAX_ORDERED_ITEM_COUNT)
