"""Calculates the nutrients of foods that SR28 lacks, from equivalents.csv and STAPLE_FILENAMES."""

from dataclasses import dataclass

from pydantic import BaseModel, ConfigDict, TypeAdapter

from app.nutrition.catalogue import NUTRIENTS, NutrientAmounts
from scripts.food_table.source_files import read_csv_rows, read_yaml
from scripts.food_table.sr28 import UsdaFood, UsdaMeasure

STAPLE_FILENAMES = ("staples.yaml", "dishes.yaml", "fndds.yaml")
MACRO_CODES = [nutrient.code for nutrient in NUTRIENTS if nutrient.group in ("energy", "macro")]
# A blend's nutrient is unknown when the ingredients without a value supply more than this share of kcal.
MAX_UNKNOWN_ENERGY_SHARE = 0.15


class Staple(BaseModel):
    model_config = ConfigDict(extra="forbid")

    ingredients: dict[str, float] = {}
    yield_grams: float | None = None
    values: NutrientAmounts = {}
    unknown: list[str] = []
    source: str = ""


@dataclass(frozen=True)
class Composition:
    per100g: NutrientAmounts
    measures: list[UsdaMeasure]
    provenance: str


class CompositionResolver:
    def __init__(self, usda_foods: dict[str, UsdaFood], usda_ids_by_key: dict[str, str]) -> None:
        self._usda_foods = usda_foods
        self._usda_ids_by_key = usda_ids_by_key
        self._equivalents = {row["key"]: row for row in read_csv_rows("equivalents.csv")}
        self._staples = load_staples()

    def resolve_composition(self, reference: str) -> Composition:
        """`reference` is a common food key or an SR28 food number."""
        if reference in self._staples:
            return self._derive_staple(self._staples[reference])
        if reference in self._equivalents:
            return self._copy_equivalent(self._equivalents[reference])
        food = self._usda_foods[self._usda_ids_by_key.get(reference, reference)]
        return Composition(food.per100g, food.measures, f"SR28 {food.usda_id}: {food.description}")

    def _copy_equivalent(self, row: dict[str, str]) -> Composition:
        original = self.resolve_composition(row["usda_id"])
        if row["nutrients"] == "all":
            return Composition(original.per100g, original.measures, f"Figures of {original.provenance}")
        macros = {code: amount for code, amount in original.per100g.items() if code in MACRO_CODES}
        return Composition(macros, original.measures, f"Energy and macronutrients of {original.provenance}")

    def _derive_staple(self, staple: Staple) -> Composition:
        if staple.values and not staple.source:
            raise ValueError(f"values {staple.values} need a source")
        if not staple.ingredients:
            return Composition(staple.values, [], staple.source)

        ingredients = staple.ingredients.items()
        yield_grams = staple.yield_grams or sum(staple.ingredients.values())
        parts = [(self.resolve_composition(reference).per100g, grams) for reference, grams in ingredients]
        blend = blend_nutrients(parts, yield_grams)
        per100g = {code: amount for code, amount in blend.items() if code not in staple.unknown}

        formula = " + ".join(f"{grams:g} g {reference}" for reference, grams in ingredients)
        provenance = f"Calculated: {formula} = {yield_grams:g} g"
        if staple.values:
            provenance += f"; {', '.join(staple.values)} from {staple.source}"
        return Composition(per100g | staple.values, [], provenance)


def blend_nutrients(parts: list[tuple[NutrientAmounts, float]], yield_grams: float) -> NutrientAmounts:
    """Return the amounts per 100 g of a mixture of (amounts per 100 g, grams) `parts`."""
    total_energy = sum(amounts["kcal"] * grams for amounts, grams in parts)
    blend = {}
    for code in {code for amounts, _ in parts for code in amounts}:
        unknown_energy = sum(amounts["kcal"] * grams for amounts, grams in parts if code not in amounts)
        if unknown_energy <= MAX_UNKNOWN_ENERGY_SHARE * total_energy:
            blend[code] = sum(amounts.get(code, 0) * grams for amounts, grams in parts) / yield_grams
    return blend


def load_staples() -> dict[str, Staple]:
    staples: dict[str, Staple] = {}
    for filename in STAPLE_FILENAMES:
        staples |= TypeAdapter(dict[str, Staple]).validate_python(read_yaml(filename))
    return staples
