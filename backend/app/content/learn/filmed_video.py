"""Checks an uploaded video, prepares it for streaming and reads its duration."""

import io
from dataclasses import dataclass
from pathlib import Path
from typing import IO

import av
from av.container import InputContainer
from PIL import ImageOps

from app.content.learn.cover import COVER_SIZE
from app.content.learn.video import open_streamable_mp4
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


def prepare_video(file: IO[bytes], output_path: Path) -> VideoDetails:
    """Write a streamable copy of `file` to `output_path`, or raise UnsupportedVideoError."""
    try:
        # A fixed format keeps FFmpeg from following a playlist to other files or hosts.
        with av.open(file, "r", format="mp4") as source:
            _validate_video_stream(source)
            _remux_streams(source, output_path)
        # The header of a truncated file overstates its duration, so the copy is measured.
        with av.open(output_path, "r", format="mp4") as copy:
            return _read_details(copy)
    except (av.FFmpegError, OSError, ValueError) as error:
        raise UnsupportedVideoError("file is not a readable MP4") from error


def _validate_video_stream(container: InputContainer) -> None:
    codec = container.streams.video[0].cctx if container.streams.video else None
    if codec is None or codec.name not in SUPPORTED_CODECS:
        raise UnsupportedVideoError(f"file must have a video stream in one of {SUPPORTED_CODECS}")
    if max(codec.width, codec.height) > MAX_FRAME_SIDE:
        raise UnsupportedVideoError(
            f"frame sides must be at most {MAX_FRAME_SIDE}, got {codec.width}x{codec.height}"
        )


def _remux_streams(source: InputContainer, output_path: Path) -> None:
    """Copy the first video and audio streams without re-encoding.

    This drops the metadata in which a phone records the location of the recording.
    """
    streams = (source.streams.video[0], *source.streams.audio[:1])
    with open_streamable_mp4(output_path) as output:
        copies = {stream.index: output.add_stream_from_template(stream, opaque=True) for stream in streams}
        if source.streams.video[0].cctx.name == "hevc":
            # iOS does not play FFmpeg's default tag, "hev1".
            output.streams.video[0].cctx.codec_tag = "hvc1"
        for packet in source.demux(streams):
            # Each stream ends with an empty packet.
            if packet.size > 0:
                packet.stream = copies[packet.stream_index]
                output.mux(packet)


def _read_details(container: InputContainer) -> VideoDetails:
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
