"""Evaluates OpenStreetMap opening hours. Every datetime here is the venue's local time, without a zone."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import lru_cache

from opening_hours import OpeningHours, State, UnknownCountryError, validate  # type: ignore[attr-defined]

DAY = timedelta(days=1)
WEEK_DAY_COUNT = 7
PARSER_CACHE_SIZE = 50_000

_COMMENT = re.compile(r'"[^"]*"')
_TIME_OF_DAY = re.compile(r"\d:\d\d|24/7|sunrise|sunset")
# Frequent, unambiguous deviations from the syntax: long dashes, long day names and ",Fr" between rules.
_REPAIRS = (
    (re.compile("[\u2013\u2014]"), "-"),
    (re.compile(r"\b(Mo|Tu|We|Th|Fr|Sa|Su)(?:n|e|d|u|i|t|[a-z]*day)\b"), r"\1"),
    (re.compile(r"(?<=\d),(?=[A-Z])"), ", "),
)


@dataclass(frozen=True)
class OpenStatus:
    is_open: bool
    local_date: date
    # When the venue next closes or opens. Both are None if that is a week or more away.
    change_date: date | None = None
    change_time: str | None = None


@dataclass(frozen=True)
class OpenPeriod:
    opens: str
    closes: str


@dataclass(frozen=True)
class DayHours:
    date: date
    periods: list[OpenPeriod]


@lru_cache(maxsize=PARSER_CACHE_SIZE)
def parse_hours(hours: str, country_code: str | None = None) -> OpeningHours | None:
    """Return None if `hours` is invalid, or names no time of day and would read as always open."""
    for pattern, replacement in _REPAIRS:
        hours = pattern.sub(replacement, hours)
    if not _TIME_OF_DAY.search(_COMMENT.sub("", hours)) or not validate(hours):
        return None
    try:
        return OpeningHours(hours, country=country_code)
    except UnknownCountryError:
        # The library has no public holidays for this country.
        return OpeningHours(hours)


def get_open_status(schedule: OpeningHours, now: datetime) -> OpenStatus:
    horizon = datetime.combine(now.date(), time.min) + WEEK_DAY_COUNT * DAY
    is_open = schedule.is_open(now)
    for start, _, state, _ in schedule.intervals(now, horizon):
        if (state == State.OPEN) != is_open:
            # Closing after midnight belongs to the evening before.
            change_date = now.date() if is_open and start - now < DAY else start.date()
            return OpenStatus(is_open, now.date(), change_date, f"{start:%H:%M}")
    return OpenStatus(is_open, now.date())


def split_interval(start: datetime, end: datetime) -> Iterator[tuple[date, OpenPeriod]]:
    """An overnight interval stays on the day when it starts. One of 24 hours or more splits at midnight."""
    while end - start >= DAY:
        yield start.date(), OpenPeriod(f"{start:%H:%M}", "24:00")
        start = datetime.combine(start.date() + DAY, time.min)
    if start < end:
        yield start.date(), OpenPeriod(f"{start:%H:%M}", f"{end:%H:%M}")


def list_week_hours(schedule: OpeningHours, first_date: date) -> list[DayHours]:
    week_start = datetime.combine(first_date, time.min)
    intervals = schedule.intervals(week_start - DAY, week_start + (WEEK_DAY_COUNT + 1) * DAY)
    dated_periods = [
        dated_period
        for start, end, state, _ in intervals
        if state == State.OPEN
        for dated_period in split_interval(start, end)
    ]
    dates = [first_date + index * DAY for index in range(WEEK_DAY_COUNT)]
    return [
        DayHours(day, [period for period_date, period in dated_periods if period_date == day])
        for day in dates
    ]
