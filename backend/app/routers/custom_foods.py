from uuid import UUID

from fastapi import APIRouter
from pydantic import UUID4

from app.dependencies import CurrentUser, Session
from app.schemas.custom_foods import CustomFoodRead, CustomFoodWrite
from app.services.tracking import custom_food_service

router = APIRouter(prefix="/custom-foods", tags=["custom foods"])


@router.get("")
async def list_custom_foods(user: CurrentUser, session: Session) -> list[CustomFoodRead]:
    foods = await custom_food_service.list_custom_foods(session, user)
    return [CustomFoodRead.model_validate(food) for food in foods]


@router.put("/{food_id}")
async def save_custom_food(
    food_id: UUID4, body: CustomFoodWrite, user: CurrentUser, session: Session
) -> CustomFoodRead:
    """The client chooses `food_id`. It is a version 4 UUID, so it cannot take a future bundled food's id."""
    food = await custom_food_service.save_custom_food(session, user, food_id, body)
    return CustomFoodRead.model_validate(food)


@router.delete("/{food_id}", status_code=204)
async def delete_custom_food(food_id: UUID, user: CurrentUser, session: Session) -> None:
    await custom_food_service.delete_custom_food(session, user, food_id)
