"""Replies to forum threads."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import bindparam, col, delete, exists
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ConflictError
from app.models.accounts import User
from app.models.forum import Reply, Thread
from app.models.safety import ReportTargetType
from app.schemas.common import Page, PageQuery
from app.schemas.forum import ReplyCreate, ReplyRead, ReplyUpdate
from app.services.community import posting_service, thread_query_service
from app.services.community.case_deletion_service import delete_cases
from app.services.community.content_visibility import (
    VIEWER,
    create_access_filter,
    create_visibility_filter,
    get_viewer_parameters,
)
from app.services.shared.row_queries import RowSelect, select_member
from app.services.shared.timestamp_paging import TimestampOrder, fetch_page_rows

OLDEST_FIRST = TimestampOrder(col(Reply.created_at), col(Reply.id))
NEWEST_FIRST = TimestampOrder(col(Reply.created_at), col(Reply.id), is_descending=True)
SELECT_REPLIES = RowSelect(
    col(Reply.id),
    col(Reply.thread_id),
    col(Reply.author_id),
    col(Reply.body),
    col(Reply.created_at),
    col(Reply.edited_at),
    col(Reply.is_hidden).label("hidden"),
    select_member(col(Reply.author_id)).label("author"),
)


class ThreadClosedError(ConflictError):
    code = "thread_closed"


def build_reply_read(reply: Reply, author: User) -> ReplyRead:
    return ReplyRead(**reply.model_dump(), author=author, hidden=reply.is_hidden)


@cache
def select_thread_reply_page(*, has_cursor: bool) -> RowSelect:
    statement = SELECT_REPLIES.where(
        col(Reply.thread_id) == bindparam("thread_id"),
        create_visibility_filter(Reply, VIEWER),
        exists().where(col(Thread.id) == bindparam("thread_id"), create_access_filter(Thread, VIEWER)),
    )
    return OLDEST_FIRST.select_page(statement, has_cursor=has_cursor)


@cache
def select_own_reply_page(*, has_cursor: bool) -> RowSelect:
    statement = SELECT_REPLIES.where(col(Reply.author_id) == VIEWER.id)
    return NEWEST_FIRST.select_page(statement, has_cursor=has_cursor)


async def list_thread_replies(
    session: AsyncSession, viewer: User, thread_id: UUID, query: PageQuery
) -> Page[ReplyRead]:
    statement = select_thread_reply_page(has_cursor=query.cursor is not None)
    parameters = {**get_viewer_parameters(viewer), "thread_id": thread_id}
    rows, next_cursor = await fetch_page_rows(session, statement, parameters, query)
    if not rows:
        # This raises if the page is empty because the thread is absent or hidden.
        await thread_query_service.get_thread(session, viewer, thread_id)
    return Page[ReplyRead](items=rows, next_cursor=next_cursor)


async def list_own_replies(session: AsyncSession, user: User, query: PageQuery) -> Page[ReplyRead]:
    statement = select_own_reply_page(has_cursor=query.cursor is not None)
    rows, next_cursor = await fetch_page_rows(session, statement, get_viewer_parameters(user), query)
    return Page[ReplyRead](items=rows, next_cursor=next_cursor)


async def create_reply(session: AsyncSession, user: User, thread_id: UUID, request: ReplyCreate) -> ReplyRead:
    resent_reply = await posting_service.find_resent_post(session, user, Reply, request.id)
    if resent_reply is not None:
        return build_reply_read(resent_reply, user)

    # The shared lock keeps the thread from being deleted until the reply is committed.
    await session.get(Thread, thread_id, with_for_update={"read": True})
    thread = await thread_query_service.get_thread(session, user, thread_id)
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


async def delete_replies(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    result = await session.exec(delete(Reply).where(condition).returning(col(Reply.id)))
    await delete_cases(session, ReportTargetType.REPLY, result.scalars())


async def delete_reply(session: AsyncSession, user: User, reply_id: UUID) -> None:
    await posting_service.lock_own_post(session, user, Reply, reply_id)
    await delete_replies(session, col(Reply.id) == reply_id)
