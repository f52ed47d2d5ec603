"""Cached access to the shapes, templates and palettes in data/covers."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path
from xml.etree import ElementTree

import yaml
from pydantic import BaseModel, TypeAdapter

COVER_DIRECTORY = Path(__file__).resolve().parents[3] / "data" / "covers"
SVG_NAMESPACE = "http://www.w3.org/2000/svg"


@dataclass(frozen=True)
class Shape:
    markup: str
    silhouette: str
    """The first element of the file, which casts the shadow."""
    radius: float
    """Radius of a circle of about the same area; sets the spacing between pieces."""
    extent: float
    """Half the side of the square viewBox."""


class Palettes(BaseModel):
    defaults: dict[str, str]
    scenes: list[dict[str, str]]


def list_artwork_paths() -> list[Path]:
    return sorted(path for path in COVER_DIRECTORY.rglob("*") if path.is_file())


def read_yaml(file_name: str) -> object:
    return yaml.load((COVER_DIRECTORY / file_name).read_bytes(), Loader=yaml.CSafeLoader)


@cache
def load_shape(name: str) -> Shape:
    text = (COVER_DIRECTORY / "shapes" / f"{name}.svg").read_text(encoding="utf-8")
    root = ElementTree.fromstring(text.replace(f' xmlns="{SVG_NAMESPACE}"', ""))
    elements = [ElementTree.tostring(child, encoding="unicode").strip() for child in root]
    return Shape(
        markup="".join(elements),
        silhouette=elements[0],
        radius=float(root.attrib["data-radius"]),
        extent=float(root.attrib["viewBox"].split()[2]) / 2,
    )


@cache
def load_template(directory_name: str, name: str) -> ElementTree.Element:
    return ElementTree.parse(COVER_DIRECTORY / directory_name / f"{name}.xml").getroot()


@cache
def load_palettes() -> Palettes:
    return Palettes.model_validate(read_yaml("palettes.yaml"))


@cache
def load_variants() -> dict[str, dict[str, str]]:
    """Return, for each layout, the title pattern that selects each alternative template."""
    return TypeAdapter(dict[str, dict[str, str]]).validate_python(read_yaml("variants.yaml"))
