from datetime import timedelta

from app.resources import Resources
from app.services import maintenance_service
from app.tasks import PeriodicTask


async def delete_expired_rows(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await maintenance_service.delete_expired_rows(session)
        await maintenance_service.delete_consumed_broker_messages(session)


task = PeriodicTask(delete_expired_rows, interval=timedelta(hours=1))
