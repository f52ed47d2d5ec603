from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import CurrentUser, Session
from app.schemas.common import Page
from app.schemas.recipes import (
    RecipeCreate,
    RecipeQuery,
    RecipeRead,
    RecipeSearchQuery,
    RecipeSubmission,
    RecipeSummary,
    RecipeUpdate,
)
from app.services.recipes import (
    recipe_catalogue_service,
    recipe_editing_service,
    recipe_service,
    recipe_submission_service,
)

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


@router.post("/recipes", status_code=201)
async def create_recipe(body: RecipeCreate, user: CurrentUser, session: Session) -> RecipeRead:
    recipe = await recipe_editing_service.create_recipe(session, user, body)
    return await recipe_service.describe_recipe(session, recipe)


@router.put("/recipes/{recipe_id}")
async def update_recipe(
    recipe_id: UUID, body: RecipeUpdate, user: CurrentUser, session: Session
) -> RecipeRead:
    recipe = await recipe_editing_service.update_recipe(session, user, recipe_id, body)
    return await recipe_service.describe_recipe(session, recipe)


@router.delete("/recipes/{recipe_id}", status_code=204)
async def delete_recipe(recipe_id: UUID, user: CurrentUser, session: Session) -> None:
    await recipe_editing_service.delete_own_recipe(session, user, recipe_id)


@router.get("/me/recipes")
async def list_own_recipes(
    query: Annotated[RecipeSearchQuery, Query()], user: CurrentUser, session: Session
) -> Page[RecipeSubmission]:
    return await recipe_submission_service.list_own_recipes(session, user, query)
