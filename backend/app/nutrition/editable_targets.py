"""The targets that a member can override, and the range that each override must stay in."""

from dataclasses import dataclass

from app.nutrition.reference_intakes import read_reference_rows
from app.nutrition.targets import MIN_TARGET_KCAL, DailyTargets

MIN_OVERRIDE = 0.1
# For a micronutrient without an upper limit on its total intake, in its own unit.
DEFAULT_MAX_OVERRIDE = 10_000


@dataclass(frozen=True)
class EditableTarget:
    calculated: float
    min: float
    max: float


def get_editable_targets(targets: DailyTargets) -> dict[str, EditableTarget]:
    """Return the editable targets by nutrient code. Sodium has a maximum only, so it is absent."""
    # The other upper limits cover one form only. Magnesium's is even below a man's reference intake.
    total_limit_codes = {
        row["nutrient"] for row in read_reference_rows() if row["upper_limit_scope"] == "all_intake"
    }
    editable_targets = {
        "kcal": EditableTarget(targets.calculation.target_kcal, min=MIN_TARGET_KCAL, max=6000),
        "protein": EditableTarget(targets.protein_g, min=1, max=400),
        "carbs": EditableTarget(targets.carbs_g, min=1, max=1000),
        "fat": EditableTarget(targets.fat_g, min=1, max=400),
        "fibre": EditableTarget(targets.fibre_g, min=1, max=150),
    }
    for code, intake in targets.micro.items():
        if intake.min > 0:
            max_amount = intake.max if intake.max and code in total_limit_codes else DEFAULT_MAX_OVERRIDE
            editable_targets[code] = EditableTarget(intake.min, min=MIN_OVERRIDE, max=max_amount)
    return editable_targets
