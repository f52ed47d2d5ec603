from fastapi import APIRouter

from app.dependencies import CurrentSubscriber, CurrentUser, Session
from app.schemas.plans import EnrolmentCreate, EnrolmentRead, LatestEnrolment
from app.services.plans import plan_enrolment_service, plan_state_service

router = APIRouter(prefix="/me/plan-enrolment", tags=["plans"])


@router.get("")
async def get_plan_enrolment(user: CurrentUser, session: Session) -> LatestEnrolment:
    enrolment = await plan_state_service.find_latest_enrolment(session, user)
    if enrolment is None:
        return LatestEnrolment(enrolment=None)
    return LatestEnrolment(
        enrolment=await plan_enrolment_service.describe_enrolment(session, user, enrolment)
    )


@router.post("", status_code=201)
async def start_plan(body: EnrolmentCreate, user: CurrentSubscriber, session: Session) -> EnrolmentRead:
    enrolment = await plan_enrolment_service.start_plan(session, user, body)
    return await plan_enrolment_service.describe_enrolment(session, user, enrolment)


@router.delete("", status_code=204)
async def stop_plan(user: CurrentUser, session: Session) -> None:
    await plan_enrolment_service.stop_plan(session, user)
