import av
import numpy as np
import pytest

from app.content.learn.drawing import measure_text_width, wrap_text
from app.content.learn.library import load_courses
from app.content.learn.scenes import ChartScene, PointScene
from app.content.learn.style import BODY
from app.content.learn.video import draw_scene, render_video


@pytest.fixture(scope="module")
def script():
    course = next(course for course in load_courses() if course.slug == "tofu-you-will-want-to-eat")
    return course.build_script(course.lessons[0])


@pytest.fixture(scope="module")
def video_path(script, tmp_path_factory):
    path = tmp_path_factory.mktemp("video") / "lesson.mp4"
    render_video(script, path)
    return path


def test_video_is_h264_that_phones_decode(video_path):
    with av.open(video_path) as container:
        codec = container.streams.video[0].cctx

        assert (codec.name, codec.pix_fmt) == ("h264", "yuv420p")


def test_video_lasts_as_long_as_its_script(script, video_path):
    with av.open(video_path) as container:
        assert container.duration / av.time_base == pytest.approx(script.seconds, abs=0.1)


def test_index_precedes_the_frames(video_path):
    content = video_path.read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")


def test_scene_appears_at_its_time_in_the_transcript(script, video_path):
    with av.open(video_path) as container:
        frame = next(
            frame for frame in container.decode(video=0) if frame.time >= script.list_start_times()[1]
        )

    expected_pixels = np.asarray(draw_scene(script, script.scenes[1])[0], dtype=int)
    assert np.abs(np.asarray(frame.to_image()) - expected_pixels).mean() < 5


def test_chart_calculates_amounts_from_the_food_table():
    bars = [
        {"label": "Lentils", "food": "lentils-cooked", "grams": 200},
        {"label": "Oats", "food": "rolled-oats", "grams": 50},
    ]

    scene = ChartScene(kind="chart", heading="Iron", text="", nutrient="iron", bars=bars)

    assert scene.list_lines()[1:3] == ["Lentils: 6.7 mg", "Oats: 2.1 mg"]


def test_scene_with_too_much_text_is_rejected(script):
    scene = PointScene(kind="point", heading="Lentils", text="lentils " * 80, art="icon/beans")

    with pytest.raises(ValueError, match="overflows"):
        draw_scene(script, scene)


def test_wrap_text_keeps_the_last_two_words_together():
    width = measure_text_width("Pulses, calcium and vitamin", BODY)

    assert wrap_text("Pulses, calcium and vitamin C", BODY, width) == ["Pulses, calcium and", "vitamin C"]
