"""Which rate-limit counters outlive an account."""

import pytest
from sqlmodel import select

from app.models.rate_limits import RateLimitCounter
from app.services.accounts.email_code_service import CODE_REQUEST_LIMIT
from app.tasks.email_codes import send_pending_email_codes
from tests.account_requests import post_credentials, register_user
from tests.factories import create_auth_headers


async def list_counter_keys(session):
    return set(await session.exec(select(RateLimitCounter.key)))


async def test_unconfirmed_address_keeps_only_its_count_of_mails(client, session, member):
    earlier_keys = await list_counter_keys(session)
    await client.post("/auth/email-confirmation/request", headers=member.headers)
    await post_credentials(client, member.user.email, "wrong password")

    await client.delete("/me", headers=member.headers)

    keys = [key for key in await list_counter_keys(session) - earlier_keys if "_by_address:" not in key]
    assert keys == [CODE_REQUEST_LIMIT.create_key(member.user.email)]


@pytest.mark.parametrize("resend_count", [0, 2])
async def test_registering_and_deleting_cannot_flood_an_address(client, resources, resend_count):
    for _ in range(CODE_REQUEST_LIMIT.max_attempts + 2):
        headers = create_auth_headers((await register_user(client)).json()["token"])
        await send_pending_email_codes(resources)
        for _ in range(resend_count):
            await client.post("/auth/email-confirmation/request", headers=headers)
            await send_pending_email_codes(resources)
        await client.delete("/me", headers=headers)

    assert len(resources.integrations.mailer.messages) == CODE_REQUEST_LIMIT.max_attempts
