"""Members' reviews of venues."""

from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.venues import Review
from app.schemas.common import Page, PageQuery
from app.schemas.reviews import ReviewRead, ReviewWrite
from app.services import posting_service, venue_rating_service, venue_service
from app.services.content_visibility import create_visibility_filter
from app.services.paging import split_page
from app.services.timestamp_paging import apply_page_query


def build_review(review: Review, author_name: str) -> ReviewRead:
    return ReviewRead(**review.model_dump(), author_name=author_name)


async def list_reviews(
    session: AsyncSession, viewer: User, venue_id: UUID, query: PageQuery
) -> Page[ReviewRead]:
    statement = (
        select(Review, User.display_name)
        .join(User)
        .where(Review.venue_id == venue_id, create_visibility_filter(Review, viewer))
    )
    statement = apply_page_query(statement, query, col(Review.created_at), col(Review.id), is_descending=True)
    rows, next_cursor = split_page(
        (await session.exec(statement)).all(), query.limit, lambda row: (row[0].created_at, row[0].id)
    )
    if not rows:
        await venue_service.get_venue(session, venue_id)
    return Page(items=[build_review(*row) for row in rows], next_cursor=next_cursor)


async def save_review(
    session: AsyncSession, author: User, venue_id: UUID, request: ReviewWrite
) -> ReviewRead:
    """Create the review of `author`, or replace its stars and text. A hidden review stays hidden."""
    await venue_service.require_operating_venue(session, venue_id)
    await posting_service.authorize_post(session, author)
    now = clock.get_now()
    changes = {"stars": request.stars, "text": request.text, "updated_at": now}
    result = await session.exec(
        insert(Review)
        .values(id=uuid4(), venue_id=venue_id, author_id=author.id, created_at=now, **changes)
        .on_conflict_do_update(index_elements=["author_id", "venue_id"], set_=changes)
        .returning(Review)
    )
    await venue_rating_service.update_ratings(session, [venue_id])
    return build_review(result.scalar_one(), author.display_name)


async def delete_review(session: AsyncSession, author: User, venue_id: UUID) -> None:
    await session.exec(
        delete(Review).where(col(Review.author_id) == author.id, col(Review.venue_id) == venue_id)
    )
    await venue_rating_service.update_ratings(session, [venue_id])


async def set_review_hidden(session: AsyncSession, review: Review, is_hidden: bool) -> None:
    review.is_hidden = is_hidden
    await venue_rating_service.update_ratings(session, [review.venue_id])
