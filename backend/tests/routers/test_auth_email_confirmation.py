import pytest
from sqlmodel import select

from app.models.accounts import EmailCode
from app.services.accounts.email_code_service import CODE_REQUEST_LIMIT, MAX_FAILED_ATTEMPTS
from tests.account_requests import get_wrong_code, receive_code, register_user
from tests.api_requests import get_error


async def request_code(client, account):
    return await client.post("/auth/email-confirmation/request", headers=account.headers)


async def confirm_email(client, account, code):
    return await client.post("/auth/email-confirmation/confirm", json={"code": code}, headers=account.headers)


@pytest.fixture
async def code(fixed_clock, client, resources, member):
    await request_code(client, member)
    return await receive_code(resources)


async def test_registration_enqueues_mail_task(client, integrations):
    await register_user(client)

    assert integrations.task_queue.task_names == ["send_pending_email_codes"]


async def test_message_uses_account_language(client, resources):
    await register_user(client, language="es")

    code = await receive_code(resources)

    assert resources.integrations.mailer.messages[0].subject == f"{code} es tu código de Sorrel"


async def test_code_confirms_email(client, member, code):
    assert (await confirm_email(client, member, code)).json()["isEmailConfirmed"] is True


async def test_repeated_confirmation_succeeds(client, member, code):
    await confirm_email(client, member, code)

    assert (await confirm_email(client, member, code)).status_code == 200


async def test_confirmed_account_gets_no_new_code(client, session, member, code):
    await confirm_email(client, member, code)

    await request_code(client, member)

    assert (await session.exec(select(EmailCode))).all() == []


async def test_code_is_stored_as_digest(session, code):
    assert code not in (await session.exec(select(EmailCode.code_digest))).one()


async def test_code_of_other_account_is_rejected(client, other_member, code):
    assert get_error(await confirm_email(client, other_member, code)) == (400, "invalid_code")


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 400)])
async def test_code_expires_after_15_minutes(fixed_clock, client, member, code, minutes, expected_status):
    fixed_clock.advance_time(minutes=minutes)

    assert (await confirm_email(client, member, code)).status_code == expected_status


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(MAX_FAILED_ATTEMPTS - 1, 200), (MAX_FAILED_ATTEMPTS, 400)]
)
async def test_failed_attempts_are_limited(client, member, code, failure_count, expected_status):
    for _ in range(failure_count):
        await confirm_email(client, member, get_wrong_code(code))

    assert (await confirm_email(client, member, code)).status_code == expected_status


async def test_new_request_invalidates_previous_code(client, member, code):
    await request_code(client, member)

    assert get_error(await confirm_email(client, member, code)) == (400, "invalid_code")


async def test_code_requests_are_limited(client, member):
    for _ in range(CODE_REQUEST_LIMIT.max_attempts):
        await request_code(client, member)

    assert get_error(await request_code(client, member)) == (429, "rate_limited")
