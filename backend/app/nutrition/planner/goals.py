"""What a day's meals must supply and stay under, once supplements are counted."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from app.nutrition.catalogue import NutrientAmounts
from app.nutrition.intake import get_intake
from app.nutrition.reference_intakes import IntakeRange

FloatArray = NDArray[np.floating]
IndexArray = NDArray[np.intp]

KCAL_TOLERANCE = 0.05
# The minimums that plant foods can supply. Coverage is counted out of these.
COVERAGE_CODES = (
    *("vitamin_a", "vitamin_c", "vitamin_e", "vitamin_k", "thiamin", "riboflavin", "niacin"),
    *("pantothenic_acid", "vitamin_b6", "folate", "choline", "calcium", "iron", "magnesium"),
    *("phosphorus", "potassium", "zinc", "copper", "selenium", "ala"),
)
MACRO_CODES = ("protein", "fibre")
MINIMUM_CODES = (*MACRO_CODES, *COVERAGE_CODES)
# Maps each upper limit that food counts towards to the form that it covers. The limits of magnesium,
# niacin and vitamin E cover supplement doses only, so no meal can exceed them.
LIMITED_FORMS = {
    "vitamin_a": "retinol",
    "folate": "folic_acid",
    **{code: code for code in ("vitamin_c", "vitamin_d", "vitamin_b6", "choline", "calcium", "iron", "zinc")},
    **{code: code for code in ("iodine", "selenium", "phosphorus", "copper", "manganese", "sodium")},
}
# The top of each acceptable distribution range, in grams per kcal of the target.
MAX_GRAMS_PER_KCAL = {"fat": 0.35 / 9, "carbs": 0.65 / 4}


@dataclass(frozen=True)
class PlanGoals:
    kcal: int
    protein_g: float
    fibre_g: float
    micro: Mapping[str, IntakeRange]
    # The total of the scheduled doses on each day of the week. Empty without supplements.
    daily_doses: Sequence[NutrientAmounts] = ()

    def get_minimum(self, code: str) -> float:
        macro_minimums = {"protein": self.protein_g, "fibre": self.fibre_g}
        return macro_minimums[code] if code in macro_minimums else self.micro[code].min

    def get_average_dose(self, code: str) -> float:
        return sum(get_intake(doses, code) for doses in self.daily_doses) / max(len(self.daily_doses), 1)

    def get_food_limit(self, code: str) -> float:
        """Return the upper limit less the largest daily dose, since a plan can start on any weekday."""
        form = LIMITED_FORMS[code]
        largest_dose = max((doses.get(form, doses.get(code, 0)) for doses in self.daily_doses), default=0)
        return (self.micro[code].max or np.inf) - largest_dose
