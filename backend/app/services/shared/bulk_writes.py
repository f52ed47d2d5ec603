"""Bulk loading. COPY is far faster than INSERT but cannot upsert, so its rows go to a staging table."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from typing import Any, cast

from psycopg import AsyncConnection, AsyncCopy
from sqlalchemy import TableClause, column, table
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession


async def upsert_rows(session: AsyncSession, model: type[SQLModel], rows: list[dict[str, Any]]) -> None:
    """Insert `rows`, or update those whose id is stored. All rows have the same columns."""
    statement = insert(model)
    upsert = statement.on_conflict_do_update(
        index_elements=["id"], set_={name: statement.excluded[name] for name in rows[0]}
    )
    await session.exec(upsert.execution_options(render_nulls=True), params=rows)


async def create_staging_table(
    session: AsyncSession, table_name: str, column_names: Sequence[str]
) -> TableClause:
    """Create an empty table with `column_names` of `table_name`. It lasts until the transaction ends."""
    name = f"staged_{table_name}"
    connection = await session.connection()
    await connection.exec_driver_sql(f"DROP TABLE IF EXISTS pg_temp.{name}")
    await connection.exec_driver_sql(
        f"CREATE TEMPORARY TABLE {name} ON COMMIT DROP"
        f" AS SELECT {', '.join(column_names)} FROM {table_name} WITH NO DATA"
    )
    return table(name, *(column(column_name) for column_name in column_names))


@asynccontextmanager
async def open_copy(
    session: AsyncSession, staging_table: TableClause, options: str = "FORMAT text"
) -> AsyncIterator[AsyncCopy]:
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    statement = f"COPY {staging_table.name} FROM STDIN ({options})"
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        yield copy
