import logging
from datetime import timedelta

from app.integrations.mail import MailDeliveryError
from app.resources import Resources
from app.services.accounts import email_code_service
from app.tasks import PeriodicTask

logger = logging.getLogger(__name__)


async def send_pending_email_codes(resources: Resources) -> None:
    async with resources.session_factory() as session:
        code_ids = await email_code_service.list_unsent_code_ids(session)
    for code_id in code_ids:
        try:
            async with resources.session_factory.begin() as session:
                await email_code_service.send_code(
                    session, resources.settings, resources.integrations.mailer, code_id
                )
        except MailDeliveryError as error:
            logger.error("e-mail code %s was not delivered and stays pending: %s", code_id, error)


task = PeriodicTask(send_pending_email_codes, interval=timedelta(minutes=1))
