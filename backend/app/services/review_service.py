"""Members' reviews of venues."""

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.venues import Review
from app.services import venue_rating_service


async def set_review_hidden(session: AsyncSession, review: Review, is_hidden: bool) -> None:
    review.is_hidden = is_hidden
    await venue_rating_service.update_ratings(session, [review.venue_id])
