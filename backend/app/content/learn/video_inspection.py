"""Checks an uploaded video and reads its duration."""

import io
from dataclasses import dataclass
from typing import IO

import av
from PIL import ImageOps

from app.content.learn.cover import COVER_SIZE
from app.errors import ApiError
from app.models.learn import MAX_LESSON_SECONDS

# Both Android and iOS play these.
SUPPORTED_CODECS = ("h264", "hevc")
MAX_FRAME_SIDE = 4096


class UnsupportedVideoError(ApiError):
    status_code = 422
    code = "unsupported_video"


@dataclass(frozen=True)
class VideoDetails:
    seconds: int
    # A WebP still from the middle of the video.
    cover: bytes


def inspect_video(file: IO[bytes]) -> VideoDetails:
    """Raise UnsupportedVideoError unless `file` is a playable MP4."""
    try:
        # A fixed format keeps FFmpeg from following a playlist to other files or hosts.
        with av.open(file, "r", format="mp4") as container:
            return _inspect_container(container)
    except (av.FFmpegError, OSError, ValueError) as error:
        raise UnsupportedVideoError(f"file is not a readable MP4: {error}") from error


def _inspect_container(container: av.container.InputContainer) -> VideoDetails:
    codec = container.streams.video[0].cctx if container.streams.video else None
    if codec is None or codec.name not in SUPPORTED_CODECS:
        raise UnsupportedVideoError(f"file must have a video stream in one of {SUPPORTED_CODECS}")
    if max(codec.width, codec.height) > MAX_FRAME_SIDE:
        raise UnsupportedVideoError(
            f"frame sides must be at most {MAX_FRAME_SIDE}, got {codec.width}x{codec.height}"
        )
    duration = container.duration or 0
    seconds = duration // av.time_base
    if not 1 <= seconds <= MAX_LESSON_SECONDS:
        raise UnsupportedVideoError(f"duration must be in [1, {MAX_LESSON_SECONDS}] s, got {seconds}")
    container.seek(duration // 2)
    frame = next(container.decode(video=0), None)
    if frame is None:
        raise UnsupportedVideoError("file has no decodable frame at half its duration")
    cover = io.BytesIO()
    ImageOps.fit(frame.to_image().rotate(frame.rotation, expand=True), COVER_SIZE).save(cover, "WEBP")
    return VideoDetails(seconds, cover.getvalue())
