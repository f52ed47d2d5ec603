from typing import Annotated

from fastapi import APIRouter, Query

from app.dependencies import CurrentUser, Session
from app.schemas.common import Text
from app.schemas.foods import FoodRead
from app.services.tracking import food_search_service

router = APIRouter(prefix="/foods", tags=["foods"])

SearchText = Annotated[Text, Query(max_length=100)]
ResultLimit = Annotated[int, Query(ge=1, le=100)]


@router.get("")
async def search_foods(
    q: SearchText, user: CurrentUser, session: Session, limit: ResultLimit = 20
) -> list[FoodRead]:
    return await food_search_service.search_foods(session, user, q, limit)


@router.get("/similar")
async def list_similar_foods(
    q: SearchText, user: CurrentUser, session: Session, limit: ResultLimit = 20
) -> list[FoodRead]:
    """The foods that match all but one word of `q`, for a search without results."""
    return await food_search_service.list_similar_foods(session, q, limit)


@router.get("/common")
async def list_common_foods(user: CurrentUser, session: Session) -> list[FoodRead]:
    """The foods that the app stores for instant and offline search."""
    return await food_search_service.list_common_foods(session)
