"""Arithmetic on nutrient maps. Unknown amounts stay absent."""

from collections.abc import Iterable, Mapping

from app.nutrition.catalogue import NutrientAmounts

# Removes floating-point noise while keeping the µg amounts of a 0.1 g portion.
DECIMAL_PLACES = 8


def scale_amounts(amounts: Mapping[str, float], factor: float) -> NutrientAmounts:
    return {code: round(amount * factor, DECIMAL_PLACES) for code, amount in amounts.items()}


def sum_amounts(amount_maps: Iterable[Mapping[str, float]]) -> NutrientAmounts:
    totals: NutrientAmounts = {}
    for amounts in amount_maps:
        for code, amount in amounts.items():
            totals[code] = totals.get(code, 0) + amount
    return totals
