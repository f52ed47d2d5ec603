"""Imports OpenStreetMap extracts. Every file is read and checked before the first write."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path

import sqlalchemy
from sqlalchemy import String, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import case, col, func, tuple_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.venues import Venue
from app.places.classification import VenueDiet, VenueKind
from app.places.duplicate_index import DuplicateIndex
from app.places.extract import ProgressReporter, load_extract
from app.places.geometry import Position
from app.places.osm_venue import SkipReason, VenueRecord
from app.services.places import venue_city_service
from app.services.shared.bulk_writes import create_staging_table, open_copy

STORED_COLUMNS = ("osm_ref", "name", "lat", "lng", "city_id", "is_closed", "edited_columns")


@dataclass(frozen=True)
class ImportSummary:
    added_count: int
    updated_count: int
    unchanged_count: int
    closed_count: int
    venue_counts: Counter[tuple[VenueKind, VenueDiet]]
    skip_counts: Counter[SkipReason]


async def upsert_records(session: AsyncSession, records: Iterable[VenueRecord]) -> int:
    """Return the number of rows that were inserted or changed. Moderators' columns keep their values."""
    staging_table = await create_staging_table(session, "venues", VenueRecord._fields)
    async with open_copy(session, staging_table) as copy:
        for record in records:
            await copy.write_row(record)

    statement = insert(Venue).from_select(
        [*VenueRecord._fields, "id", "edited_columns"],
        sqlalchemy.select(staging_table, func.gen_random_uuid(), literal([], ARRAY(String)))
        # A city's venues then lie on adjacent pages.
        .order_by(staging_table.c.city_id, staging_table.c.diet),
    )
    new_values = {
        name: case(
            (literal(name) == any_(col(Venue.edited_columns)), getattr(Venue, name)),
            else_=statement.excluded[name],
        )
        for name in VenueRecord._fields
    }
    stored_values = tuple_(*(getattr(Venue, name) for name in new_values))
    upsert = statement.on_conflict_do_update(
        index_elements=["osm_ref"],
        set_=new_values,
        where=stored_values.is_distinct_from(tuple_(*new_values.values())),
    )
    return (await session.exec(upsert.execution_options(preserve_rowcount=True))).rowcount


async def import_venues(
    session: AsyncSession,
    paths: Sequence[Path],
    report_progress: ProgressReporter,
    *,
    should_close_missing: bool = False,
) -> ImportSummary:
    locator = await venue_city_service.city_locator_cache.get_value(session)
    extract = load_extract(paths, locator, report_progress)

    connection = await session.connection()
    stored_columns = (getattr(Venue, name) for name in STORED_COLUMNS)
    stored_venues = (await connection.execute(sqlalchemy.select(*stored_columns))).all()
    refs_to_close = []
    duplicate_index = DuplicateIndex()
    for venue in stored_venues:
        is_missing = venue.osm_ref is not None and venue.osm_ref not in extract.records_by_ref
        # A venue that an import closes may have been mapped again under a new id, which is no duplicate.
        if (
            is_missing
            and "is_closed" not in venue.edited_columns
            and (should_close_missing or venue.is_closed)
        ):
            refs_to_close.append(venue.osm_ref)
        else:
            duplicate_index.add_venue(venue.name, Position(venue.lat, venue.lng))
    stored_refs = {venue.osm_ref for venue in stored_venues}
    extract.remove_duplicates(stored_refs, duplicate_index)

    records = extract.records_by_ref.values()
    report_progress(f"Writing {len(records):,} venues")
    written_count = await upsert_records(session, records)
    closed_count = await close_venues(session, refs_to_close)
    await connection.exec_driver_sql("ANALYZE venues")
    city_ids = {venue.city_id for venue in stored_venues} | {record.city_id for record in records}
    await venue_city_service.update_venue_counts(session, city_ids)

    added_count = len(extract.records_by_ref.keys() - stored_refs)
    return ImportSummary(
        added_count=added_count,
        updated_count=written_count - added_count,
        unchanged_count=len(records) - written_count,
        closed_count=closed_count,
        venue_counts=Counter((record.kind, record.diet) for record in records),
        skip_counts=extract.skip_counts,
    )


async def close_venues(session: AsyncSession, osm_refs: list[str]) -> int:
    is_listed = col(Venue.osm_ref) == any_(literal(osm_refs, ARRAY(String)))
    statement = update(Venue).where(is_listed, ~col(Venue.is_closed)).values(is_closed=True)
    return (await session.exec(statement)).rowcount
