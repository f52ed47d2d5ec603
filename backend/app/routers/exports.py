from typing import Any

from fastapi import APIRouter, Response

from app.dependencies import CurrentUser, Session
from app.responses import create_spooled_response
from app.services.accounts import export_service

router = APIRouter(prefix="/me/export", tags=["exports"])


class CsvResponse(Response):
    media_type = "text/csv"


@router.get("/log.csv", response_class=CsvResponse)
async def export_log(user: CurrentUser, session: Session) -> Response:
    return await create_spooled_response(export_service.export_log(session, user), "text/csv")


@router.get("/weights.csv", response_class=CsvResponse)
async def export_weights(user: CurrentUser, session: Session) -> Response:
    return await create_spooled_response(export_service.export_weights(session, user), "text/csv")


@router.get("/all.json", response_model=dict[str, Any])
async def export_account(user: CurrentUser, session: Session) -> Response:
    return await create_spooled_response(export_service.export_account(session, user), "application/json")
