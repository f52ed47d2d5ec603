"""The current time. Callers use `clock.get_now()` through the module, so that tests can fix it."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(time_zone: str) -> date:
    return get_now().astimezone(ZoneInfo(time_zone)).date()
