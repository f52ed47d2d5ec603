from uuid import UUID

from fastapi import APIRouter

from app.dependencies import CURRENT_USER, Session
from app.schemas.learn import GuideRead, GuideSummary
from app.services.learn import guide_service

router = APIRouter(prefix="/guides", tags=["learn"], dependencies=[CURRENT_USER])


@router.get("")
async def list_guides(session: Session) -> list[GuideSummary]:
    return await guide_service.list_guides(session)


@router.get("/{guide_id}")
async def get_guide(guide_id: UUID, session: Session) -> GuideRead:
    return await guide_service.get_guide(session, guide_id)
