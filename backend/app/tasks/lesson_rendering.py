from datetime import timedelta

from app.resources import Resources
from app.services.learn import render_job_service
from app.tasks import PeriodicTask

# After this time the task goes to the back of the queue, so that e-mails are sent even by a single process.
RUN_TIME_LIMIT_S = 5


async def render_lesson_media(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        is_unfinished = await render_job_service.run_jobs(
            session, resources.integrations.media_storage, RUN_TIME_LIMIT_S
        )
    if is_unfinished:
        resources.integrations.task_queue.enqueue_task(task.name)


task = PeriodicTask(render_lesson_media, interval=timedelta(minutes=1))
