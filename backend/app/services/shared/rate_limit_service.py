"""Fixed-window rate limits. The counters are in PostgreSQL, so all API processes share them."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ApiError
from app.models.rate_limits import RateLimitCounter
from app.settings import Settings


def hash_subject(subject: str) -> str:
    """`subject` is stored as a hash, because it can be an e-mail or IP address."""
    return hashlib.sha256(subject.encode()).hexdigest()


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def create_key(self, subject: str) -> str:
        return f"{self.name}:{hash_subject(subject)}"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit: RateLimit) -> None:
        super().__init__(f"{limit.name} allows {limit.max_attempts} attempts in {limit.window}")


def create_address_limit(settings: Settings, name: str) -> RateLimit:
    return RateLimit(f"{name}_by_address", settings.address_requests_per_hour, timedelta(hours=1))


async def record_attempt(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject`, and raise RateLimitedError if it exceeds `limit`.

    The counter's row stays locked until the transaction ends, so simultaneous attempts are counted in turn.
    """
    now = clock.get_now()
    is_expired = col(RateLimitCounter.expires_at) <= now
    result = await session.exec(
        insert(RateLimitCounter)
        .values(key=limit.create_key(subject), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(col(RateLimitCounter.attempt_count))
    )
    if result.scalar_one() > limit.max_attempts:
        raise RateLimitedError(limit)


async def require_remaining_attempts(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Raise RateLimitedError if `subject` has used up `limit`. This counts no attempt."""
    attempt_count = await session.scalar(
        select(RateLimitCounter.attempt_count).where(
            RateLimitCounter.key == limit.create_key(subject), RateLimitCounter.expires_at > clock.get_now()
        )
    )
    if attempt_count is not None and attempt_count >= limit.max_attempts:
        raise RateLimitedError(limit)


async def reset_attempts(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key) == limit.create_key(subject)))


async def delete_counters(
    session: AsyncSession, subject: str, *, except_limit: RateLimit | None = None
) -> None:
    keys = select(RateLimitCounter.key).where(col(RateLimitCounter.key).endswith(f":{hash_subject(subject)}"))
    if except_limit is not None:
        keys = keys.where(RateLimitCounter.key != except_limit.create_key(subject))
    # A request that has locked its counter can be waiting for the caller's locks, so waiting would deadlock.
    unlocked_keys = keys.with_for_update(skip_locked=True)
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key).in_(unlocked_keys)))
