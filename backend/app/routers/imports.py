from typing import Annotated

from fastapi import APIRouter, Query

from app.dependencies import CurrentUser, Session
from app.schemas.imports import ImportSummary
from app.services.tracking import import_service
from app.transfer.dates import DateOrder
from app.uploads import MULTIPART_OVERHEAD_BYTES, UPLOAD_OPENAPI, UploadedFile

MAX_FILE_BYTES = 20_000_000

router = APIRouter(
    prefix="/me/imports", tags=["imports"], max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
)

DateOrderQuery = Annotated[DateOrder | None, Query(alias="dateOrder")]


@router.post("/preview", openapi_extra=UPLOAD_OPENAPI)
async def preview_import(
    file: UploadedFile, user: CurrentUser, session: Session, date_order: DateOrderQuery = None
) -> ImportSummary:
    """Report what importing the CSV `file` would do, without storing anything."""
    pending_import = await import_service.prepare_import(session, user, await file.read(), date_order)
    return import_service.summarize_import(pending_import)


@router.post("", openapi_extra=UPLOAD_OPENAPI)
async def import_file(
    file: UploadedFile, user: CurrentUser, session: Session, date_order: DateOrderQuery = None
) -> ImportSummary:
    pending_import = await import_service.prepare_import(session, user, await file.read(), date_order)
    await import_service.store_import(session, user, pending_import)
    return import_service.summarize_import(pending_import)
