"""The log of moderators' actions."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.models.audit import AuditAction, AuditEntry, AuditTargetType
from app.schemas.audit import AuditEntryRead
from app.schemas.common import Page, PageQuery
from app.services.shared.paging import decode_cursor, split_page

entry_id_adapter: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)])


@dataclass(frozen=True)
class AuditTarget:
    type: AuditTargetType
    id: UUID | int
    label: str
    user_id: UUID | None = None


def record_action(
    session: AsyncSession, moderator: User, action: AuditAction, target: AuditTarget, reason: str = ""
) -> None:
    session.add(
        AuditEntry(
            moderator_id=moderator.id,
            action=action,
            target_type=target.type,
            target_id=str(target.id),
            target_label=target.label,
            target_user_id=target.user_id,
            reason=reason,
        )
    )


async def list_entries(session: AsyncSession, query: PageQuery) -> Page[AuditEntryRead]:
    statement = (
        select(AuditEntry, User.display_name)
        .outerjoin(User, col(User.id) == AuditEntry.moderator_id)
        .order_by(col(AuditEntry.id).desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        statement = statement.where(col(AuditEntry.id) < decode_cursor(query.cursor, entry_id_adapter))
    entries = [
        AuditEntryRead(**dict(entry), moderator_name=name) for entry, name in await session.exec(statement)
    ]
    items, next_cursor = split_page(entries, query.limit, lambda entry: entry.id)
    return Page(items=list(items), next_cursor=next_cursor)


async def erase_member_labels(session: AsyncSession, user: User) -> None:
    await session.exec(
        update(AuditEntry)
        .where(col(AuditEntry.target_user_id) == user.id)
        .values(target_id="", target_label="", reason="")
    )
