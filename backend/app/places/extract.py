"""Converts Overpass files to venue records, and counts the elements that it skips."""

from collections import Counter
from collections.abc import Callable, Container, Sequence
from dataclasses import dataclass, field
from pathlib import Path

from app.places.city_locator import CityLocator
from app.places.classification import MEAT_FREE_DIETS
from app.places.duplicate_index import DuplicateIndex
from app.places.geometry import Position
from app.places.osm_venue import SkipReason, VenueRecord, convert_element
from app.places.overpass_file import InvalidExtractError, read_elements

PROGRESS_INTERVAL = 10_000

ProgressReporter = Callable[[str], None]


@dataclass
class Extract:
    records_by_ref: dict[str, VenueRecord] = field(default_factory=dict)
    skip_counts: Counter[SkipReason] = field(default_factory=Counter)

    def add_result(self, result: VenueRecord | SkipReason) -> None:
        if isinstance(result, SkipReason):
            self.skip_counts[result] += 1
        elif result.osm_ref in self.records_by_ref:
            self.skip_counts[SkipReason.REPEATED] += 1
        else:
            self.records_by_ref[result.osm_ref] = result

    def remove_duplicates(self, stored_refs: Container[str | None], index: DuplicateIndex) -> None:
        """Remove new records that duplicate a venue of `index`, or a stored or more complete record."""
        records = sorted(
            self.records_by_ref.values(),
            key=lambda record: (record.osm_ref in stored_refs, get_completeness(record)),
            reverse=True,
        )
        for record in records:
            position = Position(record.lat, record.lng)
            if record.osm_ref not in stored_refs and index.has_duplicate(record.name, position):
                del self.records_by_ref[record.osm_ref]
                self.skip_counts[SkipReason.DUPLICATE] += 1
            else:
                index.add_venue(record.name, position)


def get_completeness(record: VenueRecord) -> tuple[bool, int]:
    details = (record.address_text, record.hours, record.website, record.cuisines)
    return record.diet in MEAT_FREE_DIETS, sum(map(bool, details))


def load_extract(paths: Sequence[Path], locator: CityLocator, report_progress: ProgressReporter) -> Extract:
    extract = Extract()
    for path in paths:
        report_progress(f"Reading {path}")
        elements = read_elements(path)
        has_venue = False
        for element_count, element in enumerate(elements, start=1):
            result = convert_element(element, locator)
            has_venue |= isinstance(result, VenueRecord)
            extract.add_result(result)
            if element_count % PROGRESS_INTERVAL == 0 or element_count == len(elements):
                report_progress(f"  {element_count:,} of {len(elements):,} elements")
        if not has_venue:
            raise InvalidExtractError(
                path, f"has no named vegetarian or vegan venue with coordinates in {len(elements):,} elements"
            )
    return extract
