"""Adult Dietary Reference Intakes of the US National Academies, by sex and age."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from app.nutrition.body_profile import Sex

REFERENCE_INTAKES_PATH = Path(__file__).parents[2] / "data" / "reference_intakes.csv"


@dataclass(frozen=True)
class IntakeRange:
    min: float
    max: float | None


def get_age_band(age_years: int) -> str:
    if age_years <= 30:
        return "19-30"
    if age_years <= 50:
        return "31-50"
    if age_years <= 70:
        return "51-70"
    return "71+"


@cache
def read_reference_rows() -> list[dict[str, str]]:
    with REFERENCE_INTAKES_PATH.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def get_reference_intakes(sex: Sex, age_years: int) -> dict[str, IntakeRange]:
    age_band = get_age_band(age_years)
    return {
        row["nutrient"]: IntakeRange(
            min=float(row["reference_amount"]),
            max=float(row["upper_limit"]) if row["upper_limit"] else None,
        )
        for row in read_reference_rows()
        if row["sex"] == sex and row["age_band"] == age_band
    }
