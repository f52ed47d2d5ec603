"""The handlers of the events that clients send. Each event checks the token and commits on its own."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import UnauthorizedError
from app.models.accounts import User
from app.realtime.acknowledgements import acknowledge_event, build_error_response
from app.realtime.broadcaster import ChatBroadcaster
from app.realtime.client_manager import ChannelManager, get_channel_room
from app.schemas.chat import (
    ChannelRead,
    HistoryRequest,
    JoinRequest,
    MessageCreate,
    MessageRead,
    ReadPositionUpdate,
)
from app.schemas.common import Page
from app.schemas.reports import OwnReportRead, ReportCreate
from app.security import decode_auth_session_id
from app.services.accounts import auth_session_service
from app.services.community import channel_access_service, channel_service, message_service, report_service


class ChatNamespace(socketio.AsyncNamespace):  # type: ignore[misc]
    def __init__(self, manager: ChannelManager) -> None:
        super().__init__()
        self.manager = manager

    @asynccontextmanager
    async def open_transaction(self, socket_id: str) -> AsyncIterator[tuple[AsyncSession, User]]:
        auth_session_id = self.manager.auth_session_ids.get(socket_id)
        if auth_session_id is None:
            raise UnauthorizedError(f"socket {socket_id} is disconnected")
        async with self.manager.get_resources().session_factory.begin() as session:
            yield session, await auth_session_service.get_session_user(session, auth_session_id)

    async def on_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        """Check `auth["token"]`, and subscribe the socket to the channels that its member has joined."""
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            settings = self.manager.get_resources().settings
            self.manager.auth_session_ids[socket_id] = decode_auth_session_id(settings, token)
            async with self.open_transaction(socket_id) as (session, user):
                channel_ids = await channel_service.list_joined_channel_ids(session, user)
            for channel_id in channel_ids:
                await self.enter_room(socket_id, get_channel_room(channel_id))
        except Exception as error:
            self.manager.auth_session_ids.pop(socket_id, None)
            raise socketio.exceptions.ConnectionRefusedError(build_error_response(error).code) from error

    async def on_disconnect(self, socket_id: str, _reason: str) -> None:
        self.manager.auth_session_ids.pop(socket_id, None)

    @acknowledge_event
    async def on_join(self, socket_id: str, payload: object) -> ChannelRead:
        channel_id = JoinRequest.model_validate(payload).channel_id
        async with self.open_transaction(socket_id) as (session, user):
            await channel_access_service.join_channel(session, user, channel_id)
            channel = await channel_service.get_channel(session, user, channel_id)
        await self.enter_room(socket_id, get_channel_room(channel_id))
        await self.save_session(socket_id, {"last_joined_channel_id": channel_id})
        return channel

    @acknowledge_event
    async def on_message(self, socket_id: str, payload: object) -> MessageRead:
        socket_session = await self.get_session(socket_id)
        request = MessageCreate.parse_payload(payload, socket_session.get("last_joined_channel_id"))
        async with self.open_transaction(socket_id) as (session, user):
            message, is_new = await message_service.create_message(session, user, request)
        if is_new:
            await ChatBroadcaster(self.server).broadcast_message(message)
        return message

    @acknowledge_event
    async def on_history(self, socket_id: str, payload: object) -> Page[MessageRead]:
        request = HistoryRequest.model_validate(payload)
        async with self.open_transaction(socket_id) as (session, user):
            return await message_service.list_messages(session, user, request)

    @acknowledge_event
    async def on_read(self, socket_id: str, payload: object) -> None:
        request = ReadPositionUpdate.model_validate(payload)
        async with self.open_transaction(socket_id) as (session, user):
            await message_service.update_read_position(session, user, request)

    @acknowledge_event
    async def on_report(self, socket_id: str, payload: object) -> OwnReportRead:
        request = ReportCreate.model_validate(payload)
        async with self.open_transaction(socket_id) as (session, user):
            report, hidden_message = await report_service.create_report(session, user, request)
        await ChatBroadcaster(self.server).broadcast_message(hidden_message)
        return report
