import asyncio

import pytest

from app.cli import create_cli, run_cli
from tests.api_requests import get_json
from tests.factories import create_account


@pytest.fixture
def run_command(monkeypatch, settings):
    def get_exit_code(*arguments):
        monkeypatch.setattr("sys.argv", ["sorrel", *arguments])
        with pytest.raises(SystemExit) as exit_info:
            run_cli(create_cli(lambda: settings))
        return exit_info.value.code

    # A command starts its own event loop.
    return lambda *arguments: asyncio.to_thread(get_exit_code, *arguments)


@pytest.fixture
async def account(concurrent_client, session_factory, settings):
    async with session_factory() as session:
        return await create_account(session, settings)


async def test_set_role_grants_moderator_role(run_command, concurrent_client, account):
    await run_command("set-role", account.user.email.upper(), "moderator")

    assert (await get_json(concurrent_client, account, "/me"))["role"] == "moderator"


@pytest.mark.parametrize(("day_count", "is_subscriber"), [("30", True), ("0", False)])
async def test_set_subscription_sets_expiry(
    run_command, concurrent_client, account, day_count, is_subscriber
):
    assert await run_command("set-subscription", account.user.email, day_count) == 0
    assert (await get_json(concurrent_client, account, "/me"))["isSubscriber"] is is_subscriber


@pytest.mark.usefixtures("session_factory")
async def test_unknown_email_exits_with_message(run_command):
    exit_code = await run_command("set-role", "nobody@example.com", "moderator")

    assert exit_code == "no account has the email 'nobody@example.com'"
