"""The Celery broker."""

import logging
from typing import Protocol

from celery import Celery
from kombu.exceptions import OperationalError

from app.settings import Settings

logger = logging.getLogger(__name__)


class TaskQueue(Protocol):
    def enqueue_task(self, task_name: str) -> None: ...


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("sorrel", broker=settings.redis_url or f"sqla+{settings.database_url}")
    celery_app.conf.update(task_ignore_result=True, worker_prefetch_multiplier=1)
    return celery_app


class CeleryTaskQueue:
    def __init__(self, celery_app: Celery) -> None:
        self.celery_app = celery_app

    def enqueue_task(self, task_name: str) -> None:
        try:
            self.celery_app.send_task(task_name)
        except OperationalError as error:
            logger.error("task %s was not enqueued and waits for its periodic run: %s", task_name, error)
