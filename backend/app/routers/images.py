from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from app.dependencies import AppResources, CurrentUser, Session
from app.models.images import ImageSize
from app.responses import create_webp_response
from app.schemas.images import ImageRead
from app.services.media import image_service, image_upload_service
from app.services.shared import rate_limit_service
from app.uploads import MULTIPART_OVERHEAD_BYTES, UPLOAD_OPENAPI, UploadedFile

router = APIRouter(prefix="/images", tags=["images"])


async def count_upload(user: CurrentUser, session: Session) -> None:
    """`UploadedFile` commits the count, so a rejected file counts too and encoding holds no connection."""
    await rate_limit_service.record_attempt(session, image_upload_service.UPLOAD_LIMIT, str(user.id))


@router.post(
    "",
    status_code=201,
    dependencies=[Depends(count_upload)],
    max_body_size=image_upload_service.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra=UPLOAD_OPENAPI,
)
async def upload_image(
    file: UploadedFile, user: CurrentUser, session: Session, resources: AppResources
) -> ImageRead:
    image, encoded_image = await image_upload_service.create_image(session, user, file.file)
    await session.commit()
    await image_upload_service.save_image_files(resources.integrations.media_storage, image.id, encoded_image)
    return ImageRead.model_validate(image)


@router.get("/{image_id}/{size}.webp", response_class=FileResponse)
async def get_image(
    image_id: UUID, size: ImageSize, user: CurrentUser, session: Session, resources: AppResources
) -> FileResponse:
    storage = resources.integrations.media_storage
    path = await image_service.get_image_file(session, storage, user, image_id, size)
    return create_webp_response(path, is_public=False)
