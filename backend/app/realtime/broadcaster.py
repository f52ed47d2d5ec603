"""Sends committed changes to a channel's open sockets. HTTP routes call it from a background task."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

import socketio
from fastapi import Depends, Request

from app.realtime.client_manager import get_channel_room
from app.schemas.chat import MessageRead


@dataclass(frozen=True)
class ChatBroadcaster:
    server: socketio.AsyncServer

    async def broadcast_message(self, message: MessageRead | None) -> None:
        """Broadcast a new, hidden or restored message. None, for "no message changed", sends nothing."""
        if message is not None:
            payload = message.model_dump(mode="json", by_alias=True)
            await self.server.emit("message", payload, room=get_channel_room(message.channel_id))

    async def broadcast_removal(self, channel_id: UUID, message_id: UUID) -> None:
        payload = {"id": str(message_id), "channelId": str(channel_id)}
        await self.server.emit("message_removed", payload, room=get_channel_room(channel_id))

    async def broadcast_access_change(self, channel_id: UUID) -> None:
        """Sockets that have lost access receive `access_ended` in place of this event."""
        await self.server.emit(
            "channel_changed", {"channelId": str(channel_id)}, room=get_channel_room(channel_id)
        )


async def get_broadcaster(request: Request) -> ChatBroadcaster:
    return ChatBroadcaster(request.app.state.chat_server)


Broadcaster = Annotated[ChatBroadcaster, Depends(get_broadcaster)]
