import asyncio
from functools import partial
from uuid import uuid4

import pytest

from app.services.accounts.auth_service import SIGN_IN_LIMIT
from app.tasks.expired_rows import delete_expired_rows
from tests.api_requests import get_error, get_invalid_fields
from tests.factories import PASSWORD, build_log_entry
from tests.recipe_requests import LIBRARY_RECIPE_ID
from tests.system.request_bodies import CUSTOM_FOOD, SUPPLEMENT

ITEM_ID = "00000000-0000-4000-8000-000000000001"
ENTRY_PATH = f"/log-entries/{ITEM_ID}"
FOOD_PATH = f"/custom-foods/{ITEM_ID}"
SUPPLEMENT_PATH = f"/me/supplements/{ITEM_ID}"
FAVOURITE_PATH = f"/me/favourite-recipes/{LIBRARY_RECIPE_ID}"
LIST_PATHS = [
    "/log-entries?startDate=2026-12-01&endDate=2026-12-01",
    "/custom-foods",
    "/me/supplements",
    "/me/weight-entries",
    "/me/favourite-recipes",
]

EDIT_ENTRY = ("PATCH", ENTRY_PATH, {"grams": 200})
DELETE_ENTRY = ("DELETE", ENTRY_PATH)
RESTORE_ENTRY = ("POST", f"{ENTRY_PATH}/restore")
CONFLICTING_WRITES = {
    "entry edit": (EDIT_ENTRY, ("PATCH", ENTRY_PATH, {"grams": 300})),
    "entry deletion": (DELETE_ENTRY, RESTORE_ENTRY),
    "entry restoration": (RESTORE_ENTRY, DELETE_ENTRY),
    "custom food": (("PUT", FOOD_PATH, CUSTOM_FOOD), ("PUT", FOOD_PATH, {**CUSTOM_FOOD, "name": "Tofu"})),
    "supplement": (("PUT", SUPPLEMENT_PATH, SUPPLEMENT), ("DELETE", SUPPLEMENT_PATH)),
    "supplement deletion": (("DELETE", SUPPLEMENT_PATH), ("PUT", SUPPLEMENT_PATH, SUPPLEMENT)),
    "weight": (
        ("POST", "/me/weight-entries", {"id": ITEM_ID, "date": "2026-12-01", "kg": 61}),
        ("DELETE", f"/me/weight-entries/{ITEM_ID}"),
    ),
    "favourite": (("PUT", FAVOURITE_PATH), ("DELETE", FAVOURITE_PATH)),
}


def prepare_write(client, account, method, path, body=None, key=None):
    """Return a function that sends one copy of the request. All copies have the same key."""
    headers = {**account.headers, "Idempotency-Key": key or str(uuid4())}
    return partial(client.request, method, path, json=body, headers=headers)


def prepare_password_change(client, account, current_password):
    body = {"currentPassword": current_password, "newPassword": "another long password"}
    return prepare_write(client, account, "PUT", "/me/password", body)


async def read_lists(client, account):
    return [(await client.get(path, headers=account.headers)).json() for path in LIST_PATHS]


@pytest.fixture
async def owner(client, member):
    await client.post("/log-entries", json=build_log_entry(id=ITEM_ID), headers=member.headers)
    return member


@pytest.fixture
async def throttled_member(fixed_clock, client, member):
    for _ in range(SIGN_IN_LIMIT.max_attempts):
        await prepare_password_change(client, member, "wrong password")()
    return member


@pytest.mark.parametrize(("write", "later_write"), CONFLICTING_WRITES.values(), ids=CONFLICTING_WRITES)
async def test_late_copy_does_not_undo_a_later_write(client, owner, write, later_write):
    send_copy = prepare_write(client, owner, *write)
    (await send_copy()).raise_for_status()
    (await prepare_write(client, owner, *later_write)()).raise_for_status()
    expected_lists = await read_lists(client, owner)

    await send_copy()

    assert await read_lists(client, owner) == expected_lists


async def test_copy_of_an_applied_write_is_answered_as_already_applied(client, owner):
    send_copy = prepare_write(client, owner, *EDIT_ENTRY)
    await send_copy()

    assert get_error(await send_copy()) == (409, "already_applied")


async def test_copy_of_a_refused_write_is_refused_after_the_cause_is_gone(client, owner):
    await prepare_write(client, owner, *DELETE_ENTRY)()
    send_copy = prepare_write(client, owner, *EDIT_ENTRY)
    await send_copy()
    await prepare_write(client, owner, *RESTORE_ENTRY)()

    assert get_error(await send_copy()) == (409, "not_found")


async def test_one_of_simultaneous_copies_is_applied(concurrent_client, committed_member):
    send_copy = prepare_write(concurrent_client, committed_member, "PUT", SUPPLEMENT_PATH, SUPPLEMENT)

    responses = await asyncio.gather(*(send_copy() for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_accounts_do_not_share_keys(client, member, other_member):
    await prepare_write(client, member, "PUT", FAVOURITE_PATH, key=ITEM_ID)()

    response = await prepare_write(client, other_member, "PUT", FAVOURITE_PATH, key=ITEM_ID)()

    assert response.status_code == 200


async def test_key_must_be_a_uuid(client, member):
    response = await prepare_write(client, member, "PUT", FAVOURITE_PATH, key="first")()

    assert get_invalid_fields(response) == ["idempotency-key"]


async def test_failed_attempts_with_keys_are_counted(client, throttled_member):
    assert (await prepare_password_change(client, throttled_member, PASSWORD)()).status_code == 429


async def test_rate_limited_write_can_be_sent_again(fixed_clock, client, throttled_member):
    send_copy = prepare_password_change(client, throttled_member, PASSWORD)
    await send_copy()
    fixed_clock.advance_time(hours=1)

    assert (await send_copy()).is_success


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 409), (31, 200)])
async def test_key_is_kept_for_30_days(fixed_clock, client, resources, member, day_count, expected_status):
    send_copy = prepare_write(client, member, "PUT", FAVOURITE_PATH)
    await send_copy()
    fixed_clock.advance_time(days=day_count)

    await delete_expired_rows(resources)

    assert (await send_copy()).status_code == expected_status
