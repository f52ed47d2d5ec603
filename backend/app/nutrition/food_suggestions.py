"""Chooses everyday foods that close a day's nutrient deficits. docs/nutrition-rules.md gives the reasons."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from app.nutrition.aisle import Aisle
from app.nutrition.amounts import sum_amounts
from app.nutrition.catalogue import NutrientAmounts
from app.nutrition.diet import Allergen
from app.nutrition.intake import get_intake

SUGGESTION_COUNT = 3
# A portion is a source of a nutrient if it supplies at least this share of the daily minimum.
MIN_SOURCE_SHARE = 0.08
# The weight of a deficit that earlier suggestions close. Above 0, so that the member gets alternatives.
ALTERNATIVE_WEIGHT = 0.1
# Applied once for each earlier suggestion from the same aisle, and once for each that shares an allergen.
SIMILARITY_FACTOR = 0.5
# Applied once for each step of `search_rank`, which is higher for less familiar foods.
SEARCH_RANK_FACTOR = 0.9
# The energy of a portion at which its score is halved.
HALF_SCORE_KCAL = 400
# Plant-based diets most often lack these nutrients. The others tend to follow from the day's next meal.
PRIORITY_CODES = {"b12", "calcium", "iron", "zinc", "iodine", "selenium", "vitamin_d", "ala", "protein"}
PRIORITY_WEIGHT = 3
# The keys of the foods that get no credit for a nutrient, by nutrient code.
UNRELIABLE_SOURCES = {
    # Oxalate binds nearly all of it.
    "calcium": {"spinach", "spinach-cooked"},
    # It is inactive, or varies from batch to batch.
    "b12": {"nori", "tempeh-cooked", "mushrooms-cooked", "vitamin-d-mushrooms"},
    # USDA's figure is about twice that of the cooked beans themselves.
    "zinc": {"baked-beans"},
}


@dataclass(frozen=True)
class FoodPortion:
    """The usual portion of a common food."""

    key: str
    aisle: Aisle
    thumbnail: str
    allergens: frozenset[Allergen]
    search_rank: int
    grams: float
    amounts: NutrientAmounts


@dataclass(frozen=True)
class Deficit:
    code: str
    missing_amount: float
    daily_minimum: float


@dataclass(frozen=True)
class Suggestion:
    portion: FoodPortion
    # The deficits that the portion helps to close, greatest benefit first.
    nutrient_codes: list[str]


def get_reliable_amount(portion: FoodPortion, deficit: Deficit) -> float:
    amount = get_intake(portion.amounts, deficit.code)
    is_source = amount >= deficit.daily_minimum * MIN_SOURCE_SHARE
    return amount if is_source and portion.key not in UNRELIABLE_SOURCES.get(deficit.code, ()) else 0


def calculate_benefit(portion: FoodPortion, deficit: Deficit, selection: Sequence[FoodPortion] = ()) -> float:
    """Return the share of the minimum that `portion` adds to `selection`, weighted by the share missing."""
    selected_amount = sum(get_reliable_amount(selected, deficit) for selected in selection)
    missing_share = max(0, deficit.missing_amount - selected_amount) / deficit.daily_minimum
    supplied_share = get_reliable_amount(portion, deficit) / deficit.daily_minimum
    priority = PRIORITY_WEIGHT if deficit.code in PRIORITY_CODES else 1
    return min(supplied_share, missing_share) * missing_share * priority


def calculate_score(
    portion: FoodPortion, deficits: Sequence[Deficit], selection: Sequence[FoodPortion]
) -> float:
    benefit = sum(
        calculate_benefit(portion, deficit, selection)
        + ALTERNATIVE_WEIGHT * calculate_benefit(portion, deficit)
        for deficit in deficits
    )
    similarity_count = sum(
        (selected.aisle == portion.aisle) + bool(selected.allergens & portion.allergens)
        for selected in selection
    )
    preference = SIMILARITY_FACTOR**similarity_count * SEARCH_RANK_FACTOR**portion.search_rank
    return benefit * preference / (1 + portion.amounts["kcal"] / HALF_SCORE_KCAL)


def can_add_portion(
    portion: FoodPortion, selection: Sequence[FoodPortion], allowances: Mapping[str, float]
) -> bool:
    # Foods that share a thumbnail are of one kind, such as plant milks or leafy greens.
    if any(selected.thumbnail == portion.thumbnail for selected in selection):
        return False
    totals = sum_amounts(item.amounts for item in (*selection, portion))
    return all(totals.get(code, 0) <= allowance for code, allowance in allowances.items())


def list_benefiting_codes(portion: FoodPortion, deficits: Sequence[Deficit]) -> list[str]:
    benefits = {deficit.code: calculate_benefit(portion, deficit) for deficit in deficits}
    return sorted((code for code in benefits if benefits[code] > 0), key=lambda code: -benefits[code])


def suggest_foods_for_deficit(
    portions: Sequence[FoodPortion], deficits: Sequence[Deficit], allowances: Mapping[str, float]
) -> list[Suggestion]:
    """Choose up to SUGGESTION_COUNT of `portions`, best first, that together stay within `allowances`."""
    sources = [portion for portion in portions if list_benefiting_codes(portion, deficits)]
    selection: list[FoodPortion] = []
    for position in range(1, SUGGESTION_COUNT + 1):
        # Each position adds to the energy budget, so that the first food leaves room for the others.
        kcal_budget = allowances["kcal"] * (position + 1) / (SUGGESTION_COUNT + 1)
        position_allowances = {**allowances, "kcal": kcal_budget}
        candidates = [
            portion for portion in sources if can_add_portion(portion, selection, position_allowances)
        ]
        if candidates:
            selection.append(
                max(candidates, key=lambda portion: calculate_score(portion, deficits, selection))
            )
    return [Suggestion(portion, list_benefiting_codes(portion, deficits)) for portion in selection]
