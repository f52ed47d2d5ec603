from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import CurrentUser, Session
from app.schemas.common import Page, PageQuery
from app.schemas.reviews import ReviewRead, ReviewWrite
from app.services.places import review_service

router = APIRouter(prefix="/venues/{venue_id}", tags=["reviews"])


@router.get("/reviews")
async def list_reviews(
    venue_id: UUID, query: Annotated[PageQuery, Query()], user: CurrentUser, session: Session
) -> Page[ReviewRead]:
    return await review_service.list_reviews(session, user, venue_id, query)


@router.put("/review")
async def save_review(venue_id: UUID, body: ReviewWrite, user: CurrentUser, session: Session) -> ReviewRead:
    return await review_service.save_review(session, user, venue_id, body)


@router.delete("/review", status_code=204)
async def delete_review(venue_id: UUID, user: CurrentUser, session: Session) -> None:
    await review_service.delete_review(session, user, venue_id)
