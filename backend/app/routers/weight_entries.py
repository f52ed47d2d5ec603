from uuid import UUID

from fastapi import APIRouter

from app.dependencies import CurrentUser, Session
from app.schemas.weight_entries import WeightEntryCreate, WeightEntryRead
from app.services.tracking import weight_service

router = APIRouter(prefix="/me/weight-entries", tags=["weight entries"])


@router.get("")
async def list_weight_entries(user: CurrentUser, session: Session) -> list[WeightEntryRead]:
    entries = await weight_service.list_weight_entries(session, user)
    return [WeightEntryRead.model_validate(entry) for entry in entries]


@router.post("", status_code=201)
async def create_weight_entry(
    body: WeightEntryCreate, user: CurrentUser, session: Session
) -> WeightEntryRead:
    return WeightEntryRead.model_validate(await weight_service.create_weight_entry(session, user, body))


@router.delete("/{entry_id}", status_code=204)
async def delete_weight_entry(entry_id: UUID, user: CurrentUser, session: Session) -> None:
    await weight_service.delete_weight_entry(session, user, entry_id)
