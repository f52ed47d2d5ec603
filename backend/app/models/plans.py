import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.models.columns import create_enum_type, get_timestamp
from app.nutrition.body_profile import Goal
from app.nutrition.diet import DietType

# The fields of each PlannedMeal, in menu order.
StoredMeals = list[dict[str, Any]]


class EnrolmentState(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"
    STOPPED = "stopped"


class Plan(SQLModel, table=True):
    __tablename__ = "plans"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Set for the plans of data/plans only.
    slug: str | None = Field(default=None, unique=True)
    # Set for personal plans only, together with the PlannerOptions that they were made for.
    owner_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="CASCADE", index=True)
    planner_options: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    is_published: bool = False
    # Seeding skips a plan that a moderator has changed.
    is_edited: bool = False

    title: str
    title_es: str = ""
    description: str = ""
    description_es: str = ""
    goal: Goal = Field(sa_type=create_enum_type(Goal))
    diet_type: DietType = Field(sa_type=create_enum_type(DietType))
    days: int
    kcal_per_day: int
    premium: bool
    cover_recipe_id: UUID | None = Field(
        default=None, foreign_key="recipes.id", ondelete="SET NULL", index=True
    )
    day_meals: StoredMeals = Field(sa_type=JSONB)


class PlanEnrolment(SQLModel, table=True):
    __tablename__ = "plan_enrolments"
    __table_args__ = (
        Index("ix_plan_enrolments_active", "user_id", unique=True, postgresql_where=text("state = 'active'")),
        Index(None, "user_id", "ended_at"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    plan_id: UUID = Field(foreign_key="plans.id", ondelete="CASCADE", index=True)
    start_date: datetime.date
    state: EnrolmentState = Field(default=EnrolmentState.ACTIVE, sa_type=create_enum_type(EnrolmentState))
    created_at: datetime.datetime = Field(default_factory=get_timestamp)
    ended_at: datetime.datetime | None = None

    # The member's copy, in their portions. A moderator's later edits to the plan leave it as it is.
    days: int
    kcal_per_day: int
    day_meals: StoredMeals = Field(sa_type=JSONB)
