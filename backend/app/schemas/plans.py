import datetime
from uuid import UUID

from pydantic import Field

from app.models.plans import EnrolmentState
from app.nutrition.aisle import Aisle
from app.nutrition.body_profile import Goal
from app.nutrition.diet import Allergen, DietType, Meal
from app.nutrition.shopping_unit import ShoppingUnit
from app.nutrition.targets import MIN_TARGET_KCAL
from app.schemas.common import ApiModel, Text, UnknownKcalShareMap

MAX_PLAN_DAYS = 28
MAX_MEALS_PER_DAY = 8


class PlanSummary(ApiModel):
    id: UUID
    title: str
    title_es: str
    goal: Goal
    diet_type: DietType
    days: int
    kcal_per_day: int
    premium: bool
    is_published: bool
    photo_url: str | None
    thumbnail_url: str | None


class PlanMealRead(ApiModel):
    index: int = Field(description="Identifies the meal within its plan")
    day: int
    meal: Meal
    recipe_id: UUID
    servings: float
    batch_servings: float = Field(description="The servings to cook, including the next day's leftovers")
    kcal: float
    title: str
    thumbnail_url: str
    is_leftover: bool = Field(description="The recipe is the previous day's dinner")


class NutrientCoverageRead(ApiModel):
    code: str
    amount: float = Field(description="The daily average of meals and scheduled supplements together")
    supplement_amount: float
    minimum: float
    is_met: bool


class CoverageRead(ApiModel):
    macros: list[NutrientCoverageRead]
    food_nutrients: list[NutrientCoverageRead]
    supplement_nutrients: list[NutrientCoverageRead]
    exceeded_codes: list[str] = Field(description="Nutrients above their upper limit on at least one day")


class PlanRead(PlanSummary):
    description: str
    description_es: str
    cover_recipe_id: UUID | None
    allergens: list[Allergen]
    is_personal: bool
    is_locked: bool = Field(description="`dayMeals` holds day 1 only")
    day_meals: list[PlanMealRead]
    coverage: CoverageRead | None = Field(description="Null for an account without targets")


class PlanQuery(ApiModel):
    is_scaled: bool = Field(default=False, description="Scale the portions to the member's kcal target")


class PlanMealWrite(ApiModel):
    day: int = Field(ge=1, le=MAX_PLAN_DAYS)
    meal: Meal
    recipe_id: UUID
    servings: float = Field(ge=0.25, le=4, multiple_of=0.25)


class PlanWrite(ApiModel):
    title: Text = Field(min_length=3, max_length=60)
    title_es: Text = Field(default="", max_length=60)
    description: Text = Field(min_length=10, max_length=400)
    description_es: Text = Field(default="", max_length=400)
    goal: Goal
    days: int = Field(ge=1, le=MAX_PLAN_DAYS)
    kcal_per_day: int = Field(ge=MIN_TARGET_KCAL, le=6000)
    premium: bool
    is_published: bool
    cover_recipe_id: UUID | None = Field(default=None, description="One of its recipes; the first if null")
    day_meals: list[PlanMealWrite] = Field(max_length=MAX_PLAN_DAYS * MAX_MEALS_PER_DAY)


class PlannerOptions(ApiModel):
    """The targets, diet type and allergens come from the member's profile."""

    day_count: int = Field(ge=1, le=14)
    max_minutes: int | None = Field(default=None, ge=5, le=1440)
    disliked_food_ids: list[UUID] = Field(default=[], max_length=30)
    has_leftovers: bool = False
    counts_supplements: bool = True


class MealAlternative(ApiModel):
    meal: PlanMealRead
    covered_count: int = Field(description="How many of `coverage.foodNutrients` the plan would then meet")


class MealSwap(ApiModel):
    recipe_id: UUID = Field(description="The recipe of one of the meal's alternatives")


class EnrolmentCreate(PlanQuery):
    plan_id: UUID


class ShoppingFood(ApiModel):
    key: str
    name: str
    name_es: str | None
    aisle: Aisle
    thumbnail: str
    unit: ShoppingUnit
    unit_grams: float


class EnrolledRecipe(ApiModel):
    serving_grams: float
    per100g: dict[str, float]
    unknown_kcal_shares: UnknownKcalShareMap = Field(default_factory=dict)
    shopping_grams: dict[str, float] = Field(description="Grams to buy for one serving, by ShoppingFood key")


class EnrolmentRead(ApiModel):
    """Holds all that logging a meal and the shopping list need offline."""

    id: UUID
    plan_id: UUID
    start_date: datetime.date
    state: EnrolmentState
    ended_at: datetime.datetime | None
    plan: PlanRead
    recipes: dict[str, EnrolledRecipe] = Field(description="By recipe id")
    shopping_foods: list[ShoppingFood] = Field(description="In aisle order")


class LatestEnrolment(ApiModel):
    enrolment: EnrolmentRead | None = Field(description="The active enrolment, else the one that ended last")
