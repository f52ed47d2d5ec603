"""The moderation queue of missing venues and of venues that members report as closed down."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.accounts import User
from app.models.audit import AuditAction, AuditTargetType
from app.models.venues import Venue, VenueSuggestion
from app.schemas.common import Page, PageQuery
from app.schemas.venue_suggestions import VenueSuggestionCreate, VenueSuggestionRead
from app.schemas.venues import VenueDraft, VenueWrite
from app.services.community import posting_service
from app.services.places import venue_editing_service, venue_service
from app.services.shared import audit_service
from app.services.shared.audit_service import AuditTarget
from app.services.shared.rate_limit_service import RateLimit
from app.services.shared.row_queries import RowSelect
from app.services.shared.timestamp_paging import TimestampOrder, fetch_page_rows

SUGGESTION_LIMIT = RateLimit("venue_suggestion", 30, timedelta(hours=1))
OLDEST_FIRST = TimestampOrder(col(VenueSuggestion.created_at), col(VenueSuggestion.id))
SELECT_SUGGESTIONS = RowSelect(
    *(getattr(VenueSuggestion, name) for name in VenueSuggestion.model_fields),
    col(User.display_name).label("author_name"),
).join_from(VenueSuggestion, User)


class SuggestionNotFoundError(NotFoundError):
    code = "venue_suggestion_not_found"


async def suggest_venue(session: AsyncSession, author: User, request: VenueSuggestionCreate) -> None:
    await posting_service.authorize_post(session, author, SUGGESTION_LIMIT)
    session.add(VenueSuggestion(author_id=author.id, draft=request.draft.model_dump(), note=request.note))


async def report_closure(session: AsyncSession, author: User, venue_id: UUID, note: str) -> None:
    """A second report by `author` on the same venue replaces the note of the first."""
    await venue_service.require_operating_venue(session, venue_id)
    await posting_service.authorize_post(session, author, SUGGESTION_LIMIT)
    await session.exec(
        insert(VenueSuggestion)
        .values(VenueSuggestion(author_id=author.id, venue_id=venue_id, note=note).model_dump())
        .on_conflict_do_update(index_elements=["author_id", "venue_id"], set_={"note": note})
    )


async def count_suggestions(session: AsyncSession) -> int:
    return (await session.exec(select(func.count()).select_from(VenueSuggestion))).one()


async def list_suggestions(session: AsyncSession, query: PageQuery) -> Page[VenueSuggestionRead]:
    statement = OLDEST_FIRST.select_page(SELECT_SUGGESTIONS, has_cursor=query.cursor is not None)
    rows, next_cursor = await fetch_page_rows(session, statement, {}, query)
    venues = await session.exec(select(Venue).where(col(Venue.id).in_([row["venue_id"] for row in rows])))
    summaries = {venue.id: venue_service.build_summary(venue) for venue in venues}
    items = [VenueSuggestionRead(**row, venue=summaries.get(row["venue_id"])) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def remove_suggestion(session: AsyncSession, suggestion_id: UUID) -> VenueSuggestion:
    """The lock lets only one of two simultaneous moderators decide."""
    suggestion = await session.get(VenueSuggestion, suggestion_id, with_for_update=True)
    if suggestion is None:
        raise SuggestionNotFoundError(f"venue suggestion {suggestion_id} does not exist")
    await session.delete(suggestion)
    return suggestion


async def approve_suggestion(
    session: AsyncSession, moderator: User, suggestion_id: UUID, request: VenueWrite
) -> Venue:
    """Add a suggested venue. `request` is the member's draft with the moderator's corrections."""
    suggestion = await remove_suggestion(session, suggestion_id)
    if suggestion.draft is None:
        raise SuggestionNotFoundError(f"venue suggestion {suggestion_id} has no draft")
    return await venue_editing_service.create_venue(session, moderator, request)


async def dismiss_suggestion(session: AsyncSession, moderator: User, suggestion_id: UUID) -> None:
    suggestion = await remove_suggestion(session, suggestion_id)
    if suggestion.venue_id is None:
        venue_name = VenueDraft.model_validate(suggestion.draft).name
    else:
        venue_name = (await venue_service.get_venue(session, suggestion.venue_id)).name
    target = AuditTarget(AuditTargetType.VENUE_SUGGESTION, suggestion.id, venue_name, suggestion.author_id)
    audit_service.record_action(session, moderator, AuditAction.REJECT, target)
