"""Previews and stores an import. It runs in the request's transaction, so a failure stores nothing."""

import asyncio
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.log_entries import LogEntry
from app.models.targets import WeightEntry
from app.schemas.imports import ImportSample, ImportSummary, SkippedRowRead
from app.services.shared.locks import lock_user
from app.services.tracking import weight_service
from app.services.tracking.entry_dates import get_latest_entry_date
from app.transfer.dates import DateOrder
from app.transfer.errors import SkipReason
from app.transfer.file_parser import parse_import_file
from app.transfer.records import (
    ImportFile,
    ImportFormat,
    ImportRecord,
    SkippedRow,
    is_derived_id,
    list_summary_ids,
)

SAMPLE_COUNT = 3
MAX_REPORTED_SKIPPED_ROWS = 50
# Preparing one batch blocks the event loop, so batches stay small.
INSERT_BATCH_SIZE = 500


@dataclass(frozen=True)
class PendingImport:
    file: ImportFile
    new_records: list[ImportRecord]
    # Records of days that the other Cronometer file has already filled.
    overlapping_records: list[ImportRecord]


async def load_stored_dates(
    session: AsyncSession, user: User, import_format: ImportFormat
) -> dict[UUID, date]:
    """Map the id of each of the user's entries to its date."""
    if import_format == ImportFormat.SORREL_WEIGHTS:
        statement = select(col(WeightEntry.id), col(WeightEntry.date)).where(WeightEntry.user_id == user.id)
    else:
        statement = select(col(LogEntry.id), col(LogEntry.date)).where(
            LogEntry.user_id == user.id, col(LogEntry.deleted_at).is_(None)
        )
    return dict((await session.exec(statement)).all())


def find_overlapping_dates(import_format: ImportFormat, stored_dates: dict[UUID, date]) -> set[date]:
    """Cronometer's two files describe the same food, so a day takes its entries from only one of them."""
    imported_dates = {entry_date for entry_id, entry_date in stored_dates.items() if is_derived_id(entry_id)}
    if import_format == ImportFormat.CRONOMETER_SUMMARY:
        return imported_dates
    if import_format == ImportFormat.CRONOMETER_SERVINGS:
        return {
            entry_date for entry_date in imported_dates if stored_dates.keys() & list_summary_ids(entry_date)
        }
    return set()


async def prepare_import(
    session: AsyncSession, user: User, content: bytes, date_order: DateOrder | None
) -> PendingImport:
    file = await asyncio.to_thread(parse_import_file, content, get_latest_entry_date(user), date_order)
    stored_dates = await load_stored_dates(session, user, file.format)
    overlapping_dates = find_overlapping_dates(file.format, stored_dates)
    records = [record for record in file.records if record.id not in stored_dates]
    return PendingImport(
        file=file,
        new_records=[record for record in records if record.date not in overlapping_dates],
        overlapping_records=[record for record in records if record.date in overlapping_dates],
    )


async def store_import(session: AsyncSession, user: User, pending_import: PendingImport) -> None:
    """Store the new records. An entry that the member deleted, and now imports again, is replaced."""
    await lock_user(session, user)
    now = clock.get_now()
    # Entries are listed by `created_at`, so the offsets keep the order of the file.
    rows = [
        {
            **record.values,
            "user_id": user.id,
            "id": record.id,
            "date": record.date,
            "created_at": now + timedelta(microseconds=index),
        }
        for index, record in enumerate(pending_import.new_records)
    ]
    is_weight_file = pending_import.file.format == ImportFormat.SORREL_WEIGHTS
    statement = insert(WeightEntry if is_weight_file else LogEntry)
    upsert = statement.on_conflict_do_update(index_elements=["user_id", "id"], set_=dict(statement.excluded))
    for offset in range(0, len(rows), INSERT_BATCH_SIZE):
        await session.exec(upsert, params=rows[offset : offset + INSERT_BATCH_SIZE])
    if is_weight_file:
        await weight_service.apply_latest_weight(session, user)


def create_sample(record: ImportRecord) -> ImportSample:
    values = record.values
    return ImportSample(
        date=record.date,
        name=values.get("name"),
        kcal=values.get("nutrients", {}).get("kcal"),
        kg=values.get("kg"),
    )


def summarize_import(pending_import: PendingImport) -> ImportSummary:
    file, new_records = pending_import.file, pending_import.new_records
    overlapping_rows = [
        SkippedRow(record.line_number, SkipReason.DAY_ALREADY_IMPORTED, str(record.date))
        for record in pending_import.overlapping_records
    ]
    skipped_rows = file.skipped_rows + overlapping_rows
    return ImportSummary(
        format=file.format,
        new_count=len(new_records),
        duplicate_count=len(file.records) - len(new_records) - len(overlapping_rows),
        skipped_count=len(skipped_rows),
        first_date=min((record.date for record in new_records), default=None),
        last_date=max((record.date for record in new_records), default=None),
        samples=[create_sample(record) for record in new_records[:SAMPLE_COUNT]],
        skipped_rows=[SkippedRowRead.model_validate(row) for row in skipped_rows[:MAX_REPORTED_SKIPPED_ROWS]],
        unconvertible_columns=file.unconvertible_headers,
    )
