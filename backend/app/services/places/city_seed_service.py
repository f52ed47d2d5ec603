"""Copies the bundled city table into the database."""

import gzip

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.city_table import CITY_TABLE_PATH, CityRecord
from app.models.cities import City
from app.services.shared.bulk_writes import create_staging_table, open_copy
from app.services.shared.content_version_service import update_content_version


async def seed_cities(session: AsyncSession) -> None:
    """Cities that left the table keep their rows, because members and events can refer to them."""
    if not await update_content_version(session, "cities", [CITY_TABLE_PATH]):
        return
    staging_table = await create_staging_table(session, "cities", CityRecord._fields)
    async with open_copy(session, staging_table, "FORMAT csv, HEADER") as copy:
        await copy.write(gzip.decompress(CITY_TABLE_PATH.read_bytes()))
    statement = insert(City).from_select(CityRecord._fields, staging_table.select())
    await session.exec(
        statement.on_conflict_do_update(
            index_elements=["id"], set_={name: statement.excluded[name] for name in CityRecord._fields}
        )
    )
