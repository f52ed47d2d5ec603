"""Recognises venues that serve meat although OpenStreetMap tags them as vegetarian or vegan only."""

import re
from functools import cache
from pathlib import Path

import yaml

from app.search.proper_names import normalize_name

MEAT_CHAINS_PATH = Path(__file__).parents[2] / "data" / "meat_chains.yaml"
NAME_TAGS = ("name", "name:en", "brand", "brand:en")
# Mock-meat restaurants use "chicken", "burger" and "fish_and_chips", so those prove nothing.
MEAT_CUISINES = {"steak_house", "seafood"}
_MEAT_FREE_NAME = re.compile(r"\b(vegan|vegetari|veggie|plant based|pflanzlich)|素食")


@cache
def load_chain_pattern() -> re.Pattern[str]:
    name_lists = yaml.safe_load(MEAT_CHAINS_PATH.read_text(encoding="utf-8"))
    distinctive_names, ambiguous_names = (
        "|".join(map(normalize_name, name_lists[key])) for key in ("distinctive_names", "ambiguous_names")
    )
    # `\b` would fail inside Chinese and Japanese names, which have no spaces.
    return re.compile(f"(?<![a-z])(?:{distinctive_names})(?![a-z])|^(?:{ambiguous_names})$")


def is_serving_meat(tags: dict[str, str]) -> bool:
    """A chain's dedicated branch, whose own name says that it is meat-free, does not count."""
    if tags.get("diet:meat") == "yes":
        return True
    if _MEAT_FREE_NAME.search(normalize_name(tags.get("name", ""))):
        return False
    names = (normalize_name(tags[key]) for key in NAME_TAGS if key in tags)
    return tags.get("cuisine") in MEAT_CUISINES or any(map(load_chain_pattern().search, names))
