"""Relates venues to cities."""

import asyncio
from collections.abc import Collection

import sqlalchemy
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.cities import City
from app.models.venues import Venue
from app.places.city_locator import CityLocator, CityPoint
from app.places.classification import MEAT_FREE_DIETS
from app.services.shared.process_cache import ProcessCache


async def load_city_locator(session: AsyncSession) -> CityLocator:
    connection = await session.connection()
    rows = await connection.execute(sqlalchemy.select(*(getattr(City, name) for name in CityPoint._fields)))
    return await asyncio.to_thread(CityLocator, map(CityPoint._make, rows))


city_locator_cache = ProcessCache(load_city_locator)


async def update_venue_counts(session: AsyncSession, city_ids: Collection[int | None]) -> None:
    """Recount the venues of `city_ids`. The lock precedes the count, as in `update_ratings`."""
    is_affected = col(City.id).in_(city_ids)
    await session.exec(
        select(City.id).where(is_affected).order_by(col(City.id)).with_for_update(key_share=True)
    )
    venue_count = select(func.count()).where(
        Venue.city_id == City.id, col(Venue.diet).in_(MEAT_FREE_DIETS), ~col(Venue.is_closed)
    )
    await session.exec(update(City).where(is_affected).values(venue_count=venue_count.scalar_subquery()))
