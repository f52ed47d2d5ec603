"""Dates as exporters and spreadsheets write them: 2011-4-18, 1/27/2026, 27.01.26 or 27-Jan-2026."""

import re
from collections.abc import Iterable
from datetime import date, datetime
from enum import StrEnum

from app.transfer.errors import AmbiguousDatesError

# Three parts, and an optional time of day, which is ignored.
DATE_PATTERN = re.compile(r"(\w{1,9})[-/. ]+(\w{1,9})[-/., ]+(\d{1,4})(?:[T ]\d{1,2}:.*)?")
UNAMBIGUOUS_FORMATS = ("%Y %m %d", "%d %b %Y", "%d %b %y", "%d %B %Y", "%b %d %Y", "%B %d %Y")


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


ORDERED_FORMATS = {
    DateOrder.DAY_FIRST: ("%d %m %Y", "%d %m %y"),
    DateOrder.MONTH_FIRST: ("%m %d %Y", "%m %d %y"),
}


def find_date(text: str, order: DateOrder) -> date | None:
    match = DATE_PATTERN.fullmatch(text)
    if match is None:
        return None
    for date_format in (*ORDERED_FORMATS[order], *UNAMBIGUOUS_FORMATS):
        try:
            return datetime.strptime(" ".join(match.groups()), date_format).date()  # noqa: DTZ007 (a calendar date)
        except ValueError:
            continue
    return None


def parse_dates_in_order(cells: Iterable[str], order: DateOrder) -> dict[str, date]:
    return {cell: parsed_date for cell in cells if (parsed_date := find_date(cell, order))}


def parse_dates(cells: set[str], order: DateOrder | None) -> dict[str, date]:
    """Map each readable cell to its date. Without `order`, the cells must show it, as "27/1/2026" does."""
    if order is not None:
        return parse_dates_in_order(cells, order)
    day_first = parse_dates_in_order(cells, DateOrder.DAY_FIRST)
    month_first = parse_dates_in_order(cells, DateOrder.MONTH_FIRST)
    if day_first.keys() > month_first.keys():
        return day_first
    if month_first.keys() > day_first.keys():
        return month_first
    ambiguous_cells = [
        cell for cell in day_first.keys() & month_first.keys() if day_first[cell] != month_first[cell]
    ]
    if ambiguous_cells:
        example = min(ambiguous_cells)
        raise AmbiguousDatesError(f"dateOrder is required to read {example!r}", {"dateOrder": example})
    return day_first | month_first
