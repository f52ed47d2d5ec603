"""Builds data/cities/cities.csv.gz: `python -m scripts.build_city_table cities500.txt`."""

import csv
import gzip
import io
from pathlib import Path

import typer

from app.content.city_table import CITY_TABLE_PATH, CityRecord
from app.search.proper_names import normalize_name

SPANISH_NAMES_PATH = CITY_TABLE_PATH.with_name("spanish_names.csv")
GEONAMES_COLUMNS = (
    *("id", "name", "ascii_name", "alternate_names", "lat", "lng", "feature_class", "feature_code"),
    *("country_code", "other_country_codes", "admin1", "admin2", "admin3", "admin4", "population"),
    *("elevation", "model_elevation", "time_zone", "modified_on"),
)
MIN_POPULATION = 5000
CAPITAL_FEATURE_CODES = {"PPLC", "PPLA"}
# Districts of a city, and historical, abandoned and destroyed places.
EXCLUDED_FEATURE_CODES = {"PPLX", "PPLH", "PPLQ", "PPLW"}


def is_included(row: dict[str, str]) -> bool:
    if row["feature_code"] in EXCLUDED_FEATURE_CODES:
        return False
    return int(row["population"]) >= MIN_POPULATION or row["feature_code"] in CAPITAL_FEATURE_CODES


def load_spanish_names() -> dict[tuple[str, str], str]:
    with SPANISH_NAMES_PATH.open(encoding="utf-8") as file:
        return {(row["country_code"], row["name"]): row["name_es"] for row in csv.DictReader(file)}


def build_record(row: dict[str, str], name_es: str | None) -> CityRecord:
    names = [row["name"], name_es or "", row["ascii_name"], *row["alternate_names"].split(",")]
    search_names = dict.fromkeys(filter(None, map(normalize_name, names)))
    return CityRecord(
        id=int(row["id"]),
        name=row["name"],
        name_es=name_es,
        # Other countries' codes are mostly numbers, which mean nothing to a reader.
        region_code=row["admin1"] if row["country_code"] == "US" else None,
        country_code=row["country_code"],
        lat=round(float(row["lat"]), 4),
        lng=round(float(row["lng"]), 4),
        population=int(row["population"]),
        time_zone=row["time_zone"],
        search_names=f"|{'|'.join(search_names)}|",
    )


def build_city_table(geonames_file: Path) -> None:
    with geonames_file.open(encoding="utf-8") as file:
        reader = csv.DictReader(file, GEONAMES_COLUMNS, delimiter="\t", quoting=csv.QUOTE_NONE)
        rows = sorted(filter(is_included, reader), key=lambda row: -int(row["population"]))
    spanish_names = load_spanish_names()
    # `pop` gives each Spanish name to the largest city of that name only.
    records = [build_record(row, spanish_names.pop((row["country_code"], row["name"]), None)) for row in rows]
    if spanish_names:
        raise ValueError(f"{SPANISH_NAMES_PATH.name} names unknown cities: {list(spanish_names)}")

    output = io.StringIO()
    csv.writer(output, lineterminator="\n").writerows([CityRecord._fields, *sorted(records)])
    CITY_TABLE_PATH.write_bytes(gzip.compress(output.getvalue().encode(), mtime=0))
    typer.echo(f"Wrote {len(records)} cities to {CITY_TABLE_PATH}.")


if __name__ == "__main__":
    typer.run(build_city_table)
