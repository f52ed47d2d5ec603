"""Six-digit codes that prove access to an e-mail address."""

import hmac
import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.content.email_messages import compose_code_message
from app.errors import FailedAttemptError
from app.integrations.mail import Mailer
from app.models.accounts import EmailCode, EmailCodePurpose, User
from app.security import calculate_keyed_digest
from app.services.shared import rate_limit_service
from app.services.shared.rate_limit_service import RateLimit
from app.settings import Settings

CODE_LIFETIME = timedelta(minutes=15)
DELIVERY_TIMEOUT = timedelta(hours=1)
MAX_FAILED_ATTEMPTS = 5
CODE_REQUEST_LIMIT = RateLimit("email_code_request", max_attempts=5, window=timedelta(hours=1))


class InvalidCodeError(FailedAttemptError):
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("code is wrong, expired or out of attempts", {"code": "is not valid"})


def calculate_code_digest(settings: Settings, code_id: UUID, code: str) -> str:
    return calculate_keyed_digest(settings, f"email_code:{code_id}:{code}")


async def request_code(session: AsyncSession, user: User, purpose: EmailCodePurpose) -> None:
    """Replace the user's code for `purpose` with an unsent one, which the worker then sends."""
    await session.exec(
        delete(EmailCode).where(col(EmailCode.user_id) == user.id, col(EmailCode.purpose) == purpose)
    )
    session.add(EmailCode(user_id=user.id, purpose=purpose, expires_at=clock.get_now() + DELIVERY_TIMEOUT))


async def list_unsent_code_ids(session: AsyncSession) -> Sequence[UUID]:
    statement = (
        select(EmailCode.id)
        .where(col(EmailCode.code_digest).is_(None), EmailCode.expires_at > clock.get_now())
        .order_by(col(EmailCode.expires_at).desc())
    )
    return (await session.exec(statement)).all()


async def send_code(session: AsyncSession, settings: Settings, mailer: Mailer, code_id: UUID) -> None:
    """Generate and send the code of `code_id`, unless another worker has sent it or is sending it."""
    statement = (
        select(EmailCode)
        .where(EmailCode.id == code_id, col(EmailCode.code_digest).is_(None))
        .with_for_update(skip_locked=True)
    )
    email_code = (await session.exec(statement)).first()
    if email_code is None:
        return
    user = await session.get_one(User, email_code.user_id)
    code = f"{secrets.randbelow(1_000_000):06d}"
    email_code.code_digest = calculate_code_digest(settings, code_id, code)
    email_code.expires_at = clock.get_now() + CODE_LIFETIME
    await mailer.send_message(compose_code_message(user, email_code.purpose, code, CODE_LIFETIME))


async def verify_code(
    session: AsyncSession, settings: Settings, user: User, purpose: EmailCodePurpose, code: str
) -> EmailCode:
    """Return the row that `code` matches. The caller deletes it to invalidate the code."""
    statement = select(EmailCode).where(EmailCode.user_id == user.id, EmailCode.purpose == purpose)
    email_code = (await session.exec(statement.with_for_update())).first()
    if (
        email_code is None
        or email_code.code_digest is None
        or email_code.expires_at <= clock.get_now()
        or email_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise InvalidCodeError
    if not hmac.compare_digest(email_code.code_digest, calculate_code_digest(settings, email_code.id, code)):
        email_code.failed_attempt_count += 1
        raise InvalidCodeError
    return email_code


async def request_confirmation_code(session: AsyncSession, user: User) -> None:
    if user.is_email_confirmed:
        return
    await rate_limit_service.record_attempt(session, CODE_REQUEST_LIMIT, user.email)
    await request_code(session, user, EmailCodePurpose.CONFIRM_EMAIL)


async def confirm_email(session: AsyncSession, settings: Settings, user: User, code: str) -> None:
    """A confirmed address is accepted again, so that a retry after a lost response succeeds."""
    if user.is_email_confirmed:
        return
    await session.delete(await verify_code(session, settings, user, EmailCodePurpose.CONFIRM_EMAIL, code))
    user.is_email_confirmed = True
