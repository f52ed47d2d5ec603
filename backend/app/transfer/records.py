"""What an import file holds."""

from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid5

from app.nutrition.diet import Meal
from app.transfer.errors import SkipReason

IMPORT_ID_NAMESPACE = UUID("0c9a5d52-3f64-4b0e-8d1f-7be2a6c4e913")


class ImportFormat(StrEnum):
    SORREL_LOG = "sorrel_log"
    SORREL_WEIGHTS = "sorrel_weights"
    CRONOMETER_SERVINGS = "cronometer_servings"
    CRONOMETER_SUMMARY = "cronometer_summary"


@dataclass(frozen=True)
class ImportRecord:
    line_number: int
    id: UUID
    date: date
    # The other columns of the LogEntry or WeightEntry.
    values: dict[str, Any]


@dataclass(frozen=True)
class SkippedRow:
    line_number: int
    reason: SkipReason
    value: str


@dataclass
class ImportFile:
    format: ImportFormat
    unconvertible_headers: list[str]
    records: list[ImportRecord] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)


def create_record_id(entry_date: date, identity: str, occurrence_index: int) -> UUID:
    """Derive the id of a row that has none, so that importing it again finds the stored entry."""
    return uuid5(IMPORT_ID_NAMESPACE, f"{entry_date}:{identity}:{occurrence_index}")


def is_derived_id(entry_id: UUID) -> bool:
    """The app creates version 4 ids, so version 5 marks the ids of `create_record_id`."""
    return entry_id.version == 5


def list_summary_ids(entry_date: date) -> list[UUID]:
    """A day that was imported from a daily summary has an entry with one of these ids."""
    return [create_record_id(entry_date, meal, 0) for meal in Meal]
