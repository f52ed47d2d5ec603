from uuid import UUID

from fastapi import APIRouter, Depends

from app.dependencies import AppResources, CurrentModerator, Session, get_current_moderator
from app.models.learn import Lesson
from app.schemas.learn_editing import EditableItem, EditableLesson, ItemOrder, LessonFields
from app.services.learn import learn_editing_service, lesson_video_service
from app.uploads import MULTIPART_OVERHEAD_BYTES, UPLOAD_OPENAPI, UploadedFile

MAX_UPLOAD_BODY_BYTES = lesson_video_service.MAX_VIDEO_BYTES + MULTIPART_OVERHEAD_BYTES

router = APIRouter(
    prefix="/moderation", tags=["learn editing"], dependencies=[Depends(get_current_moderator)]
)


@router.get("/courses/{course_id}/lessons")
async def list_editable_lessons(course_id: UUID, session: Session) -> list[EditableItem]:
    lessons = await learn_editing_service.list_items(session, Lesson, course_id=course_id)
    return [EditableItem.model_validate(lesson) for lesson in lessons]


@router.put("/courses/{course_id}/lesson-order", status_code=204)
async def reorder_lessons(course_id: UUID, body: ItemOrder, session: Session) -> None:
    await learn_editing_service.reorder_items(session, Lesson, body.ids, course_id=course_id)


@router.put("/courses/{course_id}/lessons/{lesson_id}")
async def save_lesson(
    course_id: UUID, lesson_id: UUID, body: LessonFields, moderator: CurrentModerator, session: Session
) -> EditableLesson:
    lesson = await learn_editing_service.save_lesson(session, moderator, course_id, lesson_id, body)
    return EditableLesson.model_validate(lesson)


@router.get("/lessons/{lesson_id}")
async def get_editable_lesson(lesson_id: UUID, session: Session) -> EditableLesson:
    return EditableLesson.model_validate(
        await learn_editing_service.get_editable_item(session, Lesson, lesson_id)
    )


@router.delete("/lessons/{lesson_id}", status_code=204)
async def delete_lesson(lesson_id: UUID, moderator: CurrentModerator, session: Session) -> None:
    await learn_editing_service.delete_item(session, moderator, Lesson, lesson_id)


@router.put("/lessons/{lesson_id}/video", max_body_size=MAX_UPLOAD_BODY_BYTES, openapi_extra=UPLOAD_OPENAPI)
async def upload_lesson_video(
    lesson_id: UUID,
    file: UploadedFile,
    moderator: CurrentModerator,
    session: Session,
    resources: AppResources,
) -> EditableLesson:
    storage = resources.integrations.media_storage
    lesson = await lesson_video_service.replace_video(session, storage, moderator, lesson_id, file.file)
    return EditableLesson.model_validate(lesson)
