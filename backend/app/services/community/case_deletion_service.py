from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.safety import ModerationCase, ReportTargetType


async def delete_cases(
    session: AsyncSession, target_type: ReportTargetType, target_ids: Iterable[UUID]
) -> None:
    """Delete the cases of erased items, since their reports can quote them.

    The caller must have locked, updated or deleted the items. A report also locks the item before its case.
    """
    is_target = col(ModerationCase.target_id) == any_(literal(list(target_ids), ARRAY(Uuid)))
    await session.exec(delete(ModerationCase).filter_by(target_type=target_type).where(is_target))
