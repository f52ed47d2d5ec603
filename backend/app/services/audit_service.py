"""The log of moderators' actions."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.models.audit import AuditAction, AuditEntry, AuditTargetType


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


async def erase_member_labels(session: AsyncSession, user: User) -> None:
    await session.exec(
        update(AuditEntry).where(col(AuditEntry.target_user_id) == user.id).values(target_label="", reason="")
    )
