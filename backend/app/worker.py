"""Registers the tasks of app/tasks with Celery."""

import asyncio

from celery import Celery
from celery.signals import worker_ready

from app import tasks
from app.database import connect_database
from app.integrations import Integrations
from app.modules import import_submodules
from app.resources import Resources
from app.settings import Settings
from app.tasks import PeriodicTask


def register_task(
    celery_app: Celery, task: PeriodicTask, settings: Settings, integrations: Integrations
) -> None:
    async def run_with_resources() -> None:
        async with connect_database(settings) as session_factory:
            await task.run(Resources(settings, integrations, session_factory))

    @celery_app.task(name=task.name, shared=False)
    def run_task() -> None:
        asyncio.run(run_with_resources())

    def enqueue_first_run(**_signal_arguments: object) -> None:
        integrations.task_queue.enqueue_task(task.name)

    # The scheduler would wait one interval before the first run.
    worker_ready.connect(enqueue_first_run, weak=False)
    celery_app.add_periodic_task(task.interval.total_seconds(), run_task.s(), name=task.name)


def register_tasks(celery_app: Celery, settings: Settings, integrations: Integrations) -> None:
    for module in import_submodules(tasks):
        register_task(celery_app, module.task, settings, integrations)
