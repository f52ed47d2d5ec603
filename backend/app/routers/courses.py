from uuid import UUID

from fastapi import APIRouter

from app.dependencies import AppResources, CurrentUser, Session
from app.schemas.learn import CourseRead, CourseSummary
from app.services.learn import course_service

router = APIRouter(prefix="/courses", tags=["learn"])


@router.get("")
async def list_courses(user: CurrentUser, session: Session) -> list[CourseSummary]:
    return await course_service.list_courses(session, user)


@router.get("/{course_id}")
async def get_course(
    course_id: UUID, user: CurrentUser, session: Session, resources: AppResources
) -> CourseRead:
    return await course_service.get_course(session, resources.settings, user, course_id)
