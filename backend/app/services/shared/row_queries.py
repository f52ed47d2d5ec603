"""Reads rows as dictionaries that a response schema validates directly, without building table objects."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ScalarSelect, SQLColumnExpression
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.models.accounts import User
from app.models.images import get_image_url

Row = dict[str, Any]
RowSelect = Select[*tuple[Any, ...]]


def select_member(member_id: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    """Select the fields of `MemberRead` as a JSON object, or NULL if `member_id` is NULL."""
    members = select(User.id, User.display_name, User.role).subquery()
    return select(func.to_json(members.table_valued())).where(members.c.id == member_id).scalar_subquery()


async def fetch_rows(
    session: AsyncSession, statement: RowSelect, parameters: Mapping[str, object]
) -> list[Row]:
    # Unlike `session.exec`, the connection does not flush pending changes first.
    await session.flush()
    connection = await session.connection()
    result = await connection.execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def add_image_url(row: Row) -> Row:
    return {**row, "image_url": row["image_id"] and get_image_url(row["image_id"])}
