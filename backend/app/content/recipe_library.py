"""Loads the recipe library from the YAML files under data/recipes."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path

import yaml
from pydantic import ValidationError
from yaml.constructor import SafeConstructor

from app.content.recipe_record import IngredientRecord, RecipeFault, RecipeRecord

__all__ = [
    "RECIPE_DIRECTORY",
    "IngredientRecord",
    "ParseResult",
    "RecipeLibraryError",
    "RecipeRecord",
    "load_recipe_library",
    "parse_recipe_directory",
]

RECIPE_DIRECTORY = Path(__file__).resolve().parents[2] / "data" / "recipes"


class RecipeLibraryError(ValueError):
    def __init__(self, faults: list[RecipeFault]) -> None:
        super().__init__("\n".join(map(str, faults)))
        self.faults = faults


@dataclass
class ParseResult:
    recipes: list[RecipeRecord] = field(default_factory=list)
    faults: list[RecipeFault] = field(default_factory=list)


@cache
def load_recipe_library(directory: Path = RECIPE_DIRECTORY) -> list[RecipeRecord]:
    """Return every recipe under `directory`. Raise RecipeLibraryError if any file or recipe is malformed."""
    result = parse_recipe_directory(directory)
    if result.faults:
        raise RecipeLibraryError(result.faults)
    return result.recipes


def parse_recipe_directory(directory: Path = RECIPE_DIRECTORY) -> ParseResult:
    """Return the well-formed recipes under `directory`, in path order, and the faults of the others."""
    result = ParseResult()
    for path in sorted(directory.rglob("*.yaml")):
        for item in _parse_file(path):
            if isinstance(item, RecipeFault):
                result.faults.append(item)
            else:
                result.recipes.append(item)
    return result


def _parse_file(path: Path) -> Iterator[RecipeRecord | RecipeFault]:
    # The node tree is kept because constructing a mapping silently drops duplicate keys.
    try:
        root = yaml.compose(path.read_bytes(), Loader=yaml.CSafeLoader)
        if not isinstance(root, yaml.SequenceNode):
            raise yaml.YAMLError("expected a list of recipes")
        entries = SafeConstructor().construct_sequence(root, deep=True)
    except yaml.YAMLError as error:
        yield RecipeFault(path, "(file)", f"malformed YAML: {' '.join(str(error).split())}")
        return
    for node, entry in zip(root.value, entries, strict=True):
        yield from _parse_entry(path, node, entry)


def _parse_entry(path: Path, node: yaml.Node, entry: object) -> Iterator[RecipeRecord | RecipeFault]:
    location = f"(line {node.start_mark.line + 1})"
    if not isinstance(entry, dict):
        yield RecipeFault(path, location, "expected a mapping of recipe fields")
        return
    title = str(entry.get("title", location))
    if duplicate_keys := _find_duplicate_keys(node):
        yield RecipeFault(path, title, f"duplicate key: {', '.join(duplicate_keys)}")
        return
    try:
        yield RecipeRecord.model_validate({**entry, "path": path})
    except ValidationError as error:
        for detail in error.errors():
            field_path = ".".join(map(str, detail["loc"]))
            reason = "unknown value" if detail["type"] == "enum" else detail["msg"]
            yield RecipeFault(path, title, f"{field_path}: {reason}: {detail['input']!r:.60}")


def _find_duplicate_keys(node: yaml.Node) -> list[str]:
    if not isinstance(node, yaml.MappingNode):
        return []
    key_counts = Counter(str(key.value) for key, _ in node.value)
    duplicates = [key for key, count in key_counts.items() if count > 1]
    for _, value in node.value:
        duplicates += _find_duplicate_keys(value)
    return duplicates
