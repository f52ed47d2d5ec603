import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.models.columns import get_timestamp


class Targets(SQLModel, table=True):
    """The targets that apply from `effective_date` until the member's next row."""

    __tablename__ = "targets"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    effective_date: datetime.date = Field(primary_key=True)
    kcal: int
    protein_g: float
    carbs_g: float
    fat_g: float
    fibre_g: float
    # IntakeRange values by nutrient code, and an EnergyCalculation.
    micro: dict[str, dict[str, Any]] = Field(sa_type=JSONB)
    calculation: dict[str, float] = Field(sa_type=JSONB)
    weight_kg: float
    updated_at: datetime.datetime = Field(default_factory=get_timestamp)


class WeightEntry(SQLModel, table=True):
    __tablename__ = "weight_entries"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    date: datetime.date
    kg: float
    created_at: datetime.datetime = Field(default_factory=get_timestamp)
