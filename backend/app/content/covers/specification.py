"""The inputs of one cover, and the version that identifies its picture."""

import hashlib
import json
from dataclasses import dataclass
from functools import cache

from app.content.covers.assets import list_artwork_paths

VERSION_LENGTH = 12


@cache
def calculate_artwork_digest() -> str:
    return hashlib.sha256(b"".join(path.read_bytes() for path in list_artwork_paths())).hexdigest()


@dataclass(frozen=True)
class CoverSpecification:
    seed: str
    layout: str
    title: str
    # (food key, grams) pairs.
    ingredients: tuple[tuple[str, float], ...]

    def calculate_version(self) -> str:
        inputs = [calculate_artwork_digest(), self.seed, self.layout, self.title, self.ingredients]
        return hashlib.sha256(json.dumps(inputs).encode()).hexdigest()[:VERSION_LENGTH]
