from datetime import UTC, datetime, timedelta

import jwt
import pytest
from pydantic import SecretStr

from app.security import decode_auth_session_id, encode_token
from tests.account_requests import is_token_accepted, post_credentials
from tests.api_requests import get_error
from tests.factories import DISTANT_EXPIRY


async def renew_token(client, account):
    return (await client.post("/auth/refresh", headers=account.headers)).json()["token"]


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer abc"}, {"Authorization": "Basic abc"}])
async def test_request_without_valid_token_is_unauthorized(client, headers):
    assert get_error(await client.get("/me", headers=headers)) == (401, "unauthorized")


async def test_expired_token_is_rejected(client, settings, member):
    auth_session_id = decode_auth_session_id(settings, member.token)
    token = encode_token(settings, member.user.id, auth_session_id, datetime(2020, 1, 1, tzinfo=UTC))

    assert not await is_token_accepted(client, token)


async def test_token_signed_with_other_secret_is_rejected(client, settings, member):
    auth_session_id = decode_auth_session_id(settings, member.token)
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 40)})
    token = encode_token(other_settings, member.user.id, auth_session_id, DISTANT_EXPIRY)

    assert not await is_token_accepted(client, token)


async def test_renewed_token_expires_in_60_days(fixed_clock, client, member):
    claims = jwt.decode(await renew_token(client, member), options={"verify_signature": False})

    assert claims["exp"] == (fixed_clock.now + timedelta(days=60)).timestamp()


async def test_renewal_keeps_previous_token_valid(client, member):
    await renew_token(client, member)

    assert await is_token_accepted(client, member.token)


async def test_sign_out_revokes_every_token_of_the_session(client, member):
    renewed_token = await renew_token(client, member)

    await client.post("/auth/logout", headers=member.headers)

    assert not await is_token_accepted(client, member.token)
    assert not await is_token_accepted(client, renewed_token)


async def test_sign_out_keeps_other_sessions(client, member):
    other_token = (await post_credentials(client, member.user.email)).json()["token"]

    await client.post("/auth/logout", headers=member.headers)

    assert await is_token_accepted(client, other_token)
