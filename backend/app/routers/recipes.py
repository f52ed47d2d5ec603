from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import CurrentUser, Session
from app.schemas.common import Page
from app.schemas.recipes import RecipeQuery, RecipeRead, RecipeSummary
from app.services import recipe_catalogue_service, recipe_service

router = APIRouter(tags=["recipes"])


@router.get("/recipes")
async def list_recipes(
    query: Annotated[RecipeQuery, Query()], user: CurrentUser, session: Session
) -> Page[RecipeSummary]:
    return await recipe_catalogue_service.list_recipes(session, query)


@router.get("/recipes/{recipe_id}")
async def get_recipe(recipe_id: UUID, user: CurrentUser, session: Session) -> RecipeRead:
    recipe = await recipe_service.get_readable_recipe(session, user, recipe_id)
    return await recipe_service.describe_recipe(session, recipe)
