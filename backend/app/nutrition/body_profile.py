"""The facts about a member from which daily targets are calculated."""

from dataclasses import dataclass
from enum import StrEnum

# The energy equation and the reference intakes apply to adults only.
MIN_AGE_YEARS = 18
MAX_AGE_YEARS = 120
MIN_WEIGHT_KG = 30
MAX_WEIGHT_KG = 300


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"


class Activity(StrEnum):
    SEDENTARY = "sedentary"
    LIGHT = "light"
    MODERATE = "moderate"
    ACTIVE = "active"


class Goal(StrEnum):
    LOSE = "lose"
    KEEP = "keep"
    GAIN = "gain"


@dataclass(frozen=True)
class BodyProfile:
    sex: Sex
    age_years: int
    height_cm: int
    weight_kg: float
    activity: Activity
    goal: Goal
