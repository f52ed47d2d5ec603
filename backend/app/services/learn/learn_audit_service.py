from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.models.audit import AuditAction, AuditTargetType
from app.models.learn import Course, Guide, LearnItem, Lesson
from app.services.shared.audit_service import AuditTarget, record_action

TARGET_TYPES: dict[type[LearnItem], AuditTargetType] = {
    Course: AuditTargetType.COURSE,
    Guide: AuditTargetType.GUIDE,
    Lesson: AuditTargetType.LESSON,
}


def record_change(session: AsyncSession, moderator: User, action: AuditAction, item: LearnItem) -> None:
    record_action(session, moderator, action, AuditTarget(TARGET_TYPES[type(item)], item.id, item.title))
