"""The moderators' queue: each reported item with its reasons and the conversation that led up to it."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.errors import NotFoundError
from app.models.accounts import User
from app.models.chat import Channel, Message
from app.models.forum import Reply, Thread
from app.models.safety import ModerationCase, Report, ReportState, ReportTargetType
from app.models.venues import Review, Venue
from app.schemas.common import Page
from app.schemas.reports import CaseDetail, CasePost, CaseQuery, CaseRead
from app.services.paging import split_page
from app.services.report_service import TARGET_MODELS, Target
from app.services.timestamp_paging import apply_page_query

CONTEXT_POST_COUNT = 3
CONTEXT_SOURCES: dict[ReportTargetType, list[tuple[type[Target], UUID]]] = {
    ReportTargetType.REPLY: [(Thread, Thread.id), (Reply, Reply.thread_id)],
    ReportTargetType.MESSAGE: [(Message, Message.channel_id)],
}

# The case, the item's author, the id and title of its parent, and one column per model of TARGET_MODELS.
CaseRow = tuple[ModerationCase, User, UUID, str, *tuple[Target | None, ...]]


def select_cases() -> Select[*CaseRow]:
    """The inner join to the author leaves out cases whose item was deleted or erased."""
    parent_id = func.coalesce(Thread.id, Reply.thread_id, Message.channel_id, Review.venue_id)
    parent_title = func.coalesce(
        Thread.title,
        select(Thread.title).where(Thread.id == Reply.thread_id).correlate(Reply).scalar_subquery(),
        select(Channel.name).where(Channel.id == Message.channel_id).scalar_subquery(),
        select(Venue.name).where(Venue.id == Review.venue_id).scalar_subquery(),
    )
    statement: Select[*CaseRow] = Select(
        ModerationCase, User, parent_id, parent_title, *TARGET_MODELS.values()
    )
    for target_type, model in TARGET_MODELS.items():
        is_target = and_(ModerationCase.target_type == target_type, ModerationCase.target_id == model.id)
        statement = statement.outerjoin_from(ModerationCase, model, is_target)
    author_id = func.coalesce(*(model.author_id for model in TARGET_MODELS.values()))
    return statement.join(User, col(User.id) == author_id)


def build_case_post(target: Target, author: User) -> CasePost:
    return CasePost(
        id=target.id,
        author=author,
        text=target.body if isinstance(target, Thread | Reply) else target.text,
        image_url=target.image_url if isinstance(target, Thread | Message) else None,
        hidden=target.is_hidden,
        created_at=target.created_at,
    )


async def build_cases(session: AsyncSession, rows: Sequence[CaseRow]) -> list[CaseRead]:
    statement = select(Report).where(col(Report.case_id).in_([row[0].id for row in rows]))
    reports = (await session.exec(statement.order_by(col(Report.created_at)))).all()
    return [
        CaseRead(
            **case.model_dump(),
            target=build_case_post(next(target for target in targets if target is not None), author),
            parent_id=parent_id,
            parent_title=parent_title,
            reports=[report for report in reports if report.case_id == case.id],
        )
        for case, author, parent_id, parent_title, *targets in rows
    ]


async def list_cases(session: AsyncSession, query: CaseQuery) -> Page[CaseRead]:
    statement = apply_page_query(
        select_cases().where(ModerationCase.state == query.state),
        query,
        col(ModerationCase.updated_at),
        col(ModerationCase.id),
        is_descending=True,
    )
    rows, next_cursor = split_page(
        (await session.exec(statement)).all(), query.limit, lambda row: (row[0].updated_at, row[0].id)
    )
    return Page(items=await build_cases(session, rows), next_cursor=next_cursor)


async def count_open_cases(session: AsyncSession) -> int:
    open_cases = select_cases().where(ModerationCase.state == ReportState.OPEN).subquery()
    return (await session.exec(select(func.count()).select_from(open_cases))).one()


async def fetch_context(session: AsyncSession, case: CaseRead) -> list[CasePost]:
    """Return the thread and latest replies before a reply, or the latest messages before a message."""
    posts: list[CasePost] = []
    for model, parent_id_column in CONTEXT_SOURCES.get(case.target_type, []):
        statement: Select[Target, User] = Select(model, User)
        rows = await session.exec(
            statement.join(User)
            .where(parent_id_column == case.parent_id, model.created_at < case.target.created_at)
            .order_by(col(model.created_at).desc())
            .limit(CONTEXT_POST_COUNT)
        )
        posts += [build_case_post(*row) for row in rows]
    return sorted(posts, key=lambda post: post.created_at)


async def get_case(session: AsyncSession, case_id: UUID) -> CaseDetail:
    rows = (await session.exec(select_cases().where(ModerationCase.id == case_id))).all()
    if not rows:
        raise NotFoundError(f"case {case_id} does not exist")
    [case] = await build_cases(session, rows)
    return CaseDetail(**case.model_dump(), context=await fetch_context(session, case))
