from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import CurrentModerator, CurrentUser, Session
from app.schemas.common import Page, PageQuery
from app.schemas.venue_suggestions import (
    VenueNote,
    VenueSuggestionCount,
    VenueSuggestionCreate,
    VenueSuggestionRead,
)
from app.schemas.venues import VenueSummary, VenueWrite
from app.services.places import venue_suggestion_service
from app.services.places.venue_service import build_summary

router = APIRouter(tags=["venue suggestions"])


@router.post("/venue-suggestions", status_code=204)
async def suggest_venue(body: VenueSuggestionCreate, user: CurrentUser, session: Session) -> None:
    await venue_suggestion_service.suggest_venue(session, user, body)


@router.put("/venues/{venue_id}/closure-report", status_code=204)
async def report_venue_closure(venue_id: UUID, body: VenueNote, user: CurrentUser, session: Session) -> None:
    await venue_suggestion_service.report_closure(session, user, venue_id, body.note)


@router.get("/venue-suggestions")
async def list_venue_suggestions(
    query: Annotated[PageQuery, Query()], moderator: CurrentModerator, session: Session
) -> Page[VenueSuggestionRead]:
    return await venue_suggestion_service.list_suggestions(session, query)


@router.get("/venue-suggestions/count")
async def count_venue_suggestions(moderator: CurrentModerator, session: Session) -> VenueSuggestionCount:
    return VenueSuggestionCount(count=await venue_suggestion_service.count_suggestions(session))


@router.post("/venue-suggestions/{suggestion_id}/approval", status_code=201)
async def approve_venue_suggestion(
    suggestion_id: UUID, body: VenueWrite, moderator: CurrentModerator, session: Session
) -> VenueSummary:
    venue = await venue_suggestion_service.approve_suggestion(session, moderator, suggestion_id, body)
    return build_summary(venue)


@router.delete("/venue-suggestions/{suggestion_id}", status_code=204)
async def dismiss_venue_suggestion(
    suggestion_id: UUID, moderator: CurrentModerator, session: Session
) -> None:
    await venue_suggestion_service.dismiss_suggestion(session, moderator, suggestion_id)
