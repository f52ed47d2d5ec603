"""Password change and reset."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import FailedAttemptError
from app.models.accounts import EmailCode, EmailCodePurpose, User
from app.schemas.auth import PasswordChange, PasswordReset, PasswordResetCode
from app.security import hash_password, verify_password
from app.services.accounts import auth_service, auth_session_service, email_code_service
from app.services.accounts.auth_service import SIGN_IN_LIMIT
from app.services.accounts.email_code_service import CODE_REQUEST_LIMIT, InvalidCodeError
from app.services.shared import rate_limit_service
from app.services.shared.rate_limit_service import create_address_limit
from app.settings import Settings


class WrongPasswordError(FailedAttemptError):
    code = "wrong_password"


async def change_password(
    session: AsyncSession, user: User, auth_session_id: UUID, change: PasswordChange
) -> None:
    """Set the new password, and sign out every device except the one of `auth_session_id`."""
    await rate_limit_service.record_attempt(session, SIGN_IN_LIMIT, user.email)
    if not await verify_password(change.current_password, user.password_hash):
        raise WrongPasswordError("currentPassword does not match", {"currentPassword": "does not match"})
    await set_password(session, user, change.new_password)
    await auth_session_service.revoke_user_sessions(session, user, except_id=auth_session_id)


async def request_reset(session: AsyncSession, settings: Settings, email: str, client_address: str) -> None:
    """Request a reset code. The outcome is the same whether or not `email` has an account."""
    await rate_limit_service.record_attempt(
        session, create_address_limit(settings, "password_reset"), client_address
    )
    await rate_limit_service.record_attempt(session, CODE_REQUEST_LIMIT, email)
    user = await auth_service.find_user_by_email(session, email)
    if user is not None:
        await email_code_service.request_code(session, user, EmailCodePurpose.RESET_PASSWORD)


async def verify_reset_code(session: AsyncSession, settings: Settings, reset: PasswordResetCode) -> EmailCode:
    user = await auth_service.find_user_by_email(session, reset.email)
    if user is None:
        raise InvalidCodeError
    return await email_code_service.verify_code(
        session, settings, user, EmailCodePurpose.RESET_PASSWORD, reset.code
    )


async def reset_password(session: AsyncSession, settings: Settings, reset: PasswordReset) -> User:
    email_code = await verify_reset_code(session, settings, reset)
    user = await session.get_one(User, email_code.user_id)
    await session.delete(email_code)
    user.is_email_confirmed = True
    await set_password(session, user, reset.password)
    await auth_session_service.revoke_user_sessions(session, user)
    return user


async def set_password(session: AsyncSession, user: User, password: str) -> None:
    user.password_hash = await hash_password(password)
    await rate_limit_service.reset_attempts(session, SIGN_IN_LIMIT, user.email)
