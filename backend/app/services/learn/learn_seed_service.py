"""Copies the bundled courses and guides into the database, and lists the files to render for them."""

from typing import Any
from uuid import UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, exists, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.learn import library
from app.content.learn.library import CourseRecord, GuideRecord, LibraryRecord
from app.content.learn.specifications import RENDERER_VERSION, CoverDesign, LessonScript
from app.content.recipe_record import build_slug
from app.models.learn import Course, Guide, LearnItem, Lesson, RenderJob
from app.services.media.file_cleanup_service import schedule_file_deletion
from app.services.shared.content_version_service import update_content_version

LEARN_ID_NAMESPACE = UUID("3c9a7e52-41d6-4b0f-8a27-d5f0b6e1c384")

Row = dict[str, Any]


def get_bundled_id(path: str) -> UUID:
    """`path` is "guides/<slug>", "courses/<slug>" or "courses/<slug>/<slug of the lesson's title>"."""
    return uuid5(LEARN_ID_NAMESPACE, path)


async def seed_learning_content(session: AsyncSession) -> None:
    if not await update_content_version(session, f"learn-{RENDERER_VERSION}", library.list_library_paths()):
        return
    courses, guides = library.load_courses(), library.load_guides()
    await _upsert_items(session, Course, [_build_course_row(course) for course in courses])
    await _upsert_items(session, Lesson, [row for course in courses for row in _build_lesson_rows(course)])
    guide_rows = [_build_catalogue_row("guides", guide) | {"body": guide.format_body()} for guide in guides]
    await _upsert_items(session, Guide, guide_rows)
    await _replace_render_jobs(session, _order_specifications(courses, guides))


def _build_catalogue_row(directory: str, record: LibraryRecord) -> Row:
    return {
        **record.model_dump(include={"title", "summary", "category", "position"}),
        "id": get_bundled_id(f"{directory}/{record.slug}"),
        "cover_key": record.cover.storage_key,
    }


def _build_course_row(course: CourseRecord) -> Row:
    sources = library.format_sources(course.sources)
    return _build_catalogue_row("courses", course) | {"premium": course.premium, "sources": sources}


def _build_lesson_rows(course: CourseRecord) -> list[Row]:
    scripts = map(course.build_script, course.lessons)
    return [
        {
            "id": get_bundled_id(f"courses/{course.slug}/{build_slug(lesson.title)}"),
            "course_id": get_bundled_id(f"courses/{course.slug}"),
            "title": lesson.title,
            "position": position,
            "transcript": script.format_transcript(),
            "recipe_slugs": script.list_recipe_slugs(),
            "video_key": script.storage_key,
            "seconds": script.seconds,
        }
        for position, (lesson, script) in enumerate(zip(course.lessons, scripts, strict=True))
    ]


async def _upsert_items(session: AsyncSession, model: type[LearnItem], rows: list[Row]) -> None:
    """Rows that a moderator edited stay as they are, and every existing row keeps its position."""
    # Items whose file was removed stay deleted. The upsert restores all the others.
    await session.exec(update(model).where(col(model.is_bundled)).values(is_deleted=True))
    rows = [row | {"is_bundled": True, "is_published": True, "is_deleted": False} for row in rows]
    statement = insert(model)
    upsert = statement.on_conflict_do_update(
        index_elements=["id"],
        set_={column: statement.excluded[column] for column in rows[0] if column != "position"},
        where=col(model.is_bundled).is_(True),
    )
    await session.exec(upsert, params=rows)


def _order_specifications(
    courses: list[CourseRecord], guides: list[GuideRecord]
) -> list[LessonScript | CoverDesign]:
    """Free courses come first, then the covers, the free first lessons and the locked lessons."""
    free_courses = [course for course in courses if not course.premium]
    premium_courses = [course for course in courses if course.premium]
    return [
        *(course.build_script(lesson) for course in free_courses for lesson in course.lessons),
        *(record.cover for record in [*courses, *guides]),
        *(course.build_script(course.lessons[0]) for course in premium_courses),
        *(course.build_script(lesson) for course in premium_courses for lesson in course.lessons[1:]),
    ]


async def _replace_render_jobs(
    session: AsyncSession, specifications: list[LessonScript | CoverDesign]
) -> None:
    """Add the new jobs, and delete the jobs and files that no item uses."""
    rows = [
        {"storage_key": item.storage_key, "priority": priority, "specification": item.model_dump(mode="json")}
        for priority, item in enumerate(specifications)
    ]
    await session.exec(insert(RenderJob).on_conflict_do_nothing(), params=rows)
    key_columns = [Lesson.video_key, Course.cover_key, Guide.cover_key]
    is_unused = [~exists().where(col(key) == RenderJob.storage_key) for key in key_columns]
    result = await session.exec(delete(RenderJob).where(*is_unused).returning(col(RenderJob.storage_key)))
    schedule_file_deletion(session, result.scalars())
