"""Reads one recipe, and decides who can."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.accounts import User
from app.models.recipes import FavouriteRecipe, Recipe, RecipeOrigin, RecipeStatus
from app.schemas.common import Page
from app.schemas.foods import FoodRead
from app.schemas.recipes import IngredientRead, RecipeRead, RecipeSubmission, RecipeSummary
from app.services.recipes.recipe_columns import build_recipe_food
from app.services.recipes.recipe_ingredient_service import Ingredient, load_ingredients

INGREDIENT_NUTRIENT_CODES = ("kcal", "protein", "carbs", "fat")


def is_visible_to_moderators(recipe: Recipe) -> bool:
    return recipe.origin == RecipeOrigin.LIBRARY or recipe.status != RecipeStatus.DRAFT


def is_readable(recipe: Recipe, user: User) -> bool:
    return (
        recipe.status == RecipeStatus.APPROVED
        or recipe.author_id == user.id
        or (user.is_moderator and is_visible_to_moderators(recipe))
    )


async def get_readable_recipe(
    session: AsyncSession, user: User, recipe_id: UUID, *, for_update: bool = False
) -> Recipe:
    recipe = await session.get(Recipe, recipe_id, with_for_update=for_update or None)
    if recipe is None or not is_readable(recipe, user):
        raise NotFoundError(f"recipe {recipe_id} does not exist")
    return recipe


def describe_ingredient(ingredient: Ingredient) -> IngredientRead:
    food = ingredient.food
    return IngredientRead.model_validate(
        {
            **dict(food),
            "food_id": food.id,
            "grams": ingredient.grams,
            "note": ingredient.note,
            "per100g": {
                code: food.per100g[code] for code in INGREDIENT_NUTRIENT_CODES if code in food.per100g
            },
        }
    )


async def describe_recipe(session: AsyncSession, recipe: Recipe) -> RecipeRead:
    author = await session.get(User, recipe.author_id) if recipe.author_id else None
    favourite_count = await session.scalar(
        select(func.count()).where(col(FavouriteRecipe.recipe_id) == recipe.id)
    )
    return RecipeRead.model_validate(
        {
            **dict(recipe),
            "author_name": author.display_name if author else None,
            "image_url": recipe.photo_url if recipe.image_id else None,
            "ingredients": [describe_ingredient(item) for item in await load_ingredients(session, recipe)],
            "favourite_count": favourite_count,
            "is_bundled": recipe.slug is not None,
            "food": build_recipe_food(recipe),
        }
    )


async def convert_to_foods(
    session: AsyncSession, page: Page[RecipeSummary] | Page[RecipeSubmission]
) -> Page[FoodRead]:
    """Return the recipes of `page` as foods, without the drafts that have no ingredients."""
    recipe_ids = [item.id for item in page.items]
    recipes = await session.exec(
        select(Recipe).where(col(Recipe.id).in_(recipe_ids), Recipe.serving_grams > 0)
    )
    foods = [FoodRead.model_validate(build_recipe_food(recipe)) for recipe in recipes]
    return Page(items=sorted(foods, key=lambda food: recipe_ids.index(food.id)), next_cursor=page.next_cursor)
