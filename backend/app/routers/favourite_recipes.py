from uuid import UUID

from fastapi import APIRouter

from app.dependencies import CurrentUser, Session
from app.schemas.recipes import RecipeSummary
from app.services.recipes import favourite_recipe_service

router = APIRouter(prefix="/me/favourite-recipes", tags=["recipes"])


@router.get("")
async def list_favourite_recipes(user: CurrentUser, session: Session) -> list[RecipeSummary]:
    recipes = await favourite_recipe_service.list_favourites(session, user)
    return [RecipeSummary.model_validate(recipe) for recipe in recipes]


@router.put("/{recipe_id}")
async def add_favourite_recipe(recipe_id: UUID, user: CurrentUser, session: Session) -> RecipeSummary:
    return RecipeSummary.model_validate(
        await favourite_recipe_service.add_favourite(session, user, recipe_id)
    )


@router.delete("/{recipe_id}", status_code=204)
async def remove_favourite_recipe(recipe_id: UUID, user: CurrentUser, session: Session) -> None:
    await favourite_recipe_service.remove_favourite(session, user, recipe_id)
