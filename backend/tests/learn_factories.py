import io
from functools import cache
from uuid import uuid4

import av
from PIL import Image

from app.models.learn import Course, LearnCategory, Lesson

VIDEO_BYTES = bytes(range(256))


@cache
def encode_video(*, seconds=3, codec="libx264", container_format="mp4"):
    file = io.BytesIO()
    with av.open(file, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=2)
        stream.cctx.width = stream.cctx.height = 64
        for _ in range(2 * seconds):
            container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", (64, 64), "green"))))
        container.mux(stream.encode())
    return file.getvalue()


async def create_lessons(session, storage, *, premium=True):
    """Create a published course, and return its two lessons of 100 seconds."""
    course = Course(
        title="Knife skills",
        summary="How to chop an onion.",
        category=LearnCategory.COOKING,
        premium=premium,
        is_published=True,
    )
    session.add(course)
    await session.flush()
    lessons = [
        Lesson(
            course_id=course.id,
            title=f"Lesson {position}",
            position=position,
            is_published=True,
            video_key=f"lessons/uploaded/{uuid4().hex}.mp4",
            seconds=100,
        )
        for position in (1, 2)
    ]
    for lesson in lessons:
        storage.save_file(lesson.video_key, io.BytesIO(VIDEO_BYTES))
    session.add_all(lessons)
    await session.commit()
    return lessons


def build_course(**fields):
    return {
        "title": "Sourdough",
        "summary": "From starter to loaf.",
        "category": "cooking",
        "premium": False,
        "sources": "",
        "isPublished": False,
        **fields,
    }


def build_lesson(**fields):
    return {"title": "Feed the starter", "transcript": "", "isPublished": False, **fields}


def build_guide(**fields):
    return {
        "title": "Winter greens",
        "summary": "What to do with kale.",
        "category": "cooking",
        "body": "Strip the leaves from the stalks.",
        "isPublished": True,
        **fields,
    }
