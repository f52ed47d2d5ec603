"""The moderators' queue: each reported item with its reasons and the conversation that led up to it."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import and_, bindparam, col, func, null, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.chat import Channel, Message
from app.models.forum import Reply, Thread
from app.models.report_targets import TARGET_MODELS
from app.models.safety import (
    ModerationCase,
    PostContent,
    Report,
    ReportedVersion,
    ReportState,
    ReportTargetType,
)
from app.models.venues import Review, Venue
from app.schemas.common import Page
from app.schemas.reports import CaseDetail, CaseQuery, CaseRead, ReportedVersionRead, ReportRead
from app.services.community import reported_version_service
from app.services.community.message_service import SELECT_MESSAGES
from app.services.shared.row_queries import Row, RowSelect, add_image_url, fetch_rows, select_member
from app.services.shared.timestamp_paging import TimestampOrder, fetch_page_rows

CONTEXT_POST_COUNT = 3
LATEST_FIRST = TimestampOrder(col(ModerationCase.updated_at), col(ModerationCase.id), is_descending=True)


def select_cases() -> RowSelect:
    """Leave out the cases whose item was deleted or erased."""
    author_id, is_hidden, created_at = (
        func.coalesce(*(getattr(model, name) for model in TARGET_MODELS.values()))
        for name in ("author_id", "is_hidden", "created_at")
    )
    parent_title = func.coalesce(
        Thread.title,
        select(Thread.title).where(Thread.id == Reply.thread_id).correlate(Reply).scalar_subquery(),
        select(Channel.name).where(Channel.id == Message.channel_id).scalar_subquery(),
        select(Venue.name).where(Venue.id == Review.venue_id).scalar_subquery(),
    )
    reports = RowSelect(*(getattr(Report, name) for name in ["case_id", *ReportRead.model_fields])).subquery()
    report_array = func.json_agg(aggregate_order_by(reports.table_valued(), reports.c.created_at))
    statement = RowSelect(
        *(getattr(ModerationCase, name) for name in ModerationCase.model_fields),
        func.coalesce(Thread.id, Reply.thread_id, Message.channel_id, Review.venue_id).label("parent_id"),
        parent_title.label("parent_title"),
        select(report_array).where(reports.c.case_id == ModerationCase.id).label("reports"),
        select_member(author_id).label("author"),
        col(Thread.title),
        col(Review.stars),
        func.coalesce(Thread.body, Reply.body, Message.text, Review.text).label("text"),
        func.coalesce(Thread.image_id, Message.image_id).label("image_id"),
        is_hidden.label("hidden"),
        created_at.label("created_at"),
    )
    for target_type, model in TARGET_MODELS.items():
        is_target = and_(ModerationCase.target_type == target_type, ModerationCase.target_id == model.id)
        statement = statement.outerjoin_from(ModerationCase, model, is_target)
    return statement.where(author_id.is_not(None))


@cache
def select_case_page(*, has_cursor: bool) -> RowSelect:
    statement = select_cases().where(col(ModerationCase.state) == bindparam("state"))
    return LATEST_FIRST.select_page(statement, has_cursor=has_cursor)


def build_version_read(version: ReportedVersion, case_row: Row) -> ReportedVersionRead:
    is_current = all(getattr(version, name) == case_row[name] for name in PostContent.model_fields)
    return ReportedVersionRead(**add_image_url(version.model_dump()), is_current=is_current)


def build_case_read(row: Row, versions: list[ReportedVersion]) -> CaseRead:
    return CaseRead.model_validate(
        {
            **row,
            "target": {**add_image_url(row), "id": row["target_id"]},
            "reported_versions": [build_version_read(version, row) for version in versions],
            "reports": row["reports"] or [],
        }
    )


async def load_case_reads(session: AsyncSession, rows: Sequence[Row]) -> list[CaseRead]:
    case_ids = [row["id"] for row in rows]
    versions_by_case = await reported_version_service.list_versions_by_case(session, case_ids)
    return [build_case_read(row, versions_by_case[row["id"]]) for row in rows]


async def list_cases(session: AsyncSession, query: CaseQuery) -> Page[CaseRead]:
    statement = select_case_page(has_cursor=query.cursor is not None)
    rows, next_cursor = await fetch_page_rows(session, statement, {"state": query.state}, query, "updated_at")
    return Page[CaseRead](items=await load_case_reads(session, rows), next_cursor=next_cursor)


async def count_open_cases(session: AsyncSession) -> int:
    open_cases = select_cases().where(ModerationCase.state == ReportState.OPEN).subquery()
    return (await session.exec(select(func.count()).select_from(open_cases))).one()


async def fetch_reply_context(session: AsyncSession, case: CaseRead) -> list[Row]:
    """Return the thread, unless it was erased, and the latest replies before the reported one."""
    rows: list[Row] = []
    for model, thread_id, image_id in (
        (Thread, Thread.id, col(Thread.image_id)),
        (Reply, Reply.thread_id, null()),
    ):
        statement = (
            RowSelect(
                col(model.id),
                col(model.created_at),
                col(model.body).label("text"),
                col(model.is_hidden).label("hidden"),
                image_id.label("image_id"),
                select_member(col(model.author_id)).label("author"),
            )
            .where(thread_id == case.parent_id, model.created_at < case.target.created_at)
            .where(col(model.author_id).is_not(None))
            .order_by(col(model.created_at).desc())
            .limit(CONTEXT_POST_COUNT)
        )
        rows += reversed(await fetch_rows(session, statement, {}))
    return rows


async def fetch_message_context(session: AsyncSession, case: CaseRead) -> list[Row]:
    sequence = await session.scalar(select(Message.sequence).filter_by(id=case.target.id))
    messages = (
        SELECT_MESSAGES.where(Message.channel_id == case.parent_id, col(Message.sequence) < sequence)
        .where(col(Message.author_id).is_not(None))
        .limit(CONTEXT_POST_COUNT)
    )
    return list(reversed(await fetch_rows(session, messages, {})))


async def get_case(session: AsyncSession, case_id: UUID) -> CaseDetail:
    rows = await fetch_rows(session, select_cases().where(ModerationCase.id == case_id), {})
    if not rows:
        raise NotFoundError(f"case {case_id} does not exist")
    [case] = await load_case_reads(session, rows)
    context: list[Row] = []
    if case.target_type == ReportTargetType.REPLY:
        context = await fetch_reply_context(session, case)
    if case.target_type == ReportTargetType.MESSAGE:
        context = await fetch_message_context(session, case)
    return CaseDetail(**case.model_dump(), context=[add_image_url(row) for row in context])
