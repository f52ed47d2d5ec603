from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.report_targets import TARGET_MODELS
from app.models.safety import ModerationCase, ReportTargetType


async def delete_cases(
    session: AsyncSession, target_type: ReportTargetType, target_filter: ColumnElement[bool]
) -> None:
    """Delete the cases of items that are about to be erased, since their reports can quote them."""
    target_ids = select(TARGET_MODELS[target_type].id).where(target_filter)
    await session.exec(
        delete(ModerationCase)
        .filter_by(target_type=target_type)
        .where(col(ModerationCase.target_id).in_(target_ids))
    )
