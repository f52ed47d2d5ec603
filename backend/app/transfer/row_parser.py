"""Converts the rows of one file to records."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date
from typing import Any
from uuid import UUID

from app.nutrition.amounts import DECIMAL_PLACES
from app.nutrition.body_profile import MAX_WEIGHT_KG, MIN_WEIGHT_KG
from app.nutrition.catalogue import NutrientAmounts
from app.nutrition.diet import Meal
from app.nutrition.entry_limits import EARLIEST_DATE, MAX_ENTRY_NAME_LENGTH, MAX_NUTRIENT_AMOUNT
from app.transfer.columns import normalize_name
from app.transfer.errors import RowError, SkipReason
from app.transfer.numbers import NumberFormat
from app.transfer.records import ImportFormat, ImportRecord, create_record_id
from app.transfer.spreadsheet_text import unescape_text
from app.transfer.table import Row

MEALS_BY_NAME = {meal.value: meal for meal in Meal}
SUMMARY_NAMES = {"name": "Total from Cronometer", "name_es": "Total de Cronometer"}
SUPPLEMENT_CATEGORY = "supplements"


def parse_meal(row: Row) -> Meal:
    """Cronometer's "Uncategorized" and custom groups count as snacks."""
    return MEALS_BY_NAME.get(normalize_name(row.get_field("meal")), Meal.SNACK)


def find_uuid(text: str) -> UUID | None:
    try:
        return UUID(text)
    except ValueError:
        return None


@dataclass
class RowParser:
    format: ImportFormat
    number_format: NumberFormat
    dates: dict[str, date]
    latest_date: date
    # A file can hold the same food twice in one meal.
    occurrence_counts: Counter[tuple[date, str]] = field(default_factory=Counter)
    used_ids: set[UUID] = field(default_factory=set)

    def parse_row(self, row: Row) -> ImportRecord:
        if any(cell.strip() for cell in row.cells[row.header.cell_count :]):
            raise RowError(SkipReason.EXTRA_COLUMNS)
        entry_date = self._parse_date(row.get_field("date"))

        values: dict[str, Any]
        if self.format == ImportFormat.SORREL_WEIGHTS:
            values = {
                "kg": self.number_format.parse_number(row.get_field("weight"), MIN_WEIGHT_KG, MAX_WEIGHT_KG)
            }
            identity = "weight"
        elif self.format == ImportFormat.CRONOMETER_SUMMARY:
            values = {**SUMMARY_NAMES, "meal": parse_meal(row), "nutrients": self._parse_nutrients(row)}
            identity = values["meal"]
        else:
            values = self._parse_food(row)
            identity = f"{values['meal']}:{normalize_name(row.get_field('name'))}"
        return ImportRecord(
            row.line_number, self._get_record_id(row, entry_date, identity), entry_date, values
        )

    def _parse_date(self, text: str) -> date:
        if text not in self.dates:
            raise RowError(SkipReason.INVALID_DATE, text)
        if not EARLIEST_DATE <= self.dates[text] <= self.latest_date:
            raise RowError(SkipReason.DATE_OUT_OF_RANGE, text)
        return self.dates[text]

    def _parse_nutrients(self, row: Row) -> NutrientAmounts:
        """A blank cell is unknown, and differs from 0."""
        nutrients = {}
        for code, column in row.header.columns.nutrients.items():
            if cell := row.get_cell(column.index):
                amount = self.number_format.parse_number(cell, 0, MAX_NUTRIENT_AMOUNT, column.factor)
                nutrients[code] = round(amount, DECIMAL_PLACES)
        if not nutrients:
            raise RowError(SkipReason.NO_NUTRIENTS)
        return nutrients

    def _parse_food(self, row: Row) -> dict[str, Any]:
        name, amount = unescape_text(row.get_field("name")), row.get_field("amount")
        if not name:
            raise RowError(SkipReason.MISSING_NAME)
        nutrients = self._parse_nutrients(row)
        category = normalize_name(row.get_field("category"))
        has_blank_energy = "kcal" in row.header.columns.nutrients and "kcal" not in nutrients
        return {
            "meal": parse_meal(row),
            "name": (f"{name} ({amount})" if amount else name)[:MAX_ENTRY_NAME_LENGTH],
            "nutrients": nutrients,
            "is_supplement": category == SUPPLEMENT_CATEGORY if category else has_blank_energy,
        }

    def _get_record_id(self, row: Row, entry_date: date, identity: str) -> UUID:
        """A row that was copied in a spreadsheet repeats an id, and is a further entry."""
        file_id = find_uuid(row.get_field("id"))
        if file_id is not None and file_id not in self.used_ids:
            self.used_ids.add(file_id)
            return file_id
        occurrence_index = self.occurrence_counts[entry_date, identity]
        self.occurrence_counts[entry_date, identity] += 1
        return create_record_id(entry_date, identity, occurrence_index)
