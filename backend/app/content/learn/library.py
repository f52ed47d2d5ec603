"""Reads the course and guide files. A file is named "<position>-<slug>"."""

from collections.abc import Iterable
from functools import cache
from pathlib import Path
from typing import Any

import yaml

from app.content.food_table import FOOD_TABLE_PATH
from app.content.learn import LEARN_DIRECTORY
from app.content.learn.scenes import ArtReference, ContentRecord, RecapScene, Scene, TitleScene
from app.content.learn.specifications import CoverDesign, LessonScript
from app.content.learn.typography import join_units
from app.models.learn import LearnCategory

SOURCES_PATH = LEARN_DIRECTORY / "sources.yaml"
COURSE_PATTERN = "courses/*.yaml"
GUIDE_PATTERN = "guides/*.md"


class LibraryRecord(ContentRecord):
    position: int
    slug: str
    title: str
    summary: str
    category: LearnCategory
    cover: CoverDesign
    # Keys of sources.yaml.
    sources: list[str]


class GuideRecord(LibraryRecord):
    body: str

    def format_body(self) -> str:
        return f"{self.body}\n\n## Sources\n\n{format_sources(self.sources)}" if self.sources else self.body


class LessonRecord(ContentRecord):
    title: str
    summary: str
    art: ArtReference
    scenes: list[Scene]
    recap: tuple[str, str, str]


class CourseRecord(LibraryRecord):
    premium: bool
    lessons: list[LessonRecord]

    def build_script(self, lesson: LessonRecord) -> LessonScript:
        title = TitleScene(heading=lesson.title, text=lesson.summary, art=lesson.art)
        recap = RecapScene(heading="Remember", text="\n".join(lesson.recap))
        return LessonScript(
            palette=self.cover.palette, course_title=self.title, scenes=[title, *lesson.scenes, recap]
        )


def list_library_paths() -> list[Path]:
    """Includes the food table, from which the charts are calculated."""
    return [
        FOOD_TABLE_PATH,
        SOURCES_PATH,
        *LEARN_DIRECTORY.glob(COURSE_PATTERN),
        *LEARN_DIRECTORY.glob(GUIDE_PATTERN),
    ]


def load_courses() -> list[CourseRecord]:
    return [
        CourseRecord.model_validate(_parse_fields(path, path.read_text("utf-8")))
        for path in sorted(LEARN_DIRECTORY.glob(COURSE_PATTERN))
    ]


def load_guides() -> list[GuideRecord]:
    guides = []
    for path in sorted(LEARN_DIRECTORY.glob(GUIDE_PATTERN)):
        _, front_matter, body = path.read_text("utf-8").split("---\n", maxsplit=2)
        guides.append(
            GuideRecord.model_validate(
                {**_parse_fields(path, front_matter), "body": join_units(body.strip())}
            )
        )
    return guides


def format_sources(source_keys: Iterable[str]) -> str:
    """Return a Markdown list of the sources."""
    sources = [_load_sources()[key] for key in source_keys]
    return "\n".join(
        f"- [{source['title']}]({source['url']})" if "url" in source else f"- {source['title']}"
        for source in sources
    )


@cache
def _load_sources() -> dict[str, dict[str, str]]:
    return dict(yaml.load(SOURCES_PATH.read_bytes(), yaml.CSafeLoader))


def _parse_fields(path: Path, document: str) -> dict[str, Any]:
    position, _, slug = path.stem.partition("-")
    return {**yaml.load(document, yaml.CSafeLoader), "position": position, "slug": slug}
