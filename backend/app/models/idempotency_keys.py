from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class IdempotencyKey(SQLModel, table=True):
    """The `Idempotency-Key` header of a request that the server has applied or refused."""

    __tablename__ = "idempotency_keys"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    key: UUID = Field(primary_key=True)
    # None if the request was applied.
    error_code: str | None = None
    expires_at: datetime
