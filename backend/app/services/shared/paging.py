"""Opaque cursors for keyset pagination."""

import base64
from collections.abc import Callable, Sequence
from typing import TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json

from app.errors import InvalidFieldError

KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT")


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    """Return the sort key of the last row of the previous page."""
    try:
        return key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "must be the nextCursor of an earlier page") from error


def split_page(
    rows: Sequence[RowT], limit: int, get_sort_key: Callable[[RowT], object]
) -> tuple[Sequence[RowT], str | None]:
    """Return the first `limit` of `rows` and the next cursor. The query must fetch `limit + 1` rows."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], base64.urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()
