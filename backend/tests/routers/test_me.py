import pytest
from sqlmodel import SQLModel, func, select

from app.models.accounts import User
from tests.account_requests import is_token_accepted, post_credentials, put_profile, register_user
from tests.api_requests import get_error, get_invalid_fields, get_json
from tests.factories import build_log_entry, create_account

pytestmark = pytest.mark.usefixtures("fixed_clock")


async def post_receipt(client, account, receipt):
    return await client.post("/me/subscription", json={"receipt": receipt}, headers=account.headers)


async def list_referencing_tables(session, user_id):
    columns = [
        foreign_key.parent
        for table in SQLModel.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.references(User.__table__)
    ]
    return {
        column.table.name
        for column in columns
        if await session.scalar(select(func.count()).where(column == user_id))
    }


async def test_profile_completes_onboarding(client, session, settings):
    account = await create_account(session, settings, profile=None)

    assert (await put_profile(client, account)).json()["isOnboarded"] is True


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("birthYear", 2010),
        ("birthYear", 1906),
        ("heightCm", 119),
        ("heightCm", 231),
        ("weightKg", 29.9),
        ("weightKg", "NaN"),
        ("timeZone", "Mars/Olympus"),
        ("dietType", "unknown"),
    ],
)
async def test_profile_names_invalid_field(client, member, field, value):
    assert get_invalid_fields(await put_profile(client, member, **{field: value})) == [field]


async def test_profile_accepts_age_18(client, member):
    assert (await put_profile(client, member, birthYear=2009)).status_code == 200


@pytest.mark.parametrize(("fields", "expected_allergens"), [({}, ["soy"]), ({"allergens": []}, [])])
async def test_profile_replaces_allergens_only_when_sent(client, member, fields, expected_allergens):
    await put_profile(client, member, allergens=["soy"])

    assert (await put_profile(client, member, **fields)).json()["allergens"] == expected_allergens


async def test_update_changes_sent_preferences_only(client, member):
    await client.patch(
        "/me", json={"language": "es", "displayName": None, "role": "moderator"}, headers=member.headers
    )

    user = await get_json(client, member, "/me")
    assert (user["language"], user["displayName"], user["role"]) == ("es", "Ana", "member")


@pytest.mark.parametrize(("day_count", "is_subscriber"), [(29, True), (30, False)])
async def test_receipt_grants_subscription_until_expiry(
    fixed_clock, client, member, day_count, is_subscriber
):
    await post_receipt(client, member, "sandbox:monthly")
    fixed_clock.advance_time(days=day_count)

    assert (await get_json(client, member, "/me"))["isSubscriber"] is is_subscriber


async def test_receipt_never_shortens_subscription(client, member):
    await post_receipt(client, member, "sandbox:yearly")

    response = await post_receipt(client, member, "sandbox:monthly")

    assert response.json()["subscriptionExpiresAt"].startswith("2028-01")


async def test_invalid_receipt_is_rejected(client, member):
    assert get_error(await post_receipt(client, member, "paid")) == (400, "invalid_receipt")


async def test_deletion_invalidates_credentials(client, member):
    await client.delete("/me", headers=member.headers)

    assert not await is_token_accepted(client, member.token)
    assert get_error(await post_credentials(client, member.user.email)) == (401, "invalid_credentials")


async def test_deletion_releases_email(client, member):
    await client.delete("/me", headers=member.headers)

    assert (await register_user(client, email=member.user.email)).status_code == 201


async def test_deletion_removes_own_rows_only(client, session, member, other_member):
    for account in (member, other_member):
        await client.post("/log-entries", json=build_log_entry(), headers=account.headers)

    await client.delete("/me", headers=member.headers)

    assert await list_referencing_tables(session, member.user.id) == set()
    assert await list_referencing_tables(session, other_member.user.id) >= {
        "log_entries",
        "targets",
        "weight_entries",
    }
