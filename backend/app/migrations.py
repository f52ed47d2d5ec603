from alembic import command
from alembic.config import Config

from app.integrations.task_queue import create_celery_app
from app.settings import BACKEND_DIRECTORY, Settings


def create_alembic_config(database_url: str) -> Config:
    return Config(BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def declare_task_queue(settings: Settings) -> None:
    """The PostgreSQL broker creates its tables on first use, which fails if two processes do so at once."""
    celery_app = create_celery_app(settings)
    with celery_app.connection_for_write() as connection:
        connection.SimpleQueue(celery_app.conf.task_default_queue).close()
