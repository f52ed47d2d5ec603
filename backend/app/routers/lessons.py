from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from app.dependencies import AppResources, CurrentUser, Session
from app.schemas.learn import LessonProgressRead, LessonProgressUpdate, LessonRead, VideoUrlQuery
from app.services.learn import lesson_progress_service, lesson_service

router = APIRouter(tags=["learn"])


@router.get("/lessons/{lesson_id}")
async def get_lesson(
    lesson_id: UUID, user: CurrentUser, session: Session, resources: AppResources
) -> LessonRead:
    return await lesson_service.get_lesson(session, resources.settings, user, lesson_id)


@router.get("/lessons/{lesson_id}/video.mp4", response_class=FileResponse)
async def stream_lesson_video(
    lesson_id: UUID, query: Annotated[VideoUrlQuery, Query()], session: Session, resources: AppResources
) -> FileResponse:
    """Serves a signed `videoUrl`, with support for Range requests."""
    storage = resources.integrations.media_storage
    path = await lesson_service.get_video_file(session, resources.settings, storage, lesson_id, query)
    return FileResponse(path, media_type="video/mp4", headers={"Cache-Control": "private, no-cache"})


@router.put("/lessons/{lesson_id}/progress")
async def save_lesson_progress(
    lesson_id: UUID, body: LessonProgressUpdate, user: CurrentUser, session: Session
) -> LessonProgressRead:
    return await lesson_progress_service.save_progress(session, user, lesson_id, body)


@router.get("/me/lesson-progress")
async def list_lesson_progress(user: CurrentUser, session: Session) -> list[LessonProgressRead]:
    return await lesson_progress_service.list_progress(session, user)
