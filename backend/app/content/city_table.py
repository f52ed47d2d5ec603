"""The format of the bundled city table, which scripts/build_city_table.py writes."""

from pathlib import Path
from typing import NamedTuple

CITY_TABLE_PATH = Path(__file__).parents[2] / "data" / "cities" / "cities.csv.gz"


class CityRecord(NamedTuple):
    """One CSV row. The field names are the file's header and columns of the `cities` table."""

    id: int
    name: str
    name_es: str | None
    region_code: str | None
    country_code: str
    lat: float
    lng: float
    population: int
    time_zone: str
    search_names: str
