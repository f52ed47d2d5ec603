"""The nutrients that a recipe can be called rich in."""

from enum import StrEnum

from app.nutrition.catalogue import NutrientAmounts


class ClaimNutrient(StrEnum):
    """Each value is a code of the nutrient catalogue."""

    PROTEIN = "protein"
    IRON = "iron"
    CALCIUM = "calcium"
    OMEGA_3 = "ala"


# Each is at least 30% of the reference intake of adults aged 19 to 50, in the catalogue's units.
MIN_AMOUNTS_PER_SERVING = {
    ClaimNutrient.PROTEIN: 20,
    ClaimNutrient.IRON: 6,
    ClaimNutrient.CALCIUM: 300,
    ClaimNutrient.OMEGA_3: 1,
}


def list_rich_nutrients(per_serving: NutrientAmounts) -> list[ClaimNutrient]:
    return [code for code, minimum in MIN_AMOUNTS_PER_SERVING.items() if per_serving.get(code, 0) >= minimum]
