"""Applies corrections.yaml and iodine.csv to SR28 rows."""

from pydantic import BaseModel, ConfigDict, TypeAdapter

from scripts.food_table.source_files import read_csv_rows, read_yaml
from scripts.food_table.sr28 import UsdaFood


class Correction(BaseModel):
    model_config = ConfigDict(extra="forbid")

    fill_from: str | None = None
    unknown: list[str] = []


def apply_corrections(usda_foods: dict[str, UsdaFood]) -> None:
    corrections = TypeAdapter(dict[str, Correction]).validate_python(read_yaml("corrections.yaml"))
    for usda_id, correction in corrections.items():
        amounts = usda_foods[usda_id].per100g
        if correction.fill_from:
            fallback = usda_foods[correction.fill_from].per100g
            for code, amount in fallback.items():
                amounts.setdefault(code, amount * amounts["protein"] / fallback["protein"])
        for code in correction.unknown:
            del amounts[code]


def add_iodine(usda_foods: dict[str, UsdaFood]) -> None:
    for row in read_csv_rows("iodine.csv"):
        usda_foods[row["usda_id"]].per100g["iodine"] = 100 * float(row["iodine_ug"]) / float(row["grams"])
