"""Renders the app's icons and splash image from leaf.svg: `python -m scripts.build_brand_images`."""

import io

import resvg_py
from PIL import Image, ImageOps

from app.settings import BACKEND_DIRECTORY

BRAND_DIRECTORY = BACKEND_DIRECTORY.parent / "frontend" / "assets" / "brand"
GRADIENT_COLORS = ("#04855f", "#065f46")
IMAGE_SIZE_PX = 1024
ICON_LEAF_SIZE_PX = 840
# Android can crop an adaptive icon to the central 66 of its 108 dp.
ADAPTIVE_LEAF_SIZE_PX = 600
NOTIFICATION_ICON_SIZE_PX = 96


def render_leaf(leaf_size_px: int, image_size_px: int = IMAGE_SIZE_PX) -> Image.Image:
    """Return the leaf in the centre of a transparent square."""
    png = resvg_py.svg_to_bytes(svg_path=str(BRAND_DIRECTORY / "leaf.svg"), width=leaf_size_px)
    return ImageOps.expand(Image.open(io.BytesIO(png)), (image_size_px - leaf_size_px) // 2)


def render_icon() -> Image.Image:
    """The App Store requires an icon without an alpha channel."""
    leaf = render_leaf(ICON_LEAF_SIZE_PX)
    icon = ImageOps.colorize(Image.linear_gradient("L").resize(leaf.size), *GRADIENT_COLORS)
    icon.paste(leaf, mask=leaf)
    return icon


def render_notification_icon() -> Image.Image:
    """Android requires a white shape on a transparent background."""
    leaf = render_leaf(NOTIFICATION_ICON_SIZE_PX, NOTIFICATION_ICON_SIZE_PX)
    icon = Image.new("RGBA", leaf.size, "white")
    icon.putalpha(leaf.getchannel("A"))
    return icon


if __name__ == "__main__":
    render_icon().save(BRAND_DIRECTORY / "icon.png")
    render_leaf(ADAPTIVE_LEAF_SIZE_PX).save(BRAND_DIRECTORY / "adaptive-icon.png")
    render_leaf(IMAGE_SIZE_PX).save(BRAND_DIRECTORY / "splash.png")
    render_notification_icon().save(BRAND_DIRECTORY / "notification-icon.png")
