from typing import Annotated

from fastapi import APIRouter, Query

from app.dependencies import CurrentModerator, Session
from app.schemas.audit import AuditEntryRead
from app.schemas.common import Page, PageQuery
from app.services.shared import audit_service

router = APIRouter(prefix="/moderation/audit-entries", tags=["moderation"])


@router.get("")
async def list_audit_entries(
    query: Annotated[PageQuery, Query()], moderator: CurrentModerator, session: Session
) -> Page[AuditEntryRead]:
    return await audit_service.list_entries(session, query)
