"""Copies the bundled food table into the database."""

from dataclasses import asdict
from uuid import UUID, uuid5

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.content.food_table import FOOD_TABLE_PATH, load_food_table
from app.models.foods import Food
from app.services.shared.bulk_writes import upsert_rows
from app.services.shared.content_version_service import update_content_version

FOOD_ID_NAMESPACE = UUID("6f1d2c3e-8b1a-4f57-9d0c-5a7e4b2f9c11")


def get_bundled_food_id(external_id: str) -> UUID:
    """A bundled food has the same id in every database and release."""
    return uuid5(FOOD_ID_NAMESPACE, external_id)


async def seed_foods(session: AsyncSession) -> None:
    if not await update_content_version(session, "foods", [FOOD_TABLE_PATH]):
        return
    rows = [
        {**asdict(record), "id": get_bundled_food_id(record.external_id), "deleted_at": None}
        for record in load_food_table()
    ]
    # Foods that left the table stay deleted. The upsert restores all the others.
    await session.exec(
        update(Food).where(col(Food.external_id).is_not(None)).values(deleted_at=clock.get_now())
    )
    await upsert_rows(session, Food, rows)
