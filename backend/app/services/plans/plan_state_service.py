"""Finds a member's enrolment, and completes it once its last day has passed in their time zone."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.plans import EnrolmentState, PlanEnrolment


async def find_latest_enrolment(session: AsyncSession, user: User) -> PlanEnrolment | None:
    """Return the active enrolment, else the one that ended last.

    Reading writes nothing: an enrolment that has just completed is detached, until `stop_plan` stores it.
    """
    statement = (
        select(PlanEnrolment)
        .where(PlanEnrolment.user_id == user.id)
        .order_by(col(PlanEnrolment.ended_at).desc().nulls_first())
    )
    enrolment = (await session.exec(statement.limit(1))).first()
    if enrolment is not None and enrolment.state == EnrolmentState.ACTIVE:
        completion_date = enrolment.start_date + timedelta(days=enrolment.days)
        if clock.get_local_date(user.time_zone) >= completion_date:
            session.expunge(enrolment)
            enrolment.state = EnrolmentState.COMPLETED
            enrolment.ended_at = datetime.combine(completion_date, time(), ZoneInfo(user.time_zone))
    return enrolment


async def find_active_enrolment(session: AsyncSession, user: User) -> PlanEnrolment | None:
    enrolment = await find_latest_enrolment(session, user)
    return enrolment if enrolment and enrolment.state == EnrolmentState.ACTIVE else None
