from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import CurrentUser, Session
from app.schemas.log_entries import DateRangeQuery, LogEntryCreate, LogEntryRead, LogEntryUpdate
from app.services.tracking import log_service

router = APIRouter(prefix="/log-entries", tags=["log entries"])


@router.get("")
async def list_log_entries(
    query: Annotated[DateRangeQuery, Query()], user: CurrentUser, session: Session
) -> list[LogEntryRead]:
    return await log_service.list_entries(session, user, query.start_date, query.end_date)


@router.post("", status_code=201)
async def create_log_entry(body: LogEntryCreate, user: CurrentUser, session: Session) -> LogEntryRead:
    return LogEntryRead.model_validate(await log_service.create_entry(session, user, body))


@router.patch("/{entry_id}")
async def update_log_entry(
    entry_id: UUID, body: LogEntryUpdate, user: CurrentUser, session: Session
) -> LogEntryRead:
    return LogEntryRead.model_validate(await log_service.update_entry(session, user, entry_id, body))


@router.delete("/{entry_id}", status_code=204)
async def delete_log_entry(entry_id: UUID, user: CurrentUser, session: Session) -> None:
    await log_service.delete_entry(session, user, entry_id)


@router.post("/{entry_id}/restore")
async def restore_log_entry(entry_id: UUID, user: CurrentUser, session: Session) -> LogEntryRead:
    return LogEntryRead.model_validate(await log_service.restore_entry(session, user, entry_id))
