from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from app.models.supplements import SupplementKind
from app.nutrition.catalogue import NUTRIENTS
from app.nutrition.entry_limits import MAX_NUTRIENT_AMOUNT
from app.schemas.common import ApiModel, NutrientCode, NutrientMap, Text

MAX_SUPPLEMENT_NAME_LENGTH = 60
INTERNATIONAL_UNIT_CODES = ("vitamin_a", "retinol", "vitamin_d", "vitamin_e")


def normalize_weekdays(weekdays: list[int]) -> list[int]:
    return sorted(set(weekdays))


IsoWeekday = Annotated[int, Field(ge=1, le=7)]
Weekdays = Annotated[list[IsoWeekday], Field(min_length=1, max_length=7), AfterValidator(normalize_weekdays)]


class DoseUnit(StrEnum):
    MICROGRAM = "µg"
    MILLIGRAM = "mg"
    INTERNATIONAL_UNIT = "IU"


class LabelAmount(ApiModel):
    """The amount of one nutrient in a dose, as printed on the label."""

    code: NutrientCode
    amount: float = Field(gt=0, le=MAX_NUTRIENT_AMOUNT)
    unit: DoseUnit

    @model_validator(mode="after")
    def validate_unit(self) -> Self:
        if self.unit is DoseUnit.INTERNATIONAL_UNIT and self.code not in INTERNATIONAL_UNIT_CODES:
            raise ValueError(f"unit IU is not defined for code {self.code}")
        return self


class SupplementWrite(ApiModel):
    """`nutrients` is `labelAmounts` in catalogue units. The app converts them, since it must work offline."""

    kind: SupplementKind
    name: Text = Field(min_length=1, max_length=MAX_SUPPLEMENT_NAME_LENGTH)
    label_amounts: list[LabelAmount] = Field(min_length=1, max_length=len(NUTRIENTS))
    nutrients: NutrientMap = Field(min_length=1)
    weekdays: Weekdays


class SupplementRead(SupplementWrite):
    id: UUID
