"""Replies to forum threads."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ConflictError
from app.models.accounts import User
from app.models.forum import Reply, Thread
from app.schemas.common import Page, PageQuery
from app.schemas.forum import ReplyCreate, ReplyRead, ReplyUpdate
from app.services import posting_service, thread_service
from app.services.content_visibility import create_visibility_filter
from app.services.paging import split_page
from app.services.timestamp_paging import apply_page_query


class ThreadClosedError(ConflictError):
    code = "thread_closed"


def build_reply_read(reply: Reply, author: User) -> ReplyRead:
    return ReplyRead(**reply.model_dump(), author=author, hidden=reply.is_hidden)


async def fetch_reply_page(
    session: AsyncSession, condition: ColumnElement[bool], query: PageQuery, *, is_descending: bool
) -> Page[ReplyRead]:
    statement = apply_page_query(
        select(Reply, User).join(User).where(condition),
        query,
        col(Reply.created_at),
        col(Reply.id),
        is_descending=is_descending,
    )
    rows, next_cursor = split_page(
        (await session.exec(statement)).all(), query.limit, lambda row: (row[0].created_at, row[0].id)
    )
    return Page(items=[build_reply_read(*row) for row in rows], next_cursor=next_cursor)


async def list_thread_replies(
    session: AsyncSession, viewer: User, thread_id: UUID, query: PageQuery
) -> Page[ReplyRead]:
    thread = await thread_service.get_thread(session, viewer, thread_id)
    condition = (col(Reply.thread_id) == thread.id) & create_visibility_filter(Reply, viewer)
    return await fetch_reply_page(session, condition, query, is_descending=False)


async def list_own_replies(session: AsyncSession, user: User, query: PageQuery) -> Page[ReplyRead]:
    return await fetch_reply_page(session, col(Reply.author_id) == user.id, query, is_descending=True)


async def create_reply(session: AsyncSession, user: User, thread_id: UUID, request: ReplyCreate) -> ReplyRead:
    resent_reply = await posting_service.find_resent_post(session, user, Reply, request.id)
    if resent_reply is not None:
        return build_reply_read(resent_reply, user)

    # The shared lock keeps the thread from being deleted until the reply is committed.
    await session.get(Thread, thread_id, with_for_update={"read": True})
    thread = await thread_service.get_thread(session, user, thread_id)
    if thread.hidden or thread.author is None:
        raise ThreadClosedError(f"thread {thread_id} is hidden or deleted")
    await posting_service.authorize_post(session, user)
    reply = Reply(**request.model_dump(), thread_id=thread_id, author_id=user.id)
    session.add(reply)
    return build_reply_read(reply, user)


async def update_reply(session: AsyncSession, user: User, reply_id: UUID, request: ReplyUpdate) -> ReplyRead:
    reply = await posting_service.lock_own_post(session, user, Reply, reply_id)
    await posting_service.authorize_post(session, user)
    reply.body = request.body
    reply.edited_at = clock.get_now()
    return build_reply_read(reply, user)


async def delete_reply(session: AsyncSession, user: User, reply_id: UUID) -> None:
    await session.delete(await posting_service.lock_own_post(session, user, Reply, reply_id))
