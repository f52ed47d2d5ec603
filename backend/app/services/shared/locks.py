"""Locks that last until the end of the transaction."""

from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User


async def lock_user(session: AsyncSession, user: User) -> None:
    """Lock and reload `user`, so that simultaneous changes apply in turn and each sees the previous one."""
    statement = select(User).where(User.id == user.id).with_for_update(key_share=True)
    (await session.exec(statement.execution_options(populate_existing=True))).one()


async def lock_key(session: AsyncSession, key: str | UUID) -> None:
    """Serialise the transactions that use `key`, such as the id of a row that may not exist yet."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(str(key), 0))))
