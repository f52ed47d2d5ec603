from datetime import date, timedelta

from app import clock
from app.errors import InvalidFieldError
from app.models.accounts import User


class FutureDateError(InvalidFieldError):
    code = "date_in_future"


def get_latest_entry_date(user: User) -> date:
    """Entries can be dated at most one day ahead, in the user's own time zone."""
    return clock.get_local_date(user.time_zone) + timedelta(days=1)


def validate_entry_date(user: User, entry_date: date) -> None:
    latest_date = get_latest_entry_date(user)
    if entry_date > latest_date:
        raise FutureDateError("date", f"must not be after {latest_date}, got {entry_date}")
