import io

import av
import numpy as np
import pytest
from PIL import Image

from app.content.learn.filmed_video import prepare_video
from tests.learn_factories import encode_video

SAMPLE_RATE = 8000


@pytest.fixture(scope="module")
def recording():
    """Ten seconds as a phone records them: rotated, with sound and a location, and with the index last."""
    file = io.BytesIO()
    with av.open(file, "w", format="mp4") as container:
        container.metadata["location"] = "+52.5200+013.4050/"
        video = container.add_stream("libx264", rate=2, options={"g": "1"})
        video.cctx.width = video.cctx.height = 64
        video.set_display_rotation(90)
        audio = container.add_stream("aac", rate=SAMPLE_RATE)
        samples = av.AudioFrame.from_ndarray(np.zeros((2, 10 * SAMPLE_RATE), "float32"), "fltp")
        samples.sample_rate = SAMPLE_RATE
        container.mux([*audio.encode(samples), *audio.encode()])
        for _ in range(20):
            container.mux(video.encode(av.VideoFrame.from_image(Image.effect_noise((64, 64), 64))))
        container.mux(video.encode())
    return file.getvalue()


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "video.mp4"


@pytest.fixture
def prepared_video(recording, output_path):
    prepare_video(io.BytesIO(recording), output_path)
    with av.open(output_path) as container:
        yield container


def test_location_is_removed(recording, prepared_video):
    with av.open(io.BytesIO(recording)) as original:
        assert "location" in original.metadata.keys() - prepared_video.metadata.keys()


def test_rotation_is_kept(prepared_video):
    assert next(prepared_video.decode(video=0)).rotation == 90


def test_audio_is_kept(prepared_video):
    sample_count = sum(frame.samples for frame in prepared_video.decode(audio=0))

    assert sample_count / SAMPLE_RATE == pytest.approx(10, abs=0.3)


@pytest.mark.usefixtures("prepared_video")
def test_index_is_moved_before_the_frames(output_path):
    content = output_path.read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")


@pytest.mark.usefixtures("prepared_video")
def test_truncated_file_gets_the_duration_of_its_remaining_frames(output_path, tmp_path):
    content = output_path.read_bytes()

    details = prepare_video(io.BytesIO(content[: len(content) * 3 // 4]), tmp_path / "truncated.mp4")

    assert details.seconds == 7


def test_hevc_gets_the_tag_that_ios_plays(output_path):
    prepare_video(io.BytesIO(encode_video(codec="libx265")), output_path)

    with av.open(output_path) as container:
        assert container.streams.video[0].cctx.codec_tag == "hvc1"
