"""The published courses, and which of their lessons a member may watch."""

from collections import defaultdict
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError, SubscriptionRequiredError
from app.models.accounts import User
from app.models.learn import Course, Lesson
from app.schemas.learn import CourseLesson, CourseRead, CourseSummary, LessonSummary
from app.services.learn import video_url_service
from app.services.learn.learn_catalogue_service import describe_item, get_item, select_published_items
from app.services.learn.render_job_service import list_pending_keys
from app.settings import Settings


def is_lesson_locked(user: User, course: Course, *, is_first: bool) -> bool:
    """The first published lesson of a premium course is free."""
    return course.premium and not is_first and not (user.is_subscriber or user.is_moderator)


def summarize_lesson(lesson: Lesson, pending_keys: set[str], *, is_locked: bool) -> LessonSummary:
    return LessonSummary(
        id=lesson.id,
        title=lesson.title,
        seconds=lesson.seconds,
        is_locked=is_locked,
        is_ready=lesson.video_key not in pending_keys,
    )


def add_video_url(settings: Settings, user: User, lesson: LessonSummary) -> CourseLesson:
    is_playable = lesson.is_ready and not lesson.is_locked
    video_url = video_url_service.create_video_url(settings, lesson.id, user.id) if is_playable else None
    return CourseLesson(**dict(lesson), video_url=video_url)


async def list_courses(session: AsyncSession, user: User) -> list[CourseSummary]:
    pending_keys = await list_pending_keys(session)
    lessons_by_course_id: defaultdict[UUID, list[Lesson]] = defaultdict(list)
    for lesson in await session.exec(select_published_items(Lesson)):
        lessons_by_course_id[lesson.course_id].append(lesson)
    return [
        _summarize_course(user, course, lessons_by_course_id[course.id], pending_keys)
        for course in await session.exec(select_published_items(Course))
        if course.id in lessons_by_course_id
    ]


async def get_course(session: AsyncSession, settings: Settings, user: User, course_id: UUID) -> CourseRead:
    course, lessons = await _get_published_course(session, course_id)
    summary = _summarize_course(user, course, lessons, await list_pending_keys(session))
    return CourseRead(
        **summary.model_dump(exclude={"lessons"}),
        sources=course.sources,
        lessons=[add_video_url(settings, user, lesson) for lesson in summary.lessons],
    )


async def get_unlocked_lesson(session: AsyncSession, user: User, lesson_id: UUID) -> Lesson:
    """The access check of every route that reads a lesson, streams it or saves progress in it."""
    lesson = await get_item(session, select_published_items(Lesson), lesson_id)
    course, lessons = await _get_published_course(session, lesson.course_id)
    if is_lesson_locked(user, course, is_first=lesson.id == lessons[0].id):
        raise SubscriptionRequiredError(f"lesson {lesson_id} requires an active subscription")
    return lesson


async def _get_published_course(session: AsyncSession, course_id: UUID) -> tuple[Course, list[Lesson]]:
    course = await get_item(session, select_published_items(Course), course_id)
    lessons = list(await session.exec(select_published_items(Lesson).filter_by(course_id=course_id)))
    if not lessons:
        raise NotFoundError(f"course {course_id} has no published lesson")
    return course, lessons


def _summarize_course(
    user: User, course: Course, lessons: list[Lesson], pending_keys: set[str]
) -> CourseSummary:
    return CourseSummary(
        **dict(describe_item(course, pending_keys)),
        premium=course.premium,
        lessons=[
            summarize_lesson(
                lesson, pending_keys, is_locked=is_lesson_locked(user, course, is_first=index == 0)
            )
            for index, lesson in enumerate(lessons)
        ],
    )
