"""The limits of an entry, whether it comes from a request or from an imported file."""

from datetime import date

EARLIEST_DATE = date(2000, 1, 1)
MAX_ENTRY_NAME_LENGTH = 200
MAX_NUTRIENT_AMOUNT = 1_000_000
