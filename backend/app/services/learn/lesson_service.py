"""One lesson, for the player."""

from pathlib import Path
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.integrations.media_storage import MediaStorage
from app.models.accounts import User
from app.schemas.learn import LessonRead, VideoUrlQuery
from app.services.learn import course_service, lesson_progress_service, video_url_service
from app.services.learn.learn_catalogue_service import get_media_file, list_linked_recipes
from app.services.learn.render_job_service import list_pending_keys
from app.settings import Settings


async def get_lesson(session: AsyncSession, settings: Settings, user: User, lesson_id: UUID) -> LessonRead:
    lesson = await course_service.get_unlocked_lesson(session, user, lesson_id)
    summary = course_service.summarize_lesson(lesson, await list_pending_keys(session), is_locked=False)
    return LessonRead(
        **dict(course_service.add_video_url(settings, user, summary)),
        video_url_expires_at=video_url_service.calculate_expiry(),
        transcript=lesson.transcript,
        recipes=await list_linked_recipes(session, lesson.recipe_slugs),
        progress=await lesson_progress_service.find_progress(session, user, lesson_id),
    )


async def get_video_file(
    session: AsyncSession, settings: Settings, storage: MediaStorage, lesson_id: UUID, query: VideoUrlQuery
) -> Path:
    """Access is checked again, so a URL stops working when its viewer's subscription or account ends."""
    video_url_service.verify_video_url(settings, lesson_id, query)
    viewer = await session.get(User, query.viewer_id)
    if viewer is None:
        raise video_url_service.InvalidVideoUrlError(f"viewer {query.viewer_id} has no account")
    lesson = await course_service.get_unlocked_lesson(session, viewer, lesson_id)
    return await get_media_file(storage, lesson.video_key)
