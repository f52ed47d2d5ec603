"""Numbers as spreadsheets write them: 1234.5, 1,234.5, 1.234,5, 1 234,5 or 1,2E-05."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from app.transfer.errors import AmbiguousNumbersError, RowError, SkipReason

GROUP_SPACES = " \u00a0\u202f'"


@dataclass(frozen=True)
class NumberFormat:
    pattern: re.Pattern[str]
    translation: dict[int, int | None]

    def find_number(self, text: str) -> float | None:
        return float(text.translate(self.translation)) if self.pattern.fullmatch(text) else None

    def parse_number(self, text: str, minimum: float, maximum: float, factor: float = 1) -> float:
        """Return the number in `text` times `factor`, which must be in [`minimum`, `maximum`]."""
        number = self.find_number(text)
        if number is None:
            raise RowError(SkipReason.INVALID_NUMBER, text)
        if not minimum <= number * factor <= maximum:
            raise RowError(SkipReason.NUMBER_OUT_OF_RANGE, text)
        return number * factor


def create_number_format(decimal_separator: str, group_separator: str) -> NumberFormat:
    group_separators = group_separator + GROUP_SPACES
    whole_part = rf"(?:\d+|[1-9]\d{{0,2}}(?:[{group_separators}]\d{{3}})+)"
    fraction = rf"[{decimal_separator}]\d+"
    return NumberFormat(
        re.compile(rf"[-+]?(?:{whole_part}(?:{fraction})?|{fraction})(?:[eE][-+]?\d+)?"),
        str.maketrans(decimal_separator, ".", group_separators),
    )


DECIMAL_POINT = create_number_format(".", ",")
DECIMAL_COMMA = create_number_format(",", ".")


def detect_number_format(cells: Iterable[str], delimiter: str) -> NumberFormat:
    """Return the format of the first of `cells` that only one format can read."""
    ambiguous_cell = None
    for cell in cells:
        point_value, comma_value = DECIMAL_POINT.find_number(cell), DECIMAL_COMMA.find_number(cell)
        if point_value == comma_value:
            continue
        if comma_value is None:
            return DECIMAL_POINT
        if point_value is None:
            return DECIMAL_COMMA
        ambiguous_cell = cell
    # In a comma-separated file, "1.234" is what the exporters themselves write.
    if ambiguous_cell is None or (delimiter == "," and "." in ambiguous_cell):
        return DECIMAL_POINT
    raise AmbiguousNumbersError(f"{ambiguous_cell!r} can be a decimal or a number of thousands")
