"""Everything from which one video or cover is rendered, and the storage key that follows from it."""

import hashlib
from itertools import accumulate
from typing import Literal

from pydantic import Field

from app.content.learn.scenes import ArtReference, ContentRecord, DishScene, Scene

# Increase it when a change to the drawing code or the artwork must replace the stored files.
RENDERER_VERSION = 2
COVER_KEY_PREFIX = "learn-covers/"

PaletteName = Literal["mint", "peach", "lavender", "rose", "sky", "butter"]


class MediaSpecification(ContentRecord):
    palette: PaletteName

    def calculate_digest(self) -> str:
        return hashlib.sha256(f"{RENDERER_VERSION}:{self.model_dump_json()}".encode()).hexdigest()[:32]


class CoverDesign(MediaSpecification):
    art: list[ArtReference] = Field(min_length=1, max_length=2)

    @property
    def storage_key(self) -> str:
        return f"{COVER_KEY_PREFIX}{self.calculate_digest()}.webp"


class LessonScript(MediaSpecification):
    course_title: str
    scenes: list[Scene]

    @property
    def storage_key(self) -> str:
        return f"lessons/rendered/{self.calculate_digest()}.mp4"

    @property
    def seconds(self) -> int:
        return sum(scene.seconds for scene in self.scenes)

    def list_start_times(self) -> list[int]:
        return [0, *accumulate(scene.seconds for scene in self.scenes[:-1])]

    def list_recipe_slugs(self) -> list[str]:
        return [scene.recipe_slug for scene in self.scenes if isinstance(scene, DishScene)]

    def format_transcript(self) -> str:
        """Return one paragraph a scene, each starting with its time as m:ss."""
        return "\n\n".join(
            f"{start_s // 60}:{start_s % 60:02} " + "\n".join(scene.list_lines())
            for start_s, scene in zip(self.list_start_times(), self.scenes, strict=True)
        )
