"""Verifies an uploaded picture and stores it in each size."""

import asyncio
import io
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import IO
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.image_encoding import PixelLimitError, UndecodableImageError, decode_image, encode_webp
from app.errors import ApiError
from app.integrations.media_storage import MediaStorage
from app.models.accounts import User
from app.models.images import Image, ImageSize
from app.services import rate_limit_service
from app.services.image_service import get_storage_key

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_SIDES = {ImageSize.LIST: 640, ImageSize.FULL: 1600}
UPLOAD_LIMIT = rate_limit_service.RateLimit("image_uploads", 60, timedelta(hours=1))

# Two threads bound the memory that a burst of large pictures can take.
encoding_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="pillow")


class ImageTooLargeError(ApiError):
    status_code = 413
    code = "too_large"


class InvalidImageError(ApiError):
    status_code = 422
    code = "invalid_image"


def save_image_files(storage: MediaStorage, image_id: UUID, source: IO[bytes]) -> tuple[int, int]:
    """Return the width and height of the full size."""
    if (byte_count := source.seek(0, io.SEEK_END)) > MAX_FILE_BYTES:
        raise ImageTooLargeError(f"file must have at most {MAX_FILE_BYTES} bytes, got {byte_count}")
    try:
        pixels = decode_image(source, MAX_SIDES[ImageSize.FULL])
    except PixelLimitError as error:
        raise ImageTooLargeError(str(error)) from error
    except UndecodableImageError as error:
        raise InvalidImageError(str(error)) from error
    for size, max_side in MAX_SIDES.items():
        storage.save_file(get_storage_key(image_id, size), io.BytesIO(encode_webp(pixels, max_side)))
    return pixels.size


async def create_image(session: AsyncSession, storage: MediaStorage, user: User, source: IO[bytes]) -> Image:
    await rate_limit_service.record_attempt(session, UPLOAD_LIMIT, str(user.id))
    image_id = uuid4()
    width, height = await asyncio.wrap_future(
        encoding_executor.submit(save_image_files, storage, image_id, source)
    )
    image = Image(id=image_id, owner_id=user.id, width=width, height=height)
    session.add(image)
    return image
