"""Issues, renews, checks and revokes session tokens."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import UnauthorizedError
from app.models.accounts import AuthSession, User
from app.schemas.auth import AuthResult
from app.schemas.users import UserRead
from app.security import encode_token
from app.settings import Settings

TOKEN_LIFETIME = timedelta(days=60)

# Built once, because every request runs it.
SELECT_SESSION_USER = select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))


async def get_session_user(session: AsyncSession, auth_session_id: UUID) -> User:
    user: User | None = await session.scalar(SELECT_SESSION_USER, {"auth_session_id": auth_session_id})
    if user is None:
        raise UnauthorizedError("token has been revoked")
    return user


async def start_session(session: AsyncSession, settings: Settings, user: User) -> AuthResult:
    auth_session = AuthSession(user_id=user.id, expires_at=clock.get_now() + TOKEN_LIFETIME)
    session.add(auth_session)
    token = encode_token(settings, user.id, auth_session.id, auth_session.expires_at)
    return AuthResult(token=token, user=UserRead.model_validate(user))


async def renew_session(
    session: AsyncSession, settings: Settings, user: User, auth_session_id: UUID
) -> AuthResult:
    """Issue a later token for the same session. The old one stays valid, in case the response is lost."""
    expires_at = clock.get_now() + TOKEN_LIFETIME
    await session.exec(
        update(AuthSession).where(col(AuthSession.id) == auth_session_id).values(expires_at=expires_at)
    )
    token = encode_token(settings, user.id, auth_session_id, expires_at)
    return AuthResult(token=token, user=UserRead.model_validate(user))


async def revoke_session(session: AsyncSession, auth_session_id: UUID) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.id) == auth_session_id))


async def revoke_user_sessions(session: AsyncSession, user: User, *, except_id: UUID | None = None) -> None:
    await session.exec(
        delete(AuthSession).where(
            col(AuthSession.user_id) == user.id, col(AuthSession.id).is_distinct_from(except_id)
        )
    )
