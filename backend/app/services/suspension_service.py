"""Suspensions from posting. A suspended member can still read, report, RSVP and delete their posts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.audit import AuditAction, AuditTargetType
from app.models.safety import Suspension
from app.schemas.common import Page, PageQuery
from app.schemas.members import MemberRead, SuspendedMember, SuspensionCreate
from app.services import audit_service, member_service
from app.services.audit_service import AuditTarget
from app.services.paging import split_page
from app.services.timestamp_paging import apply_page_query


async def find_suspension(session: AsyncSession, user_id: UUID) -> Suspension | None:
    statement = select(Suspension).where(Suspension.user_id == user_id, Suspension.ends_at > clock.get_now())
    return (await session.exec(statement)).first()


async def list_suspended_members(session: AsyncSession, query: PageQuery) -> Page[SuspendedMember]:
    statement = apply_page_query(
        select(Suspension, User).join(User).where(Suspension.ends_at > clock.get_now()),
        query,
        col(Suspension.ends_at),
        col(Suspension.user_id),
    )
    rows, next_cursor = split_page(
        (await session.exec(statement)).all(), query.limit, lambda row: (row[0].ends_at, row[0].user_id)
    )
    members = [
        SuspendedMember(**MemberRead.model_validate(member).model_dump(), **suspension.model_dump())
        for suspension, member in rows
    ]
    return Page(items=members, next_cursor=next_cursor)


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
