"""Filmed videos that moderators upload."""

import asyncio
import io
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.learn.filmed_video import VideoDetails, prepare_video
from app.content.learn.specifications import COVER_KEY_PREFIX
from app.integrations.media_storage import MediaStorage
from app.models.accounts import User
from app.models.audit import AuditAction
from app.models.learn import CatalogueItem, Course, LearnItem, Lesson
from app.services.learn import lesson_progress_service
from app.services.learn.learn_audit_service import record_change
from app.services.learn.learn_catalogue_service import get_item, select_items
from app.services.media.file_cleanup_service import schedule_file_deletion

MAX_VIDEO_BYTES = 500 * 1024 * 1024
UPLOADED_VIDEO_PREFIX = "lessons/uploaded/"
UPLOADED_COVER_PREFIX = f"{COVER_KEY_PREFIX}still-"


async def replace_video(
    session: AsyncSession, storage: MediaStorage, moderator: User, lesson_id: UUID, file: IO[bytes]
) -> Lesson:
    """Store `file` as the lesson's video. A course without a cover gets a still from it."""
    lesson = await get_item(session, select_items(Lesson).with_for_update(key_share=True), lesson_id)
    video_key = f"{UPLOADED_VIDEO_PREFIX}{uuid4().hex}.mp4"
    details = await asyncio.to_thread(_store_video, storage, video_key, file)

    delete_uploaded_file(session, lesson)
    lesson.sqlmodel_update(
        {"video_key": video_key, "seconds": details.seconds, "recipe_slugs": [], "is_bundled": False}
    )
    await lesson_progress_service.reset_positions(session, lesson.id)
    course = await session.get_one(Course, lesson.course_id)
    if course.cover_key is None:
        course.cover_key = f"{UPLOADED_COVER_PREFIX}{uuid4().hex}.webp"
        await asyncio.to_thread(storage.save_file, course.cover_key, io.BytesIO(details.cover))
    record_change(session, moderator, AuditAction.EDIT, lesson)
    return lesson


def delete_uploaded_file(session: AsyncSession, item: LearnItem) -> None:
    """Rendered files stay, because they belong to their RenderJob."""
    match item:
        case Lesson(video_key=str(key)) | CatalogueItem(cover_key=str(key)):
            if key.startswith((UPLOADED_VIDEO_PREFIX, UPLOADED_COVER_PREFIX)):
                schedule_file_deletion(session, [key])


def _store_video(storage: MediaStorage, key: str, file: IO[bytes]) -> VideoDetails:
    with TemporaryDirectory() as directory:
        output_path = Path(directory) / "video.mp4"
        details = prepare_video(file, output_path)
        with output_path.open("rb") as output:
            storage.save_file(key, output)
    return details
