"""The food log. Every write is idempotent, because the app resends a write whose response was lost."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import InvalidFieldError, NotFoundError
from app.models.accounts import User
from app.models.log_entries import LogEntry
from app.nutrition.amounts import scale_amounts
from app.schemas.log_entries import LogEntryCreate, LogEntryRead, LogEntryUpdate
from app.services.tracking import food_access_service
from app.services.tracking.entry_dates import validate_entry_date

MAX_RANGE_DAYS = 92

SELECT_ENTRIES = (
    select(*(getattr(LogEntry, name) for name in LogEntryRead.model_fields))
    .where(
        LogEntry.user_id == bindparam("user_id"),
        col(LogEntry.date).between(bindparam("start_date"), bindparam("end_date")),
        col(LogEntry.deleted_at).is_(None),
    )
    .order_by(col(LogEntry.date), col(LogEntry.created_at))
)
INSERT_NEW_ENTRY = insert(LogEntry).on_conflict_do_nothing().returning(LogEntry)


async def list_entries(
    session: AsyncSession, user: User, start_date: date, end_date: date
) -> list[LogEntryRead]:
    day_count = (end_date - start_date).days + 1
    if not 1 <= day_count <= MAX_RANGE_DAYS:
        raise InvalidFieldError(
            "endDate", f"must give a range of 1 to {MAX_RANGE_DAYS} days, got {day_count}"
        )
    parameters = {"user_id": user.id, "start_date": start_date, "end_date": end_date}
    rows = await session.exec(SELECT_ENTRIES, params=parameters)
    return [LogEntryRead.model_validate(row._asdict()) for row in rows]


async def build_snapshot(session: AsyncSession, user: User, request: LogEntryCreate) -> dict[str, Any]:
    """Return the snapshot columns: from the food if `request` has a `food_id`, else from `request`."""
    if request.food_id is None:
        if request.name is None or request.nutrients is None:
            raise InvalidFieldError("foodId", "is required unless name and nutrients are given")
        if request.grams is not None:
            raise InvalidFieldError("grams", "is only valid with foodId")
        return {"name": request.name, "nutrients": request.nutrients}

    if request.grams is None:
        raise InvalidFieldError("grams", "is required with foodId")
    food = await food_access_service.get_loggable_food(session, user, request.food_id)
    return {
        "name": food.name,
        "name_es": food.name_es,
        "thumbnail": food.thumbnail,
        "nutrients": scale_amounts(food.per100g, request.grams / 100),
        "unknown_kcal_shares": food.unknown_kcal_shares,
    }


async def create_entry(session: AsyncSession, user: User, request: LogEntryCreate) -> LogEntry:
    """Store a new entry. If `request.id` is already stored, return that entry unchanged."""
    validate_entry_date(user, request.date)
    snapshot = await build_snapshot(session, user, request)
    values = {**request.model_dump(), **snapshot, "user_id": user.id, "created_at": clock.get_now()}
    new_entry: LogEntry | None = await session.scalar(INSERT_NEW_ENTRY, values)
    return new_entry or await get_entry(session, user, request.id)


async def get_entry(session: AsyncSession, user: User, entry_id: UUID) -> LogEntry:
    entry = await session.get(LogEntry, (user.id, entry_id), with_for_update=True)
    if entry is None:
        raise NotFoundError(f"log entry {entry_id} does not exist")
    return entry


async def update_entry(session: AsyncSession, user: User, entry_id: UUID, update: LogEntryUpdate) -> LogEntry:
    entry = await get_entry(session, user, entry_id)
    if entry.deleted_at is not None:
        raise NotFoundError(f"log entry {entry_id} is deleted")
    if update.date is not None:
        validate_entry_date(user, update.date)
    if entry.grams is not None and (update.name is not None or update.nutrients is not None):
        raise InvalidFieldError("nutrients", "and name are only editable on an entry without grams")

    if update.grams is not None:
        if entry.grams is None:
            raise InvalidFieldError("grams", "is only editable on an entry that has grams")
        entry.nutrients = scale_amounts(entry.nutrients, update.grams / entry.grams)
        entry.sqlmodel_update(update.model_dump(include={"grams", "portion"}))
    entry.sqlmodel_update(update.model_dump(exclude={"grams", "portion"}, exclude_none=True))
    return entry


async def delete_entry(session: AsyncSession, user: User, entry_id: UUID) -> None:
    entry = await get_entry(session, user, entry_id)
    entry.deleted_at = clock.get_now()


async def restore_entry(session: AsyncSession, user: User, entry_id: UUID) -> LogEntry:
    entry = await get_entry(session, user, entry_id)
    entry.deleted_at = None
    return entry
