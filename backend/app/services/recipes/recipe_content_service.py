"""Applies the editor's fields to a recipe."""

from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.covers.layout_inference import infer_layout
from app.models.accounts import User
from app.models.foods import Food, FoodSource
from app.models.images import ImageAudience, get_image_url
from app.models.recipes import Recipe, RecipeOrigin
from app.nutrition.diet import FoodDietType
from app.schemas.recipes import IngredientWrite, RecipeUpdate
from app.services.media import image_service
from app.services.recipes import recipe_cover_service, recipe_rules
from app.services.recipes.recipe_columns import derive_ingredient_columns
from app.services.recipes.recipe_ingredient_service import Ingredient, load_foods, load_ingredients
from app.services.tracking.food_access_service import FoodNotFoundError

COPIED_FIELDS = {"title", "description", "cuisine", "meal_type", "servings", "minutes", "steps"}


def is_usable_as_ingredient(food: Food, user: User) -> bool:
    return food.source != FoodSource.RECIPE and food.owner_id in (None, user.id)


async def resolve_ingredients(
    session: AsyncSession, user: User, recipe: Recipe, items: Sequence[IngredientWrite]
) -> list[Ingredient]:
    """Foods that `recipe` already has stay usable, even those of another moderator."""
    foods = {ingredient.food.id: ingredient.food for ingredient in await load_ingredients(session, recipe)}
    requested_foods = await load_foods(session, (item.food_id for item in items))
    foods |= {food.id: food for food in requested_foods if is_usable_as_ingredient(food, user)}
    for index, item in enumerate(items):
        if item.food_id not in foods:
            raise FoodNotFoundError(
                f"foodId {item.food_id} does not exist", {f"ingredients.{index}.foodId": "does not exist"}
            )
    return [Ingredient(foods[item.food_id], item.grams, item.note or None) for item in items]


async def replace_photo(session: AsyncSession, user: User, recipe: Recipe, image_url: str | None) -> None:
    old_image_id = recipe.image_id
    if image_url == (get_image_url(old_image_id) if old_image_id else None):
        return
    recipe.image_id = None
    if image_url is not None:
        image = await image_service.attach_image(session, user, image_url, ImageAudience.OWNER)
        image.owner_id = recipe.author_id
        recipe.image_id = image.id
    await image_service.delete_image(session, old_image_id)


def update_pictures(session: AsyncSession, recipe: Recipe, ingredients: Sequence[Ingredient]) -> None:
    if recipe.slug is None:
        recipe.cover_layout = infer_layout(recipe.title)
    cover = recipe_cover_service.specify_recipe_cover(recipe, ingredients)
    columns = recipe_cover_service.derive_picture_columns(recipe.origin, recipe.id, cover, recipe.image_id)
    # Earlier covers of a library recipe are kept, because many members' logs show them.
    if recipe.origin == RecipeOrigin.COMMUNITY and recipe.cover_version not in ("", columns["cover_version"]):
        recipe_cover_service.delete_cover_files(session, recipe)
    recipe.sqlmodel_update(columns)


async def apply_content(session: AsyncSession, user: User, recipe: Recipe, content: RecipeUpdate) -> None:
    ingredients = await resolve_ingredients(session, user, recipe, content.ingredients)
    columns = derive_ingredient_columns(ingredients, content.servings)
    recipe_rules.validate_serving_weight(columns["serving_grams"])
    if not content.is_draft:
        recipe_rules.validate_completeness(ingredients, content.steps)
        recipe_rules.validate_diet_type(ingredients, content.diet_type)
    # An author can claim less than the ingredients allow, as when a step suggests cheese.
    if columns["diet_type"] == FoodDietType.VEGAN:
        columns["diet_type"] = FoodDietType(content.diet_type)

    recipe.sqlmodel_update(content.model_dump(include=COPIED_FIELDS) | columns)
    await replace_photo(session, user, recipe, content.image_url)
    update_pictures(session, recipe, ingredients)
