import asyncio

import pytest

from tests.account_requests import put_profile
from tests.api_requests import get_error, get_invalid_fields, get_json
from tests.factories import create_account

pytestmark = pytest.mark.usefixtures("fixed_clock")


async def put_settings(client, account, *, has_iron_factor=False, **overrides):
    body = {"overrides": overrides, "hasIronFactor": has_iron_factor}
    return await client.put("/me/targets/settings", json=body, headers=account.headers)


async def get_kcal_history(client, account):
    history = await get_json(client, account, "/me/targets/history")
    return [(targets["effectiveDate"], targets["kcal"]) for targets in history]


async def test_targets_use_age_in_current_year(client, member):
    await put_profile(client, member, goal="lose")

    assert (await get_json(client, member, "/me/targets"))["kcal"] == 1267


@pytest.mark.parametrize("path", ["/me/targets", "/me/targets/editable"])
async def test_targets_require_profile(client, session, settings, path):
    account = await create_account(session, settings, profile=None)

    assert get_error(await client.get(path, headers=account.headers)) == (409, "profile_required")


async def test_profile_change_keeps_targets_of_past_days(fixed_clock, client, member):
    fixed_clock.advance_time(days=3)

    await put_profile(client, member, goal="gain")

    assert await get_kcal_history(client, member) == [("2027-01-08", 1767), ("2027-01-11", 2067)]


async def test_change_after_westward_travel_replaces_latest_targets(client, member):
    await put_profile(client, member, timeZone="Pacific/Auckland")

    await put_profile(client, member, timeZone="America/Los_Angeles", goal="gain")

    assert await get_kcal_history(client, member) == [("2027-01-08", 1767), ("2027-01-09", 2067)]


async def test_overrides_survive_recalculation(client, member):
    await put_settings(client, member, protein=110, calcium=1200)

    await put_profile(client, member, goal="gain")

    targets = await get_json(client, member, "/me/targets")
    assert (targets["kcal"], targets["proteinG"], targets["micro"]["calcium"]["min"]) == (2067, 110, 1200)


async def test_empty_overrides_reset_targets(client, member):
    calculated_targets = await get_json(client, member, "/me/targets")
    await put_settings(client, member, kcal=2400, b12=10)

    await put_settings(client, member)

    assert await get_json(client, member, "/me/targets") == calculated_targets


async def test_iron_factor_survives_recalculation(client, member):
    await put_settings(client, member, has_iron_factor=True)

    await put_profile(client, member, sex="male")

    assert (await get_json(client, member, "/me/targets"))["micro"]["iron"] == {"min": 14.4, "max": 45}


@pytest.mark.parametrize(
    ("code", "amount"),
    [("kcal", 1199), ("kcal", 6001), ("protein", 0), ("iron", 46), ("sodium", 1000), ("lysine", 3)],
)
async def test_invalid_override_is_named(client, member, code, amount):
    assert get_invalid_fields(await put_settings(client, member, **{code: amount})) == [f"overrides.{code}"]


async def test_override_can_exceed_upper_limit_for_supplements(client, member):
    response = await put_settings(client, member, magnesium=420)

    assert response.json()["micro"]["magnesium"] == {"min": 420, "max": 350}


async def test_stored_override_stays_valid_when_upper_limit_falls(client, member):
    await put_settings(client, member, calcium=2400)
    await put_profile(client, member, birthYear=1960)

    assert (await put_settings(client, member, calcium=2400, has_iron_factor=True)).status_code == 200


async def test_editable_targets_report_values_without_own_override(client, member):
    await put_settings(client, member, kcal=2000, protein=130)

    editable_targets = await get_json(client, member, "/me/targets/editable")

    assert editable_targets["kcal"] == {"calculated": 1767, "min": 1200, "max": 6000}
    assert editable_targets["protein"]["calculated"] == 100


async def test_simultaneous_profile_and_override_changes_both_apply(concurrent_client, committed_member):
    await asyncio.gather(
        put_profile(concurrent_client, committed_member, goal="gain"),
        put_settings(concurrent_client, committed_member, protein=110),
    )

    targets = await get_json(concurrent_client, committed_member, "/me/targets")
    assert (targets["kcal"], targets["proteinG"]) == (2067, 110)
