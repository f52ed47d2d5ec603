from datetime import date, datetime, time

import pytest

from app.places.schedule import OpenStatus, get_open_status, list_week_hours, parse_hours

FRIDAY = date(2027, 1, 8)
MONDAY = date(2027, 1, 11)


@pytest.mark.parametrize(
    ("hours", "hour", "expected_status"),
    [
        ("Mo-Fr 09:00-18:00", 9, OpenStatus(True, FRIDAY, FRIDAY, "18:00")),
        ("Mo-Fr 09:00-18:00", 18, OpenStatus(False, FRIDAY, MONDAY, "09:00")),
        ("Fr 18:00-02:00", 23, OpenStatus(True, FRIDAY, FRIDAY, "02:00")),
        ("Th 18:00-02:00", 1, OpenStatus(True, FRIDAY, FRIDAY, "02:00")),
        ("24/7", 3, OpenStatus(True, FRIDAY)),
        ("May-Sep 10:00-20:00", 12, OpenStatus(False, FRIDAY)),
    ],
)
def test_get_open_status(hours, hour, expected_status):
    assert get_open_status(parse_hours(hours), datetime.combine(FRIDAY, time(hour))) == expected_status


@pytest.mark.parametrize(
    ("hours", "expected_friday", "expected_saturday"),
    [
        ("Fr 12:00-15:00,18:00-22:00", ["12:00-15:00", "18:00-22:00"], []),
        ("Th-Fr 18:00-02:00", ["18:00-02:00"], []),
        ("24/7", ["00:00-24:00"], ["00:00-24:00"]),
        ("Mon–Friday 10:00–20:00,Sat 12:00-16:00", ["10:00-20:00"], ["12:00-16:00"]),
    ],
)
def test_list_week_hours(hours, expected_friday, expected_saturday):
    days = list_week_hours(parse_hours(hours), FRIDAY)

    periods = [[f"{period.opens}-{period.closes}" for period in day.periods] for day in days]

    assert periods[:2] == [expected_friday, expected_saturday]


def test_list_week_hours_applies_public_holidays_of_country():
    [new_year, *_] = list_week_hours(parse_hours("10:00-20:00; PH off", "DE"), date(2027, 1, 1))

    assert new_year.periods == []


@pytest.mark.parametrize("hours", ["", "ask Bob", '"by appointment"', "Mo-Sa", "Mo 99:00-10:00"])
def test_parse_hours_returns_none_without_valid_times(hours):
    assert parse_hours(hours) is None
