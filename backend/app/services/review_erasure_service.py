from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.models.venues import Review
from app.services import venue_rating_service


async def erase_member_reviews(session: AsyncSession, user: User) -> None:
    # The lock blocks a simultaneous new review, which the cascade would delete without a rating update.
    await session.exec(select(User.id).where(User.id == user.id).with_for_update())
    result = await session.exec(
        delete(Review).where(col(Review.author_id) == user.id).returning(col(Review.venue_id))
    )
    await venue_rating_service.update_ratings(session, result.scalars().all())
