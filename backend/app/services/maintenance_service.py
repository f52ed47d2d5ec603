"""Removes rows that no longer have a purpose."""

from sqlalchemy import column, table
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import AuthSession, EmailCode
from app.models.idempotency_keys import IdempotencyKey
from app.models.rate_limits import RateLimitCounter


async def delete_expired_rows(session: AsyncSession) -> None:
    now = clock.get_now()
    await session.exec(delete(AuthSession).where(col(AuthSession.expires_at) < now))
    await session.exec(delete(EmailCode).where(col(EmailCode.expires_at) < now))
    await session.exec(delete(IdempotencyKey).where(col(IdempotencyKey.expires_at) < now))
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) < now))


async def delete_consumed_broker_messages(session: AsyncSession) -> None:
    """Celery's PostgreSQL transport keeps consumed messages. Its table is absent when Redis is the broker."""
    if await session.scalar(select(func.to_regclass("kombu_message"))) is not None:
        await session.exec(delete(table("kombu_message")).where(column("visible").is_(False)))
