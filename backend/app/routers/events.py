from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from app.dependencies import CurrentUser, Session
from app.realtime.broadcaster import Broadcaster
from app.schemas.common import Page
from app.schemas.events import EventCreate, EventDetail, EventQuery, EventRead, EventUpdate
from app.services.community import event_query_service, event_service

router = APIRouter(prefix="/events", tags=["events"])


@router.get("")
async def list_events(
    query: Annotated[EventQuery, Query()], user: CurrentUser, session: Session
) -> Page[EventRead]:
    return await event_query_service.list_events(session, user, query)


@router.post("", status_code=201)
async def create_event(body: EventCreate, user: CurrentUser, session: Session) -> EventDetail:
    await event_service.create_event(session, user, body)
    return await event_query_service.get_event(session, user, body.id)


@router.get("/{event_id}")
async def get_event(event_id: UUID, user: CurrentUser, session: Session) -> EventDetail:
    return await event_query_service.get_event(session, user, event_id)


@router.put("/{event_id}")
async def update_event(event_id: UUID, body: EventUpdate, user: CurrentUser, session: Session) -> EventDetail:
    await event_service.update_event(session, user, event_id, body)
    return await event_query_service.get_event(session, user, event_id)


@router.post("/{event_id}/cancel")
async def cancel_event(event_id: UUID, user: CurrentUser, session: Session) -> EventDetail:
    await event_service.cancel_event(session, user, event_id)
    return await event_query_service.get_event(session, user, event_id)


@router.put("/{event_id}/rsvp")
async def create_rsvp(event_id: UUID, user: CurrentUser, session: Session) -> EventDetail:
    await event_service.create_rsvp(session, user, event_id)
    return await event_query_service.get_event(session, user, event_id)


@router.delete("/{event_id}/rsvp")
async def delete_rsvp(
    event_id: UUID,
    user: CurrentUser,
    session: Session,
    broadcaster: Broadcaster,
    background_tasks: BackgroundTasks,
) -> EventDetail:
    await event_service.delete_rsvp(session, user, event_id)
    event = await event_query_service.get_event(session, user, event_id)
    background_tasks.add_task(broadcaster.broadcast_access_change, event.chat_channel_id)
    return event
