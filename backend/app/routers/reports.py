from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from app.dependencies import CurrentModerator, CurrentUser, Session
from app.models.safety import ReportTargetType
from app.realtime.broadcaster import Broadcaster
from app.schemas.common import Page
from app.schemas.reports import CaseDetail, CaseQuery, CaseRead, OwnReportRead, ReportCreate, VisibilityUpdate
from app.services.community import moderation_case_service, report_service

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=201)
async def create_report(
    body: ReportCreate,
    user: CurrentUser,
    session: Session,
    broadcaster: Broadcaster,
    background_tasks: BackgroundTasks,
) -> OwnReportRead:
    report, hidden_message = await report_service.create_report(session, user, body)
    background_tasks.add_task(broadcaster.broadcast_message, hidden_message)
    return report


@router.get("/moderation/cases")
async def list_cases(
    query: Annotated[CaseQuery, Query()], _moderator: CurrentModerator, session: Session
) -> Page[CaseRead]:
    return await moderation_case_service.list_cases(session, query)


@router.get("/moderation/open-case-count")
async def count_open_cases(_moderator: CurrentModerator, session: Session) -> int:
    return await moderation_case_service.count_open_cases(session)


@router.get("/moderation/cases/{case_id}")
async def get_case(case_id: UUID, _moderator: CurrentModerator, session: Session) -> CaseDetail:
    return await moderation_case_service.get_case(session, case_id)


@router.put("/moderation/posts/{target_type}/{target_id}/visibility", status_code=204)
async def set_post_visibility(
    target_type: ReportTargetType,
    target_id: UUID,
    body: VisibilityUpdate,
    moderator: CurrentModerator,
    session: Session,
    broadcaster: Broadcaster,
    background_tasks: BackgroundTasks,
) -> None:
    changed_message = await report_service.set_target_visibility(
        session, moderator, target_type, target_id, body
    )
    background_tasks.add_task(broadcaster.broadcast_message, changed_message)
