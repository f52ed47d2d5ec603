"""Members' progress in lessons. Saves can arrive twice, late or from several phones, in any order."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import Range, insert
from sqlmodel import case, col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.learn import LessonProgress
from app.schemas.learn import LessonProgressRead, LessonProgressUpdate, WatchedRange
from app.services.learn import course_service


async def list_progress(session: AsyncSession, user: User) -> list[LessonProgressRead]:
    rows = await session.exec(select(LessonProgress).where(LessonProgress.user_id == user.id))
    return [_describe_progress(progress) for progress in rows]


async def find_progress(session: AsyncSession, user: User, lesson_id: UUID) -> LessonProgressRead | None:
    progress = await session.get(LessonProgress, (user.id, lesson_id))
    return _describe_progress(progress) if progress else None


async def save_progress(
    session: AsyncSession, user: User, lesson_id: UUID, body: LessonProgressUpdate
) -> LessonProgressRead:
    """The latest position wins, watched ranges are united, and `done` never reverts."""
    lesson = await course_service.get_unlocked_lesson(session, user, lesson_id)
    now = clock.get_now()
    statement = insert(LessonProgress).values(
        user_id=user.id,
        lesson_id=lesson.id,
        position_s=min(body.position_s, lesson.seconds),
        done=body.done,
        watched_ranges=[Range(item.start_s, item.end_s) for item in body.watched_ranges],
        # A phone whose clock is ahead must not win against all later saves.
        watched_at=min(body.watched_at or now, now),
    )
    incoming = statement.excluded
    is_latest = incoming.watched_at >= LessonProgress.watched_at
    upsert = statement.on_conflict_do_update(
        index_elements=["user_id", "lesson_id"],
        set_={
            "position_s": case((is_latest, incoming.position_s), else_=LessonProgress.position_s),
            "done": incoming.done | LessonProgress.done,
            "watched_ranges": incoming.watched_ranges.union(LessonProgress.watched_ranges),
            "watched_at": func.greatest(incoming.watched_at, LessonProgress.watched_at),
        },
    )
    result = await session.exec(upsert.returning(LessonProgress).execution_options(populate_existing=True))
    return _describe_progress(result.scalar_one())


async def reset_positions(session: AsyncSession, lesson_id: UUID) -> None:
    """Clear `position_s` and `watched_ranges`, which refer to a replaced video. `done` is kept."""
    await session.exec(
        update(LessonProgress)
        .where(col(LessonProgress.lesson_id) == lesson_id)
        .values(position_s=0, watched_ranges=[])
    )


def _describe_progress(progress: LessonProgress) -> LessonProgressRead:
    return LessonProgressRead(
        id=progress.lesson_id,
        position_s=progress.position_s,
        done=progress.done,
        watched_ranges=[
            WatchedRange(start_s=item.lower, end_s=item.upper) for item in progress.watched_ranges
        ],
        watched_at=progress.watched_at,
    )
