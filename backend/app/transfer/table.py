"""Finds the header and the data rows of a CSV file."""

import csv
import io
from dataclasses import dataclass
from itertools import islice

from app.transfer.columns import Columns, match_columns
from app.transfer.errors import EncodingError, MalformedCsvError, TooManyRowsError, UnknownFormatError

DELIMITERS = ",;\t"
MAX_LINES_BEFORE_HEADER = 20
MAX_HEADER_LENGTH = 10_000
MAX_ROW_COUNT = 100_000


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    cell_count: int
    columns: Columns


@dataclass(frozen=True)
class Row:
    line_number: int
    cells: list[str]
    header: Header

    def get_cell(self, index: int | None) -> str:
        """Return "" for an absent cell: spreadsheets drop trailing empty ones."""
        return self.cells[index].strip() if index is not None and index < len(self.cells) else ""

    def get_field(self, field_name: str) -> str:
        return self.get_cell(self.header.columns.field_indexes.get(field_name))


def decode_text(content: bytes) -> str:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise EncodingError(f"file must be CSV in UTF-8: {error}") from error
    if "\x00" in text:
        raise EncodingError("file must be CSV in UTF-8, but holds a NUL character")
    return text


def read_header(lines: io.StringIO) -> Header:
    """Consume `lines` up to the header, which may follow title rows."""
    for line_number, line in enumerate(islice(lines, MAX_LINES_BEFORE_HEADER + 1), start=1):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line[:MAX_HEADER_LENGTH]], delimiter=delimiter, skipinitialspace=True))
            columns = match_columns(cells)
            if "date" in columns.field_indexes and (
                columns.nutrients or {"name", "weight"} & columns.field_indexes.keys()
            ):
                return Header(line_number, delimiter, len(cells), columns)
    raise UnknownFormatError(
        "file has no header row with a date column and a food, nutrient or weight column"
    )


def read_table(content: bytes) -> tuple[Header, list[Row]]:
    lines = io.StringIO(decode_text(content), newline="")
    header = read_header(lines)
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    rows: list[Row] = []
    try:
        for cells in reader:
            if reader.line_num > MAX_ROW_COUNT:
                raise TooManyRowsError(f"file must have at most {MAX_ROW_COUNT} rows")
            if any(cell.strip() for cell in cells):
                rows.append(Row(header.line_number + reader.line_num, cells, header))
    except csv.Error as error:
        raise MalformedCsvError(
            f"line {header.line_number + reader.line_num} is not valid CSV: {error}"
        ) from error
    return header, rows
