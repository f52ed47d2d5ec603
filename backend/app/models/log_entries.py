import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.models.columns import create_enum_type, get_timestamp
from app.models.foods import StoredPortion
from app.nutrition.catalogue import NutrientAmounts, UnknownKcalShares
from app.nutrition.diet import Meal


class LogEntry(SQLModel, table=True):
    __tablename__ = "log_entries"
    __table_args__ = (Index(None, "user_id", "date"), CheckConstraint("grams > 0", name="positive_grams"))

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    # Chosen by the phone, and the idempotency key of the create request.
    id: UUID = Field(primary_key=True)
    date: datetime.date
    meal: Meal = Field(sa_type=create_enum_type(Meal))

    # None for supplement doses, quick adds and imported rows.
    food_id: UUID | None = Field(default=None, foreign_key="foods.id", ondelete="SET NULL", index=True)
    grams: float | None = None
    # The measure in which the member entered the amount. None means grams.
    portion: StoredPortion | None = Field(default=None, sa_type=JSONB(none_as_null=True))

    # The snapshot: later changes to the food leave it as it is.
    name: str
    name_es: str | None = None
    thumbnail: str | None = None
    nutrients: NutrientAmounts = Field(sa_type=JSONB)
    unknown_kcal_shares: UnknownKcalShares = Field(
        default_factory=dict, sa_type=JSONB, sa_column_kwargs={"server_default": "{}"}
    )

    is_supplement: bool = False
    # The scheduled dose or planned meal that the entry fulfils. Not foreign keys: entries outlive both.
    supplement_id: UUID | None = None
    plan_day_ref: str | None = None

    created_at: datetime.datetime = Field(default_factory=get_timestamp)
    # A deleted entry keeps its row, so that a replayed create cannot bring it back and Undo can.
    deleted_at: datetime.datetime | None = None
