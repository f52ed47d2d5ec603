"""Writes foods.csv in the format that app.content.food_table loads."""

import csv
from pathlib import Path

from app.content.food_table import LIST_SEPARATOR, UNKNOWN_ALLERGENS
from app.nutrition.catalogue import NUTRIENTS_BY_CODE
from scripts.food_table.records import TableEntry


def write_food_table(entries: list[TableEntry], output_path: Path) -> None:
    rows = [_format_row(entry) for entry in entries]
    temporary_path = output_path.with_suffix(".tmp")
    with temporary_path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, fieldnames=list(rows[0]), lineterminator="\n")
        writer.writeheader()
        writer.writerows(rows)
    temporary_path.replace(output_path)


def _format_row(entry: TableEntry) -> dict[str, object]:
    food = entry.record
    portions = (f"{portion.name}={round(portion.grams, 2):g}" for portion in food.portions)
    amounts = {code: f"{round(amount, 3):g}" for code, amount in food.per100g.items()}
    return {
        "external_id": food.external_id,
        "source": food.source,
        "key": food.key,
        "name": food.name,
        "name_es": food.name_es,
        "description": food.description,
        "aliases": LIST_SEPARATOR.join(food.aliases),
        "diet_type": food.diet_type,
        "allergens": UNKNOWN_ALLERGENS if food.allergens is None else LIST_SEPARATOR.join(food.allergens),
        "aisle": food.aisle,
        "thumbnail": food.thumbnail,
        "portions": LIST_SEPARATOR.join(portions),
        "default_portion_count": f"{food.default_portion_count:g}",
        "is_suggestable": int(food.is_suggestable),
        "search_rank": food.search_rank,
        **{code: amounts.get(code) for code in NUTRIENTS_BY_CODE},
        "provenance": entry.provenance,
    }
