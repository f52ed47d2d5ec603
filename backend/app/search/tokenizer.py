"""Normalises English and Spanish text into search tokens."""

import re
import unicodedata

STOP_WORDS = frozenset({
    "a", "and", "in", "n", "of", "on", "or", "the", "w", "with",
    "al", "con", "de", "del", "el", "en", "la", "y",
})  # fmt: skip
_ACCENTS_AND_APOSTROPHES = re.compile("[\u0300-\u036f'’]")
_TOKEN = re.compile(r"[^\W_]+")
_STEM_ENDINGS = {"e": "", "y": "i", "z": "c", "f": "v"}


def tokenize_text(text: str) -> list[str]:
    """Return lowercase tokens without accents. Stop words are kept only if `text` has no other token."""
    normalized = _ACCENTS_AND_APOSTROPHES.sub("", unicodedata.normalize("NFKD", text)).casefold()
    tokens = _TOKEN.findall(normalized)
    return [token for token in tokens if token not in STOP_WORDS] or tokens


def stem_token(token: str) -> str:
    """Map singular and plural to one stem: berry and berries, leaf and leaves, nuez and nueces."""
    if len(token) > 3 and not token.endswith("ss"):
        token = token.removesuffix("s")
    if len(token) > 3 and token[-1] in _STEM_ENDINGS:
        return token[:-1] + _STEM_ENDINGS[token[-1]]
    return token
