"""The scenes that compare things: bar charts and two-sided comparisons."""

from PIL import Image

from app.content.learn.drawing import draw_rounded_box, draw_text, measure_text_height, measure_text_width
from app.content.learn.scenes import ChartScene, ComparisonScene
from app.content.learn.style import (
    BODY,
    CONTENT_WIDTH,
    FRAME_SIZE,
    HEADING,
    LABEL,
    MARGIN,
    NOTE,
    PALETTES,
    SUBHEADING,
    TRACK,
    WHITE,
    Palette,
)

PANEL_GAP = 24
PANEL_PADDING = 28
PANEL_RADIUS = 36
PANEL_CONTENT_LEFT = MARGIN + PANEL_PADDING
PANEL_CONTENT_WIDTH = CONTENT_WIDTH - 2 * PANEL_PADDING
BAR_HEIGHT = 22
BAR_OFFSET = LABEL.line_height + 6
GROWTH_FRAME_COUNT = 14


def draw_chart(scene: ChartScene, palette: Palette) -> list[Image.Image]:
    """Return the frames in which the bars grow."""
    image = Image.new("RGB", (FRAME_SIZE, FRAME_SIZE), palette.background)
    panel_top = draw_text(image, scene.heading, HEADING, (MARGIN, 36)) + PANEL_GAP
    note_top = FRAME_SIZE - MARGIN - measure_text_height(scene.text, NOTE)
    panel_height = note_top - PANEL_GAP - panel_top
    draw_rounded_box(image, (MARGIN, panel_top, CONTENT_WIDTH, panel_height), PANEL_RADIUS, WHITE)
    draw_text(image, scene.text, NOTE, (MARGIN, note_top), colour=palette.text)

    row_height = BAR_OFFSET + BAR_HEIGHT
    row_gap = (panel_height - len(scene.bars) * row_height) // (len(scene.bars) + 1)
    row_tops = [panel_top + row_gap + index * (row_height + row_gap) - 4 for index in range(len(scene.bars))]
    for bar, top in zip(scene.bars, row_tops, strict=True):
        value = scene.format_value(bar)
        value_offset = PANEL_CONTENT_WIDTH - measure_text_width(value, LABEL)
        if measure_text_width(bar.label, NOTE) > value_offset:
            raise ValueError(f"label {bar.label!r} of chart {scene.heading!r} overlaps its value")
        draw_text(image, bar.label, NOTE, (PANEL_CONTENT_LEFT, top))
        draw_text(image, value, LABEL, (PANEL_CONTENT_LEFT + value_offset, top))
        _draw_bar(image, top, 1, TRACK)

    max_value = max(scene.axis_maximum or 0, *(bar.value for bar in scene.bars))
    frames = [image]
    for frame_index in range(1, GROWTH_FRAME_COUNT + 1):
        growth = 1 - (1 - frame_index / GROWTH_FRAME_COUNT) ** 3
        frames.append(image.copy())
        for bar, top in zip(scene.bars, row_tops, strict=True):
            _draw_bar(frames[-1], top, growth * bar.value / max_value, palette.accent)
    return frames


def draw_comparison(scene: ComparisonScene) -> Image.Image:
    image = Image.new("RGB", (FRAME_SIZE, FRAME_SIZE), WHITE)
    top = draw_text(image, scene.heading, HEADING, (MARGIN, 36)) + PANEL_GAP
    panel_height = (FRAME_SIZE - MARGIN - top - PANEL_GAP) // 2
    text_left, text_width = PANEL_CONTENT_LEFT + 28, PANEL_CONTENT_WIDTH - 28
    for side, palette in ((scene.positive, PALETTES["mint"]), (scene.negative, PALETTES["butter"])):
        text_height = SUBHEADING.line_height + measure_text_height(side.text, BODY, text_width)
        if text_height > panel_height:
            raise ValueError(f"side {side.label!r} of comparison {scene.heading!r} overflows its panel")
        text_top = top + (panel_height - text_height) // 2
        draw_rounded_box(image, (MARGIN, top, CONTENT_WIDTH, panel_height), PANEL_RADIUS, palette.background)
        draw_rounded_box(image, (PANEL_CONTENT_LEFT, text_top + 6, 8, text_height - 8), 4, palette.accent)
        label_bottom = draw_text(image, side.label, SUBHEADING, (text_left, text_top), colour=palette.text)
        draw_text(image, side.text, BODY, (text_left, label_bottom), width=text_width)
        top += panel_height + PANEL_GAP
    return image


def _draw_bar(image: Image.Image, row_top: int, share: float, colour: str) -> None:
    """A bar that is shorter than BAR_HEIGHT becomes a circle, which fits the rounded end of its track."""
    width = round(share * PANEL_CONTENT_WIDTH)
    if width == 0:
        return
    height = min(width, BAR_HEIGHT)
    box = (PANEL_CONTENT_LEFT, row_top + BAR_OFFSET + (BAR_HEIGHT - height) // 2, width, height)
    draw_rounded_box(image, box, height // 2, colour)
