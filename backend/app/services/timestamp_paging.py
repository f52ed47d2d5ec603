from datetime import UTC, datetime
from typing import Annotated, TypeVarTuple
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy.orm import Mapped
from sqlmodel import tuple_
from sqlmodel.sql.expression import Select

from app.schemas.common import PageQuery
from app.services.paging import decode_cursor

ColumnTs = TypeVarTuple("ColumnTs")

# The bounds keep the conversion to UTC from overflowing.
CursorTimestamp = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
SORT_KEY_ADAPTER = TypeAdapter(tuple[CursorTimestamp, UUID])


def apply_page_query(
    statement: Select[*ColumnTs],
    query: PageQuery,
    timestamp_column: Mapped[datetime],
    id_column: Mapped[UUID],
    *,
    is_descending: bool = False,
) -> Select[*ColumnTs]:
    """Sort `statement` by (timestamp, id), and limit it to the rows that `split_page` needs for `query`."""
    columns = (timestamp_column, id_column)
    if query.cursor is not None:
        last_timestamp, last_id = decode_cursor(query.cursor, SORT_KEY_ADAPTER)
        sort_key, last_key = tuple_(*columns), (last_timestamp.astimezone(UTC), last_id)
        statement = statement.where(sort_key < last_key if is_descending else sort_key > last_key)
    ordering = [column.desc() if is_descending else column.asc() for column in columns]
    return statement.order_by(*ordering).limit(query.limit + 1)
