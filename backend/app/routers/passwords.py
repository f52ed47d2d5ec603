from fastapi import APIRouter, BackgroundTasks

from app.dependencies import AppResources, AuthSessionId, ClientAddress, CurrentUser, Session
from app.schemas.auth import (
    AuthResult,
    PasswordChange,
    PasswordReset,
    PasswordResetCode,
    PasswordResetRequest,
)
from app.services.accounts import auth_session_service, password_service
from app.tasks import email_codes

router = APIRouter(tags=["passwords"])


@router.post("/auth/password-reset/request", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest,
    session: Session,
    resources: AppResources,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> None:
    await password_service.request_reset(session, resources.settings, body.email, client_address)
    background_tasks.add_task(resources.integrations.task_queue.enqueue_task, email_codes.task.name)


@router.post("/auth/password-reset/verify", status_code=204)
async def verify_password_reset_code(
    body: PasswordResetCode, session: Session, resources: AppResources
) -> None:
    await password_service.verify_reset_code(session, resources.settings, body)


@router.post("/auth/password-reset/confirm")
async def reset_password(body: PasswordReset, session: Session, resources: AppResources) -> AuthResult:
    user = await password_service.reset_password(session, resources.settings, body)
    return await auth_session_service.start_session(session, resources.settings, user)


@router.put("/me/password", status_code=204)
async def change_password(
    body: PasswordChange, user: CurrentUser, auth_session_id: AuthSessionId, session: Session
) -> None:
    await password_service.change_password(session, user, auth_session_id, body)
