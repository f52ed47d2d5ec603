from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from app.dependencies import CurrentModerator, CurrentUser, Session
from app.realtime.broadcaster import Broadcaster
from app.schemas.chat import ChannelRead
from app.schemas.cities import CityId
from app.schemas.reports import VisibilityUpdate
from app.services.community import channel_access_service, channel_service, message_service

router = APIRouter(tags=["chat"])


@router.get("/channels")
async def list_channels(user: CurrentUser, session: Session) -> list[ChannelRead]:
    return await channel_service.list_channels(session, user)


@router.get("/channels/{channel_id}")
async def get_channel(channel_id: UUID, user: CurrentUser, session: Session) -> ChannelRead:
    return await channel_service.get_channel(session, user, channel_id)


@router.put("/cities/{city_id}/channel-membership")
async def join_city_channel(city_id: CityId, user: CurrentUser, session: Session) -> ChannelRead:
    return await channel_service.join_city_channel(session, user, city_id)


@router.delete("/channels/{channel_id}/membership", status_code=204)
async def leave_channel(channel_id: UUID, user: CurrentUser, session: Session) -> None:
    await channel_access_service.remove_member(session, user, channel_id)


@router.put("/moderation/channels/{channel_id}/visibility", status_code=204)
async def set_channel_visibility(
    channel_id: UUID,
    body: VisibilityUpdate,
    moderator: CurrentModerator,
    session: Session,
    broadcaster: Broadcaster,
    background_tasks: BackgroundTasks,
) -> None:
    await channel_service.set_channel_visibility(session, moderator, channel_id, body)
    background_tasks.add_task(broadcaster.broadcast_access_change, channel_id)


@router.delete("/messages/{message_id}", status_code=204)
async def delete_message(
    message_id: UUID,
    user: CurrentUser,
    session: Session,
    broadcaster: Broadcaster,
    background_tasks: BackgroundTasks,
) -> None:
    message = await message_service.delete_message(session, user, message_id)
    background_tasks.add_task(broadcaster.broadcast_removal, message.channel_id, message.id)
