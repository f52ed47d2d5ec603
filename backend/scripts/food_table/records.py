"""Builds the records of the common foods and of the remaining SR28 rows."""

from collections.abc import Iterator
from typing import NamedTuple

from app.content.food_table import FoodRecord, parse_allergens, split_list
from app.nutrition.aisle import Aisle
from app.nutrition.diet import FoodDietType
from scripts.food_table.derivation import CompositionResolver
from scripts.food_table.diet_rules import classify_food
from scripts.food_table.portions import (
    MAX_PORTION_COUNT,
    choose_default_count,
    convert_measures,
    resolve_portions,
)
from scripts.food_table.source_files import read_csv_rows
from scripts.food_table.sr28 import UsdaFood
from scripts.food_table.usda_names import has_brand_name, split_description

# Common foods have search ranks 1 to 4.
GENERIC_FOOD_RANK = 10
BRANDED_FOOD_RANK = 13


class TableEntry(NamedTuple):
    record: FoodRecord
    provenance: str


def build_common_entries(usda_foods: dict[str, UsdaFood]) -> Iterator[TableEntry]:
    rows = [(aisle, row) for aisle in Aisle for row in read_csv_rows(f"common/{aisle}.csv")]
    usda_ids_by_key = {row["key"]: row["usda_id"] for _, row in rows if row["usda_id"]}
    resolver = CompositionResolver(usda_foods, usda_ids_by_key)
    for aisle, row in rows:
        try:
            yield _build_common_entry(aisle, row, resolver)
        except (KeyError, ValueError) as error:
            error.add_note(f"in common food {row['key']!r}")
            raise


def build_usda_entries(usda_foods: list[UsdaFood]) -> Iterator[TableEntry]:
    groups = {row["group"]: row for row in read_csv_rows("food_groups.csv")}
    for food in usda_foods:
        group = groups.get(food.group)
        if group is None:
            continue
        diet_type = classify_food(group["name"], food.description, food.per100g.get("cholesterol", 0))
        if diet_type is not None:
            yield _build_usda_entry(food, group, diet_type)


def _build_common_entry(aisle: Aisle, row: dict[str, str], resolver: CompositionResolver) -> TableEntry:
    composition = resolver.resolve_composition(row["key"])
    usda_portions = convert_measures(composition.measures, keep_unmapped=False)
    portions = resolve_portions(row["portions"], usda_portions, append_usda=row["has_usda_portions"] == "1")
    record = FoodRecord(
        external_id=row["usda_id"] or row["key"],
        source="fdc" if row["usda_id"] else "custom",
        key=row["key"],
        name=row["name"],
        name_es=row["name_es"],
        description=row["description"],
        aliases=split_list(row["aliases"]),
        diet_type=FoodDietType(row["diet_type"]),
        allergens=parse_allergens(row["allergens"]),
        aisle=aisle,
        thumbnail=row["thumbnail"],
        portions=tuple(portions),
        default_portion_count=float(row["default_portion_count"]),
        is_suggestable=row["is_suggestable"] == "1",
        search_rank=int(row["search_rank"]),
        per100g=composition.per100g,
    )
    return TableEntry(record, composition.provenance)


def _build_usda_entry(food: UsdaFood, group: dict[str, str], diet_type: FoodDietType) -> TableEntry:
    name, description = split_description(food.description)
    portions = convert_measures(food.measures, keep_unmapped=True)[:MAX_PORTION_COUNT]
    record = FoodRecord(
        external_id=food.usda_id,
        source="fdc",
        key=None,
        name=name,
        name_es=None,
        description=description,
        aliases=(),
        diet_type=diet_type,
        allergens=None,
        aisle=Aisle(group["aisle"]),
        thumbnail=group["thumbnail"],
        portions=tuple(portions),
        default_portion_count=choose_default_count(food, portions),
        is_suggestable=False,
        search_rank=BRANDED_FOOD_RANK if has_brand_name(food.description) else GENERIC_FOOD_RANK,
        per100g=food.per100g,
    )
    return TableEntry(record, f"SR28 {food.usda_id}")
