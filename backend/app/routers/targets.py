from fastapi import APIRouter

from app.dependencies import CurrentUser, Session
from app.schemas.targets import EditableTargetRead, TargetSettings, TargetsRead
from app.services.tracking import target_service

router = APIRouter(prefix="/me/targets", tags=["targets"])


@router.get("")
async def get_targets(user: CurrentUser, session: Session) -> TargetsRead:
    return TargetsRead.model_validate(await target_service.get_current_targets(session, user))


@router.get("/history")
async def list_target_history(user: CurrentUser, session: Session) -> list[TargetsRead]:
    return [
        TargetsRead.model_validate(targets) for targets in await target_service.list_targets(session, user)
    ]


@router.get("/editable")
async def get_editable_targets(user: CurrentUser) -> dict[str, EditableTargetRead]:
    editable_targets = target_service.calculate_editable_targets(user)
    return {code: EditableTargetRead.model_validate(target) for code, target in editable_targets.items()}


@router.put("/settings")
async def update_target_settings(body: TargetSettings, user: CurrentUser, session: Session) -> TargetsRead:
    return TargetsRead.model_validate(await target_service.update_target_settings(session, user, body))
