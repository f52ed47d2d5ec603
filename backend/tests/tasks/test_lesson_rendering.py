import pytest
from sqlmodel import select

from app.content.learn.library import load_courses
from app.models.learn import Lesson
from app.services.learn import render_job_service
from app.services.learn.render_job_service import acquire_render_lock, list_pending_keys
from app.tasks import lesson_rendering
from app.tasks.lesson_rendering import render_lesson_media


@pytest.fixture(autouse=True)
def rendered_scripts(monkeypatch):
    """Replace both renderers with ones that write an empty file, and record the scripts."""
    scripts = []

    def record_script(script, output_path):
        scripts.append(script)
        output_path.touch()

    monkeypatch.setattr(render_job_service, "render_video", record_script)
    monkeypatch.setattr(render_job_service, "render_cover_design", lambda _design, path: path.touch())
    monkeypatch.setattr(lesson_rendering, "RUN_TIME_LIMIT_S", 3600)
    return scripts


async def test_task_makes_every_lesson_ready(client, resources, member):
    await render_lesson_media(resources)

    courses = (await client.get("/courses", headers=member.headers)).json()
    assert {lesson["isReady"] for course in courses for lesson in course["lessons"]} == {True}


async def test_task_renders_free_courses_first(resources, rendered_scripts):
    premium_titles = {course.title for course in load_courses() if course.premium}

    await render_lesson_media(resources)

    premium_flags = [script.course_title in premium_titles for script in rendered_scripts]
    assert premium_flags == sorted(premium_flags)


async def test_task_renders_only_a_file_that_was_lost(resources, session, rendered_scripts):
    await render_lesson_media(resources)
    lost_key = await session.scalar(select(Lesson.video_key))
    resources.integrations.media_storage.delete_file(lost_key)
    rendered_scripts.clear()

    await render_lesson_media(resources)

    assert [script.storage_key for script in rendered_scripts] == [lost_key]


async def test_task_reuses_the_files_of_an_interrupted_run(resources, session, rendered_scripts):
    await render_job_service.run_jobs(session, resources.integrations.media_storage, time_limit_s=3600)
    await session.rollback()
    rendered_scripts.clear()

    await render_lesson_media(resources)

    assert (rendered_scripts, await list_pending_keys(session)) == ([], set())


async def test_task_enqueues_itself_at_its_time_limit(monkeypatch, resources, rendered_scripts):
    monkeypatch.setattr(lesson_rendering, "RUN_TIME_LIMIT_S", 0)

    await render_lesson_media(resources)

    assert (len(rendered_scripts), resources.integrations.task_queue.task_names) == (
        1,
        ["render_lesson_media"],
    )


async def test_task_renders_nothing_while_another_worker_does(resources, session_factory, rendered_scripts):
    async with session_factory() as other_session:
        await acquire_render_lock(other_session)
        await render_lesson_media(resources)

    assert rendered_scripts == []


async def test_failed_covers_do_not_hold_up_the_videos(monkeypatch, resources, session):
    monkeypatch.setattr(render_job_service, "render_cover_design", lambda _design, path: path.unlink())

    await render_lesson_media(resources)

    assert {key.rpartition(".")[2] for key in await list_pending_keys(session)} == {"webp"}
