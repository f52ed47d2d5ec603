import asyncio

import pytest

from app.services.learn.learn_seed_service import get_bundled_id

FREE_LESSON_ID = get_bundled_id("courses/b12-made-simple/choose-your-routine")
LOCKED_LESSON_ID = get_bundled_id("courses/iron-that-you-absorb/help-it-in")


async def save_progress(client, account, lesson_id=FREE_LESSON_ID, **fields):
    body = {"positionS": 10, "done": False, **fields}
    return (await client.put(f"/lessons/{lesson_id}/progress", json=body, headers=account.headers)).json()


async def get_lesson(client, account):
    return (await client.get(f"/lessons/{FREE_LESSON_ID}", headers=account.headers)).json()


def build_ranges(*bounds):
    return [{"startS": start_s, "endS": end_s} for start_s, end_s in bounds]


async def test_lesson_includes_the_saved_position(client, member):
    await save_progress(client, member, positionS=42)

    assert (await get_lesson(client, member))["progress"]["positionS"] == 42


async def test_progress_is_private(client, member, other_member):
    await save_progress(client, member)

    assert (await client.get("/me/lesson-progress", headers=other_member.headers)).json() == []


async def test_done_never_reverts(client, member):
    await save_progress(client, member, done=True)

    progress = await save_progress(client, member, positionS=3, done=False)

    assert (progress["positionS"], progress["done"]) == (3, True)


async def test_late_save_keeps_the_more_recent_position(client, fixed_clock, member):
    await save_progress(client, member, positionS=50)

    progress = await save_progress(client, member, positionS=5, watchedAt="2027-01-07T12:00:00Z")

    assert progress["positionS"] == 50


async def test_save_from_the_future_does_not_block_later_saves(client, member):
    await save_progress(client, member, positionS=50, watchedAt="9999-12-31T23:00:00-05:00")

    assert (await save_progress(client, member, positionS=5))["positionS"] == 5


async def test_position_is_limited_to_the_duration(client, member):
    progress = await save_progress(client, member, positionS=9000)

    assert progress["positionS"] == (await get_lesson(client, member))["seconds"]


async def test_locked_lesson_rejects_progress(client, member):
    assert (await save_progress(client, member, LOCKED_LESSON_ID))["code"] == "subscription_required"


@pytest.mark.parametrize(
    "fields",
    [
        {"positionS": -1},
        {"positionS": 2**31},
        {"watchedRanges": build_ranges((9, 3))},
        {"watchedAt": "0001-01-01T00:00:00+05:00"},
    ],
)
async def test_invalid_progress_is_rejected(client, member, fields):
    assert (await save_progress(client, member, **fields))["code"] == "validation_failed"


async def test_simultaneous_saves_unite_their_ranges(concurrent_client, committed_member):
    await asyncio.gather(
        *(
            save_progress(concurrent_client, committed_member, watchedRanges=build_ranges(bounds))
            for bounds in [(0, 10), (5, 20), (20, 25), (40, 50)]
        )
    )

    progress = (await get_lesson(concurrent_client, committed_member))["progress"]
    assert progress["watchedRanges"] == build_ranges((0, 25), (40, 50))
