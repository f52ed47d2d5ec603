from datetime import date

from app.schemas.common import ApiModel
from app.transfer.errors import SkipReason
from app.transfer.records import ImportFormat


class SkippedRowRead(ApiModel):
    line_number: int
    reason: SkipReason
    value: str


class ImportSample(ApiModel):
    date: date
    name: str | None
    kcal: float | None
    kg: float | None


class ImportSummary(ApiModel):
    """The dates and `samples` describe the new rows. `samples` and `skippedRows` hold only the first few."""

    format: ImportFormat
    new_count: int
    duplicate_count: int
    skipped_count: int
    first_date: date | None
    last_date: date | None
    samples: list[ImportSample]
    skipped_rows: list[SkippedRowRead]
    unconvertible_columns: list[str]
