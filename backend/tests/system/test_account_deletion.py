"""Deletes the scenario's member, then scans every table and the media directory."""

import hashlib
from dataclasses import dataclass

import pytest

from app.tasks.email_codes import send_pending_email_codes
from app.tasks.unused_files import delete_unused_files
from tests.account_requests import receive_code
from tests.system import request_bodies as bodies
from tests.system.table_scans import USER_REFERENCES, list_user_rows, search_all_tables


@dataclass
class StoredData:
    member_tables: set[str]
    media_directories: set[str]


def list_media_directories(scenario):
    """Return the top-level directories of the media storage that hold a file."""
    root_directory = scenario.resources.integrations.media_storage.root_directory
    return {path.relative_to(root_directory).parts[0] for path in root_directory.rglob("*") if path.is_file()}


async def get_json(scenario, path):
    return (await scenario.require_success("peer", f"GET {path}")).json()


async def confirm_address(scenario):
    await send_pending_email_codes(scenario.resources)
    await scenario.require_success("member", "POST /auth/email-confirmation/request")
    code = await receive_code(scenario.resources)
    await scenario.require_success("member", "POST /auth/email-confirmation/confirm", {"code": code})


@pytest.fixture(scope="module", autouse=True)
async def data_before_deletion(module_scenario, connection):
    await module_scenario.require_success(
        "moderator", "PUT /moderation/suspensions/$member", bodies.SUSPENSION
    )
    rows = await list_user_rows(connection, module_scenario.ids["member"])
    stored_data = StoredData({table for table, _row in rows}, list_media_directories(module_scenario))
    await confirm_address(module_scenario)
    await module_scenario.require_success("member", "DELETE /me")
    await delete_unused_files(module_scenario.resources)
    return stored_data


def test_member_had_a_row_in_every_table_that_refers_to_users(data_before_deletion):
    unused_tables = {table for table, _column in USER_REFERENCES} - data_before_deletion.member_tables

    assert unused_tables == set(), "make the member of tests/system/scenario.py use these tables"


async def test_no_row_holds_the_id_address_or_text_of_the_member(scenario, connection):
    user = scenario.accounts["member"].user

    rows = await search_all_tables(connection, f"{user.id}|{user.email}|{bodies.PERSONAL_MARKER}")

    assert not rows, "\n".join(map(str, rows))


@pytest.mark.parametrize("field", ["id", "email"])
async def test_no_row_holds_a_hash_of_the_id_or_address(scenario, connection, field):
    digest = hashlib.sha256(str(getattr(scenario.accounts["member"].user, field)).encode()).hexdigest()

    assert await search_all_tables(connection, digest) == []


async def test_table_search_finds_a_remaining_account(scenario, connection):
    rows = await search_all_tables(connection, scenario.accounts["peer"].user.email)

    assert [table for table, _row in rows] == ["users"]


def test_only_course_files_remain(scenario, data_before_deletion):
    assert {"images", "covers"} <= data_before_deletion.media_directories
    assert list_media_directories(scenario) == {"lessons", "learn-covers"}


async def test_token_is_revoked(scenario):
    assert (await scenario.send_request("member", "GET /me")).status_code == 401


@pytest.mark.parametrize(
    ("path", "expected_fields"),
    [
        ("/venues/$venue", {"reviewCount": 1, "ratingAvg": 4}),
        ("/recipes/$peer_recipe", {"favouriteCount": 0}),
        ("/threads/$peer_thread", {"replyCount": 0}),
        ("/threads/$thread", {"author": None, "replyCount": 1}),
        ("/events/$peer_event", {"attendeeCount": 0, "state": "upcoming"}),
        ("/events/$event", {"organiser": None, "attendeeCount": 1, "state": "cancelled"}),
    ],
)
async def test_counts_and_averages_exclude_the_member(scenario, path, expected_fields):
    item = await get_json(scenario, path)

    assert {name: item[name] for name in expected_fields} == expected_fields


async def test_recipe_leaves_the_favourites_of_others(scenario):
    assert await get_json(scenario, "/me/favourite-recipes") == []


async def test_moderation_queues_keep_only_the_thread_that_the_member_reported(scenario):
    paths = ["/moderation/open-case-count", "/moderation/recipes/summary", "/venue-suggestions/count"]

    counts = [(await scenario.require_success("moderator", f"GET {path}")).json() for path in paths]

    assert counts == [1, {"pendingCount": 0}, {"count": 0}]
