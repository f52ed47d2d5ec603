from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.chat import Channel, Message
from app.models.events import Event, Rsvp
from app.models.forum import Reply, Thread
from app.models.safety import ReportTargetType
from app.services.community import event_service, reply_service
from app.services.community.case_deletion_service import delete_cases
from app.services.community.message_service import ERASED_MESSAGE_VALUES
from app.services.community.thread_service import ERASED_THREAD_VALUES


async def erase_member_events(session: AsyncSession, user: User) -> None:
    """Delete the RSVPs of `user`, erase the text of their events and cancel the upcoming ones."""
    attended_event_ids = select(Rsvp.event_id).filter_by(user_id=user.id)
    event_ids = attended_event_ids.union(select(Event.id).filter_by(organiser_id=user.id))
    # `delete_rsvp` locks each event. The order keeps two simultaneous deletions from deadlocking.
    for event_id in await session.exec(
        select(Event.id).where(col(Event.id).in_(event_ids)).order_by(col(Event.id))
    ):
        await event_service.delete_rsvp(session, user, event_id)
    is_upcoming = col(Event.starts_at) > clock.get_now()
    await session.exec(
        update(Event)
        .filter_by(organiser_id=user.id)
        .values(title="", description="", place="", is_cancelled=col(Event.is_cancelled) | is_upcoming)
    )
    event_channel_ids = select(Event.chat_channel_id).filter_by(organiser_id=user.id)
    await session.exec(update(Channel).where(col(Channel.id).in_(event_channel_ids)).values(name=""))


async def erase_member_posts(session: AsyncSession, user: User) -> None:
    """Erase the threads, replies and messages of `user`. Other members' replies remain."""
    threads = update(Thread).filter_by(author_id=user.id).values(ERASED_THREAD_VALUES)
    thread_ids = (await session.exec(threads.returning(col(Thread.id)))).scalars()
    await delete_cases(session, ReportTargetType.THREAD, thread_ids)
    await reply_service.delete_replies(session, col(Reply.author_id) == user.id)
    messages = update(Message).filter_by(author_id=user.id).values(ERASED_MESSAGE_VALUES)
    message_ids = (await session.exec(messages.returning(col(Message.id)))).scalars()
    await delete_cases(session, ReportTargetType.MESSAGE, message_ids)
