"""Members' reviews of venues."""

from functools import cache
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import bindparam, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ConflictError
from app.models.accounts import User
from app.models.safety import ReportTargetType
from app.models.venues import Review
from app.schemas.common import Page, PageQuery
from app.schemas.reviews import ReviewRead, ReviewWrite
from app.services.community import posting_service
from app.services.community.case_deletion_service import delete_cases
from app.services.community.content_visibility import VIEWER, create_visibility_filter, get_viewer_parameters
from app.services.places import venue_rating_service, venue_service
from app.services.shared.row_queries import RowSelect
from app.services.shared.timestamp_paging import TimestampOrder, fetch_page_rows

NEWEST_FIRST = TimestampOrder(col(Review.created_at), col(Review.id), is_descending=True)


class ReviewHiddenError(ConflictError):
    code = "review_hidden"


def build_review(review: Review, author_name: str) -> ReviewRead:
    return ReviewRead(**review.model_dump(), author_name=author_name)


@cache
def select_review_page(*, has_cursor: bool) -> RowSelect:
    review_columns = (getattr(Review, name) for name in Review.model_fields)
    statement = (
        RowSelect(*review_columns, col(User.display_name).label("author_name"))
        .join_from(Review, User)
        .where(col(Review.venue_id) == bindparam("venue_id"), create_visibility_filter(Review, VIEWER))
    )
    return NEWEST_FIRST.select_page(statement, has_cursor=has_cursor)


async def list_reviews(
    session: AsyncSession, viewer: User, venue_id: UUID, query: PageQuery
) -> Page[ReviewRead]:
    statement = select_review_page(has_cursor=query.cursor is not None)
    parameters = {**get_viewer_parameters(viewer), "venue_id": venue_id}
    rows, next_cursor = await fetch_page_rows(session, statement, parameters, query)
    if not rows:
        # This raises if the page is empty because the venue is absent.
        await venue_service.get_venue(session, venue_id)
    return Page[ReviewRead](items=rows, next_cursor=next_cursor)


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


async def delete_reviews(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    statement = delete(Review).where(condition).returning(col(Review.id), col(Review.venue_id))
    rows = (await session.exec(statement)).all()
    await delete_cases(session, ReportTargetType.REVIEW, [row.id for row in rows])
    await venue_rating_service.update_ratings(session, [row.venue_id for row in rows])


async def delete_review(session: AsyncSession, author: User, venue_id: UUID) -> None:
    """Raise for a hidden review, since its author could otherwise write it again as a visible one."""
    is_own_review = (col(Review.author_id) == author.id) & (col(Review.venue_id) == venue_id)
    if await session.scalar(select(Review.is_hidden).where(is_own_review).with_for_update()):
        raise ReviewHiddenError(f"the review of venue {venue_id} by user {author.id} is hidden")
    await delete_reviews(session, is_own_review)


async def set_review_hidden(session: AsyncSession, review: Review, is_hidden: bool) -> None:
    review.is_hidden = is_hidden
    await venue_rating_service.update_ratings(session, [review.venue_id])
