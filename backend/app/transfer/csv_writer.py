"""Writes the log and the weights as CSV that spreadsheets and our own importer read."""

import codecs
import csv
import io
from collections.abc import Iterable, Sequence

from app.models.log_entries import LogEntry
from app.models.targets import WeightEntry
from app.nutrition.catalogue import NUTRIENTS
from app.transfer.spreadsheet_text import escape_text

NUTRIENT_HEADERS = [f"{nutrient.name} ({nutrient.unit})" for nutrient in NUTRIENTS]
LOG_HEADERS = ["Date", "Meal", "Name", "Amount", "Category", *NUTRIENT_HEADERS, "Entry ID"]
WEIGHT_HEADERS = ["Date", "Weight (kg)", "Entry ID"]


def encode_rows(rows: Iterable[Sequence[object]]) -> bytes:
    """Text is always quoted, so it stays one cell whichever delimiter a spreadsheet assumes."""
    output = io.StringIO()
    csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(rows)
    return output.getvalue().encode()


def encode_headers(headers: list[str]) -> bytes:
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    return codecs.BOM_UTF8 + encode_rows([headers])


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


def format_weight_row(entry: WeightEntry) -> list[object]:
    return [entry.date, entry.kg, str(entry.id)]
