from datetime import date, datetime

from app.schemas.common import ApiModel, NutrientMap


class IntakeRangeRead(ApiModel):
    """A `min` of 0 means that the nutrient has a maximum only."""

    min: float
    max: float | None


class EnergyCalculationRead(ApiModel):
    basal_kcal: int
    activity_factor: float
    maintenance_kcal: int
    goal_adjustment_kcal: int
    target_kcal: int


class TargetsRead(ApiModel):
    effective_date: date
    kcal: int
    protein_g: float
    carbs_g: float
    fat_g: float
    fibre_g: float
    micro: dict[str, IntakeRangeRead]
    calculation: EnergyCalculationRead
    weight_kg: float
    updated_at: datetime


class EditableTargetRead(ApiModel):
    """`calculated` applies without an override. An override must be in [`min`, `max`]."""

    calculated: float
    min: float
    max: float


class TargetSettings(ApiModel):
    """The member's own minimums by nutrient code. An empty `overrides` resets every target."""

    overrides: NutrientMap
    has_iron_factor: bool
