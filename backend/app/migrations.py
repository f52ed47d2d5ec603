"""Prepares and checks the database and the broker. A failure exits with one line for the operator."""

from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import DBAPIError

from app.integrations.task_queue import create_celery_app
from app.settings import BACKEND_DIRECTORY, Settings, abort_startup


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        abort_startup(f"Cannot use the database at DATABASE_URL ({str(error.orig).splitlines()[0]})")


def create_alembic_config(database_url: str) -> Config:
    return Config(BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    with exit_on_database_error():
        command.upgrade(create_alembic_config(database_url), "head")


def require_current_schema(database_url: str) -> None:
    with exit_on_database_error(), create_engine(database_url, poolclass=NullPool).connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    expected_revision = ScriptDirectory.from_config(create_alembic_config(database_url)).get_current_head()
    if revision != expected_revision:
        abort_startup(
            "The database schema is not current: run `python -m app.cli migrate` "
            f"(expected revision {expected_revision}, got {revision})"
        )


def declare_task_queue(settings: Settings) -> None:
    """The PostgreSQL broker creates its tables on first use, which fails if two processes do so at once."""
    celery_app = create_celery_app(settings)
    try:
        with celery_app.connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
            connection.SimpleQueue(celery_app.conf.task_default_queue).close()
    except BrokerError as error:
        abort_startup(f"Cannot reach the task broker: check REDIS_URL ({error})")
