from datetime import datetime
from enum import StrEnum
from typing import Any, NotRequired
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel
from typing_extensions import TypedDict

from app.models.columns import create_enum_type, get_timestamp
from app.nutrition.catalogue import NutrientAmounts, UnknownKcalShares
from app.nutrition.cuisine import Cuisine
from app.nutrition.diet import Allergen, FoodDietType, Meal
from app.nutrition.nutrient_claims import ClaimNutrient


class RecipeOrigin(StrEnum):
    LIBRARY = "library"
    COMMUNITY = "community"


class RecipeStatus(StrEnum):
    """A library recipe is APPROVED while it is published, and a DRAFT otherwise."""

    DRAFT = "draft"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class StoredIngredient(TypedDict):
    food_id: str
    grams: float
    note: str | None
    # A copy of a member's own food, so that its later edits or deletion leave the recipe as reviewed.
    custom_food: NotRequired[dict[str, Any]]


class Recipe(SQLModel, table=True):
    __tablename__ = "recipes"
    __table_args__ = (
        Index(None, "origin", "status", "updated_at", "id"),
        Index(None, "author_id", "updated_at", "id"),
        CheckConstraint("servings > 0", name="positive_servings"),
        CheckConstraint("(origin = 'community') = (author_id IS NOT NULL)", name="community_author"),
    )

    # Also the id of the food through which the recipe is logged.
    id: UUID = Field(foreign_key="foods.id", ondelete="CASCADE", primary_key=True)
    origin: RecipeOrigin = Field(sa_type=create_enum_type(RecipeOrigin))
    # Set for the recipes of data/recipes only.
    slug: str | None = Field(default=None, unique=True)
    # Set for community recipes only.
    author_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="CASCADE")
    status: RecipeStatus = Field(default=RecipeStatus.DRAFT, sa_type=create_enum_type(RecipeStatus))
    reject_reason: str | None = None
    # Increases with each edit. A review names the version that the moderator read.
    version: int = 1
    # Seeding skips a recipe that a moderator has changed.
    is_edited: bool = False
    # The ascending sort key of the browse order.
    position: int = Field(default=0, sa_type=BigInteger)
    updated_at: datetime = Field(default_factory=get_timestamp)

    title: str
    description: str
    cuisine: Cuisine = Field(sa_type=create_enum_type(Cuisine))
    meal_type: Meal = Field(sa_type=create_enum_type(Meal))
    servings: int
    minutes: int
    ingredients: list[StoredIngredient] = Field(sa_type=JSONB)
    steps: list[str] = Field(sa_type=JSONB)

    # Derived from the ingredients. Only a draft can have an unknown diet type.
    diet_type: FoodDietType = Field(sa_type=create_enum_type(FoodDietType))
    # None means unknown, which never counts as safe.
    allergens: list[Allergen] | None = Field(sa_type=ARRAY(create_enum_type(Allergen)))
    per_serving: NutrientAmounts = Field(sa_type=JSONB)
    unknown_kcal_shares: UnknownKcalShares = Field(
        default_factory=dict, sa_type=JSONB, sa_column_kwargs={"server_default": "{}"}
    )
    serving_grams: float
    kcal: float
    rich_in: list[ClaimNutrient] = Field(sa_type=ARRAY(create_enum_type(ClaimNutrient)))

    image_id: UUID | None = Field(default=None, foreign_key="images.id", ondelete="SET NULL", index=True)
    cover_layout: str
    # A digest of everything that the illustrated cover is drawn from.
    cover_version: str
    # The paths of the photo if there is one, else of the illustrated cover.
    photo_url: str
    thumbnail_url: str


class FavouriteRecipe(SQLModel, table=True):
    __tablename__ = "favourite_recipes"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    recipe_id: UUID = Field(foreign_key="recipes.id", ondelete="CASCADE", primary_key=True, index=True)
    created_at: datetime = Field(default_factory=get_timestamp)
