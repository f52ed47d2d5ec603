"""The checks that precede everything a member publishes to other members."""

from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError, ForbiddenError, NotFoundError
from app.models.accounts import User
from app.models.images import ImageAudience
from app.models.posts import Post, PostWithImage
from app.services.community import reported_version_service, suspension_service
from app.services.media import image_service
from app.services.shared import rate_limit_service
from app.services.shared.locks import lock_key
from app.services.shared.rate_limit_service import RateLimit

PostT = TypeVar("PostT", bound=Post)

POST_LIMIT = RateLimit("post", 120, timedelta(hours=1))
MESSAGE_LIMIT = RateLimit("message", 120, timedelta(minutes=1))


class PostingSuspendedError(ForbiddenError):
    code = "posting_suspended"


async def require_not_suspended(session: AsyncSession, user: User) -> None:
    suspension = await suspension_service.find_suspension(session, user.id)
    if suspension is not None:
        raise PostingSuspendedError(f"user {user.id} is suspended until {suspension.ends_at.isoformat()}")


async def authorize_post(session: AsyncSession, user: User, limit: RateLimit = POST_LIMIT) -> None:
    """Count one post or edit by `user`, and raise if they are suspended or exceed `limit`."""
    await require_not_suspended(session, user)
    await rate_limit_service.record_attempt(session, limit, str(user.id))


async def find_resent_post(
    session: AsyncSession, user: User, model: type[PostT], post_id: UUID
) -> PostT | None:
    """Return the post that `user` already stored under `post_id`, or None if the id is unused."""
    await lock_key(session, post_id)
    post = await session.get(model, post_id)
    if post is not None and post.author_id != user.id:
        raise ConflictError(f"id {post_id} belongs to a deleted post or to another member's")
    return post


async def lock_own_post(session: AsyncSession, user: User, model: type[PostT], post_id: UUID) -> PostT:
    statement = select(model).where(model.id == post_id, model.author_id == user.id).with_for_update()
    post = (await session.exec(statement)).first()
    if post is None:
        raise NotFoundError(f"user {user.id} has no {model.__name__} with the id {post_id}")
    return post


async def remove_post_image(session: AsyncSession, post: PostWithImage) -> None:
    """Delete the image of `post`. A reported one stays for moderators, and is deleted with its case."""
    if post.image_id is not None and await reported_version_service.is_image_reported(session, post.image_id):
        await image_service.set_image_audience(session, post.image_id, ImageAudience.MODERATORS)
    else:
        await image_service.delete_image(session, post.image_id)
    post.image_id = None


async def set_post_image(
    session: AsyncSession, user: User, post: PostWithImage, image_url: str | None
) -> None:
    """Replace the image of `post`. A new `image_url` must be an unused upload of `user`."""
    if image_url == post.image_url:
        return
    await remove_post_image(session, post)
    if image_url is not None:
        post.image_id = (await image_service.attach_image(session, user, image_url, post.image_audience)).id
