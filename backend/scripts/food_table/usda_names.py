"""Turns an SR28 description into a display name and a second line."""

import re

NAME_LENGTH = 44
CATEGORY_PREFIX = re.compile(
    r"^(Beverages?|Alcoholic beverages?|Nuts|Seeds|Spices|Snacks?|Cereals( ready-to-eat)?|"
    r"Leavening agents|Frozen novelties|Desserts), *",
    re.IGNORECASE,
)
REMARK = re.compile(r"\s*\((includes?|may contain)[^)]*\)", re.IGNORECASE)
UPPERCASE_WORD = re.compile(r"\b(?!USDA|DHA|KFC|BBQ)[A-Z][A-Z']{2,}\b")
# A comma that is not inside parentheses.
SEGMENT_SEPARATOR = re.compile(r",\s*(?![^(]*\))")


def has_brand_name(description: str) -> bool:
    """SR28 writes brand names in capitals."""
    return UPPERCASE_WORD.search(description) is not None


def split_description(description: str) -> tuple[str, str]:
    """Return the leading segments that fit in NAME_LENGTH (at least two) and the remaining segments."""
    text = REMARK.sub("", CATEGORY_PREFIX.sub("", " ".join(description.split())))
    text = UPPERCASE_WORD.sub(lambda match: match[0].capitalize(), text)
    segments = [segment for segment in SEGMENT_SEPARATOR.split(text) if segment]
    if len(segments) > 1 and segments[1].startswith(segments[0]):
        del segments[0]  # The manufacturer is repeated in the product name.
    segment_count = 2
    while segment_count < len(segments) and len(", ".join(segments[: segment_count + 1])) <= NAME_LENGTH:
        segment_count += 1
    return _join_segments(segments[:segment_count]), _join_segments(segments[segment_count:])


def _join_segments(segments: list[str]) -> str:
    text = ", ".join(segments)
    return text[:1].upper() + text[1:]
