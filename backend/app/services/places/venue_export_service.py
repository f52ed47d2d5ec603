"""The venue table without members' data, which the ODbL obliges an operator to offer."""

import csv
from typing import TextIO

from sqlalchemy import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.venues import Venue
from app.places.osm_venue import VenueRecord


async def export_venues(session: AsyncSession, output: TextIO) -> None:
    connection = await session.connection()
    rows = await connection.execute(select(*(getattr(Venue, name) for name in VenueRecord._fields)))
    writer = csv.DictWriter(output, VenueRecord._fields, lineterminator="\n")
    writer.writeheader()
    writer.writerows({**row._asdict(), "cuisines": ";".join(row.cuisines)} for row in rows)
