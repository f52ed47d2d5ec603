from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import CurrentModerator, Session
from app.schemas.common import Page, PageQuery
from app.schemas.recipes import (
    RecipeApproval,
    RecipeQueueSummary,
    RecipeRead,
    RecipeRejection,
    RecipeSubmission,
)
from app.services.recipes import recipe_review_service, recipe_service, recipe_submission_service

router = APIRouter(prefix="/moderation/recipes", tags=["moderation"])


@router.get("/summary")
async def get_recipe_queue_summary(moderator: CurrentModerator, session: Session) -> RecipeQueueSummary:
    return RecipeQueueSummary(pending_count=await recipe_submission_service.count_pending_recipes(session))


@router.get("/pending")
async def list_pending_recipes(
    query: Annotated[PageQuery, Query()], moderator: CurrentModerator, session: Session
) -> Page[RecipeSubmission]:
    return await recipe_submission_service.list_pending_recipes(session, query)


@router.get("/unpublished")
async def list_unpublished_recipes(
    query: Annotated[PageQuery, Query()], moderator: CurrentModerator, session: Session
) -> Page[RecipeSubmission]:
    return await recipe_submission_service.list_unpublished_recipes(session, query)


@router.post("/{recipe_id}/approve")
async def approve_recipe(
    recipe_id: UUID, body: RecipeApproval, moderator: CurrentModerator, session: Session
) -> RecipeRead:
    recipe = await recipe_review_service.approve_recipe(session, moderator, recipe_id, body.version)
    return await recipe_service.describe_recipe(session, recipe)


@router.post("/{recipe_id}/reject")
async def reject_recipe(
    recipe_id: UUID, body: RecipeRejection, moderator: CurrentModerator, session: Session
) -> RecipeRead:
    recipe = await recipe_review_service.reject_recipe(
        session, moderator, recipe_id, body.version, body.reason
    )
    return await recipe_service.describe_recipe(session, recipe)


@router.post("/{recipe_id}/publish")
async def publish_recipe(recipe_id: UUID, moderator: CurrentModerator, session: Session) -> RecipeRead:
    recipe = await recipe_review_service.publish_recipe(session, moderator, recipe_id)
    return await recipe_service.describe_recipe(session, recipe)


@router.post("/{recipe_id}/unpublish")
async def unpublish_recipe(recipe_id: UUID, moderator: CurrentModerator, session: Session) -> RecipeRead:
    recipe = await recipe_review_service.unpublish_recipe(session, moderator, recipe_id)
    return await recipe_service.describe_recipe(session, recipe)
