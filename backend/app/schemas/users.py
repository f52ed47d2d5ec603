from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.accounts import Language, Role, UnitSystem
from app.nutrition.body_profile import Activity, Goal, Sex
from app.nutrition.diet import Allergen, DietType
from app.schemas.common import ApiModel, Text, TimeZone
from app.schemas.weight_entries import WeightKg

MIN_DISPLAY_NAME_LENGTH = 2
MAX_DISPLAY_NAME_LENGTH = 40

DisplayName = Annotated[Text, Field(min_length=MIN_DISPLAY_NAME_LENGTH, max_length=MAX_DISPLAY_NAME_LENGTH)]


class UserRead(ApiModel):
    """The caller's own account. It is never returned to another member."""

    id: UUID
    email: str
    is_email_confirmed: bool
    has_password: bool
    display_name: str
    role: Role
    is_subscriber: bool
    subscription_expires_at: datetime | None
    is_onboarded: bool
    created_at: datetime
    time_zone: str
    language: Language
    unit_system: UnitSystem
    diet_type: DietType | None
    sex: Sex | None
    birth_year: int | None
    height_cm: int | None
    weight_kg: float | None
    activity: Activity | None
    goal: Goal | None
    allergens: list[Allergen]
    has_iron_factor: bool
    target_overrides: dict[str, float]


class UserUpdate(ApiModel):
    """An absent or null field keeps its value."""

    display_name: DisplayName | None = None
    time_zone: TimeZone | None = None
    language: Language | None = None
    unit_system: UnitSystem | None = None


class ProfileUpdate(ApiModel):
    diet_type: DietType
    sex: Sex
    birth_year: int = Field(ge=1900, le=2200)
    height_cm: int = Field(ge=120, le=230)
    weight_kg: WeightKg
    activity: Activity
    goal: Goal
    time_zone: TimeZone
    allergens: list[Allergen] | None = Field(default=None, max_length=len(Allergen))
    unit_system: UnitSystem | None = None


class SubscriptionReceipt(ApiModel):
    receipt: Text = Field(min_length=1, max_length=100_000)
