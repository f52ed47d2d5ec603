"""Keeps each venue's review count and average equal to those of its visible reviews."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.venues import Review, Venue
from app.schemas.reviews import MAX_STARS

SELECT_STAR_COUNTS = (
    select(Review.stars, func.count())
    .where(Review.venue_id == bindparam("venue_id"), ~col(Review.is_hidden))
    .group_by(col(Review.stars))
)


async def update_ratings(session: AsyncSession, venue_ids: Collection[UUID]) -> None:
    """Recalculate the ratings of `venue_ids`. Call it after writing to their reviews.

    The lock is a statement of its own, so that the update's snapshot includes the reviews of the
    transaction that held the lock before. FOR NO KEY UPDATE does not conflict with foreign key checks.
    """
    is_affected = col(Venue.id).in_(venue_ids)
    await session.exec(
        select(Venue.id).where(is_affected).order_by(col(Venue.id)).with_for_update(key_share=True)
    )
    is_counted = (col(Review.venue_id) == Venue.id) & ~col(Review.is_hidden)
    await session.exec(
        update(Venue)
        .where(is_affected)
        .values(
            review_count=select(func.count()).where(is_counted).scalar_subquery(),
            rating_avg=select(func.coalesce(func.avg(Review.stars), 0)).where(is_counted).scalar_subquery(),
        )
    )


async def count_stars(session: AsyncSession, venue: Venue) -> list[int]:
    if venue.review_count == 0:
        return [0] * MAX_STARS
    counts = dict((await session.exec(SELECT_STAR_COUNTS, params={"venue_id": venue.id})).all())
    return [counts.get(stars, 0) for stars in range(1, MAX_STARS + 1)]
