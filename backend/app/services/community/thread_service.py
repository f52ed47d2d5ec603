"""Creates, edits and deletes forum threads."""

from uuid import UUID

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.forum import Reply, Thread
from app.models.safety import ReportTargetType
from app.schemas.forum import ThreadCreate, ThreadRead, ThreadUpdate
from app.search.thread_terms import build_search_vector
from app.services.community import posting_service, reply_service
from app.services.community.case_deletion_service import delete_cases
from app.services.community.thread_query_service import get_thread

ERASED_THREAD_VALUES = {"author_id": None, "title": "", "body": "", "search_vector": "", "image_id": None}


async def set_thread_content(
    session: AsyncSession, user: User, thread: Thread, request: ThreadUpdate
) -> None:
    await posting_service.set_post_image(session, user, thread, request.image_url)
    thread.sqlmodel_update(request.model_dump(include={"category", "title", "body"}))
    thread.search_vector = build_search_vector(f"{request.title} {request.body}")


async def create_thread(session: AsyncSession, user: User, request: ThreadCreate) -> ThreadRead:
    if await posting_service.find_resent_post(session, user, Thread, request.id) is None:
        await posting_service.authorize_post(session, user)
        thread = Thread(id=request.id, author_id=user.id, category=request.category)
        await set_thread_content(session, user, thread, request)
        session.add(thread)
    return await get_thread(session, user, request.id)


async def update_thread(
    session: AsyncSession, user: User, thread_id: UUID, request: ThreadUpdate
) -> ThreadRead:
    thread = await posting_service.lock_own_post(session, user, Thread, thread_id)
    await posting_service.authorize_post(session, user)
    await set_thread_content(session, user, thread, request)
    thread.edited_at = clock.get_now()
    return await get_thread(session, user, thread_id)


async def delete_thread(session: AsyncSession, user: User, thread_id: UUID) -> None:
    """Delete the thread, or only erase its text and author if other members have replied."""
    thread = await posting_service.lock_own_post(session, user, Thread, thread_id)
    await posting_service.set_post_image(session, user, thread, None)
    await delete_cases(session, ReportTargetType.THREAD, [thread_id])
    has_other_replies = exists().where(col(Reply.thread_id) == thread_id, col(Reply.author_id) != user.id)
    if await session.scalar(select(has_other_replies)):
        thread.sqlmodel_update(ERASED_THREAD_VALUES)
    else:
        await reply_service.delete_replies(session, col(Reply.thread_id) == thread_id)
        await session.delete(thread)
