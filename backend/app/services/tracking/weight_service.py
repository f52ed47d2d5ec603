"""Weight entries, and the target recalculation that they trigger."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.models.accounts import User
from app.models.targets import WeightEntry
from app.schemas.weight_entries import WeightEntryCreate
from app.services.shared.locks import lock_user
from app.services.tracking import target_service
from app.services.tracking.entry_dates import validate_entry_date

RECALCULATION_THRESHOLD_KG = 2


def select_weight_entries(user: User) -> SelectOfScalar[WeightEntry]:
    """Select the user's entries, latest first."""
    return (
        select(WeightEntry)
        .where(WeightEntry.user_id == user.id)
        .order_by(col(WeightEntry.date).desc(), col(WeightEntry.created_at).desc())
    )


async def list_weight_entries(session: AsyncSession, user: User) -> Sequence[WeightEntry]:
    return (await session.exec(select_weight_entries(user))).all()


async def find_latest_entry(session: AsyncSession, user: User) -> WeightEntry | None:
    return (await session.exec(select_weight_entries(user).limit(1))).first()


async def record_current_weight(session: AsyncSession, user: User, today: date, weight_kg: float) -> None:
    """Make `weight_kg` the latest entry. An entry dated `today` or later is corrected, not duplicated."""
    latest_entry = await find_latest_entry(session, user)
    if latest_entry is not None and latest_entry.date >= today:
        latest_entry.kg = weight_kg
    else:
        session.add(WeightEntry(user_id=user.id, id=uuid4(), date=today, kg=weight_kg))


async def create_weight_entry(session: AsyncSession, user: User, request: WeightEntryCreate) -> WeightEntry:
    validate_entry_date(user, request.date)
    await lock_user(session, user)
    entry = WeightEntry(user_id=user.id, **request.model_dump())
    await session.exec(insert(WeightEntry).values(entry.model_dump()).on_conflict_do_nothing())
    await apply_latest_weight(session, user)
    return await session.get_one(WeightEntry, (user.id, request.id))


async def delete_weight_entry(session: AsyncSession, user: User, entry_id: UUID) -> None:
    await lock_user(session, user)
    await session.exec(
        delete(WeightEntry).where(col(WeightEntry.user_id) == user.id, col(WeightEntry.id) == entry_id)
    )
    await apply_latest_weight(session, user)


async def apply_latest_weight(session: AsyncSession, user: User) -> None:
    """Compare with the weight behind the current targets, so that small steps add up to the threshold."""
    latest_entry = await find_latest_entry(session, user)
    if latest_entry is None:
        return
    user.weight_kg = latest_entry.kg
    targets = await target_service.find_current_targets(session, user)
    if (
        targets is not None
        and round(abs(latest_entry.kg - targets.weight_kg), 3) >= RECALCULATION_THRESHOLD_KG
    ):
        await target_service.recalculate_targets(session, user)
