"""Daily energy, macronutrient and micronutrient targets. docs/nutrition-rules.md gives the reasons."""

import math
from collections.abc import Mapping
from dataclasses import dataclass

from app.nutrition.body_profile import Activity, BodyProfile, Goal, Sex
from app.nutrition.reference_intakes import IntakeRange, get_reference_intakes

SEX_OFFSET_KCAL = {Sex.MALE: 5, Sex.FEMALE: -161}
ACTIVITY_FACTORS = {
    Activity.SEDENTARY: 1.2,
    Activity.LIGHT: 1.375,
    Activity.MODERATE: 1.55,
    Activity.ACTIVE: 1.725,
}
GOAL_ADJUSTMENT_KCAL = {Goal.LOSE: -500, Goal.KEEP: 0, Goal.GAIN: 300}
MIN_TARGET_KCAL = 1200
ENERGY_SHARES = {"carbs": 0.5, "protein": 0.2, "fat": 0.3}
KCAL_PER_GRAM = {"carbs": 4, "protein": 4, "fat": 9}
B12_MIN_UG = 4.0
# The National Academies' allowance for the lower absorption of non-haem iron.
VEGETARIAN_IRON_FACTOR = 1.8


@dataclass(frozen=True)
class EnergyCalculation:
    basal_kcal: int
    activity_factor: float
    maintenance_kcal: int
    goal_adjustment_kcal: int
    target_kcal: int


@dataclass(frozen=True)
class DailyTargets:
    kcal: int
    protein_g: float
    carbs_g: float
    fat_g: float
    fibre_g: float
    micro: dict[str, IntakeRange]
    calculation: EnergyCalculation


def round_half_up(value: float) -> int:
    return math.floor(value + 0.5)


def calculate_energy(profile: BodyProfile) -> EnergyCalculation:
    """Apply the Mifflin–St Jeor equation, the activity factor, the goal and MIN_TARGET_KCAL."""
    basal_kcal = (
        10 * profile.weight_kg
        + 6.25 * profile.height_cm
        - 5 * profile.age_years
        + SEX_OFFSET_KCAL[profile.sex]
    )
    activity_factor = ACTIVITY_FACTORS[profile.activity]
    maintenance_kcal = round_half_up(basal_kcal * activity_factor)
    goal_adjustment_kcal = GOAL_ADJUSTMENT_KCAL[profile.goal]
    return EnergyCalculation(
        basal_kcal=round_half_up(basal_kcal),
        activity_factor=activity_factor,
        maintenance_kcal=maintenance_kcal,
        goal_adjustment_kcal=goal_adjustment_kcal,
        target_kcal=max(MIN_TARGET_KCAL, maintenance_kcal + goal_adjustment_kcal),
    )


def calculate_daily_targets(
    profile: BodyProfile, *, has_iron_factor: bool = False, overrides: Mapping[str, float] | None = None
) -> DailyTargets:
    """Calculate all targets. `overrides` maps nutrient codes to the minimums that the member set."""
    overrides = overrides or {}
    calculation = calculate_energy(profile)
    kcal = round_half_up(overrides.get("kcal", calculation.target_kcal))
    intakes = get_reference_intakes(profile.sex, profile.age_years)

    minimums = {code: intake.min for code, intake in intakes.items()}
    for code, share in ENERGY_SHARES.items():
        minimums[code] = round(kcal * share / KCAL_PER_GRAM[code], 1)
    minimums["b12"] = B12_MIN_UG
    minimums["sodium"] = 0
    if has_iron_factor:
        minimums["iron"] = round(minimums["iron"] * VEGETARIAN_IRON_FACTOR, 1)
    minimums.update(overrides)

    return DailyTargets(
        kcal=kcal,
        protein_g=minimums["protein"],
        carbs_g=minimums["carbs"],
        fat_g=minimums["fat"],
        fibre_g=minimums["fibre"],
        micro={
            code: IntakeRange(min=minimums[code], max=intake.max)
            for code, intake in intakes.items()
            if code not in ("protein", "fibre")
        },
        calculation=calculation,
    )
