"""Writes the log and the weights as CSV that spreadsheets and our own importer read."""

import csv
import io
from collections.abc import Iterable

from app.models.log_entries import LogEntry
from app.models.targets import WeightEntry
from app.nutrition.catalogue import NUTRIENTS
from app.transfer.spreadsheet_text import escape_text


def encode_csv(headers: list[str], rows: Iterable[list[object]]) -> bytes:
    """Text is always quoted, so it stays one cell whichever delimiter a spreadsheet assumes."""
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(headers)
    writer.writerows(rows)
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def format_log_row(entry: LogEntry) -> list[object]:
    return [
        entry.date,
        entry.meal,
        escape_text(entry.name),
        f"{entry.grams:g} g" if entry.grams else "",
        "Supplements" if entry.is_supplement else "Food",
        *(entry.nutrients.get(nutrient.code) for nutrient in NUTRIENTS),
        str(entry.id),
    ]


def encode_log_csv(entries: Iterable[LogEntry]) -> bytes:
    nutrient_headers = [f"{nutrient.name} ({nutrient.unit})" for nutrient in NUTRIENTS]
    headers = ["Date", "Meal", "Name", "Amount", "Category", *nutrient_headers, "Entry ID"]
    return encode_csv(headers, map(format_log_row, entries))


def encode_weights_csv(entries: Iterable[WeightEntry]) -> bytes:
    return encode_csv(
        ["Date", "Weight (kg)", "Entry ID"], ([entry.date, entry.kg, str(entry.id)] for entry in entries)
    )
