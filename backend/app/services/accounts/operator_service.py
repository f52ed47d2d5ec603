"""Account changes that only an operator can make."""

from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import NotFoundError
from app.models.accounts import Role, User
from app.services.accounts import auth_service


async def get_user_by_email(session: AsyncSession, email: str) -> User:
    user = await auth_service.find_user_by_email(session, email.strip().lower())
    if user is None:
        raise NotFoundError(f"no account has the email {email!r}")
    return user


async def set_role(session: AsyncSession, email: str, role: Role) -> None:
    user = await get_user_by_email(session, email)
    user.role = role


async def set_subscription(session: AsyncSession, email: str, day_count: int) -> None:
    user = await get_user_by_email(session, email)
    user.subscription_expires_at = clock.get_now() + timedelta(days=day_count)
