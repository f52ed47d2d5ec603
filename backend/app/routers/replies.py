from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import CurrentUser, Session
from app.schemas.common import Page, PageQuery
from app.schemas.forum import ReplyCreate, ReplyRead, ReplyUpdate
from app.services.community import reply_service

router = APIRouter(tags=["forum"])


@router.get("/threads/{thread_id}/replies")
async def list_replies(
    thread_id: UUID, query: Annotated[PageQuery, Query()], user: CurrentUser, session: Session
) -> Page[ReplyRead]:
    return await reply_service.list_thread_replies(session, user, thread_id, query)


@router.post("/threads/{thread_id}/replies", status_code=201)
async def create_reply(thread_id: UUID, body: ReplyCreate, user: CurrentUser, session: Session) -> ReplyRead:
    return await reply_service.create_reply(session, user, thread_id, body)


@router.get("/me/replies")
async def list_my_replies(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: Session
) -> Page[ReplyRead]:
    return await reply_service.list_own_replies(session, user, query)


@router.put("/replies/{reply_id}")
async def update_reply(reply_id: UUID, body: ReplyUpdate, user: CurrentUser, session: Session) -> ReplyRead:
    return await reply_service.update_reply(session, user, reply_id, body)


@router.delete("/replies/{reply_id}", status_code=204)
async def delete_reply(reply_id: UUID, user: CurrentUser, session: Session) -> None:
    await reply_service.delete_reply(session, user, reply_id)
