import io

import av
import pytest

from app.services.media.file_cleanup_service import delete_obsolete_files
from tests.learn_factories import create_lessons, encode_video


@pytest.fixture
async def lesson(session, integrations):
    return (await create_lessons(session, integrations.media_storage))[0]


async def upload_video(client, account, lesson, content):
    files = {"file": ("lesson.mp4", content, "video/mp4")}
    return await client.put(f"/moderation/lessons/{lesson.id}/video", files=files, headers=account.headers)


async def get_lesson(client, account, lesson):
    return (await client.get(f"/lessons/{lesson.id}", headers=account.headers)).json()


async def test_upload_reads_the_duration_from_the_file(client, moderator, lesson):
    response = await upload_video(client, moderator, lesson, encode_video(seconds=7))

    assert response.json()["seconds"] == 7


async def test_members_stream_the_uploaded_file(client, moderator, member, lesson):
    await upload_video(client, moderator, lesson, encode_video(seconds=7))

    response = await client.get((await get_lesson(client, member, lesson))["videoUrl"])

    with av.open(io.BytesIO(response.content)) as container:
        assert container.duration == 7 * av.time_base


async def test_upload_gives_a_course_its_first_cover(client, moderator, lesson):
    await upload_video(client, moderator, lesson, encode_video())

    course = (await client.get(f"/courses/{lesson.course_id}", headers=moderator.headers)).json()

    assert (await client.get(course["coverUrl"])).headers["Content-Type"] == "image/webp"


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"not a video",
        encode_video()[:500],
        encode_video(codec="mpeg4"),
        encode_video(container_format="matroska"),
    ],
    ids=["empty", "text", "truncated", "other codec", "other container"],
)
async def test_upload_rejects_an_unplayable_file(client, moderator, lesson, content):
    assert (await upload_video(client, moderator, lesson, content)).json()["code"] == "unsupported_video"


async def test_upload_requires_a_file(client, moderator, lesson):
    response = await client.put(f"/moderation/lessons/{lesson.id}/video", json={}, headers=moderator.headers)

    assert list(response.json()["fields"]) == ["file"]


async def test_upload_rejects_a_body_above_500_megabytes(client, moderator, lesson):
    headers = {**moderator.headers, "Content-Length": str(501 * 1024 * 1024)}

    response = await client.put(
        f"/moderation/lessons/{lesson.id}/video", files={"file": b""}, headers=headers
    )

    assert response.status_code == 413


async def test_new_video_resets_the_position_and_keeps_done(client, moderator, member, lesson):
    await client.put(
        f"/lessons/{lesson.id}/progress", json={"positionS": 95, "done": True}, headers=member.headers
    )

    await upload_video(client, moderator, lesson, encode_video())

    progress = (await get_lesson(client, member, lesson))["progress"]
    assert (progress["positionS"], progress["done"]) == (0, True)


async def test_new_video_removes_the_previous_file(client, session, integrations, moderator, lesson):
    await upload_video(client, moderator, lesson, encode_video())
    await delete_obsolete_files(session, integrations.media_storage)

    assert integrations.media_storage.find_file(lesson.video_key) is None


async def test_deleting_a_course_removes_its_uploads(client, session, integrations, moderator, lesson):
    await client.delete(f"/moderation/courses/{lesson.course_id}", headers=moderator.headers)
    await delete_obsolete_files(session, integrations.media_storage)

    assert integrations.media_storage.find_file(lesson.video_key) is None
