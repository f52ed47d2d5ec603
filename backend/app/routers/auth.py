from fastapi import APIRouter, BackgroundTasks

from app.dependencies import (
    PASSWORD_REQUEST_LIMIT,
    AppResources,
    AuthSessionId,
    ClientAddress,
    CurrentUser,
    Session,
)
from app.schemas.auth import AuthResult, Credentials, EmailConfirmation, GoogleCredentials, Registration
from app.schemas.users import UserRead
from app.services.accounts import auth_service, auth_session_service, email_code_service
from app.tasks import email_codes

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201, dependencies=[PASSWORD_REQUEST_LIMIT])
async def register_user(
    body: Registration,
    session: Session,
    resources: AppResources,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> AuthResult:
    user = await auth_service.register_user(session, resources.settings, body, client_address)
    background_tasks.add_task(resources.integrations.task_queue.enqueue_task, email_codes.task.name)
    return await auth_session_service.start_session(session, resources.settings, user)


@router.post("/login", dependencies=[PASSWORD_REQUEST_LIMIT])
async def sign_in_with_password(
    body: Credentials, session: Session, resources: AppResources, client_address: ClientAddress
) -> AuthResult:
    user = await auth_service.authenticate_with_password(session, resources.settings, body, client_address)
    return await auth_session_service.start_session(session, resources.settings, user)


@router.post("/google")
async def sign_in_with_google(
    body: GoogleCredentials, session: Session, resources: AppResources
) -> AuthResult:
    identity = await resources.integrations.google_verifier.verify_token(body.id_token)
    user = await auth_service.authenticate_with_google(session, identity, body.language)
    return await auth_session_service.start_session(session, resources.settings, user)


@router.post("/refresh")
async def renew_token(
    user: CurrentUser, auth_session_id: AuthSessionId, session: Session, resources: AppResources
) -> AuthResult:
    return await auth_session_service.renew_session(session, resources.settings, user, auth_session_id)


@router.post("/logout", status_code=204)
async def revoke_token(auth_session_id: AuthSessionId, session: Session) -> None:
    await auth_session_service.revoke_session(session, auth_session_id)


@router.post("/email-confirmation/request", status_code=204)
async def request_email_confirmation(
    user: CurrentUser, session: Session, resources: AppResources, background_tasks: BackgroundTasks
) -> None:
    await email_code_service.request_confirmation_code(session, user)
    background_tasks.add_task(resources.integrations.task_queue.enqueue_task, email_codes.task.name)


@router.post("/email-confirmation/confirm")
async def confirm_email(
    body: EmailConfirmation, user: CurrentUser, session: Session, resources: AppResources
) -> UserRead:
    await email_code_service.confirm_email(session, resources.settings, user, body.code)
    return UserRead.model_validate(user)
