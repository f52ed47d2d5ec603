"""Queries over all tables, so that a new table is covered without a change here."""

from sqlalchemy import text
from sqlmodel import SQLModel

import app.models  # noqa: F401

USER_REFERENCES = [
    (table.name, foreign_key.parent.name)
    for table in SQLModel.metadata.sorted_tables
    for foreign_key in table.foreign_keys
    if foreign_key.target_fullname == "users.id"
]
SELECT_USER_ROWS = text(
    " UNION ALL ".join(
        f"SELECT '{table}', scanned::text FROM {table} scanned WHERE {column} = :user_id"
        for table, column in [("users", "id"), *USER_REFERENCES]
    )
)


async def list_user_rows(connection, user_id):
    """Return the user's row and each row with a foreign key to it, as (table name, text) pairs."""
    return sorted(await connection.execute(SELECT_USER_ROWS, {"user_id": user_id}))


async def search_all_tables(connection, pattern):
    """Return the rows in which any column matches the regular expression, as (table name, text) pairs."""
    tables = await connection.scalars(text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'"))
    statement = " UNION ALL ".join(
        f"SELECT '{table}', scanned::text FROM {table} scanned WHERE scanned::text ~* :pattern"
        for table in tables
    )
    return sorted(await connection.execute(text(statement), {"pattern": pattern}))
