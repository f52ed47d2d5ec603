"""Normalises the names of cities and venues, in any script, for substring search."""

import re
import unicodedata

_ACCENTS_AND_APOSTROPHES = re.compile("[\u0300-\u036f'’\u2018\u02bb]")
# These letters have no Unicode decomposition.
_PLAIN_LETTERS = str.maketrans({"ł": "l", "ø": "o", "đ": "d", "\u0131": "i", "æ": "ae", "œ": "oe"})
_WORD_CATEGORIES = ("L", "M", "N")


def normalize_name(name: str) -> str:
    """Return lowercase words without accents or punctuation. The result holds no LIKE wildcard."""
    decomposed = unicodedata.normalize("NFKD", name).casefold().translate(_PLAIN_LETTERS)
    composed = unicodedata.normalize("NFC", _ACCENTS_AND_APOSTROPHES.sub("", decomposed))
    characters = (
        character if unicodedata.category(character).startswith(_WORD_CATEGORIES) else " "
        for character in composed
    )
    return " ".join("".join(characters).split())
