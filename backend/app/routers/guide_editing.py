from uuid import UUID

from fastapi import APIRouter, Depends

from app.dependencies import CurrentModerator, Session, get_current_moderator
from app.models.learn import Guide
from app.schemas.learn_editing import EditableCatalogueItem, EditableGuide, GuideFields, ItemOrder
from app.services.learn import learn_editing_service

router = APIRouter(
    prefix="/moderation", tags=["learn editing"], dependencies=[Depends(get_current_moderator)]
)


@router.get("/guides")
async def list_editable_guides(session: Session) -> list[EditableCatalogueItem]:
    return await learn_editing_service.list_catalogue_items(session, Guide)


@router.put("/guide-order", status_code=204)
async def reorder_guides(body: ItemOrder, session: Session) -> None:
    await learn_editing_service.reorder_items(session, Guide, body.ids)


@router.get("/guides/{guide_id}")
async def get_editable_guide(guide_id: UUID, session: Session) -> EditableGuide:
    return EditableGuide.model_validate(
        await learn_editing_service.get_editable_item(session, Guide, guide_id)
    )


@router.put("/guides/{guide_id}")
async def save_guide(
    guide_id: UUID, body: GuideFields, moderator: CurrentModerator, session: Session
) -> EditableGuide:
    return EditableGuide.model_validate(
        await learn_editing_service.save_guide(session, moderator, guide_id, body)
    )


@router.delete("/guides/{guide_id}", status_code=204)
async def delete_guide(guide_id: UUID, moderator: CurrentModerator, session: Session) -> None:
    await learn_editing_service.delete_item(session, moderator, Guide, guide_id)
