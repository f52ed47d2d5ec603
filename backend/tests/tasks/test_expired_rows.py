import pytest
from sqlmodel import delete, select, text

from app.models.accounts import AuthSession, EmailCode
from app.models.rate_limits import RateLimitCounter
from app.tasks.expired_rows import delete_expired_rows
from tests.account_requests import register_user


@pytest.mark.parametrize("model", [AuthSession, EmailCode, RateLimitCounter])
@pytest.mark.parametrize(("day_count", "is_kept"), [(0, True), (61, False)])
async def test_only_expired_rows_are_deleted(
    fixed_clock, client, resources, session, model, day_count, is_kept
):
    await session.exec(delete(model))
    await session.commit()
    await register_user(client)
    fixed_clock.advance_time(days=day_count)

    await delete_expired_rows(resources)

    assert await session.scalar(select(select(model).exists())) == is_kept


async def test_only_consumed_broker_messages_are_deleted(resources, session):
    await session.exec(text("CREATE TABLE kombu_message (visible) AS VALUES (true), (false)"))
    await session.commit()

    await delete_expired_rows(resources)

    assert (await session.exec(text("SELECT visible FROM kombu_message"))).all() == [(True,)]
