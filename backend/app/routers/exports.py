from typing import Any

from fastapi import APIRouter, Response

from app.dependencies import CurrentUser, Session
from app.services.accounts import export_service

router = APIRouter(prefix="/me/export", tags=["exports"])


class CsvResponse(Response):
    media_type = "text/csv"


@router.get("/log.csv", response_class=CsvResponse)
async def export_log(user: CurrentUser, session: Session) -> CsvResponse:
    return CsvResponse(await export_service.export_log(session, user))


@router.get("/weights.csv", response_class=CsvResponse)
async def export_weights(user: CurrentUser, session: Session) -> CsvResponse:
    return CsvResponse(await export_service.export_weights(session, user))


@router.get("/all.json")
async def export_account(user: CurrentUser, session: Session) -> dict[str, Any]:
    return await export_service.export_account(session, user)
