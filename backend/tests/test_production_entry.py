import runpy
from uuid import uuid4

import pytest
from pydantic import ValidationError

from app.integrations.receipts import InvalidReceiptError
from app.settings import Settings


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, settings):
    monkeypatch.setitem(Settings.model_config, "env_file", None)
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("SECRET_KEY", "x" * 32)
    monkeypatch.setenv("MAIL_FROM", "hello@example.com")


@pytest.mark.parametrize("secret_key", ["", "change-me"])
def test_server_refuses_to_start_without_long_secret(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        runpy.run_module("app.main")


def test_server_refuses_to_start_without_sender_address(monkeypatch):
    monkeypatch.delenv("MAIL_FROM")

    with pytest.raises(ValidationError, match="MAIL_FROM"):
        runpy.run_module("app.main")


async def test_sandbox_receipt_is_rejected():
    integrations = runpy.run_module("app.main")["integrations"]

    with pytest.raises(InvalidReceiptError):
        await integrations.receipt_verifier.verify_receipt("sandbox:yearly", uuid4())
