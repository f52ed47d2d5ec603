"""Rebuilds data/foods.csv. Usage: python -m scripts.build_food_table SR28_DIRECTORY"""

from pathlib import Path

import typer

from app.content.food_table import FOOD_TABLE_PATH
from scripts.food_table.corrections import add_iodine, apply_corrections
from scripts.food_table.records import build_common_entries, build_usda_entries
from scripts.food_table.sr28 import read_sr28
from scripts.food_table.writer import write_food_table


def build_food_table(sr28_directory: Path) -> None:
    """Build the food table from FOOD_DES.txt, NUT_DATA.txt and WEIGHT.txt in SR28_DIRECTORY."""
    usda_foods = read_sr28(sr28_directory)
    apply_corrections(usda_foods)
    add_iodine(usda_foods)

    entries = list(build_common_entries(usda_foods))
    common_ids = {entry.record.external_id for entry in entries}
    entries += build_usda_entries([food for food in usda_foods.values() if food.usda_id not in common_ids])
    write_food_table(entries, FOOD_TABLE_PATH)
    typer.echo(f"Wrote {len(entries)} foods ({len(common_ids)} common) to {FOOD_TABLE_PATH}")


if __name__ == "__main__":
    typer.run(build_food_table)
