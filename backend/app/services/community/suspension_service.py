"""Suspensions from posting. A suspended member can still read, report, RSVP and delete their posts."""

from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.audit import AuditAction, AuditTargetType
from app.models.safety import Suspension
from app.schemas.common import Page, PageQuery
from app.schemas.members import SuspendedMember, SuspensionCreate
from app.services.community import member_service
from app.services.shared import audit_service
from app.services.shared.audit_service import AuditTarget
from app.services.shared.row_queries import RowSelect
from app.services.shared.timestamp_paging import TimestampOrder, fetch_page_rows


async def find_suspension(session: AsyncSession, user_id: UUID) -> Suspension | None:
    statement = select(Suspension).where(Suspension.user_id == user_id, Suspension.ends_at > clock.get_now())
    return (await session.exec(statement)).first()


@cache
def select_suspension_page(*, has_cursor: bool) -> RowSelect:
    columns = RowSelect(
        col(User.id), col(User.display_name), col(User.role), col(Suspension.ends_at), col(Suspension.reason)
    )
    statement = columns.join_from(Suspension, User).where(col(Suspension.ends_at) > bindparam("now"))
    order = TimestampOrder(col(Suspension.ends_at), col(Suspension.user_id))
    return order.select_page(statement, has_cursor=has_cursor)


async def list_suspended_members(session: AsyncSession, query: PageQuery) -> Page[SuspendedMember]:
    statement = select_suspension_page(has_cursor=query.cursor is not None)
    rows, next_cursor = await fetch_page_rows(session, statement, {"now": clock.get_now()}, query, "ends_at")
    return Page[SuspendedMember](items=rows, next_cursor=next_cursor)


def create_audit_target(member: User) -> AuditTarget:
    return AuditTarget(AuditTargetType.MEMBER, member.id, member.display_name, member.id)


async def suspend_member(
    session: AsyncSession, moderator: User, member_id: UUID, request: SuspensionCreate
) -> None:
    member = await member_service.get_other_member(session, moderator, member_id)
    values = {"ends_at": clock.get_now() + timedelta(days=request.day_count), "reason": request.reason}
    await session.exec(
        insert(Suspension)
        .values(user_id=member.id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )
    audit_service.record_action(
        session, moderator, AuditAction.SUSPEND, create_audit_target(member), request.reason
    )


async def end_suspension(session: AsyncSession, moderator: User, member_id: UUID) -> None:
    member = await member_service.get_other_member(session, moderator, member_id)
    suspension = await find_suspension(session, member.id)
    if suspension is not None:
        await session.delete(suspension)
        audit_service.record_action(session, moderator, AuditAction.RESTORE, create_audit_target(member))
