from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.dependencies import CurrentUser, Session
from app.schemas.common import Page
from app.schemas.forum import ThreadCreate, ThreadQuery, ThreadRead, ThreadUpdate
from app.services.community import thread_query_service, thread_service

router = APIRouter(prefix="/threads", tags=["forum"])


@router.get("")
async def list_threads(
    query: Annotated[ThreadQuery, Query()], user: CurrentUser, session: Session
) -> Page[ThreadRead]:
    return await thread_query_service.list_threads(session, user, query)


@router.post("", status_code=201)
async def create_thread(body: ThreadCreate, user: CurrentUser, session: Session) -> ThreadRead:
    return await thread_service.create_thread(session, user, body)


@router.get("/{thread_id}")
async def get_thread(thread_id: UUID, user: CurrentUser, session: Session) -> ThreadRead:
    return await thread_query_service.get_thread(session, user, thread_id)


@router.put("/{thread_id}")
async def update_thread(
    thread_id: UUID, body: ThreadUpdate, user: CurrentUser, session: Session
) -> ThreadRead:
    return await thread_service.update_thread(session, user, thread_id, body)


@router.delete("/{thread_id}", status_code=204)
async def delete_thread(thread_id: UUID, user: CurrentUser, session: Session) -> None:
    await thread_service.delete_thread(session, user, thread_id)
