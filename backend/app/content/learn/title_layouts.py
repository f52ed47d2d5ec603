"""The green scenes that open and close a lesson."""

from PIL import Image, ImageOps

from app.content.learn.artwork import draw_artwork
from app.content.learn.drawing import (
    draw_circle,
    draw_rounded_box,
    draw_text,
    measure_text_height,
    measure_text_width,
)
from app.content.learn.scenes import RecapScene, TitleScene
from app.content.learn.style import (
    BODY,
    CONTENT_WIDTH,
    FRAME_SIZE,
    GRADIENT_END,
    GRADIENT_START,
    LABEL,
    MARGIN,
    MINT,
    SUBHEADING,
    TITLE,
    WHITE,
    Palette,
)

TITLE_ART_CENTRE = (508, 526)
RECAP_ROW_HEIGHT = 144
RECAP_ROW_GAP = 18
RECAP_TEXT_INDENT = 116
FADE_FRAME_COUNT = 5


def draw_title(scene: TitleScene, palette: Palette, course_title: str) -> Image.Image:
    image, heading_bottom = _draw_header(course_title, scene.heading)
    draw_circle(image, TITLE_ART_CENTRE, 170, palette.shade)
    draw_artwork(image, scene.art, TITLE_ART_CENTRE, 280)
    draw_text(image, scene.text, BODY, (MARGIN, heading_bottom + 14), width=440, colour=WHITE)
    draw_text(
        image, "Sorrel", SUBHEADING, (MARGIN, FRAME_SIZE - MARGIN - SUBHEADING.line_height), colour=MINT
    )
    return image


def draw_recap(scene: RecapScene, palette: Palette, course_title: str) -> list[Image.Image]:
    """Return the frames in which the points fade in, one after another."""
    image, heading_bottom = _draw_header(course_title, scene.heading)
    frames = [image]
    for index, point in enumerate(scene.text.splitlines()):
        previous_image, image = image, image.copy()
        top = heading_bottom + 30 + index * (RECAP_ROW_HEIGHT + RECAP_ROW_GAP)
        _draw_recap_row(image, str(index + 1), point, top, palette)
        frames += [
            Image.blend(previous_image, image, step / FADE_FRAME_COUNT)
            for step in range(1, FADE_FRAME_COUNT + 1)
        ]
    return frames


def _draw_header(course_title: str, heading: str) -> tuple[Image.Image, int]:
    gradient = Image.linear_gradient("L").resize((FRAME_SIZE, FRAME_SIZE))
    image = ImageOps.colorize(gradient, GRADIENT_START, GRADIENT_END)
    label_bottom = draw_text(image, course_title, LABEL, (MARGIN, MARGIN), colour=MINT)
    return image, draw_text(image, heading, TITLE, (MARGIN, label_bottom + 4))


def _draw_recap_row(image: Image.Image, number: str, point: str, top: int, palette: Palette) -> None:
    middle = top + RECAP_ROW_HEIGHT // 2
    number_centre = MARGIN + RECAP_TEXT_INDENT // 2 + 2
    draw_rounded_box(image, (MARGIN, top, CONTENT_WIDTH, RECAP_ROW_HEIGHT), 36, WHITE)
    draw_circle(image, (number_centre, middle), 34, palette.background)
    number_left = number_centre - measure_text_width(number, SUBHEADING) // 2
    draw_text(image, number, SUBHEADING, (number_left, middle - 25), colour=palette.text)
    text_width = CONTENT_WIDTH - RECAP_TEXT_INDENT - 20
    text_top = middle - measure_text_height(point, SUBHEADING, text_width) // 2 - 2
    draw_text(image, point, SUBHEADING, (MARGIN + RECAP_TEXT_INDENT, text_top), width=text_width)
