"""Reads and searches threads. `reply_count` is per viewer, because hidden and blocked replies differ."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import any_, bindparam, cast, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.accounts import User
from app.models.forum import Reply, Thread
from app.schemas.common import Page
from app.schemas.forum import ThreadQuery, ThreadRead
from app.search.thread_terms import build_search_query
from app.services.community.content_visibility import (
    VIEWER,
    create_access_filter,
    create_visibility_filter,
    get_viewer_parameters,
)
from app.services.shared.row_queries import RowSelect, add_image_url, fetch_rows, select_member
from app.services.shared.timestamp_paging import ROW_LIMIT, TimestampOrder, fetch_page_rows

MAX_SCANNED_THREAD_COUNT = 1000
NEWEST_FIRST = TimestampOrder(col(Thread.created_at), col(Thread.id), is_descending=True)
# The subquery gives every word the same plan. A common word's cost estimate would trigger JIT compilation.
SEARCH_QUERY = select(cast(bindparam("search_query"), TSQUERY)).scalar_subquery()
SELECT_THREADS = RowSelect(
    col(Thread.id),
    col(Thread.author_id),
    col(Thread.category),
    col(Thread.title),
    col(Thread.body),
    col(Thread.image_id),
    col(Thread.created_at),
    col(Thread.edited_at),
    col(Thread.is_hidden).label("hidden"),
    select_member(col(Thread.author_id)).label("author"),
    select(func.count())
    .where(Reply.thread_id == Thread.id, create_visibility_filter(Reply, VIEWER))
    .label("reply_count"),
)
SELECT_THREAD = SELECT_THREADS.where(
    col(Thread.id) == bindparam("thread_id"), create_access_filter(Thread, VIEWER)
)


def create_search_filter(condition: ColumnElement[bool], *, has_cursor: bool) -> ColumnElement[bool]:
    """Match one page of the threads that satisfy `condition` and `SEARCH_QUERY`.

    A common word fills the page within a bounded scan of the newest threads. Only otherwise is the GIN index
    read, which returns every match. The planner's own choice scans the whole table for an absent prefix.
    """
    columns = RowSelect(col(Thread.id), col(Thread.created_at), col(Thread.search_vector))
    threads = NEWEST_FIRST.select_page(columns.where(condition), has_cursor=has_cursor)

    newest = threads.limit(MAX_SCANNED_THREAD_COUNT).subquery()
    newest_page = (
        select(newest.c.id)
        .where(newest.c.search_vector.bool_op("@@")(SEARCH_QUERY))
        .order_by(newest.c.created_at.desc(), newest.c.id.desc())
        .limit(ROW_LIMIT)
        .subquery()
    )
    scanned_ids = select(func.array_agg(newest_page.c.id)).having(func.count() == ROW_LIMIT)

    all_matches = (
        threads.where(col(Thread.search_vector).bool_op("@@")(SEARCH_QUERY)).order_by(None).limit(None)
    )
    # OFFSET keeps the planner from merging the subquery with the sort, and so from scanning by date.
    matches = all_matches.offset(0).subquery()
    matches_page = (
        select(matches.c.id)
        .order_by(matches.c.created_at.desc(), matches.c.id.desc())
        .limit(ROW_LIMIT)
        .subquery()
    )
    indexed_ids = select(func.array_agg(matches_page.c.id))
    return col(Thread.id) == any_(func.coalesce(scanned_ids.scalar_subquery(), indexed_ids.scalar_subquery()))


@cache
def select_thread_page(*, has_category: bool, is_mine: bool, has_search: bool, has_cursor: bool) -> RowSelect:
    condition = create_visibility_filter(Thread, VIEWER)
    if has_category:
        condition &= col(Thread.category) == bindparam("category")
    if is_mine:
        condition &= col(Thread.author_id) == VIEWER.id
    if has_search:
        search_filter = create_search_filter(condition, has_cursor=has_cursor)
        return SELECT_THREADS.where(search_filter).order_by(*NEWEST_FIRST.clauses)
    return NEWEST_FIRST.select_page(SELECT_THREADS.where(condition), has_cursor=has_cursor)


async def list_threads(session: AsyncSession, viewer: User, query: ThreadQuery) -> Page[ThreadRead]:
    search_query = build_search_query(query.q)
    if query.q and not search_query:
        return Page(items=[], next_cursor=None)
    statement = select_thread_page(
        has_category=query.category is not None,
        is_mine=query.is_mine,
        has_search=bool(search_query),
        has_cursor=query.cursor is not None,
    )
    parameters = {**get_viewer_parameters(viewer), "category": query.category, "search_query": search_query}
    rows, next_cursor = await fetch_page_rows(session, statement, parameters, query)
    return Page[ThreadRead](items=[add_image_url(row) for row in rows], next_cursor=next_cursor)


async def get_thread(session: AsyncSession, viewer: User, thread_id: UUID) -> ThreadRead:
    rows = await fetch_rows(session, SELECT_THREAD, {**get_viewer_parameters(viewer), "thread_id": thread_id})
    if not rows:
        raise NotFoundError(f"thread {thread_id} does not exist")
    return ThreadRead.model_validate(add_image_url(rows[0]))
