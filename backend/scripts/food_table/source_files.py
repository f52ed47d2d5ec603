"""Reads the editable inputs of the food table."""

import csv

import yaml

from app.content.food_table import FOOD_TABLE_PATH

SOURCE_DIRECTORY = FOOD_TABLE_PATH.parent / "food_sources"


def read_csv_rows(relative_path: str) -> list[dict[str, str]]:
    with (SOURCE_DIRECTORY / relative_path).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_yaml(relative_path: str) -> object:
    return yaml.safe_load((SOURCE_DIRECTORY / relative_path).read_text(encoding="utf-8"))
