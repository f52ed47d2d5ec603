"""Lets only the first copy of a request take effect, whenever its other copies arrive."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import ApiError, ConflictError, FailedAttemptError
from app.models.idempotency_keys import IdempotencyKey
from app.services.shared.rate_limit_service import RateLimitedError

KEY_LIFETIME = timedelta(days=30)


class DuplicateRequestError(ConflictError):
    def __init__(self, stored_key: IdempotencyKey) -> None:
        super().__init__(f"a request with Idempotency-Key {stored_key.key} has already been processed")
        self.code = stored_key.error_code or "already_applied"


def build_key_insert(user_id: UUID, key: UUID, error_code: str | None = None) -> Insert:
    return insert(IdempotencyKey).values(
        user_id=user_id, key=key, error_code=error_code, expires_at=clock.get_now() + KEY_LIFETIME
    )


async def claim_key(session: AsyncSession, user_id: UUID, key: UUID) -> None:
    """Store `key` in the request's transaction. A simultaneous copy waits here for that one to end."""
    statement = build_key_insert(user_id, key).on_conflict_do_nothing().returning(col(IdempotencyKey.key))
    if await session.scalar(statement) is None:
        raise DuplicateRequestError(await session.get_one(IdempotencyKey, (user_id, key)))


async def commit_refusal(session: AsyncSession, user_id: UUID, key: UUID, error: ApiError) -> None:
    """Store `error.code`, or a late copy could succeed once the cause of the refusal is gone."""
    if not isinstance(error, FailedAttemptError):
        await session.rollback()
    await session.exec(
        build_key_insert(user_id, key, error.code).on_conflict_do_update(
            index_elements=["user_id", "key"], set_={"error_code": error.code}
        )
    )
    await session.commit()


@asynccontextmanager
async def reject_duplicates(session: AsyncSession, user_id: UUID, key: UUID) -> AsyncIterator[None]:
    """Run the block for the first request with `key`, and raise DuplicateRequestError for any other.

    After a rate limit or a server error, the request's rollback frees `key` for the retry.
    """
    await claim_key(session, user_id, key)
    try:
        yield
    except ApiError as error:
        if not isinstance(error, RateLimitedError):
            await commit_refusal(session, user_id, key, error)
        raise
