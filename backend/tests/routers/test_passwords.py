import asyncio

import pytest

from app.resources import Resources
from app.services.accounts.auth_service import SIGN_IN_LIMIT
from app.services.accounts.email_code_service import CODE_REQUEST_LIMIT, MAX_FAILED_ATTEMPTS
from tests.account_requests import get_wrong_code, is_token_accepted, post_credentials, receive_code
from tests.api_requests import get_error, get_invalid_fields
from tests.factories import PASSWORD, create_account

NEW_PASSWORD = "a different password"


async def post_reset_step(client, step, email, code=None):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return await client.post(f"/auth/password-reset/{step}", json=body)


async def change_password(client, account, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.put("/me/password", json=body, headers=account.headers)


@pytest.fixture
def email(member):
    return member.user.email


@pytest.fixture
async def code(client, resources, email):
    await post_reset_step(client, "request", email)
    return await receive_code(resources)


async def test_reset_replaces_password(client, email, code):
    await post_reset_step(client, "verify", email, code)
    await post_reset_step(client, "confirm", email, code)

    assert (await post_credentials(client, email, PASSWORD)).status_code == 401
    assert (await post_credentials(client, email, NEW_PASSWORD)).status_code == 200


async def test_reset_replaces_all_sessions(client, member, email, code):
    response = await post_reset_step(client, "confirm", email, code)

    assert await is_token_accepted(client, response.json()["token"])
    assert not await is_token_accepted(client, member.token)


async def test_reset_confirms_email(client, email, code):
    assert (await post_reset_step(client, "confirm", email, code)).json()["user"]["isEmailConfirmed"] is True


async def test_reset_clears_sign_in_throttle(client, email, code):
    for _ in range(SIGN_IN_LIMIT.max_attempts):
        await post_credentials(client, email, "wrong password")

    await post_reset_step(client, "confirm", email, code)

    assert (await post_credentials(client, email, NEW_PASSWORD)).status_code == 200


async def test_simultaneous_resets_use_code_once(concurrent_client, session_factory, settings, integrations):
    async with session_factory() as session:
        email = (await create_account(session, settings)).user.email
    await post_reset_step(concurrent_client, "request", email)
    code = await receive_code(Resources(settings, integrations, session_factory))

    responses = await asyncio.gather(
        *(post_reset_step(concurrent_client, "confirm", email, code) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_failed_verifications_count_against_code(client, email, code):
    for _ in range(MAX_FAILED_ATTEMPTS):
        await post_reset_step(client, "verify", email, get_wrong_code(code))

    assert get_error(await post_reset_step(client, "confirm", email, code)) == (400, "invalid_code")


async def test_confirmation_code_cannot_reset_password(client, resources, member, email):
    await client.post("/auth/email-confirmation/request", headers=member.headers)

    response = await post_reset_step(client, "confirm", email, await receive_code(resources))

    assert get_error(response) == (400, "invalid_code")


@pytest.mark.parametrize("step", ["request", "verify", "confirm"])
async def test_reset_does_not_reveal_accounts(client, email, code, step):
    known = await post_reset_step(client, step, email, get_wrong_code(code))
    unknown = await post_reset_step(client, step, "nobody@example.com", code)

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


async def test_reset_requests_are_limited(client, email):
    for _ in range(CODE_REQUEST_LIMIT.max_attempts):
        await post_reset_step(client, "request", email)

    assert get_error(await post_reset_step(client, "request", email)) == (429, "rate_limited")


async def test_change_replaces_password(client, member, email):
    await change_password(client, member)

    assert (await post_credentials(client, email, NEW_PASSWORD)).status_code == 200


async def test_change_revokes_other_sessions_only(client, member, email):
    other_token = (await post_credentials(client, email)).json()["token"]

    await change_password(client, member)

    assert await is_token_accepted(client, member.token)
    assert not await is_token_accepted(client, other_token)


async def test_change_requires_current_password(client, member):
    assert get_error(await change_password(client, member, "wrong password")) == (400, "wrong_password")


async def test_change_rejects_short_password(client, member):
    assert get_invalid_fields(await change_password(client, member, new_password="short")) == ["newPassword"]


async def test_failed_changes_are_throttled(client, member):
    for _ in range(SIGN_IN_LIMIT.max_attempts):
        await change_password(client, member, "wrong password")

    assert get_error(await change_password(client, member)) == (429, "rate_limited")
