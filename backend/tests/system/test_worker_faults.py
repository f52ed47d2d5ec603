"""Runs the production worker as a process, on a database of its own, and interrupts its work."""

import asyncio
import os
import re
import signal
import subprocess
import sys
from contextlib import contextmanager

import av
import pytest
from sqlalchemy import text
from sqlmodel import col, delete, select

from app.database import connect_database
from app.integrations.task_queue import CeleryTaskQueue, create_celery_app
from app.models.accounts import EmailCode, EmailCodePurpose
from app.models.learn import RenderJob
from app.services.accounts import email_code_service
from app.services.learn.render_job_service import list_pending_keys
from app.settings import BACKEND_DIRECTORY
from app.tasks import email_codes
from dev.databases import drop_database
from tests.factories import create_account
from tests.integrations.smtp_server import RecordingSmtpServer
from tests.system.fault_database import build_fault_settings, create_empty_database

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05
PURPOSE = EmailCodePurpose.CONFIRM_EMAIL
WORKER_COMMAND = [sys.executable, "-m", "celery", "--app=app.main:celery_app", "worker", "--concurrency=1"]
TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
)


class StallingSmtpServer(RecordingSmtpServer):
    """Leaves one connection unanswered, after it has accepted `stall_after_count` messages."""

    stall_after_count = None

    def __init__(self):
        super().__init__()
        self.stalled = asyncio.Event()

    async def handle_connection(self, reader, writer):
        if len(self.messages) == self.stall_after_count and not self.stalled.is_set():
            self.stalled.set()
            await reader.read()
            writer.close()
        else:
            await super().handle_connection(reader, writer)


@pytest.fixture(scope="module")
def worker_settings():
    settings = build_fault_settings("worker_test")
    create_empty_database(settings)
    yield settings
    drop_database(settings.database_url)


@pytest.fixture
async def worker_session_factory(worker_settings):
    async with connect_database(worker_settings) as session_factory:
        yield session_factory
        async with session_factory.begin() as session:
            await session.exec(delete(EmailCode))
            await session.exec(delete(RenderJob))


@pytest.fixture
def smtp_server():
    return StallingSmtpServer()


@pytest.fixture
async def worker_environment(worker_settings, smtp_server, tmp_path):
    async with await asyncio.start_server(smtp_server.handle_connection, "127.0.0.1", 0) as listener:
        host, port = listener.sockets[0].getsockname()
        yield {
            **os.environ,
            "DATABASE_URL": worker_settings.database_url,
            "SECRET_KEY": worker_settings.secret_key.get_secret_value(),
            "REDIS_URL": "",
            "MEDIA_DIRECTORY": str(tmp_path),
            "TMPDIR": str(tmp_path),
            "MAIL_SERVER": host,
            "MAIL_PORT": str(port),
            "MAIL_STARTTLS": "false",
            "MAIL_FROM": "hello@example.com",
        }


@contextmanager
def run_worker(environment):
    """On exit, SIGKILL ends the worker together with its pool processes."""
    with subprocess.Popen(WORKER_COMMAND, cwd=BACKEND_DIRECTORY, env=environment, process_group=0) as process:
        try:
            yield
        finally:
            os.killpg(process.pid, signal.SIGKILL)


async def wait_until(is_satisfied):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await is_satisfied():  # noqa: ASYNC110 (another process changes the condition)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_until_empty(session_factory, list_pending_work):
    async def is_empty():
        async with session_factory() as session:
            return not await list_pending_work(session)

    await wait_until(is_empty)


async def request_code(session_factory, settings):
    async with session_factory() as session:
        user = (await create_account(session, settings, profile=None)).user
        await email_code_service.request_code(session, user, PURPOSE)
        await session.commit()
    return user


def get_recipient(message):
    return message["To"].addresses[0].addr_spec


async def test_killed_worker_loses_no_mail(
    worker_settings, worker_session_factory, worker_environment, smtp_server
):
    users = [await request_code(worker_session_factory, worker_settings) for _ in range(5)]
    smtp_server.stall_after_count = 2

    with run_worker(worker_environment):
        await asyncio.wait_for(smtp_server.stalled.wait(), TIMEOUT_SECONDS)
    with run_worker(worker_environment):
        await wait_until_empty(worker_session_factory, email_code_service.list_unsent_code_ids)

    async with worker_session_factory() as session:
        for user in users:
            [message] = [message for message in smtp_server.messages if get_recipient(message) == user.email]
            code = re.search(r"\d{6}", message["Subject"])[0]
            assert await email_code_service.verify_code(session, worker_settings, user, PURPOSE, code)


async def test_killed_worker_loses_no_render_job(
    session, worker_session_factory, worker_environment, tmp_path
):
    videos = select(RenderJob).where(col(RenderJob.storage_key).endswith(".mp4"))
    jobs = (await session.exec(videos.order_by(col(RenderJob.priority)).limit(2))).all()
    video_paths = [tmp_path / job.storage_key for job in jobs]
    async with worker_session_factory.begin() as worker_session:
        worker_session.add_all(RenderJob(**job.model_dump()) for job in jobs)

    # The row locks keep the worker from committing, so it is always killed in the middle of its run.
    async with worker_session_factory() as locking_session:
        await locking_session.exec(select(RenderJob).with_for_update())
        with run_worker(worker_environment):
            await wait_until(lambda: asyncio.to_thread(video_paths[0].exists))
    with run_worker(worker_environment):
        await wait_until_empty(worker_session_factory, list_pending_keys)

    for path in video_paths:
        with av.open(path) as container:
            assert sum(1 for _frame in container.decode(video=0)) == container.streams.video[0].frames > 0


async def test_worker_and_task_queue_reconnect_after_cut_connections(
    worker_settings, worker_session_factory, worker_environment, smtp_server, caplog
):
    task_queue = CeleryTaskQueue(create_celery_app(worker_settings))

    async def deliver_code():
        user = await request_code(worker_session_factory, worker_settings)
        task_queue.enqueue_task(email_codes.task.name)
        await wait_until_empty(worker_session_factory, email_code_service.list_unsent_code_ids)
        return user.email

    with run_worker(worker_environment):
        first_address = await deliver_code()
        async with worker_session_factory() as session:
            await session.exec(TERMINATE_OTHER_CONNECTIONS)
        second_address = await deliver_code()

    assert [get_recipient(message) for message in smtp_server.messages] == [first_address, second_address]
    assert "was not enqueued" not in caplog.text
