from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from app.content.covers.specification import VERSION_LENGTH
from app.dependencies import AppResources, CurrentUser, Session
from app.models.images import ImageSize
from app.models.recipes import RecipeOrigin
from app.responses import create_webp_response
from app.services.recipes import recipe_cover_service, recipe_service

router = APIRouter(prefix="/covers", tags=["recipes"])

CoverVersion = Annotated[str, Path(pattern=rf"^[0-9a-f]{{{VERSION_LENGTH}}}$")]


@router.get("/library/{recipe_id}/{version}/{size}.webp", response_class=FileResponse)
async def get_library_cover(
    recipe_id: UUID, version: CoverVersion, size: ImageSize, session: Session, resources: AppResources
) -> FileResponse:
    """Needs no token, so that a shared cache can serve it."""
    path = await recipe_cover_service.get_cover_file(
        session, resources.integrations.media_storage, RecipeOrigin.LIBRARY, recipe_id, version, size
    )
    return create_webp_response(path, is_public=True)


@router.get("/community/{recipe_id}/{version}/{size}.webp", response_class=FileResponse)
async def get_community_cover(
    recipe_id: UUID,
    version: CoverVersion,
    size: ImageSize,
    user: CurrentUser,
    session: Session,
    resources: AppResources,
) -> FileResponse:
    recipe = await recipe_service.get_readable_recipe(session, user, recipe_id)
    path = await recipe_cover_service.get_cover_file(
        session, resources.integrations.media_storage, RecipeOrigin.COMMUNITY, recipe.id, version, size
    )
    return create_webp_response(path, is_public=False)
