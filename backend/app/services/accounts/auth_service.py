"""Registration and sign-in."""

from contextlib import suppress
from datetime import timedelta

from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import FailedAttemptError
from app.integrations.google_identity import GoogleIdentity, InvalidGoogleTokenError
from app.models.accounts import Language, User
from app.schemas.auth import Credentials, Registration
from app.schemas.users import MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH
from app.security import hash_password, verify_password
from app.services.accounts import auth_session_service, email_code_service
from app.services.shared import rate_limit_service
from app.services.shared.rate_limit_service import RateLimit, RateLimitedError, create_address_limit
from app.settings import Settings

SIGN_IN_LIMIT = RateLimit("sign_in", max_attempts=10, window=timedelta(minutes=15))
DEFAULT_DISPLAY_NAMES = {Language.ENGLISH: "New member", Language.SPANISH: "Nuevo miembro"}


class EmailTakenError(FailedAttemptError):
    status_code = 409
    code = "email_taken"


class InvalidCredentialsError(FailedAttemptError):
    status_code = 401
    code = "invalid_credentials"


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return (await session.exec(select(User).where(User.email == email))).first()


async def insert_user(session: AsyncSession, user: User) -> None:
    try:
        # The savepoint keeps the rest of the transaction, such as a counted attempt, after a conflict.
        async with session.begin_nested():
            session.add(user)
    except IntegrityError as error:
        raise EmailTakenError("email is already registered", {"email": "is already registered"}) from error


async def register_user(
    session: AsyncSession, settings: Settings, registration: Registration, client_address: str
) -> User:
    await rate_limit_service.record_attempt(
        session, create_address_limit(settings, "registration"), client_address
    )
    user = User(
        email=registration.email,
        password_hash=await hash_password(registration.password),
        display_name=registration.display_name,
        language=registration.language,
    )
    await insert_user(session, user)
    # Anyone can use up an address's codes, so that must not stop its owner from registering.
    with suppress(RateLimitedError):
        await email_code_service.request_confirmation_code(session, user)
    return user


async def authenticate_with_password(
    session: AsyncSession, settings: Settings, credentials: Credentials, client_address: str
) -> User:
    address_limit = create_address_limit(settings, "failed_sign_in")
    await rate_limit_service.require_remaining_attempts(session, address_limit, client_address)
    await rate_limit_service.record_attempt(session, SIGN_IN_LIMIT, credentials.email)

    user = await find_user_by_email(session, credentials.email)
    is_password_valid = await verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_password_valid:
        await rate_limit_service.record_attempt(session, address_limit, client_address)
        raise InvalidCredentialsError("email and password do not match an account")

    await rate_limit_service.reset_attempts(session, SIGN_IN_LIMIT, credentials.email)
    return user


async def authenticate_with_google(
    session: AsyncSession, identity: GoogleIdentity, language: Language
) -> User:
    if not identity.is_email_verified:
        raise InvalidGoogleTokenError("idToken must have email_verified set to true")

    linked_user = (await session.exec(select(User).where(User.google_subject == identity.subject))).first()
    if linked_user is not None:
        return linked_user

    user = await find_user_by_email(session, identity.email)
    if user is None:
        user = User(
            email=identity.email, display_name=get_display_name(identity, language), language=language
        )
        await insert_user(session, user)
    elif not user.is_email_confirmed:
        # Whoever set this password never proved that the address is theirs.
        user.password_hash = None
        await auth_session_service.revoke_user_sessions(session, user)
    user.google_subject = identity.subject
    user.is_email_confirmed = True
    return user


def get_display_name(identity: GoogleIdentity, language: Language) -> str:
    name = identity.name.strip()[:MAX_DISPLAY_NAME_LENGTH]
    return name if len(name) >= MIN_DISPLAY_NAME_LENGTH else DEFAULT_DISPLAY_NAMES[language]
