from datetime import timedelta

from app.resources import Resources
from app.services.media import file_cleanup_service, image_service
from app.tasks import PeriodicTask


async def delete_unused_files(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await image_service.delete_unattached_images(session)
    async with resources.session_factory.begin() as session:
        await file_cleanup_service.delete_obsolete_files(session, resources.integrations.media_storage)


task = PeriodicTask(delete_unused_files, interval=timedelta(minutes=1))
