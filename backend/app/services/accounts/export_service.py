"""A member's copy of their own data."""

import asyncio
from typing import Any

from sqlmodel import SQLModel, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.log_entries import LogEntry
from app.schemas.common import convert_to_camel_case
from app.schemas.users import UserRead
from app.services.tracking import weight_service
from app.transfer.csv_writer import encode_log_csv, encode_weights_csv

# The tables that hold a member's data, and the column that names the member.
OWNER_COLUMNS = {
    "targets": "user_id",
    "weight_entries": "user_id",
    "log_entries": "user_id",
    "supplements": "user_id",
    "foods": "owner_id",
    "recipes": "author_id",
    "favourite_recipes": "user_id",
    "images": "owner_id",
    "plans": "owner_id",
    "plan_enrolments": "user_id",
    "lesson_progress": "user_id",
    "reviews": "author_id",
    "venue_suggestions": "author_id",
    "threads": "author_id",
    "replies": "author_id",
    "messages": "author_id",
    "channel_members": "user_id",
    "events": "organiser_id",
    "rsvps": "user_id",
    "reports": "reporter_id",
    "blocks": "user_id",
    "suspensions": "user_id",
}


async def export_log(session: AsyncSession, user: User) -> bytes:
    statement = (
        select(LogEntry)
        .where(LogEntry.user_id == user.id, col(LogEntry.deleted_at).is_(None))
        .order_by(col(LogEntry.date), col(LogEntry.created_at))
    )
    return await asyncio.to_thread(encode_log_csv, (await session.exec(statement)).all())


async def export_weights(session: AsyncSession, user: User) -> bytes:
    return encode_weights_csv(reversed(await weight_service.list_weight_entries(session, user)))


async def list_owned_rows(session: AsyncSession, user: User, table_name: str) -> list[dict[str, Any]]:
    table = SQLModel.metadata.tables[table_name]
    columns = [column.label(convert_to_camel_case(column.name)) for column in table.columns]
    statement = (
        table.select().with_only_columns(*columns).where(table.c[OWNER_COLUMNS[table_name]] == user.id)
    )
    connection = await session.connection()
    return [dict(row) for row in (await connection.execute(statement)).mappings()]


async def export_account(session: AsyncSession, user: User) -> dict[str, Any]:
    """Return the account without its credentials, and every row that is the user's."""
    account = {**UserRead.model_validate(user).model_dump(by_alias=True), "cityId": user.city_id}
    tables = {
        convert_to_camel_case(name): await list_owned_rows(session, user, name) for name in OWNER_COLUMNS
    }
    return {"exportedAt": clock.get_now(), "account": account, **tables}
