"""The recipe lists in the form that Add food logs from."""

from typing import Annotated

from fastapi import APIRouter, Query

from app.dependencies import CurrentUser, Session
from app.schemas.common import Page
from app.schemas.foods import FoodRead
from app.schemas.recipes import LoggedRecipeChanges, RecipeQuery, RecipeSearchQuery
from app.services.recipes import recipe_catalogue_service, recipe_service, recipe_submission_service
from app.services.tracking import logged_recipe_service

router = APIRouter(tags=["recipes"])


@router.get("/recipe-foods")
async def list_recipe_foods(
    query: Annotated[RecipeQuery, Query()], user: CurrentUser, session: Session
) -> Page[FoodRead]:
    page = await recipe_catalogue_service.list_recipes(session, query)
    return await recipe_service.convert_to_foods(session, page)


@router.get("/me/recipe-foods")
async def list_own_recipe_foods(
    query: Annotated[RecipeSearchQuery, Query()], user: CurrentUser, session: Session
) -> Page[FoodRead]:
    page = await recipe_submission_service.list_own_recipes(session, user, query)
    return await recipe_service.convert_to_foods(session, page)


@router.get("/me/logged-recipe-changes")
async def get_logged_recipe_changes(user: CurrentUser, session: Session) -> LoggedRecipeChanges:
    return await logged_recipe_service.get_recipe_changes(session, user)
