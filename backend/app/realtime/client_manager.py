"""Client managers that check access on every broadcast, so that it also ends on an open socket."""

from collections.abc import Callable
from functools import cached_property
from typing import Any
from uuid import UUID

import socketio

from app.resources import Resources
from app.services.community import channel_access_service

NAMESPACE = "/"
CHANNEL_ROOM_PREFIX = "channel:"

Payload = dict[str, Any]


def get_channel_room(channel_id: UUID) -> str:
    return f"{CHANNEL_ROOM_PREFIX}{channel_id}"


class ChannelManager(socketio.AsyncManager):  # type: ignore[misc]
    """Delivers a channel's events to those of this process's sockets that may receive them."""

    get_resources: Callable[[], Resources]

    @cached_property
    def auth_session_ids(self) -> dict[str, UUID]:
        """The sign-in session of each connected socket, by socket id."""
        return {}

    async def emit(
        self, event: str, data: Payload, namespace: str, room: str | None = None, **options: object
    ) -> None:
        if room is not None and room.startswith(CHANNEL_ROOM_PREFIX):
            await self.emit_to_channel(event, data, room)
        else:
            await super().emit(event, data, namespace, room, **options)

    async def emit_to_sockets(self, event: str, data: Payload, socket_ids: list[str]) -> None:
        if socket_ids:
            await super().emit(event, data, NAMESPACE, socket_ids)

    async def emit_to_channel(self, event: str, message: Payload, room: str) -> None:
        auth_session_ids = {
            socket_id: self.auth_session_ids[socket_id]
            for socket_id, _ in self.get_participants(NAMESPACE, room)
            if socket_id in self.auth_session_ids
        }
        if not auth_session_ids:
            return
        author_id = UUID(message["author"]["id"]) if "author" in message else None
        async with self.get_resources().session_factory() as session:
            recipients = await channel_access_service.fetch_recipients(
                session, UUID(message["channelId"]), author_id, set(auth_session_ids.values())
            )

        reader_ids, excluded_ids = [], []
        for socket_id, auth_session_id in auth_session_ids.items():
            recipient = recipients.get(auth_session_id)
            if recipient is None:
                await self.server.disconnect(socket_id, ignore_queue=True)
            elif not recipient.has_access:
                await self.emit_to_sockets("access_ended", {"channelId": message["channelId"]}, [socket_id])
                await self.leave_room(socket_id, NAMESPACE, room)
            elif message.get("hidden") and not recipient.may_read_hidden:
                excluded_ids.append(socket_id)
            elif not recipient.blocks_author:
                reader_ids.append(socket_id)
        await self.emit_to_sockets(event, message, reader_ids)
        if excluded_ids:
            removal = {"id": message["id"], "channelId": message["channelId"]}
            await self.emit_to_sockets("message_removed", removal, excluded_ids)


class RedisChannelManager(socketio.AsyncRedisManager, ChannelManager):  # type: ignore[misc]
    """Publishes an event to every API process. Each one then delivers it through `ChannelManager.emit`."""
