from uuid import UUID

from fastapi import APIRouter

from app.dependencies import CurrentUser, Session
from app.schemas.supplements import SupplementRead, SupplementWrite
from app.services.tracking import supplement_service

router = APIRouter(prefix="/me/supplements", tags=["supplements"])


@router.get("")
async def list_supplements(user: CurrentUser, session: Session) -> list[SupplementRead]:
    supplements = await supplement_service.list_supplements(session, user)
    return [SupplementRead.model_validate(supplement) for supplement in supplements]


@router.put("/{supplement_id}")
async def save_supplement(
    supplement_id: UUID, body: SupplementWrite, user: CurrentUser, session: Session
) -> SupplementRead:
    supplement = await supplement_service.save_supplement(session, user, supplement_id, body)
    return SupplementRead.model_validate(supplement)


@router.delete("/{supplement_id}", status_code=204)
async def delete_supplement(supplement_id: UUID, user: CurrentUser, session: Session) -> None:
    await supplement_service.delete_supplement(session, user, supplement_id)
