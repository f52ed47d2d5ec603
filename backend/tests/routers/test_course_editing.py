from uuid import uuid4

import pytest
from sqlmodel import select

from app.models.audit import AuditEntry
from tests.learn_factories import build_course, build_lesson, create_lessons


@pytest.fixture
async def lessons(session, integrations):
    return await create_lessons(session, integrations.media_storage)


async def put_json(client, account, path, body):
    return await client.put(f"/moderation/{path}", json=body, headers=account.headers)


async def list_ids(client, account, path):
    return [item["id"] for item in (await client.get(path, headers=account.headers)).json()]


async def test_repeated_save_appends_one_course(client, moderator):
    existing_ids = await list_ids(client, moderator, "/moderation/courses")
    course_id = str(uuid4())

    await put_json(client, moderator, f"courses/{course_id}", build_course())
    await put_json(client, moderator, f"courses/{course_id}", build_course())

    assert await list_ids(client, moderator, "/moderation/courses") == [*existing_ids, course_id]


async def test_course_without_lessons_cannot_be_published(client, moderator):
    response = await put_json(client, moderator, f"courses/{uuid4()}", build_course(isPublished=True))

    assert response.json()["code"] == "course_has_no_lessons"


async def test_lesson_without_a_video_cannot_be_published(client, moderator, lessons):
    path = f"courses/{lessons[0].course_id}/lessons/{uuid4()}"

    response = await put_json(client, moderator, path, build_lesson(isPublished=True))

    assert response.json()["code"] == "lesson_has_no_video"


async def test_unpublished_course_leaves_the_catalogue(client, moderator, member, lessons):
    await put_json(client, moderator, f"courses/{lessons[0].course_id}", build_course(isPublished=False))

    assert str(lessons[0].course_id) not in await list_ids(client, member, "/courses")


async def test_unpublishing_is_audited(client, session, moderator, lessons):
    await put_json(client, moderator, f"courses/{lessons[0].course_id}", build_course(isPublished=False))

    entry = (await session.exec(select(AuditEntry).filter_by(moderator_id=moderator.user.id))).one()
    assert (entry.action, entry.target_type, entry.target_label) == ("unpublish", "course", "Sourdough")


async def test_members_see_courses_in_the_saved_order(client, moderator, member):
    ids = (await list_ids(client, moderator, "/moderation/courses"))[::-1]

    await put_json(client, moderator, "course-order", {"ids": ids})

    assert await list_ids(client, member, "/courses") == ids


async def test_lesson_that_is_moved_first_becomes_the_free_one(client, moderator, member, lessons):
    course_id = lessons[0].course_id
    order = {"ids": [str(lessons[1].id), str(lessons[0].id)]}

    await put_json(client, moderator, f"courses/{course_id}/lesson-order", order)

    course = (await client.get(f"/courses/{course_id}", headers=member.headers)).json()
    assert [lesson["title"] for lesson in course["lessons"] if not lesson["isLocked"]] == ["Lesson 2"]


async def test_order_that_omits_an_item_is_rejected(client, moderator):
    ids = await list_ids(client, moderator, "/moderation/courses")

    response = await put_json(client, moderator, "course-order", {"ids": ids[1:]})

    assert response.json()["code"] == "outdated_order"


async def test_deleted_course_cannot_be_saved_again(client, moderator, lessons):
    await client.delete(f"/moderation/courses/{lessons[0].course_id}", headers=moderator.headers)

    response = await put_json(client, moderator, f"courses/{lessons[0].course_id}", build_course())

    assert response.status_code == 404
