"""Members' reports, and the hiding and restoring of the four kinds of reported item."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import InvalidFieldError, NotFoundError
from app.models.accounts import User
from app.models.audit import AuditAction, AuditTargetType
from app.models.chat import Message
from app.models.forum import Reply, Thread
from app.models.posts import PostWithImage
from app.models.report_targets import TARGET_MODELS, Target
from app.models.safety import ModerationCase, Report, ReportState, ReportTargetType
from app.models.venues import Review
from app.schemas.chat import MessageRead
from app.schemas.reports import OwnReportRead, ReportCreate, VisibilityUpdate
from app.services.community import channel_access_service, reported_version_service, thread_query_service
from app.services.community.message_service import build_message_read
from app.services.media import image_service
from app.services.places import review_service
from app.services.shared import audit_service, rate_limit_service
from app.services.shared.audit_service import AuditTarget
from app.services.shared.rate_limit_service import RateLimit

AUTO_HIDE_REPORT_COUNT = 3
REPORT_LIMIT = RateLimit("report", 60, timedelta(hours=1))
MAX_AUDIT_LABEL_LENGTH = 120


async def lock_target(session: AsyncSession, target_type: ReportTargetType, target_id: UUID) -> Target:
    """The lock serialises all reports and decisions on one item."""
    target = await session.get(TARGET_MODELS[target_type], target_id, with_for_update=True)
    if not isinstance(target, Target) or target.author_id is None:
        raise NotFoundError(f"{target_type} {target_id} does not exist")
    return target


async def require_reportable(session: AsyncSession, reporter: User, target: Target) -> None:
    if target.author_id == reporter.id:
        raise InvalidFieldError("targetId", "must be another member's post")
    if target.is_hidden and not reporter.is_moderator:
        raise NotFoundError(f"target {target.id} does not exist")
    if isinstance(target, Reply):
        await thread_query_service.get_thread(session, reporter, target.thread_id)
    if isinstance(target, Message):
        await channel_access_service.get_joined_channel(session, reporter, target.channel_id)


async def save_case(
    session: AsyncSession, target_type: ReportTargetType, target_id: UUID, state: ReportState
) -> UUID:
    """Create or update the item's case, and return its id."""
    values = {"state": state, "updated_at": clock.get_now()}
    result = await session.exec(
        insert(ModerationCase)
        .values(id=uuid4(), target_type=target_type, target_id=target_id, **values)
        .on_conflict_do_update(index_elements=["target_type", "target_id"], set_=values)
        .returning(col(ModerationCase.id))
    )
    case_id: UUID = result.scalar_one()
    return case_id


async def set_target_hidden(session: AsyncSession, target: Target, is_hidden: bool) -> MessageRead | None:
    """Return the changed message if `target` is one, for the caller to broadcast."""
    if isinstance(target, Review):
        await review_service.set_review_hidden(session, target, is_hidden)
    else:
        target.is_hidden = is_hidden
    if isinstance(target, PostWithImage):
        await image_service.set_image_audience(session, target.image_id, target.image_audience)
    if isinstance(target, Message):
        return build_message_read(target, await session.get_one(User, target.author_id))
    return None


def build_own_report(report: Report, request: ReportCreate) -> OwnReportRead:
    return OwnReportRead(**report.model_dump(), target_type=request.target_type, target_id=request.target_id)


async def create_report(
    session: AsyncSession, reporter: User, request: ReportCreate
) -> tuple[OwnReportRead, MessageRead | None]:
    """Return the report, and the message that it hid, if any. A repeated report returns the first one."""
    target = await lock_target(session, request.target_type, request.target_id)
    earlier_report = await session.scalar(
        select(Report)
        .filter_by(reporter_id=reporter.id)
        .join(ModerationCase)
        .filter_by(target_type=request.target_type, target_id=target.id)
    )
    if earlier_report is not None:
        return build_own_report(earlier_report, request), None

    await require_reportable(session, reporter, target)
    await rate_limit_service.record_attempt(session, REPORT_LIMIT, str(reporter.id))
    case_id = await save_case(session, request.target_type, target.id, ReportState.OPEN)
    await reported_version_service.save_version(session, case_id, target)
    report = Report(case_id=case_id, reporter_id=reporter.id, reason=request.reason, details=request.details)
    session.add(report)
    open_reports = select(func.count()).where(Report.case_id == case_id, Report.state == ReportState.OPEN)
    if (await session.exec(open_reports)).one() < AUTO_HIDE_REPORT_COUNT:
        return build_own_report(report, request), None
    return build_own_report(report, request), await set_target_hidden(session, target, True)


async def set_target_visibility(
    session: AsyncSession,
    moderator: User,
    target_type: ReportTargetType,
    target_id: UUID,
    request: VisibilityUpdate,
) -> MessageRead | None:
    """Hide or restore an item and resolve its open reports. Return it if it is a message."""
    target = await lock_target(session, target_type, target_id)
    case_id = await save_case(session, target_type, target_id, ReportState.RESOLVED)
    await session.exec(update(Report).filter_by(case_id=case_id).values(state=ReportState.RESOLVED))
    label = get_target_text(target)[:MAX_AUDIT_LABEL_LENGTH]
    audit_service.record_action(
        session,
        moderator,
        AuditAction.HIDE if request.hidden else AuditAction.RESTORE,
        AuditTarget(AuditTargetType(target_type), target_id, label, target.author_id),
        request.reason,
    )
    return await set_target_hidden(session, target, request.hidden)


def get_target_text(target: Target) -> str:
    if isinstance(target, Thread):
        return target.title
    return target.body if isinstance(target, Reply) else target.text
