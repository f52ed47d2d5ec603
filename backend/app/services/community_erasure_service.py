from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.chat import Channel, Message
from app.models.events import Event, Rsvp
from app.models.forum import Reply, Thread
from app.models.report_targets import TARGET_MODELS
from app.services import event_service
from app.services.case_deletion_service import delete_cases
from app.services.message_service import ERASED_MESSAGE_VALUES
from app.services.thread_service import ERASED_THREAD_VALUES


async def erase_member_content(session: AsyncSession, user: User) -> None:
    """Erase what `user` wrote, release their RSVPs and cancel their events. Others' replies remain."""
    attended_event_ids = select(Rsvp.event_id).filter_by(user_id=user.id).order_by(col(Rsvp.event_id))
    for event_id in (await session.exec(attended_event_ids)).all():
        await event_service.delete_rsvp(session, user, event_id)
    is_upcoming = col(Event.starts_at) > clock.get_now()
    await session.exec(
        update(Event)
        .filter_by(organiser_id=user.id)
        .values(title="", description="", place="", is_cancelled=col(Event.is_cancelled) | is_upcoming)
    )
    event_channel_ids = select(Event.chat_channel_id).filter_by(organiser_id=user.id)
    await session.exec(update(Channel).where(col(Channel.id).in_(event_channel_ids)).values(name=""))
    for target_type, model in TARGET_MODELS.items():
        await delete_cases(session, target_type, col(model.author_id) == user.id)
    await session.exec(delete(Reply).filter_by(author_id=user.id))
    await session.exec(update(Thread).filter_by(author_id=user.id).values(ERASED_THREAD_VALUES))
    await session.exec(update(Message).filter_by(author_id=user.id).values(ERASED_MESSAGE_VALUES))
