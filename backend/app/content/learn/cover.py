"""Renders the cover of a course or guide."""

from pathlib import Path

from PIL import Image

from app.content.learn.artwork import draw_artwork
from app.content.learn.drawing import draw_circle
from app.content.learn.specifications import CoverDesign
from app.content.learn.style import PALETTES

# Two pictures fit a central 4:3 crop of it, and a single picture fits a central square.
COVER_SIZE = (1080, 660)


def render_cover_design(design: CoverDesign, output_path: Path) -> None:
    palette = PALETTES[design.palette]
    image = Image.new("RGB", COVER_SIZE, palette.background)
    draw_circle(image, (110, 640), 260, palette.shade)
    draw_circle(image, (980, 40), 200, palette.shade)
    if len(design.art) == 1:
        draw_artwork(image, design.art[0], (540, 330), 520)
    else:
        draw_artwork(image, design.art[0], (490, 330), 530)
        draw_circle(image, (800, 470), 146, palette.shade)
        draw_artwork(image, design.art[1], (800, 470), 270)
    image.save(output_path, "WEBP", quality=85, method=2)
