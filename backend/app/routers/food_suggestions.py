from fastapi import APIRouter

from app.dependencies import CurrentSubscriber, Session
from app.schemas.food_suggestions import FoodSuggestionRead, FoodSuggestionRequest
from app.services.tracking import food_suggestion_service

router = APIRouter(prefix="/food-suggestions", tags=["food suggestions"])


@router.post("")
async def suggest_foods(
    body: FoodSuggestionRequest, user: CurrentSubscriber, session: Session
) -> list[FoodSuggestionRead]:
    return await food_suggestion_service.suggest_foods(session, user, body)
