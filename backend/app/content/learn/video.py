"""Renders a lesson script as an H.264 MP4.

The frame rate is variable: frames exist only while something moves, and a still scene is one long frame.
"""

import math
from collections.abc import Iterator
from fractions import Fraction
from pathlib import Path

import av
from PIL import Image

from app.content.learn.comparison_layouts import draw_chart, draw_comparison
from app.content.learn.picture_layouts import draw_figure, draw_point
from app.content.learn.scenes import (
    ChartScene,
    ComparisonScene,
    DishScene,
    FigureScene,
    PointScene,
    RecapScene,
    Scene,
    TitleScene,
)
from app.content.learn.specifications import LessonScript
from app.content.learn.style import FRAME_SIZE, PALETTES
from app.content.learn.title_layouts import draw_recap, draw_title

FRAMES_PER_SECOND = 30
SLIDE_FRAME_COUNT = 12
ENCODER_OPTIONS = {
    "preset": "superfast",
    "crf": "24",
    # B-frames would be reordered across the long gaps between frames.
    "bf": "0",
    "threads": "1",
    # The colour matrix that the RGB conversion uses. Without the tag, players assume BT.709 at this size.
    "x264-params": "colormatrix=smpte170m:colorprim=bt709:transfer=iec61966-2-1",
}


def draw_scene(script: LessonScript, scene: Scene) -> list[Image.Image]:
    """Return the frames of the scene's own animation. The first slides in, and the last stays."""
    palette = PALETTES[script.palette]
    match scene:
        case TitleScene():
            return [draw_title(scene, palette, script.course_title)]
        case PointScene():
            steps = [other for other in script.scenes if other.kind == "step"]
            badge = f"{steps.index(scene) + 1} of {len(steps)}" if scene in steps else None
            return [draw_point(scene, scene.art, palette, badge)]
        case FigureScene():
            return [draw_figure(scene, palette)]
        case DishScene():
            return [draw_point(scene, f"dish/{scene.recipe_slug}", palette, "Recipe")]
        case ChartScene():
            return draw_chart(scene, palette)
        case ComparisonScene():
            return [draw_comparison(scene)]
        case RecapScene():
            return draw_recap(scene, palette, script.course_title)


def draw_slide(outgoing: Image.Image, incoming: Image.Image) -> Iterator[Image.Image]:
    """The first frame repeats `outgoing`, because some players show the next frame after a seek."""
    for frame_index in range(SLIDE_FRAME_COUNT):
        offset = round(FRAME_SIZE * (1 - math.cos(math.pi * frame_index / SLIDE_FRAME_COUNT)) / 2)
        frame = Image.new("RGB", outgoing.size)
        frame.paste(outgoing, (-offset, 0))
        frame.paste(incoming, (FRAME_SIZE - offset, 0))
        yield frame


def generate_frames(script: LessonScript) -> Iterator[tuple[int, Image.Image]]:
    """Yield each frame with its timestamp in frames. A slide ends exactly at its scene's start time."""
    frames: list[Image.Image] = []
    for start_s, scene in zip(script.list_start_times(), script.scenes, strict=True):
        previous_frames, frames = frames, draw_scene(script, scene)
        start_timestamp = start_s * FRAMES_PER_SECOND
        if previous_frames:
            yield from enumerate(
                draw_slide(previous_frames[-1], frames[0]), start_timestamp - SLIDE_FRAME_COUNT
            )
        yield from enumerate(frames, start_timestamp)
    yield script.seconds * FRAMES_PER_SECOND - 1, frames[-1]


def open_streamable_mp4(output_path: Path) -> av.container.OutputContainer:
    """The file's index precedes its frames, so that playback starts before the download ends."""
    return av.open(output_path, "w", format="mp4", options={"movflags": "+faststart"})


def render_video(script: LessonScript, output_path: Path) -> None:
    with open_streamable_mp4(output_path) as container:
        stream = container.add_stream("libx264", rate=FRAMES_PER_SECOND, options=ENCODER_OPTIONS)
        stream.cctx.width = stream.cctx.height = FRAME_SIZE
        stream.cctx.pix_fmt = "yuv420p"
        for timestamp, image in generate_frames(script):
            frame = av.VideoFrame.from_image(image)
            frame.pts, frame.time_base = timestamp, Fraction(1, FRAMES_PER_SECOND)
            container.mux(stream.encode(frame))
        container.mux(stream.encode())
