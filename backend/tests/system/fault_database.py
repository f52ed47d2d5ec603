"""A database whose connections a test may cut. frontend/tests/faults runs this module as a command."""

import json
import sys
from pathlib import Path

from sqlalchemy import NullPool, create_engine, text

from app.migrations import declare_task_queue
from dev.databases import add_database_suffix, drop_database, recreate_database
from dev.settings import DevSettings

WRITE_FAULTS_PATH = Path(__file__).with_name("write_faults.sql")


def build_fault_settings(database_suffix):
    database_url = add_database_suffix(DevSettings().database_url, database_suffix)
    return DevSettings(database_url=database_url, redis_url=None)


def create_empty_database(settings):
    recreate_database(settings.database_url)
    declare_task_queue(settings)


def run_command(command):
    settings = build_fault_settings("queue_test")
    engine = create_engine(settings.database_url, poolclass=NullPool)
    match command:
        case "create":
            create_empty_database(settings)
            with engine.begin() as connection:
                connection.execute(text(WRITE_FAULTS_PATH.read_text()))
            return settings.database_url
        case "list-changes":
            with engine.connect() as connection:
                return connection.scalars(text("SELECT state FROM committed_changes ORDER BY id")).all()
        case "drop":
            return drop_database(settings.database_url)
    raise ValueError(f"command must be create, list-changes or drop, got {command!r}")


if __name__ == "__main__":
    print(json.dumps(run_command(sys.argv[1])))
