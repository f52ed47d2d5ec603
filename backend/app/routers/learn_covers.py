from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from app.content.learn.specifications import COVER_KEY_PREFIX
from app.dependencies import AppResources
from app.responses import create_webp_response
from app.services.learn.learn_catalogue_service import get_media_file

router = APIRouter(tags=["learn"])


@router.get(f"/{COVER_KEY_PREFIX}{{name}}.webp", response_class=FileResponse)
async def get_learn_cover(
    name: Annotated[str, Path(pattern=r"^[a-z0-9-]{1,64}$")], resources: AppResources
) -> FileResponse:
    path = await get_media_file(resources.integrations.media_storage, f"{COVER_KEY_PREFIX}{name}.webp")
    return create_webp_response(path, is_public=True)
