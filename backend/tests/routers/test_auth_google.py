from unittest.mock import AsyncMock

import pytest

from app.integrations.google_identity import GoogleIdentity
from tests.account_requests import EMAIL, is_token_accepted, post_credentials
from tests.api_requests import get_error


async def post_id_token(client, email=EMAIL, name="Ana Ruiz"):
    return await client.post("/auth/google", json={"idToken": f"sandbox:{email}:{name}"})


async def test_first_sign_in_creates_confirmed_account_without_password(client):
    user = (await post_id_token(client)).json()["user"]

    assert (user["isEmailConfirmed"], user["hasPassword"], user["isOnboarded"]) == (True, False, False)


@pytest.mark.parametrize(
    ("name", "expected_name"), [("Ana Ruiz", "Ana Ruiz"), ("", "New member"), ("x" * 50, "x" * 40)]
)
async def test_display_name_is_within_length_limits(client, name, expected_name):
    assert (await post_id_token(client, name=name)).json()["user"]["displayName"] == expected_name


async def test_account_is_found_by_subject_after_email_change(client, integrations):
    user_id = (await post_id_token(client)).json()["user"]["id"]
    identity = GoogleIdentity(subject=EMAIL, email="new@example.com", is_email_verified=True, name="Ana")
    integrations.google_verifier.verify_token = AsyncMock(return_value=identity)

    assert (await post_id_token(client)).json()["user"]["id"] == user_id


async def test_unverified_google_email_is_rejected(client, integrations):
    identity = GoogleIdentity(subject="1", email=EMAIL, is_email_verified=False, name="Ana")
    integrations.google_verifier.verify_token = AsyncMock(return_value=identity)

    assert get_error(await post_id_token(client)) == (401, "invalid_google_token")


async def test_claiming_unconfirmed_account_revokes_its_credentials(client, member):
    response = await post_id_token(client, member.user.email)

    assert await is_token_accepted(client, response.json()["token"])
    assert not await is_token_accepted(client, member.token)
    assert get_error(await post_credentials(client, member.user.email)) == (401, "invalid_credentials")


async def test_linking_confirmed_account_keeps_its_credentials(client, session, member):
    member.user.is_email_confirmed = True
    await session.commit()

    response = await post_id_token(client, member.user.email)

    assert response.json()["user"]["id"] == str(member.user.id)
    assert await is_token_accepted(client, member.token)
    assert (await post_credentials(client, member.user.email)).status_code == 200
