from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.images import Image
from app.models.safety import ModerationCase, ReportedVersion, ReportTargetType
from app.services.media import image_service


async def delete_cases(
    session: AsyncSession, target_type: ReportTargetType, target_ids: Iterable[UUID]
) -> None:
    """Delete the cases of erased items, with their reported versions and the reports, which can quote them.

    The caller must have locked, updated or deleted the items. A report also locks the item before its case.
    """
    has_target_id = col(ModerationCase.target_id) == any_(literal(list(target_ids), ARRAY(Uuid)))
    is_target = (col(ModerationCase.target_type) == target_type) & has_target_id
    image_ids = select(ReportedVersion.image_id).join(ModerationCase).where(is_target)
    await image_service.delete_images(session, col(Image.id).in_(image_ids))
    await session.exec(delete(ModerationCase).where(is_target))
