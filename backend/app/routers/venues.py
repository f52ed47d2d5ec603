from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import CurrentModerator, CurrentUser, Session
from app.schemas.common import Page, PageQuery
from app.schemas.venues import (
    VenueClosureUpdate,
    VenueDetail,
    VenueListQuery,
    VenueMapQuery,
    VenueMarkers,
    VenueSummary,
    VenueWrite,
)
from app.services.places import (
    venue_detail_service,
    venue_editing_service,
    venue_list_service,
    venue_map_service,
)
from app.services.places.venue_service import build_summary

router = APIRouter(prefix="/venues", tags=["venues"])


@router.get("")
async def list_venues(
    query: Annotated[VenueListQuery, Query()], user: CurrentUser, session: Session
) -> Page[VenueSummary]:
    return await venue_list_service.list_venues(session, query)


@router.get("/markers")
async def get_venue_markers(
    query: Annotated[VenueMapQuery, Query()], user: CurrentUser, session: Session
) -> VenueMarkers:
    return await venue_map_service.get_markers(session, query)


@router.get("/closed")
async def list_closed_venues(
    query: Annotated[PageQuery, Query()], moderator: CurrentModerator, session: Session
) -> Page[VenueSummary]:
    return await venue_editing_service.list_closed_venues(session, query)


@router.get("/{venue_id}")
async def get_venue(venue_id: UUID, user: CurrentUser, session: Session) -> VenueDetail:
    return await venue_detail_service.get_venue_detail(session, user, venue_id)


@router.post("", status_code=201)
async def create_venue(body: VenueWrite, moderator: CurrentModerator, session: Session) -> VenueSummary:
    return build_summary(await venue_editing_service.create_venue(session, moderator, body))


@router.put("/{venue_id}")
async def update_venue(
    venue_id: UUID, body: VenueWrite, moderator: CurrentModerator, session: Session
) -> VenueSummary:
    return build_summary(await venue_editing_service.update_venue(session, moderator, venue_id, body))


@router.put("/{venue_id}/closure")
async def set_venue_closed(
    venue_id: UUID, body: VenueClosureUpdate, moderator: CurrentModerator, session: Session
) -> VenueSummary:
    venue = await venue_editing_service.set_venue_closed(session, moderator, venue_id, body.is_closed)
    return build_summary(venue)
