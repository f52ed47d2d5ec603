"""Text and anti-aliased shapes on a Pillow image."""

from functools import cache, lru_cache

from PIL import Image, ImageDraw, ImageFont

from app.content.learn import LEARN_DIRECTORY
from app.content.learn.style import CONTENT_WIDTH, TextStyle
from app.content.learn.typography import join_units

SUPERSAMPLING_FACTOR = 3

Point = tuple[int, int]
# Left, top, width and height.
Box = tuple[int, int, int, int]


@cache
def load_font(style: TextStyle) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(LEARN_DIRECTORY / "fonts" / f"PlusJakartaSans_{style.weight}.ttf", style.size)


def measure_text_width(text: str, style: TextStyle) -> int:
    return round(load_font(style).getlength(text))


def wrap_text(text: str, style: TextStyle, width: int) -> list[str]:
    """The last two words stay together if they fit one line, so that no word is left on its own."""
    words = join_units(text).split(" ")
    ending = " ".join(words[-2:])
    if len(words) > 2 and measure_text_width(ending, style) <= width:
        words[-2:] = [ending]
    lines: list[str] = []
    for word in words:
        if lines and measure_text_width(f"{lines[-1]} {word}", style) <= width:
            lines[-1] += f" {word}"
        else:
            lines.append(word)
    return lines


def measure_text_height(text: str, style: TextStyle, width: int = CONTENT_WIDTH) -> int:
    return len(wrap_text(text, style, width)) * style.line_height


def draw_text(
    image: Image.Image,
    text: str,
    style: TextStyle,
    origin: Point,
    *,
    width: int = CONTENT_WIDTH,
    colour: str | None = None,
) -> int:
    """Draw `text` wrapped to `width` from its top left `origin`, and return the y coordinate below it."""
    left, top = origin
    for line in wrap_text(text, style, width):
        position = (left, top + style.line_height // 2)
        ImageDraw.Draw(image).text(position, line, colour or style.colour, load_font(style), anchor="lm")
        top += style.line_height
    return top


@lru_cache(maxsize=128)
def _create_rounded_mask(width: int, height: int, radius: int) -> Image.Image:
    mask = Image.new("L", (width * SUPERSAMPLING_FACTOR, height * SUPERSAMPLING_FACTOR))
    bounds = (0, 0, mask.width - 1, mask.height - 1)
    ImageDraw.Draw(mask).rounded_rectangle(bounds, radius * SUPERSAMPLING_FACTOR, fill=255)
    return mask.reduce(SUPERSAMPLING_FACTOR)


def draw_rounded_box(image: Image.Image, box: Box, radius: int, colour: str) -> None:
    left, top, width, height = box
    image.paste(colour, (left, top), _create_rounded_mask(width, height, radius))


def draw_circle(image: Image.Image, centre: Point, radius: int, colour: str) -> None:
    draw_rounded_box(image, (centre[0] - radius, centre[1] - radius, 2 * radius, 2 * radius), radius, colour)


def paste_centred(image: Image.Image, picture: Image.Image, centre: Point) -> None:
    """Paste the RGBA `picture` onto an opaque `image`."""
    image.paste(picture, (centre[0] - picture.width // 2, centre[1] - picture.height // 2), picture)
