"""Moderators' changes to courses, lessons and guides. The app chooses each new item's id."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError, ConflictError, NotFoundError
from app.models.accounts import User
from app.models.audit import AuditAction
from app.models.learn import CatalogueItem, Course, Guide, LearnItem, Lesson
from app.schemas.learn_editing import (
    CourseFields,
    EditableCatalogueItem,
    GuideFields,
    LearnItemFields,
    LessonFields,
)
from app.services.learn import guide_service, lesson_video_service
from app.services.learn.learn_audit_service import record_change
from app.services.learn.learn_catalogue_service import ItemT, describe_item, get_item, select_items
from app.services.learn.render_job_service import list_pending_keys
from app.services.shared.locks import lock_key


class CourseHasNoLessonsError(ConflictError):
    code = "course_has_no_lessons"


class LessonHasNoVideoError(ConflictError):
    code = "lesson_has_no_video"


class OutdatedOrderError(ConflictError):
    code = "outdated_order"


class BrokenLinkError(ApiError):
    status_code = 422
    code = "broken_link"


async def list_items(session: AsyncSession, model: type[ItemT], **filters: UUID) -> Sequence[ItemT]:
    return (await session.exec(select_items(model).filter_by(**filters))).all()


async def list_catalogue_items(
    session: AsyncSession, model: type[CatalogueItem]
) -> list[EditableCatalogueItem]:
    pending_keys = await list_pending_keys(session)
    return [
        EditableCatalogueItem(**dict(describe_item(item, pending_keys)), is_published=item.is_published)
        for item in await list_items(session, model)
    ]


async def get_editable_item(session: AsyncSession, model: type[ItemT], item_id: UUID) -> ItemT:
    return await get_item(session, select_items(model), item_id)


async def save_course(
    session: AsyncSession, moderator: User, course_id: UUID, fields: CourseFields
) -> Course:
    lessons = await list_items(session, Lesson, course_id=course_id)
    if fields.is_published and not any(lesson.is_published for lesson in lessons):
        raise CourseHasNoLessonsError(f"course {course_id} needs a published lesson before it is published")
    return await _save_item(session, moderator, Course(id=course_id, **dict(fields)), fields)


async def save_lesson(
    session: AsyncSession, moderator: User, course_id: UUID, lesson_id: UUID, fields: LessonFields
) -> Lesson:
    await get_editable_item(session, Course, course_id)
    lesson = await _save_item(
        session, moderator, Lesson(id=lesson_id, course_id=course_id, **dict(fields)), fields
    )
    if lesson.course_id != course_id:
        raise NotFoundError(f"course {course_id} has no lesson {lesson_id}")
    if lesson.is_published and lesson.video_key is None:
        raise LessonHasNoVideoError(f"lesson {lesson_id} needs a video before it is published")
    return lesson


async def save_guide(session: AsyncSession, moderator: User, guide_id: UUID, fields: GuideFields) -> Guide:
    if broken_links := ", ".join(await guide_service.list_broken_links(session, fields.body)):
        raise BrokenLinkError(f"body has links that do not resolve: {broken_links}", {"body": broken_links})
    return await _save_item(session, moderator, Guide(id=guide_id, **dict(fields)), fields)


async def delete_item(session: AsyncSession, moderator: User, model: type[LearnItem], item_id: UUID) -> None:
    """Deleting a course also deletes its lessons."""
    item = await get_editable_item(session, model, item_id)
    for deleted_item in [item, *await list_items(session, Lesson, course_id=item_id)]:
        deleted_item.sqlmodel_update({"is_deleted": True, "is_bundled": False})
        lesson_video_service.delete_uploaded_file(session, deleted_item)
    record_change(session, moderator, AuditAction.DELETE, item)


async def reorder_items(
    session: AsyncSession, model: type[LearnItem], ids: list[UUID], **filters: UUID
) -> None:
    await lock_key(session, model.__name__)
    items = await list_items(session, model, **filters)
    if sorted(ids) != sorted(item.id for item in items):
        raise OutdatedOrderError(f"ids must list each of the {len(items)} items exactly once")
    for item in items:
        item.position = ids.index(item.id)


async def _save_item(
    session: AsyncSession, moderator: User, new_item: ItemT, fields: LearnItemFields
) -> ItemT:
    """Apply `fields` to the stored item with the id of `new_item`, or append `new_item` if there is none."""
    model = type(new_item)
    await lock_key(session, model.__name__)
    item = await session.get(model, new_item.id)
    if item is None:
        item, action = new_item, AuditAction.CREATE
        item.position = (await session.scalar(select(func.max(model.position))) or 0) + 1
    elif item.is_deleted:
        raise NotFoundError(f"item {item.id} was deleted")
    elif item.is_published != fields.is_published:
        action = AuditAction.PUBLISH if fields.is_published else AuditAction.UNPUBLISH
    else:
        action = AuditAction.EDIT
    item.sqlmodel_update(fields.model_dump() | {"is_bundled": False})
    session.add(item)
    record_change(session, moderator, action, item)
    return item
