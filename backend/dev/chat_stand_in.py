"""An in-memory chat server that needs no database: `python -m uvicorn dev.chat_stand_in:app`.

It has the real server's events and acknowledgements. The token is taken as the display name, and any channel
id can be joined.
"""

from collections import defaultdict
from uuid import NAMESPACE_OID, UUID, uuid5

import socketio

from app import clock
from app.errors import NotFoundError
from app.models.accounts import Role
from app.realtime.acknowledgements import acknowledge_event
from app.realtime.broadcaster import ChatBroadcaster
from app.realtime.client_manager import get_channel_room
from app.schemas.chat import HistoryRequest, JoinRequest, MessageCreate, MessageRead, ReadPositionUpdate
from app.schemas.common import Page
from app.schemas.members import MemberRead
from app.schemas.reports import ReportCreate
from app.services.community.channel_access_service import NotChannelMemberError
from app.services.community.message_service import build_history_page
from app.services.community.report_service import AUTO_HIDE_REPORT_COUNT


class InMemoryChatNamespace(socketio.AsyncNamespace):  # type: ignore[misc]
    def __init__(self) -> None:
        super().__init__()
        self.messages: dict[UUID, MessageRead] = {}
        self.last_joined_channel_ids: dict[str, UUID] = {}
        self.reporter_ids: defaultdict[UUID, set[UUID]] = defaultdict(set)

    def require_membership(self, socket_id: str, channel_id: UUID) -> None:
        if get_channel_room(channel_id) not in self.rooms(socket_id):
            raise NotChannelMemberError(f"socket {socket_id} has not joined channel {channel_id}")

    def get_message(self, message_id: UUID) -> MessageRead:
        if message_id not in self.messages:
            raise NotFoundError(f"message {message_id} does not exist")
        return self.messages[message_id]

    async def on_connect(self, socket_id: str, _environ: object, auth: dict[str, str]) -> None:
        member = MemberRead(
            id=uuid5(NAMESPACE_OID, auth["token"]), display_name=auth["token"], role=Role.MEMBER
        )
        await self.save_session(socket_id, member)

    @acknowledge_event
    async def on_join(self, socket_id: str, payload: object) -> None:
        channel_id = JoinRequest.model_validate(payload).channel_id
        self.last_joined_channel_ids[socket_id] = channel_id
        await self.enter_room(socket_id, get_channel_room(channel_id))

    @acknowledge_event
    async def on_message(self, socket_id: str, payload: object) -> MessageRead:
        request = MessageCreate.parse_payload(payload, self.last_joined_channel_ids.get(socket_id))
        self.require_membership(socket_id, request.channel_id)
        author = await self.get_session(socket_id)
        if request.id not in self.messages:
            self.messages[request.id] = MessageRead(
                **request.model_dump(),
                sequence=len(self.messages) + 1,
                author=author,
                hidden=False,
                created_at=clock.get_now(),
            )
            await ChatBroadcaster(self.server).broadcast_message(self.messages[request.id])
        return self.messages[request.id]

    @acknowledge_event
    async def on_history(self, socket_id: str, payload: object) -> Page[MessageRead]:
        request = HistoryRequest.model_validate(payload)
        self.require_membership(socket_id, request.channel_id)
        end_index = None if request.before is None else self.get_message(request.before).sequence - 1
        messages = [
            message
            for message in reversed(list(self.messages.values())[:end_index])
            if message.channel_id == request.channel_id and not message.hidden
        ]
        return build_history_page(messages, request.limit)

    @acknowledge_event
    async def on_read(self, socket_id: str, payload: object) -> None:
        self.require_membership(socket_id, ReadPositionUpdate.model_validate(payload).channel_id)

    @acknowledge_event
    async def on_report(self, socket_id: str, payload: object) -> None:
        message = self.get_message(ReportCreate.model_validate(payload).target_id)
        self.reporter_ids[message.id].add((await self.get_session(socket_id)).id)
        if len(self.reporter_ids[message.id]) >= AUTO_HIDE_REPORT_COUNT:
            message.hidden = True
            await ChatBroadcaster(self.server).broadcast_removal(message.channel_id, message.id)


server = socketio.AsyncServer(async_mode="asgi", cors_allowed_origins="*")
server.register_namespace(InMemoryChatNamespace())
app = socketio.ASGIApp(server)
