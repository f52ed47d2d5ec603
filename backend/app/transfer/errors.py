"""Errors that stop a whole import, and errors that skip one row."""

from enum import StrEnum

from app.errors import ApiError


class ImportFileError(ApiError):
    status_code = 422


class EncodingError(ImportFileError):
    code = "import_encoding"


class MalformedCsvError(ImportFileError):
    code = "import_malformed"


class UnknownFormatError(ImportFileError):
    code = "import_unknown_format"


class MissingNutrientsError(ImportFileError):
    code = "import_no_nutrients"


class AmbiguousNumbersError(ImportFileError):
    code = "import_ambiguous_numbers"


class AmbiguousDatesError(ImportFileError):
    """`fields["dateOrder"]` holds an ambiguous date of the file, about which the app asks the user."""

    code = "import_ambiguous_dates"


class TooManyRowsError(ImportFileError):
    code = "import_too_many_rows"


class SkipReason(StrEnum):
    INVALID_DATE = "invalid_date"
    DATE_OUT_OF_RANGE = "date_out_of_range"
    INVALID_NUMBER = "invalid_number"
    NUMBER_OUT_OF_RANGE = "number_out_of_range"
    MISSING_NAME = "missing_name"
    NO_NUTRIENTS = "no_nutrients"
    EXTRA_COLUMNS = "extra_columns"
    DAY_ALREADY_IMPORTED = "day_already_imported"


class RowError(Exception):
    def __init__(self, reason: SkipReason, value: str = "") -> None:
        super().__init__(f"{reason}: {value!r}")
        self.reason = reason
        self.value = value
