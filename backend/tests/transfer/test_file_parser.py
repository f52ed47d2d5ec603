from datetime import date
from pathlib import Path

import pytest

from app.transfer import errors
from app.transfer.dates import DateOrder
from app.transfer.file_parser import parse_import_file

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures" / "imports"
LATEST_DATE = date(2027, 1, 9)
HEADER = "Day,Group,Food Name,Energy (kcal)"


def parse_fixture(name):
    return parse_import_file((FIXTURE_DIRECTORY / name).read_bytes(), LATEST_DATE)


def parse_lines(*lines, date_order=None):
    return parse_import_file("\n".join(lines).encode(), LATEST_DATE, date_order)


def test_blank_cell_is_unknown_and_zero_is_known():
    oats, _, lentils = parse_fixture("servings.csv").records

    assert (oats.values["nutrients"].get("b12"), lentils.values["nutrients"].get("b12")) == (0, None)


def test_vitamin_a_in_iu_is_reported_as_unconvertible():
    assert parse_fixture("servings.csv").unconvertible_headers == ["Vitamin A (IU)"]


def test_supplement_category_marks_a_dose():
    records = parse_fixture("servings.csv").records

    assert [record.values["is_supplement"] for record in records] == [False, True, False]


def test_uncategorized_group_is_a_snack():
    assert parse_fixture("servings.csv").records[1].values["meal"] == "snack"


def test_total_row_counts_only_on_a_day_without_meal_rows():
    records = parse_fixture("dailysummary.csv").records

    assert [record.values["nutrients"]["kcal"] for record in records] == [400.5, 1200, 1800]


@pytest.mark.parametrize(
    ("header", "cell", "expected"),
    [
        ("Energy (kJ)", "418.4", {"kcal": 100}),
        ("Vitamin D (IU)", "1000", {"vitamin_d": 25}),
        ("DHA (g)", "0.25", {"dha": 250}),
        ("Folate (\u00b5g)", "40", {"folate": 40}),
        ("Folate (\u03bcg)", "40", {"folate": 40}),
    ],
)
def test_unit_is_read_from_the_header(header, cell, expected):
    assert parse_lines(f"Date,{header}", f"2026-11-02,{cell}").records[0].values["nutrients"] == expected


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(["Day;Group;Food Name;Energy (kcal)", "27.11.2026;Lunch;Dal;1.160,5"], id="semicolons"),
        pytest.param(["Day\tGroup\tFood Name\tEnergy (kcal)", "27-Nov-26\tLunch\tDal\t1 160,50"], id="tabs"),
        pytest.param([f"\ufeff{HEADER}\r", '11/27/2026,Lunch,Dal,"1,160.5"\r'], id="bom-and-crlf"),
        pytest.param([HEADER.upper(), "2026-11-27 00:00:00,LUNCH,Dal,1.1605E+03"], id="upper-case"),
        pytest.param(["My food,,,", "", HEADER, ",,,", "2026-11-27,Lunch,Dal,1160.5", ""], id="title-rows"),
    ],
)
def test_file_saved_by_a_spreadsheet_gives_the_same_record(lines):
    [expected] = parse_lines(HEADER, "2026-11-27,Lunch,Dal,1160.5").records

    [record] = parse_lines(*lines).records

    assert (record.id, record.date, record.values) == (expected.id, expected.date, expected.values)


def test_same_food_twice_in_a_meal_gets_two_ids():
    records = parse_lines(HEADER, "2026-11-27,Lunch,Dal,100", "2026-11-27,Lunch,Dal,100").records

    assert len({record.id for record in records}) == 2


def test_copied_row_gets_its_own_id():
    row = "2026-11-27,60,7d0f5c1e-54a1-4c0b-9c55-3b1f0a8e2d46"

    assert len({record.id for record in parse_lines("Date,Weight (kg),Entry ID", row, row).records}) == 2


def test_one_unambiguous_date_decides_the_order_of_the_others():
    records = parse_lines(HEADER, "1/2/2026,Lunch,Dal,100", "1/27/2026,Lunch,Dal,100").records

    assert records[0].date == date(2026, 1, 2)


def test_ambiguous_date_order_is_not_guessed():
    with pytest.raises(errors.AmbiguousDatesError, match="1/2/2026"):
        parse_lines(HEADER, "1/2/2026,Lunch,Dal,100")


def test_date_order_resolves_ambiguous_dates():
    records = parse_lines(HEADER, "1/2/2026,Lunch,Dal,100", date_order=DateOrder.DAY_FIRST).records

    assert records[0].date == date(2026, 2, 1)


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("2026-02-30,Lunch,Dal,100", "invalid_date"),
        ("9999-12-31,Lunch,Dal,100", "date_out_of_range"),
        ("2026-11-27,Lunch,Dal,NaN", "invalid_number"),
        ("2026-11-27,Lunch,Dal,-5", "number_out_of_range"),
        ("2026-11-27,Lunch,Dal,1e999", "number_out_of_range"),
        ("2026-11-27,Lunch,,100", "missing_name"),
        ("2026-11-27,Lunch,Dal,", "no_nutrients"),
        ("2026-11-27,Lunch,Dal,100,5", "extra_columns"),
    ],
)
def test_faulty_row_is_skipped_with_its_line_number(row, expected_reason):
    [skipped_row] = parse_lines(HEADER, "2011-4-18,Lunch,Dal,100", row).skipped_rows

    assert (skipped_row.line_number, skipped_row.reason) == (3, expected_reason)


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"", errors.UnknownFormatError),
        (b"a,b\n1,2", errors.UnknownFormatError),
        (HEADER.encode("utf-16"), errors.EncodingError),
        (b"Day,Group,Food Name,Amount\n2026-11-27,Lunch,Dal,1 cup", errors.MissingNutrientsError),
        (f'{HEADER}\n2026-11-27,Lunch,"Dal'.encode(), errors.MalformedCsvError),
        (b"Date;Energy (kcal)\n2026-11-27;1.234", errors.AmbiguousNumbersError),
        pytest.param(
            b"Date,Energy (kcal)\n" + b"1,1\n" * 100_001, errors.TooManyRowsError, id="too-many-rows"
        ),
    ],
)
def test_unreadable_file_names_the_cause(content, expected_error):
    with pytest.raises(expected_error):
        parse_import_file(content, LATEST_DATE)
