from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from app import clock
from app.models.columns import create_enum_type, get_timestamp
from app.nutrition.body_profile import Activity, Goal, Sex
from app.nutrition.catalogue import NutrientAmounts
from app.nutrition.diet import Allergen, DietType


class Role(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class UnitSystem(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


class EmailCodePurpose(StrEnum):
    CONFIRM_EMAIL = "confirm_email"
    RESET_PASSWORD = "reset_password"


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    is_email_confirmed: bool = False
    password_hash: str | None = None
    google_subject: str | None = Field(default=None, unique=True)
    display_name: str
    role: Role = Field(default=Role.MEMBER, sa_type=create_enum_type(Role))
    subscription_expires_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_timestamp)

    city_id: int | None = Field(default=None, foreign_key="cities.id", ondelete="SET NULL")
    time_zone: str = "UTC"
    language: Language = Field(default=Language.ENGLISH, sa_type=create_enum_type(Language))
    unit_system: UnitSystem = Field(default=UnitSystem.METRIC, sa_type=create_enum_type(UnitSystem))

    # None until onboarding is complete.
    diet_type: DietType | None = Field(default=None, sa_type=create_enum_type(DietType))
    sex: Sex | None = Field(default=None, sa_type=create_enum_type(Sex))
    birth_year: int | None = None
    height_cm: int | None = None
    weight_kg: float | None = None
    activity: Activity | None = Field(default=None, sa_type=create_enum_type(Activity))
    goal: Goal | None = Field(default=None, sa_type=create_enum_type(Goal))

    allergens: list[Allergen] = Field(default_factory=list, sa_type=ARRAY(create_enum_type(Allergen)))
    has_iron_factor: bool = False
    target_overrides: NutrientAmounts = Field(default_factory=dict, sa_type=JSONB)

    @property
    def is_subscriber(self) -> bool:
        return self.subscription_expires_at is not None and self.subscription_expires_at > clock.get_now()

    @property
    def is_moderator(self) -> bool:
        return self.role == Role.MODERATOR

    @property
    def is_onboarded(self) -> bool:
        return self.diet_type is not None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class AuthSession(SQLModel, table=True):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class EmailCode(SQLModel, table=True):
    __tablename__ = "email_codes"
    __table_args__ = (UniqueConstraint("user_id", "purpose"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    purpose: EmailCodePurpose = Field(sa_type=create_enum_type(EmailCodePurpose))
    # None until the worker has generated and sent the code, so no table or queue holds it in clear text.
    code_digest: str | None = None
    failed_attempt_count: int = 0
    expires_at: datetime
