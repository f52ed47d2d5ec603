"""Stores and reads chat messages. The caller broadcasts a change after it has committed."""

from uuid import UUID

from sqlmodel import bindparam, col, func, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import InvalidFieldError
from app.models.accounts import User
from app.models.chat import Channel, ChannelMember, Message
from app.models.safety import ReportTargetType
from app.schemas.chat import MAX_SEQUENCE, HistoryRequest, MessageCreate, MessageRead, ReadPositionUpdate
from app.schemas.common import Page
from app.services.community import channel_access_service, posting_service
from app.services.community.case_deletion_service import delete_cases
from app.services.community.channel_access_service import ChannelHiddenError
from app.services.community.content_visibility import VIEWER, create_visibility_filter, get_viewer_parameters
from app.services.shared.row_queries import RowSelect, add_image_url, fetch_rows, select_member

# An erased message keeps its row, so that a resend cannot bring it back and its id still works as `before`.
ERASED_MESSAGE_VALUES = {"author_id": None, "text": "", "image_id": None}
SELECT_MESSAGES = RowSelect(
    col(Message.id),
    col(Message.channel_id),
    col(Message.sequence),
    col(Message.text),
    col(Message.image_id),
    col(Message.created_at),
    col(Message.is_hidden).label("hidden"),
    select_member(col(Message.author_id)).label("author"),
).order_by(col(Message.sequence).desc())
SELECT_HISTORY = SELECT_MESSAGES.where(
    col(Message.channel_id) == bindparam("channel_id"),
    col(Message.sequence) < bindparam("end_sequence"),
    create_visibility_filter(Message, VIEWER),
).limit(bindparam("row_limit"))


def build_message_read(message: Message, author: User) -> MessageRead:
    return MessageRead(
        **message.model_dump(), author=author, image_url=message.image_url, hidden=message.is_hidden
    )


async def allocate_sequence(session: AsyncSession, channel_id: UUID) -> int:
    """The channel's row stays locked until the commit, so sequence order is commit order."""
    result = await session.exec(
        update(Channel)
        .filter_by(id=channel_id)
        .values(last_sequence=Channel.last_sequence + 1)
        .returning(col(Channel.last_sequence))
    )
    return int(result.scalar_one())


async def create_message(
    session: AsyncSession, user: User, request: MessageCreate
) -> tuple[MessageRead, bool]:
    """Return the stored message, and whether it is new. A resend returns the first attempt's message."""
    if not request.text and request.image_url is None:
        raise InvalidFieldError("text", "is required unless imageUrl is given")
    channel = await channel_access_service.get_joined_channel(session, user, request.channel_id)
    if channel.is_hidden:
        raise ChannelHiddenError(channel.id)
    resent_message = await posting_service.find_resent_post(session, user, Message, request.id)
    if resent_message is not None:
        return build_message_read(resent_message, user), False

    await posting_service.authorize_post(session, user, posting_service.MESSAGE_LIMIT)
    sequence = await allocate_sequence(session, channel.id)
    message = Message(**request.model_dump(exclude={"image_url"}), author_id=user.id, sequence=sequence)
    await posting_service.set_post_image(session, user, message, request.image_url)
    session.add(message)
    return build_message_read(message, user), True


async def list_messages(session: AsyncSession, viewer: User, request: HistoryRequest) -> Page[MessageRead]:
    """Return the messages before `request.before`, newest first. `next_cursor` is the next `before`."""
    channel = await channel_access_service.get_joined_channel(session, viewer, request.channel_id)
    end_sequence = MAX_SEQUENCE
    if request.before is not None:
        boundary = await session.get(Message, request.before)
        if boundary is None or boundary.channel_id != channel.id:
            raise InvalidFieldError("before", f"must be the id of a message in channel {channel.id}")
        end_sequence = boundary.sequence
    parameters = {"channel_id": channel.id, "end_sequence": end_sequence, "row_limit": request.limit + 1}
    rows = await fetch_rows(session, SELECT_HISTORY, {**get_viewer_parameters(viewer), **parameters})
    messages = [MessageRead.model_validate(add_image_url(row)) for row in rows]
    return build_history_page(messages, request.limit)


def build_history_page(messages: list[MessageRead], limit: int) -> Page[MessageRead]:
    next_cursor = str(messages[limit - 1].id) if len(messages) > limit else None
    return Page(items=messages[:limit], next_cursor=next_cursor)


async def update_read_position(session: AsyncSession, user: User, request: ReadPositionUpdate) -> None:
    channel = await channel_access_service.get_joined_channel(session, user, request.channel_id)
    sequence = min(request.sequence, channel.last_sequence)
    await session.exec(
        update(ChannelMember)
        .filter_by(channel_id=channel.id, user_id=user.id)
        .values(last_read_sequence=func.greatest(ChannelMember.last_read_sequence, sequence))
    )


async def delete_message(session: AsyncSession, user: User, message_id: UUID) -> Message:
    message = await posting_service.lock_own_post(session, user, Message, message_id)
    await posting_service.set_post_image(session, user, message, None)
    await delete_cases(session, ReportTargetType.MESSAGE, [message_id])
    return message.sqlmodel_update(ERASED_MESSAGE_VALUES)
