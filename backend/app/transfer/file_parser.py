"""Reads a whole import file."""

from collections.abc import Iterator
from datetime import date

from app.transfer.columns import Columns, normalize_name
from app.transfer.dates import DateOrder, parse_dates
from app.transfer.errors import MissingNutrientsError, RowError
from app.transfer.numbers import detect_number_format
from app.transfer.records import ImportFile, ImportFormat, SkippedRow
from app.transfer.row_parser import RowParser
from app.transfer.table import Row, read_table

MAX_REPORTED_VALUE_LENGTH = 40


def detect_format(columns: Columns) -> ImportFormat:
    fields = columns.field_indexes
    if not columns.nutrients:
        if "weight" in fields:
            return ImportFormat.SORREL_WEIGHTS
        raise MissingNutrientsError("file has no nutrient columns; import Cronometer's dailysummary.csv")
    if "id" in fields:
        return ImportFormat.SORREL_LOG
    return ImportFormat.CRONOMETER_SERVINGS if "name" in fields else ImportFormat.CRONOMETER_SUMMARY


def iterate_number_cells(rows: list[Row]) -> Iterator[str]:
    for row in rows:
        yield row.get_field("weight")
        yield from (row.get_cell(column.index) for column in row.header.columns.nutrients.values())


def is_total_row(row: Row) -> bool:
    return normalize_name(row.get_field("meal")) == "total"


def remove_repeated_totals(rows: list[Row]) -> list[Row]:
    """A summary's "Total" row repeats that day's meal rows, so it counts only on a day without them."""
    dates_with_meals = {row.get_field("date") for row in rows if not is_total_row(row)}
    return [row for row in rows if not (is_total_row(row) and row.get_field("date") in dates_with_meals)]


def parse_import_file(content: bytes, latest_date: date, date_order: DateOrder | None = None) -> ImportFile:
    header, rows = read_table(content)
    file = ImportFile(detect_format(header.columns), header.columns.unconvertible_headers)
    if file.format == ImportFormat.CRONOMETER_SUMMARY:
        rows = remove_repeated_totals(rows)
    parser = RowParser(
        format=file.format,
        number_format=detect_number_format(iterate_number_cells(rows), header.delimiter),
        dates=parse_dates({row.get_field("date") for row in rows}, date_order),
        latest_date=latest_date,
    )
    for row in rows:
        try:
            file.records.append(parser.parse_row(row))
        except RowError as error:
            file.skipped_rows.append(
                SkippedRow(row.line_number, error.reason, error.value[:MAX_REPORTED_VALUE_LENGTH])
            )
    return file
