"""Decodes uploaded pictures and encodes stored ones. These functions block."""

import io
from typing import IO

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 40_000_000
WEBP_QUALITY = 82
# Pillow's default, 4, takes about twice as long for files that are a few percent smaller.
WEBP_METHOD = 2


class UndecodableImageError(Exception):
    pass


class PixelLimitError(Exception):
    def __init__(self) -> None:
        super().__init__(f"file must have at most {MAX_PIXEL_COUNT} pixels")


def decode_image(source: IO[bytes], max_side: int) -> Image.Image:
    """Return upright RGB pixels without metadata. The pixel count is checked on the header alone."""
    try:
        with Image.open(source, formats=ACCEPTED_FORMATS) as original:
            if original.width * original.height > MAX_PIXEL_COUNT:
                raise PixelLimitError
            original.draft("RGB", (max_side, max_side))
            upright = ImageOps.exif_transpose(original).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise PixelLimitError from error
    except (OSError, SyntaxError, TypeError, ValueError) as error:
        raise UndecodableImageError(f"file must be a valid image in one of {ACCEPTED_FORMATS}") from error
    upright.thumbnail((max_side, max_side))
    opaque = Image.new("RGB", upright.size, "white")
    opaque.paste(upright, mask=upright)
    return opaque


def encode_webp(image: Image.Image, max_side: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_side, max_side))
    output = io.BytesIO()
    resized.save(output, "WEBP", quality=WEBP_QUALITY, method=WEBP_METHOD)
    return output.getvalue()
