from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, String, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel
from typing_extensions import TypedDict

from app.models.columns import create_enum_type
from app.nutrition.aisle import Aisle
from app.nutrition.catalogue import NutrientAmounts, UnknownKcalShares
from app.nutrition.diet import Allergen, FoodDietType


class FoodSource(StrEnum):
    FDC = "fdc"
    RECIPE = "recipe"
    CUSTOM = "custom"


class StoredPortion(TypedDict):
    """A household measure, and the weight of one such measure."""

    name: str
    grams: float


class Food(SQLModel, table=True):
    __tablename__ = "foods"
    __table_args__ = (
        Index(
            "ix_foods_owner_id_barcode",
            "owner_id",
            "barcode",
            unique=True,
            postgresql_where=text("barcode IS NOT NULL"),
        ),
        Index(None, "key", postgresql_where=text("key IS NOT NULL")),
    )

    id: UUID = Field(primary_key=True)
    source: FoodSource = Field(sa_type=create_enum_type(FoodSource))
    # Set for the bundled foods only, which every member can read.
    external_id: str | None = Field(default=None, unique=True)
    # Set for the common foods only. Recipe files refer to foods by it.
    key: str | None = None
    owner_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="CASCADE", index=True)
    name: str
    name_es: str | None = None
    description: str = ""
    aliases: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    diet_type: FoodDietType = Field(sa_type=create_enum_type(FoodDietType))
    # None means unknown, which never counts as safe.
    allergens: list[Allergen] | None = Field(default=None, sa_type=ARRAY(create_enum_type(Allergen)))
    aisle: Aisle = Field(default=Aisle.OTHER, sa_type=create_enum_type(Aisle))
    thumbnail: str
    per100g: NutrientAmounts = Field(sa_type=JSONB)
    # Empty unless the food is a recipe.
    unknown_kcal_shares: UnknownKcalShares = Field(
        default_factory=dict, sa_type=JSONB, sa_column_kwargs={"server_default": "{}"}
    )
    # The default amount is `default_portion_count` of the first portion.
    portions: list[StoredPortion] = Field(default_factory=list, sa_type=JSONB)
    default_portion_count: float = 1
    is_suggestable: bool = False
    search_rank: int = 0

    # Set for members' custom foods only.
    barcode: str | None = None
    label_format: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    search_text: str | None = None

    # Foods are soft-deleted, so that entries still queued on a phone can refer to them.
    deleted_at: datetime | None = None
