from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel
from typing_extensions import TypedDict

from app.models.columns import create_enum_type, get_timestamp
from app.nutrition.catalogue import NutrientAmounts


class SupplementKind(StrEnum):
    B12 = "b12"
    VITAMIN_D = "vitamin_d"
    IODINE = "iodine"
    ALGAE_OIL = "algae_oil"
    IRON = "iron"
    MULTIVITAMIN = "multivitamin"
    OTHER = "other"


class StoredLabelAmount(TypedDict):
    code: str
    amount: float
    unit: str


class Supplement(SQLModel, table=True):
    __tablename__ = "supplements"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    # Chosen by the phone, so that doses logged offline can refer to it.
    id: UUID = Field(primary_key=True)
    kind: SupplementKind = Field(sa_type=create_enum_type(SupplementKind))
    name: str
    # One dose as the member entered it, and the same dose in the units of the nutrient catalogue.
    label_amounts: list[StoredLabelAmount] = Field(sa_type=JSONB)
    nutrients: NutrientAmounts = Field(sa_type=JSONB)
    # The ISO weekdays (Monday is 1) on which one dose is due.
    weekdays: list[int] = Field(sa_type=ARRAY(SmallInteger))
    created_at: datetime = Field(default_factory=get_timestamp)
