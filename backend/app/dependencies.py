"""FastAPI dependencies, as `Annotated` aliases for route parameters."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import FailedAttemptError, ForbiddenError, SubscriptionRequiredError, UnauthorizedError
from app.models.accounts import Role, User
from app.resources import Resources
from app.security import HASHING_THREAD_COUNT, decode_auth_session_id
from app.services.accounts import auth_session_service
from app.services.shared import idempotency_service

# One more than the hashing threads, so that they stay busy while a request runs its queries.
MAX_CONCURRENT_PASSWORD_REQUESTS = HASHING_THREAD_COUNT + 1

bearer_scheme = HTTPBearer(auto_error=False)
password_request_semaphore = asyncio.Semaphore(MAX_CONCURRENT_PASSWORD_REQUESTS)


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. It commits once, before the response is sent."""
    async with resources.session_factory() as session:
        try:
            yield session
        except FailedAttemptError:
            await session.commit()
            raise
        await session.commit()


Session = Annotated[AsyncSession, Depends(open_session, scope="function")]


async def get_auth_session_id(
    resources: AppResources,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    if credentials is None:
        raise UnauthorizedError("the Authorization header must hold a bearer token")
    return decode_auth_session_id(resources.settings, credentials.credentials)


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


async def get_current_user(
    auth_session_id: AuthSessionId,
    session: Session,
    idempotency_key: Annotated[UUID | None, Header(include_in_schema=False)] = None,
) -> AsyncIterator[User]:
    """Yield the caller. Of their requests with the same `Idempotency-Key`, only the first reaches a route."""
    user = await auth_session_service.get_session_user(session, auth_session_id)
    if idempotency_key is None:
        yield user
    else:
        async with idempotency_service.reject_duplicates(session, user.id, idempotency_key):
            yield user


CURRENT_USER = Depends(get_current_user, scope="function")
CurrentUser = Annotated[User, CURRENT_USER]


async def get_current_subscriber(user: CurrentUser) -> User:
    if not user.is_subscriber:
        raise SubscriptionRequiredError("this route requires an active subscription")
    return user


CurrentSubscriber = Annotated[User, Depends(get_current_subscriber)]


async def get_current_moderator(user: CurrentUser) -> User:
    if not user.is_moderator:
        raise ForbiddenError(f"role must be {Role.MODERATOR}, got {user.role}")
    return user


CurrentModerator = Annotated[User, Depends(get_current_moderator)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def limit_password_requests() -> AsyncIterator[None]:
    """Queue a request before its first query, so that a burst of sign-ins cannot exhaust the pool."""
    async with password_request_semaphore:
        yield


PASSWORD_REQUEST_LIMIT = Depends(limit_password_requests, scope="function")
