"""A member's copy of their own data."""

import asyncio
from typing import Any

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.log_entries import LogEntry
from app.schemas.users import UserRead
from app.services import weight_service
from app.transfer.csv_writer import encode_log_csv, encode_weights_csv


async def export_log(session: AsyncSession, user: User) -> bytes:
    statement = (
        select(LogEntry)
        .where(LogEntry.user_id == user.id, col(LogEntry.deleted_at).is_(None))
        .order_by(col(LogEntry.date), col(LogEntry.created_at))
    )
    return await asyncio.to_thread(encode_log_csv, (await session.exec(statement)).all())


async def export_weights(session: AsyncSession, user: User) -> bytes:
    return encode_weights_csv(reversed(await weight_service.list_weight_entries(session, user)))


async def export_account(session: AsyncSession, user: User) -> dict[str, Any]:
    return {"exportedAt": clock.get_now(), "account": UserRead.model_validate(user)}
