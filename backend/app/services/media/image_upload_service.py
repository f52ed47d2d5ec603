"""Verifies an uploaded picture and stores it in each size."""

import asyncio
import io
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import timedelta
from typing import IO
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.image_encoding import PixelLimitError, UndecodableImageError, decode_image, encode_webp
from app.errors import ApiError
from app.integrations.media_storage import MediaStorage
from app.models.accounts import User
from app.models.images import Image, ImageSize
from app.services.media.image_service import get_storage_key
from app.services.shared import rate_limit_service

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


@dataclass(frozen=True)
class EncodedImage:
    width: int
    height: int
    contents: dict[ImageSize, bytes]


def encode_image(source: IO[bytes]) -> EncodedImage:
    if (byte_count := source.seek(0, io.SEEK_END)) > MAX_FILE_BYTES:
        raise ImageTooLargeError(f"file must have at most {MAX_FILE_BYTES} bytes, got {byte_count}")
    try:
        pixels = decode_image(source, MAX_SIDES[ImageSize.FULL])
    except PixelLimitError as error:
        raise ImageTooLargeError(str(error)) from error
    except UndecodableImageError as error:
        raise InvalidImageError(str(error)) from error
    contents = {size: encode_webp(pixels, max_side) for size, max_side in MAX_SIDES.items()}
    return EncodedImage(pixels.width, pixels.height, contents)


async def create_image(session: AsyncSession, user: User, source: IO[bytes]) -> tuple[Image, EncodedImage]:
    """Commit the row before `save_image_files`: no deletion could find a file that has no row."""
    encoded_image = await asyncio.wrap_future(encoding_executor.submit(encode_image, source))
    image = Image(owner_id=user.id, width=encoded_image.width, height=encoded_image.height)
    session.add(image)
    return image, encoded_image


async def save_image_files(storage: MediaStorage, image_id: UUID, encoded_image: EncodedImage) -> None:
    for size, content in encoded_image.contents.items():
        await asyncio.to_thread(storage.save_file, get_storage_key(image_id, size), io.BytesIO(content))
