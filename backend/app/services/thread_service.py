"""Forum threads. `reply_count` is counted per viewer, because hidden and blocked replies differ by viewer."""

from uuid import UUID

from sqlmodel import col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app import clock
from app.errors import NotFoundError
from app.models.accounts import User
from app.models.forum import Reply, Thread
from app.schemas.common import Page
from app.schemas.forum import ThreadCreate, ThreadQuery, ThreadRead, ThreadUpdate
from app.search.tokenizer import tokenize_text
from app.services import posting_service
from app.services.content_visibility import create_access_filter, create_visibility_filter
from app.services.paging import split_page
from app.services.timestamp_paging import apply_page_query

ERASED_THREAD_VALUES = {"author_id": None, "title": "", "body": "", "search_text": "", "image_id": None}


async def set_thread_content(
    session: AsyncSession, user: User, thread: Thread, request: ThreadUpdate
) -> None:
    await posting_service.set_post_image(session, user, thread, request.image_url)
    thread.sqlmodel_update(request.model_dump(include={"category", "title", "body"}))
    thread.search_text = " ".join(tokenize_text(f"{request.title} {request.body}"))


def build_thread_read(thread: Thread, author: User | None, reply_count: int) -> ThreadRead:
    return ThreadRead(
        **thread.model_dump(),
        author=author,
        image_url=thread.image_url,
        hidden=thread.is_hidden,
        reply_count=reply_count,
    )


def select_threads(viewer: User) -> Select[Thread, User, int]:
    reply_count = (
        select(func.count())
        .where(Reply.thread_id == Thread.id, create_visibility_filter(Reply, viewer))
        .scalar_subquery()
    )
    return select(Thread, User, reply_count).outerjoin(User, col(Thread.author_id) == User.id)


async def list_threads(session: AsyncSession, viewer: User, query: ThreadQuery) -> Page[ThreadRead]:
    statement = select_threads(viewer).where(create_visibility_filter(Thread, viewer))
    if query.category is not None:
        statement = statement.where(Thread.category == query.category)
    if query.is_mine:
        statement = statement.where(Thread.author_id == viewer.id)
    if query.q:
        # A `q` without tokens, such as "%", must match no thread instead of all of them.
        for token in tokenize_text(query.q) or [query.q]:
            statement = statement.where(col(Thread.search_text).contains(token, autoescape=True))
    statement = apply_page_query(statement, query, col(Thread.created_at), col(Thread.id), is_descending=True)
    rows, next_cursor = split_page(
        (await session.exec(statement)).all(), query.limit, lambda row: (row[0].created_at, row[0].id)
    )
    return Page(items=[build_thread_read(*row) for row in rows], next_cursor=next_cursor)


async def get_thread(session: AsyncSession, viewer: User, thread_id: UUID) -> ThreadRead:
    statement = select_threads(viewer).where(Thread.id == thread_id, create_access_filter(Thread, viewer))
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError(f"thread {thread_id} does not exist")
    return build_thread_read(*row)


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
    has_other_replies = exists().where(col(Reply.thread_id) == thread_id, col(Reply.author_id) != user.id)
    if await session.scalar(select(has_other_replies)):
        thread.sqlmodel_update(ERASED_THREAD_VALUES)
    else:
        await session.delete(thread)
