from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from app.schemas.common import ApiModel

UUID_PATTERN = r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"

# The `url` of an upload, as a field of a request body.
ImageUrl = Annotated[str, StringConstraints(max_length=60, pattern=rf"^/images/{UUID_PATTERN}/full\.webp$")]


def parse_image_id(image_url: ImageUrl) -> UUID:
    return UUID(image_url.split("/")[2])


class ImageRead(ApiModel):
    url: str
    width: int
    height: int
