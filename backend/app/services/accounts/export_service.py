"""A member's copy of their own data. Each export yields chunks, and holds one batch of rows in memory."""

from collections.abc import AsyncIterator

from pydantic_core import to_json
from sqlmodel import SQLModel, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.log_entries import LogEntry
from app.models.targets import WeightEntry
from app.schemas.common import convert_to_camel_case
from app.schemas.users import UserRead
from app.transfer import csv_writer

BATCH_SIZE = 100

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


async def export_log(session: AsyncSession, user: User) -> AsyncIterator[bytes]:
    statement = (
        select(LogEntry)
        .where(LogEntry.user_id == user.id, col(LogEntry.deleted_at).is_(None))
        .order_by(col(LogEntry.date), col(LogEntry.created_at))
        .execution_options(yield_per=BATCH_SIZE)
    )
    yield csv_writer.encode_headers(csv_writer.LOG_HEADERS)
    async for entries in (await session.stream_scalars(statement)).partitions():
        yield csv_writer.encode_rows(map(csv_writer.format_log_row, entries))


async def export_weights(session: AsyncSession, user: User) -> AsyncIterator[bytes]:
    statement = (
        select(WeightEntry)
        .where(WeightEntry.user_id == user.id)
        .order_by(col(WeightEntry.date), col(WeightEntry.created_at))
        .execution_options(yield_per=BATCH_SIZE)
    )
    yield csv_writer.encode_headers(csv_writer.WEIGHT_HEADERS)
    async for entries in (await session.stream_scalars(statement)).partitions():
        yield csv_writer.encode_rows(map(csv_writer.format_weight_row, entries))


async def encode_owned_rows(session: AsyncSession, user: User, table_name: str) -> AsyncIterator[bytes]:
    """Yield the chunks of a JSON array."""
    table = SQLModel.metadata.tables[table_name]
    columns = [column.label(convert_to_camel_case(column.name)) for column in table.columns]
    statement = (
        table.select()
        .with_only_columns(*columns)
        .where(table.c[OWNER_COLUMNS[table_name]] == user.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    yield b"["
    separator = b""
    async for rows in (await session.stream(statement)).mappings().partitions():
        yield separator + b",".join(to_json(dict(row)) for row in rows)
        separator = b","
    yield b"]"


async def export_account(session: AsyncSession, user: User) -> AsyncIterator[bytes]:
    """Yield the chunks of a JSON object: the account without its credentials, and all of the user's rows."""
    account = {**UserRead.model_validate(user).model_dump(by_alias=True), "cityId": user.city_id}
    yield to_json({"exportedAt": clock.get_now(), "account": account}).removesuffix(b"}")
    for table_name in OWNER_COLUMNS:
        yield b"," + to_json(convert_to_camel_case(table_name)) + b":"
        async for chunk in encode_owned_rows(session, user, table_name):
            yield chunk
    yield b"}"
