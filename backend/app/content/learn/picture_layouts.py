"""The scenes that have a picture above a card of text."""

from PIL import Image

from app.content.learn.artwork import draw_artwork
from app.content.learn.drawing import (
    draw_circle,
    draw_rounded_box,
    draw_text,
    measure_text_height,
    measure_text_width,
)
from app.content.learn.scenes import BaseScene, FigureScene
from app.content.learn.style import BODY, FIGURE, FRAME_SIZE, HEADING, LABEL, MARGIN, WHITE, Palette

CARD_RADIUS = 44
CARD_PADDING_TOP = 34
# The player's controls cover the bottom of the picture while they are shown.
CARD_PADDING_BOTTOM = 56
HEADING_GAP = 10
MIN_PICTURE_HEIGHT = 280


def draw_point(scene: BaseScene, art: str, palette: Palette, badge: str | None) -> Image.Image:
    image = Image.new("RGB", (FRAME_SIZE, FRAME_SIZE), palette.background)
    picture_height = _measure_picture_height(scene)
    draw_circle(image, (30, picture_height), 150, palette.shade)
    draw_circle(image, (FRAME_SIZE - 40, 30), 110, palette.shade)
    draw_artwork(image, art, (FRAME_SIZE // 2, picture_height // 2), picture_height - 60)
    if badge:
        _draw_badge(image, badge, palette)
    _draw_card(image, scene, picture_height)
    return image


def draw_figure(scene: FigureScene, palette: Palette) -> Image.Image:
    image = Image.new("RGB", (FRAME_SIZE, FRAME_SIZE), palette.background)
    picture_height = _measure_picture_height(scene)
    middle = picture_height // 2
    draw_circle(image, (FRAME_SIZE - 20, middle), 200, palette.shade)
    draw_artwork(image, scene.art, (FRAME_SIZE - 140, middle), 210)
    draw_text(image, scene.figure, FIGURE, (MARGIN, middle - FIGURE.line_height // 2), colour=palette.text)
    _draw_card(image, scene, picture_height)
    return image


def _measure_picture_height(scene: BaseScene) -> int:
    text_height = measure_text_height(scene.heading, HEADING) + measure_text_height(scene.text, BODY)
    picture_height = FRAME_SIZE - CARD_PADDING_TOP - text_height - HEADING_GAP - CARD_PADDING_BOTTOM
    if picture_height < MIN_PICTURE_HEIGHT:
        raise ValueError(
            f"text of scene {scene.heading!r} overflows by {MIN_PICTURE_HEIGHT - picture_height} px"
        )
    return picture_height


def _draw_card(image: Image.Image, scene: BaseScene, top: int) -> None:
    draw_rounded_box(image, (0, top, FRAME_SIZE, FRAME_SIZE), CARD_RADIUS, WHITE)
    heading_bottom = draw_text(image, scene.heading, HEADING, (MARGIN, top + CARD_PADDING_TOP))
    draw_text(image, scene.text, BODY, (MARGIN, heading_bottom + HEADING_GAP))


def _draw_badge(image: Image.Image, label: str, palette: Palette) -> None:
    draw_rounded_box(image, (32, 32, measure_text_width(label, LABEL) + 44, 56), 28, palette.text)
    draw_text(image, label, LABEL, (54, 40), colour=WHITE)
