import runpy
from uuid import uuid4

import pytest
from uvicorn.config import STARTUP_FAILURE

from app.integrations.receipts import InvalidReceiptError
from app.migrations import declare_task_queue
from app.settings import Settings
from dev.databases import add_database_suffix, create_database_if_absent, drop_database


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, settings):
    monkeypatch.setitem(Settings.model_config, "env_file", None)
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("SECRET_KEY", "x" * 32)
    monkeypatch.setenv("MAIL_FROM", "hello@example.com")


@pytest.fixture
def empty_database_url(settings):
    database_url = add_database_suffix(settings.database_url, "empty")
    create_database_if_absent(database_url)
    yield database_url
    drop_database(database_url)


def get_startup_error(capsys):
    with pytest.raises(SystemExit) as exit_info:
        runpy.run_module("app.main")
    assert exit_info.value.code == STARTUP_FAILURE
    [line] = capsys.readouterr().err.splitlines()
    return line


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "change-me"),
        ("MAIL_FROM", ""),
        ("DATABASE_URL", "localhost/sorrel"),
        ("REDIS_URL", "localhost"),
        ("GOOGLE_CLIENT_IDS", "first,second"),
    ],
)
def test_startup_error_names_invalid_variable(monkeypatch, capsys, variable, value):
    monkeypatch.setenv(variable, value)

    assert variable in get_startup_error(capsys).upper()


def test_startup_error_names_absent_database(monkeypatch, capsys, settings):
    monkeypatch.setenv("DATABASE_URL", add_database_suffix(settings.database_url, "absent"))

    assert "_absent" in get_startup_error(capsys)


def test_startup_error_names_migrate_command_for_empty_database(monkeypatch, capsys, empty_database_url):
    monkeypatch.setenv("DATABASE_URL", empty_database_url)

    assert "app.cli migrate" in get_startup_error(capsys)


def test_unreachable_broker_exits_with_variable_name(capsys, unused_tcp_port):
    with pytest.raises(SystemExit):
        declare_task_queue(Settings(redis_url=f"redis://127.0.0.1:{unused_tcp_port}"))

    assert "REDIS_URL" in capsys.readouterr().err


@pytest.mark.usefixtures("session_factory")
async def test_sandbox_receipt_is_rejected():
    integrations = runpy.run_module("app.main")["integrations"]

    with pytest.raises(InvalidReceiptError):
        await integrations.receipt_verifier.verify_receipt("sandbox:yearly", uuid4())
