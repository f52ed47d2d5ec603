"""Chooses a layout for a recipe that names none."""

import re
from functools import cache

from pydantic import TypeAdapter

from app.content.cover_layout import CoverLayout
from app.content.covers.assets import read_yaml
from app.content.covers.dish import ACCOMPANIMENT_PATTERN
from app.content.recipe_record import convert_to_ascii


@cache
def load_layout_patterns() -> dict[CoverLayout, re.Pattern[str]]:
    return TypeAdapter(dict[CoverLayout, re.Pattern[str]]).validate_python(read_yaml("layout_patterns.yaml"))


def infer_layout(title: str) -> CoverLayout:
    """The dish counts before its accompaniment: "Bean stew with salad" is a stew."""
    full_title = convert_to_ascii(title)
    for text in (ACCOMPANIMENT_PATTERN.sub("", full_title), full_title):
        for layout, pattern in load_layout_patterns().items():
            if pattern.search(text):
                return layout
    return CoverLayout.BOWL
