"""Who can use and read an uploaded image, and when it is deleted."""

import asyncio
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.errors import NotFoundError
from app.integrations.media_storage import MediaStorage
from app.models.accounts import User
from app.models.images import Image, ImageAudience, ImageSize
from app.schemas.images import ImageUrl, parse_image_id
from app.services.media.file_cleanup_service import schedule_file_deletion

UNATTACHED_LIFETIME = timedelta(days=1)


class ImageNotFoundError(NotFoundError):
    code = "image_not_found"


def get_storage_key(image_id: UUID, size: ImageSize) -> str:
    return f"images/{image_id}-{size}.webp"


def is_readable(image: Image, user: User) -> bool:
    return (
        image.owner_id == user.id
        or image.audience == ImageAudience.MEMBERS
        or (image.audience == ImageAudience.MODERATORS and user.is_moderator)
    )


async def get_image_file(
    session: AsyncSession, storage: MediaStorage, user: User, image_id: UUID, size: ImageSize
) -> Path:
    image = await session.get(Image, image_id)
    path = None
    if image is not None and is_readable(image, user):
        path = await asyncio.to_thread(storage.find_file, get_storage_key(image_id, size))
    if path is None:
        raise ImageNotFoundError(f"image {image_id} does not exist")
    return path


async def attach_image(
    session: AsyncSession, user: User, image_url: ImageUrl, audience: ImageAudience
) -> Image:
    """Reserve an upload of `user` for one recipe, post or message, and let `audience` read it."""
    image = await session.get(Image, parse_image_id(image_url), with_for_update=True)
    if image is None or image.owner_id != user.id or image.is_attached:
        reason = "must be an unused upload of the caller"
        raise ImageNotFoundError(f"imageUrl {reason}, got {image_url}", {"imageUrl": reason})
    image.is_attached = True
    image.audience = audience
    return image


async def set_image_audience(session: AsyncSession, image_id: UUID | None, audience: ImageAudience) -> None:
    if image_id is not None:
        await session.exec(update(Image).where(col(Image.id) == image_id).values(audience=audience))


async def delete_images(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    image_ids = (await session.exec(delete(Image).where(condition).returning(col(Image.id)))).scalars()
    schedule_file_deletion(
        session, [get_storage_key(image_id, size) for image_id in image_ids for size in ImageSize]
    )


async def delete_image(session: AsyncSession, image_id: UUID | None) -> None:
    if image_id is not None:
        await delete_images(session, col(Image.id) == image_id)


async def delete_unattached_images(session: AsyncSession) -> None:
    is_expired = col(Image.created_at) < clock.get_now() - UNATTACHED_LIFETIME
    await delete_images(session, ~col(Image.is_attached) & is_expired)
