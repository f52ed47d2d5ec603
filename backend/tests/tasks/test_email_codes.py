import asyncio
from unittest.mock import AsyncMock

import pytest
from celery import Celery

from app.integrations.mail import MailDeliveryError
from app.resources import Resources
from app.tasks.email_codes import send_pending_email_codes
from app.worker import register_tasks
from tests.account_requests import EMAIL, register_user


@pytest.fixture
def celery_app(settings, integrations):
    celery_app = Celery(broker="memory://", set_as_current=False)
    register_tasks(celery_app, settings, integrations)
    return celery_app


def list_recipients(integrations):
    return [message.recipient for message in integrations.mailer.messages]


async def test_celery_task_sends_pending_code(concurrent_client, celery_app, integrations):
    await register_user(concurrent_client)
    [task_name] = integrations.task_queue.task_names

    await asyncio.to_thread(celery_app.tasks[task_name].apply, throw=True)

    assert list_recipients(integrations) == [EMAIL]


def test_task_is_scheduled_every_minute(celery_app):
    assert celery_app.conf.beat_schedule["send_pending_email_codes"]["schedule"] == 60


async def test_simultaneous_workers_send_one_message(
    concurrent_client, settings, integrations, session_factory
):
    await register_user(concurrent_client)
    resources = Resources(settings, integrations, session_factory)

    await asyncio.gather(*(send_pending_email_codes(resources) for _ in range(3)))

    assert list_recipients(integrations) == [EMAIL]


async def test_failed_delivery_is_retried_without_blocking_others(client, resources, integrations):
    await register_user(client, email="earlier@example.com")
    await register_user(client)
    send_message = AsyncMock(side_effect=[MailDeliveryError(), None, None])
    integrations.mailer.send_message = send_message

    await send_pending_email_codes(resources)
    await send_pending_email_codes(resources)

    assert [call.args[0].recipient for call in send_message.call_args_list] == [
        EMAIL,
        "earlier@example.com",
        EMAIL,
    ]


async def test_code_is_not_sent_after_delivery_timeout(fixed_clock, client, resources, integrations):
    await register_user(client)
    fixed_clock.advance_time(hours=1)

    await send_pending_email_codes(resources)

    assert list_recipients(integrations) == []
