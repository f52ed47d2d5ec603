"""Keyset pagination by (timestamp, id), for statements that are built once and take bound parameters."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import DateTime, Integer, UnaryExpression, Uuid
from sqlalchemy.orm import Mapped
from sqlmodel import bindparam, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from app.schemas.common import PageQuery
from app.services.shared.paging import decode_cursor, split_page
from app.services.shared.row_queries import Row, RowSelect, fetch_rows

# The bounds keep the conversion to UTC from overflowing.
CursorTimestamp = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
SORT_KEY_ADAPTER = TypeAdapter(tuple[CursorTimestamp, UUID])
LAST_SORT_KEY = tuple_(
    bindparam("last_timestamp", type_=DateTime(timezone=True)), bindparam("last_id", type_=Uuid)
)
ROW_LIMIT = bindparam("row_limit", type_=Integer)


@dataclass(frozen=True)
class TimestampOrder:
    timestamp_column: Mapped[datetime]
    id_column: Mapped[UUID]
    is_descending: bool = False

    @property
    def clauses(self) -> list[UnaryExpression[Any]]:
        columns = (self.timestamp_column, self.id_column)
        return [column.desc() if self.is_descending else column.asc() for column in columns]

    def select_page(self, statement: RowSelect, *, has_cursor: bool) -> RowSelect:
        """Sort `statement`, and limit it to the rows that `fetch_page_rows` needs."""
        if has_cursor:
            sort_key = tuple_(self.timestamp_column, self.id_column)
            statement = statement.where(
                sort_key < LAST_SORT_KEY if self.is_descending else sort_key > LAST_SORT_KEY
            )
        return statement.order_by(*self.clauses).limit(ROW_LIMIT)


async def fetch_page_rows(
    session: AsyncSession,
    statement: RowSelect,
    parameters: Mapping[str, object],
    query: PageQuery,
    timestamp_name: str = "created_at",
) -> tuple[Sequence[Row], str | None]:
    """Return a page's rows and the next cursor. The rows need the columns `timestamp_name` and "id"."""
    page_parameters = {**parameters, "row_limit": query.limit + 1}
    if query.cursor is not None:
        last_timestamp, last_id = decode_cursor(query.cursor, SORT_KEY_ADAPTER)
        page_parameters |= {"last_timestamp": last_timestamp.astimezone(UTC), "last_id": last_id}
    rows = await fetch_rows(session, statement, page_parameters)
    return split_page(rows, query.limit, lambda row: (row[timestamp_name], row["id"]))
