import httpx
import pytest

from app.models.learn import Course
from app.services.learn.learn_seed_service import get_bundled_id
from tests.learn_factories import VIDEO_BYTES, create_lessons


@pytest.fixture
async def lessons(session, integrations):
    return await create_lessons(session, integrations.media_storage)


async def get_lesson(client, account, lesson_id):
    return await client.get(f"/lessons/{lesson_id}", headers=account.headers)


async def get_video_url(client, account, lesson):
    return httpx.URL((await get_lesson(client, account, lesson.id)).json()["videoUrl"])


async def list_playable_flags(client, account, course_id):
    response = await client.get(f"/courses/{course_id}", headers=account.headers)
    return [lesson["videoUrl"] is not None for lesson in response.json()["lessons"]]


async def test_premium_course_gives_a_free_member_only_its_first_video(client, member, lessons):
    assert await list_playable_flags(client, member, lessons[0].course_id) == [True, False]


async def test_premium_course_gives_a_subscriber_every_video(client, subscriber, lessons):
    assert await list_playable_flags(client, subscriber, lessons[0].course_id) == [True, True]


async def test_premium_course_gives_a_moderator_every_video(client, moderator, lessons):
    assert await list_playable_flags(client, moderator, lessons[0].course_id) == [True, True]


async def test_free_course_gives_a_free_member_every_video(client, session, integrations, member):
    lessons = await create_lessons(session, integrations.media_storage, premium=False)

    assert await list_playable_flags(client, member, lessons[0].course_id) == [True, True]


async def test_get_lesson_rejects_a_locked_lesson(client, member, lessons):
    response = await get_lesson(client, member, lessons[1].id)

    assert response.json()["code"] == "subscription_required"


async def test_get_lesson_hides_the_lessons_of_a_draft_course(client, session, subscriber, lessons):
    (await session.get(Course, lessons[0].course_id)).is_published = False
    await session.commit()

    assert (await get_lesson(client, subscriber, lessons[0].id)).status_code == 404


async def test_unrendered_lesson_is_not_ready(client, member):
    response = await get_lesson(client, member, get_bundled_id("courses/b12-made-simple/choose-your-routine"))

    assert (response.json()["isReady"], response.json()["videoUrl"]) == (False, None)


async def test_video_url_serves_a_byte_range_without_a_token(client, subscriber, lessons):
    url = await get_video_url(client, subscriber, lessons[1])

    response = await client.get(url, headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, VIDEO_BYTES[10:20])


async def test_video_url_rejects_a_range_past_the_end(client, member, lessons):
    url = await get_video_url(client, member, lessons[0])

    assert (await client.get(url, headers={"Range": "bytes=9999-"})).status_code == 416


async def test_video_url_expires(client, fixed_clock, subscriber, lessons):
    url = await get_video_url(client, subscriber, lessons[1])
    fixed_clock.advance_time(minutes=15)

    assert (await client.get(url)).json()["code"] == "invalid_video_url"


async def test_video_url_stops_working_when_the_subscription_ends(client, session, subscriber, lessons):
    url = await get_video_url(client, subscriber, lessons[1])
    subscriber.user.subscription_expires_at = None
    await session.commit()

    assert (await client.get(url)).json()["code"] == "subscription_required"


async def test_signature_of_a_free_lesson_does_not_open_a_locked_one(client, member, lessons):
    url = await get_video_url(client, member, lessons[0])

    response = await client.get(url.copy_with(path=f"/lessons/{lessons[1].id}/video.mp4"))

    assert response.json()["code"] == "invalid_video_url"


@pytest.mark.parametrize(
    ("name", "value"),
    [("expires", "99999999999"), ("signature", "ñ"), ("viewerId", "00000000-0000-0000-0000-000000000000")],
)
async def test_video_url_rejects_a_changed_parameter(client, member, lessons, name, value):
    url = await get_video_url(client, member, lessons[0])

    assert (await client.get(url.copy_set_param(name, value))).json()["code"] == "invalid_video_url"
