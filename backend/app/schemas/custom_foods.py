from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StringConstraints

from app.nutrition.catalogue import NUTRIENTS_BY_CODE, NutrientAmounts
from app.nutrition.diet import Allergen, FoodDietType
from app.schemas.common import MAX_GRAMS, ApiModel, Grams, NutrientMap, Text
from app.schemas.foods import FoodRead, Portion

UPC_A_LENGTH = 12
# Labels round their figures, so both limits lie about 10% above what 100 g can hold.
MAX_KCAL_PER_100_G = 1000
MAX_GRAMS_PER_100_G = 110
MAX_AMOUNTS_BY_UNIT = {
    "kcal": MAX_KCAL_PER_100_G,
    "g": MAX_GRAMS_PER_100_G,
    "mg": MAX_GRAMS_PER_100_G * 1000,
    "µg": MAX_GRAMS_PER_100_G * 1_000_000,
}


def normalize_barcode(barcode: str) -> str:
    """A UPC-A code is the EAN-13 code of the same product without its leading zero."""
    return f"0{barcode}" if len(barcode) == UPC_A_LENGTH else barcode


def validate_per_100_g(amounts: NutrientAmounts) -> NutrientAmounts:
    for code, amount in amounts.items():
        max_amount = MAX_AMOUNTS_BY_UNIT[NUTRIENTS_BY_CODE[code].unit]
        if amount > max_amount:
            raise ValueError(f"{code} must be at most {max_amount} per 100 g, got {amount}")
    return amounts


Barcode = Annotated[
    str, StringConstraints(pattern=r"^([0-9]{8}|[0-9]{12,13})$"), AfterValidator(normalize_barcode)
]


class LabelFormat(ApiModel):
    """How the label states its figures. The app needs it to show them again as they were typed."""

    basis: Literal["per_100_g", "per_100_ml", "per_serving"]
    serving_size: Grams | None
    energy_unit: Literal["kcal", "kJ"]
    sodium_form: Literal["salt", "sodium"]


class CustomFoodWrite(ApiModel):
    name: Text = Field(min_length=1, max_length=120)
    description: Text = Field(default="", max_length=80, description="The brand.")
    barcode: Barcode | None = None
    diet_type: FoodDietType = FoodDietType.UNKNOWN
    allergens: list[Allergen] | None = Field(default=None, max_length=len(Allergen))
    per100g: Annotated[NutrientMap, AfterValidator(validate_per_100_g)]
    portions: list[Portion] = Field(default=[], max_length=10)
    default_portion_count: float = Field(default=1, gt=0, le=MAX_GRAMS)
    label_format: LabelFormat = LabelFormat(
        basis="per_100_g", serving_size=None, energy_unit="kcal", sodium_form="sodium"
    )


class CustomFoodRead(FoodRead):
    barcode: str | None
    label_format: LabelFormat
