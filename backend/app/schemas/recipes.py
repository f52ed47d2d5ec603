from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import UUID4, Field

from app.models.recipes import RecipeOrigin, RecipeStatus
from app.nutrition.cuisine import Cuisine
from app.nutrition.diet import Allergen, DietType, FoodDietType, Meal
from app.nutrition.nutrient_claims import ClaimNutrient
from app.schemas.common import MAX_GRAMS, ApiModel, PageQuery, Text
from app.schemas.foods import FoodRead, Portion
from app.schemas.images import ImageUrl

MAX_MINUTES = 20_160


class RecipeSearchQuery(PageQuery):
    q: Text = Field(default="", max_length=100)


class RecipeQuery(RecipeSearchQuery):
    origin: RecipeOrigin = RecipeOrigin.LIBRARY
    vegan_only: bool = False
    meal_type: Meal | None = None
    cuisine: Cuisine | None = None
    rich_in: ClaimNutrient | None = None
    max_kcal: int | None = Field(default=None, ge=1, le=100_000)
    max_minutes: int | None = Field(default=None, ge=1, le=MAX_MINUTES)
    excluded_allergens: list[Allergen] = Field(default=[], max_length=len(Allergen))


class RecipeSummary(ApiModel):
    """Each field is a column of the recipes table. `kcal` is per serving."""

    id: UUID
    origin: RecipeOrigin
    status: RecipeStatus
    title: str
    photo_url: str
    thumbnail_url: str
    minutes: int
    kcal: float
    meal_type: Meal
    cuisine: Cuisine
    diet_type: FoodDietType
    allergens: list[Allergen] | None
    rich_in: list[ClaimNutrient]


class RecipeSubmission(RecipeSummary):
    """A row of an author's or a moderator's list."""

    author_name: str | None
    reject_reason: str | None
    updated_at: datetime


class IngredientRead(ApiModel):
    food_id: UUID
    name: str
    name_es: str | None
    grams: float
    note: str | None
    thumbnail: str
    diet_type: FoodDietType
    portions: list[Portion]
    per100g: dict[str, float] = Field(description="kcal and the macronutrients only")


class RecipeRead(RecipeSubmission):
    author_id: UUID | None
    is_bundled: bool = Field(description="True for the model-written recipes that ship with the server")
    version: int
    description: str
    image_url: str | None = Field(description="The uploaded photo. Null when `photoUrl` is an illustration.")
    servings: int
    ingredients: list[IngredientRead]
    steps: list[str]
    per_serving: dict[str, float]
    favourite_count: int
    food: FoodRead = Field(description="The recipe as a food, for logging")


class LoggedRecipeChanges(ApiModel):
    """The edited and deleted recipes among those that a member logged in the last month."""

    edited_foods: list[FoodRead] = Field(description="The version of each that a new entry would get")
    unavailable_ids: list[UUID] = Field(description="Deleted recipes, and drafts without ingredients")


class IngredientWrite(ApiModel):
    food_id: UUID
    grams: float = Field(ge=0.01, le=MAX_GRAMS)
    note: Text | None = Field(default=None, max_length=200)


class RecipeUpdate(ApiModel):
    """Only a draft can lack ingredients or steps."""

    title: Text = Field(min_length=3, max_length=100)
    description: Text = Field(default="", max_length=300)
    image_url: ImageUrl | None = None
    servings: int = Field(ge=1, le=20)
    minutes: int = Field(ge=1, le=MAX_MINUTES)
    meal_type: Meal
    cuisine: Cuisine = Cuisine.EVERYDAY
    diet_type: DietType
    ingredients: list[IngredientWrite] = Field(max_length=40)
    steps: list[Annotated[Text, Field(min_length=1, max_length=1000)]] = Field(max_length=30)
    is_draft: bool = False


class RecipeCreate(RecipeUpdate):
    id: UUID4 = Field(default_factory=uuid4, description="A repeated request updates the same recipe")
    origin: RecipeOrigin = RecipeOrigin.COMMUNITY


class RecipeQueueSummary(ApiModel):
    pending_count: int


class RecipeApproval(ApiModel):
    version: int = Field(ge=1, le=1_000_000_000, description="The version that the moderator read")


class RecipeRejection(RecipeApproval):
    reason: Text = Field(min_length=3, max_length=500)
