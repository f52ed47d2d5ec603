from uuid import UUID

from fastapi import APIRouter, Depends

from app.dependencies import CurrentModerator, Session, get_current_moderator
from app.models.learn import Course
from app.schemas.learn_editing import CourseFields, EditableCatalogueItem, EditableCourse, ItemOrder
from app.services.learn import learn_editing_service

router = APIRouter(
    prefix="/moderation", tags=["learn editing"], dependencies=[Depends(get_current_moderator)]
)


@router.get("/courses")
async def list_editable_courses(session: Session) -> list[EditableCatalogueItem]:
    return await learn_editing_service.list_catalogue_items(session, Course)


@router.put("/course-order", status_code=204)
async def reorder_courses(body: ItemOrder, session: Session) -> None:
    await learn_editing_service.reorder_items(session, Course, body.ids)


@router.get("/courses/{course_id}")
async def get_editable_course(course_id: UUID, session: Session) -> EditableCourse:
    return EditableCourse.model_validate(
        await learn_editing_service.get_editable_item(session, Course, course_id)
    )


@router.put("/courses/{course_id}")
async def save_course(
    course_id: UUID, body: CourseFields, moderator: CurrentModerator, session: Session
) -> EditableCourse:
    return EditableCourse.model_validate(
        await learn_editing_service.save_course(session, moderator, course_id, body)
    )


@router.delete("/courses/{course_id}", status_code=204)
async def delete_course(course_id: UUID, moderator: CurrentModerator, session: Session) -> None:
    await learn_editing_service.delete_item(session, moderator, Course, course_id)
