import asyncio
import json

import pytest

from app.dependencies import MAX_CONCURRENT_PASSWORD_REQUESTS
from app.security import verify_password
from app.services.accounts import auth_service
from app.services.accounts.auth_service import SIGN_IN_LIMIT, find_user_by_email
from tests.account_requests import EMAIL, is_token_accepted, post_credentials, register_user
from tests.api_requests import get_error, get_invalid_fields
from tests.factories import PASSWORD


async def fail_sign_ins(client, email, attempt_count):
    for _ in range(attempt_count):
        await post_credentials(client, email, "wrong password")


async def test_register_returns_valid_token(client):
    response = await register_user(client)

    assert response.status_code == 201
    assert await is_token_accepted(client, response.json()["token"])


async def test_register_ignores_privileged_fields(client):
    response = await register_user(client, role="moderator", isSubscriber=True, isEmailConfirmed=True)

    user = response.json()["user"]
    assert (user["role"], user["isSubscriber"], user["isEmailConfirmed"]) == ("member", False, False)


async def test_register_stores_argon2_hash(client, session):
    await register_user(client)

    assert (await find_user_by_email(session, EMAIL)).password_hash.startswith("$argon2id$")


async def test_register_rejects_taken_email_in_other_case(client, member):
    assert get_error(await register_user(client, email=member.user.email.upper())) == (409, "email_taken")


async def test_simultaneous_registrations_create_one_account(concurrent_client):
    responses = await asyncio.gather(*(register_user(concurrent_client) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ana@example"),
        ("email", "a\x00na@example.com"),
        ("password", "7 chars"),
        ("password", "pass\x00word"),
        pytest.param("password", "password\ud800", id="lone surrogate"),
        pytest.param("password", "x" * 129, id="long password"),
        ("displayName", " A "),
        pytest.param("displayName", "x" * 1_000_000, id="1 MB name"),
    ],
)
async def test_register_names_invalid_field(client, field, value):
    body = json.dumps({"email": EMAIL, "password": PASSWORD, "displayName": "Ana", field: value})

    response = await client.post("/auth/register", content=body, headers={"Content-Type": "application/json"})

    assert get_invalid_fields(response) == [field]


async def test_sign_in_ignores_case_and_spaces_of_email(client):
    registration = await register_user(client, email="Ana@Example.com ")

    response = await post_credentials(client, "ana@example.com")

    assert response.json()["user"]["id"] == registration.json()["user"]["id"]


async def test_sign_in_keeps_spaces_of_password(client, member):
    response = await post_credentials(client, member.user.email, f"{PASSWORD} ")

    assert get_error(response) == (401, "invalid_credentials")


async def test_sign_in_answers_unknown_email_like_wrong_password(client, member):
    unknown_email = await post_credentials(client, "nobody@example.com")
    wrong_password = await post_credentials(client, member.user.email, "wrong password")

    assert unknown_email.json() == wrong_password.json()


async def test_throttled_account_rejects_correct_password(client, member):
    await fail_sign_ins(client, member.user.email, SIGN_IN_LIMIT.max_attempts)

    assert get_error(await post_credentials(client, member.user.email)) == (429, "rate_limited")


async def test_throttle_does_not_affect_other_accounts(client, member, other_member):
    await fail_sign_ins(client, member.user.email, SIGN_IN_LIMIT.max_attempts)

    assert (await post_credentials(client, other_member.user.email)).status_code == 200


async def test_throttle_expires_with_its_window(fixed_clock, client, member):
    await fail_sign_ins(client, member.user.email, SIGN_IN_LIMIT.max_attempts)
    fixed_clock.advance_time(minutes=15)

    assert (await post_credentials(client, member.user.email)).status_code == 200


async def test_successful_sign_in_resets_failure_count(client, member):
    await fail_sign_ins(client, member.user.email, SIGN_IN_LIMIT.max_attempts - 1)
    await post_credentials(client, member.user.email)

    assert (await post_credentials(client, member.user.email)).status_code == 200


async def test_simultaneous_failures_stay_within_limit(concurrent_client):
    responses = await asyncio.gather(
        *(post_credentials(concurrent_client, "parallel@example.com") for _ in range(14))
    )

    assert [response.status_code for response in responses].count(401) == SIGN_IN_LIMIT.max_attempts


@pytest.fixture
def low_address_limit(monkeypatch, settings):
    monkeypatch.setattr(settings, "address_requests_per_hour", 2)


@pytest.mark.usefixtures("low_address_limit")
async def test_failed_sign_ins_are_limited_by_client_address(client):
    responses = [await post_credentials(client, f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [401, 401, 429]


@pytest.mark.usefixtures("low_address_limit")
async def test_registrations_are_limited_by_client_address(client):
    responses = [await register_user(client, email=f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [201, 201, 429]


@pytest.mark.usefixtures("low_address_limit")
async def test_registration_of_taken_email_counts_toward_limit(client, member):
    responses = [await register_user(client, email=member.user.email) for _ in range(3)]

    assert [response.status_code for response in responses] == [409, 409, 429]


async def test_queued_sign_ins_hold_no_database_connection(concurrent_client, session_factory, monkeypatch):
    pool = session_factory.kw["bind"].pool
    connection_counts = []

    async def count_connections_and_verify(password, password_hash):
        connection_counts.append(pool.checkedout())
        return await verify_password(password, password_hash)

    monkeypatch.setattr(auth_service, "verify_password", count_connections_and_verify)

    await asyncio.gather(
        *(post_credentials(concurrent_client, f"user{index}@example.com") for index in range(8))
    )

    assert max(connection_counts) <= MAX_CONCURRENT_PASSWORD_REQUESTS
