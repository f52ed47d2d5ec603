"""The colours, type and dimensions of lesson videos. They follow LOOK.md."""

from dataclasses import dataclass

from app.content.learn.specifications import PaletteName

# A square fills the width of an upright phone, where 33 px of it are about 18 points.
FRAME_SIZE = 720
MARGIN = 48
CONTENT_WIDTH = FRAME_SIZE - 2 * MARGIN

WHITE = "#ffffff"
MINT = "#6ee7b7"
GRADIENT_START = "#065f46"
GRADIENT_END = "#04855f"
TRACK = "#f1f3f5"
LIGHT_PLATE = "#f1f3f5"
DARK_PLATE = "#26313f"


@dataclass(frozen=True)
class Palette:
    background: str
    shade: str
    accent: str
    text: str


PALETTES: dict[PaletteName, Palette] = {
    "mint": Palette("#dcf3e4", "#bfe6cd", "#10b981", "#065f46"),
    "peach": Palette("#fdebd5", "#f9d5ab", "#f97316", "#9a3412"),
    "lavender": Palette("#ebe7fb", "#d6cef6", "#8b5cf6", "#5b21b6"),
    "rose": Palette("#fde4e1", "#f9c8c3", "#f0606c", "#9f1239"),
    "sky": Palette("#deedfb", "#bfdcf6", "#3b82f6", "#1e40af"),
    "butter": Palette("#fdf3cf", "#f8e39e", "#f59e0b", "#854d0e"),
}


@dataclass(frozen=True)
class TextStyle:
    weight: str
    size: int
    line_height: int
    colour: str = "#111827"


TITLE = TextStyle("800ExtraBold", 62, 72, WHITE)
FIGURE = TextStyle("800ExtraBold", 88, 104)
HEADING = TextStyle("800ExtraBold", 42, 52)
SUBHEADING = TextStyle("700Bold", 36, 46)
BODY = TextStyle("500Medium", 33, 45, "#374151")
LABEL = TextStyle("700Bold", 28, 36)
NOTE = TextStyle("500Medium", 28, 36, "#4b5563")
