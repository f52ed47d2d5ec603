import csv
import gzip
import io
import os
from pathlib import Path

import pytest
from sqlmodel import func, select

from app.models.venues import Venue
from app.places.osm_venue import SkipReason
from app.places.overpass_file import InvalidExtractError
from app.services.places.venue_export_service import export_venues
from app.services.places.venue_import_service import import_venues
from app.services.places.venue_seed_service import seed_venues
from tests.venue_factories import (
    BERLIN,
    build_element,
    build_venue,
    create_venue,
    encode_extract,
    get_berlin_venue_count,
    get_venue,
    list_venue_names,
    list_venues,
    save_review,
)

VALID_EXTRACT = encode_extract([build_element()])


@pytest.fixture
def import_elements(session, tmp_path):
    def run_import(*elements, **options):
        path = tmp_path / "extract.json.gz"
        path.write_bytes(gzip.compress(encode_extract(elements)))
        return import_venues(session, [path], print, **options)

    return run_import


@pytest.fixture
async def imported_venue_id(client, member, import_elements):
    await import_elements(build_element())
    return (await list_venues(client, member))[0]["id"]


async def count_venues(session, *conditions):
    return await session.scalar(select(func.count(Venue.id)).where(*conditions))


async def test_import_keys_venues_by_type_and_id(client, member, import_elements):
    center = {"lat": BERLIN["lat"] + 0.01, "lon": BERLIN["lng"]}

    await import_elements(build_element(), build_element(type="way", lat=None, lon=None, center=center))

    assert await get_berlin_venue_count(client, member) == 2


async def test_import_counts_added_updated_and_unchanged_venues(import_elements):
    await import_elements(build_element({"name": "A"}), build_element({"name": "B"}, id=2))

    summary = await import_elements(
        build_element({"name": "A"}), build_element({"name": "B2"}, id=2), build_element({"name": "C"}, id=3)
    )

    assert (summary.added_count, summary.updated_count, summary.unchanged_count) == (1, 1, 1)


async def test_second_import_keeps_reviews(client, member, import_elements, imported_venue_id):
    await save_review(client, member, imported_venue_id)

    await import_elements(build_element({"name": "Renamed"}))

    venue = await get_venue(client, member, imported_venue_id)
    assert (venue["name"], venue["reviewCount"]) == ("Renamed", 1)


async def test_second_import_updates_only_unedited_fields(
    client, moderator, import_elements, imported_venue_id
):
    await client.put(
        f"/venues/{imported_venue_id}", json=build_venue(name="Edited"), headers=moderator.headers
    )

    await import_elements(build_element({"name": "Renamed", "opening_hours": "24/7"}))

    venue = await get_venue(client, moderator, imported_venue_id)
    assert (venue["name"], venue["hours"]) == ("Edited", "24/7")


async def test_second_import_keeps_kind_of_edited_category(
    client, moderator, import_elements, imported_venue_id
):
    await client.put(
        f"/venues/{imported_venue_id}", json=build_venue(category="cafe"), headers=moderator.headers
    )

    await import_elements(build_element({"amenity": None, "shop": "bakery"}))

    venue = await get_venue(client, moderator, imported_venue_id)
    assert (venue["category"], venue["kind"]) == ("cafe", "restaurant")


async def test_imported_venue_is_found_by_english_name(client, member, import_elements):
    await import_elements(build_element({"name": "蘿蔔屋", "name:en": "Turnip House"}))

    assert await list_venue_names(client, member, q="turnip") == ["蘿蔔屋"]


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
async def test_import_reads_windows_encoding(session, tmp_path, encoding):
    path = tmp_path / "extract.json"
    path.write_text(VALID_EXTRACT.decode(), encoding=encoding)

    assert (await import_venues(session, [path], print)).added_count == 1


async def test_second_import_keeps_moderator_closure(client, moderator, import_elements, imported_venue_id):
    await client.put(
        f"/venues/{imported_venue_id}/closure", json={"isClosed": True}, headers=moderator.headers
    )

    await import_elements(build_element(), build_element(id=2))

    assert await list_venue_names(client, moderator) == []


async def test_import_keeps_more_complete_duplicate(client, member, import_elements):
    duplicate = build_element(
        {"name": "TURNIP house", "opening_hours": "24/7"}, id=2, lat=BERLIN["lat"] + 0.0008
    )

    summary = await import_elements(build_element(), duplicate)

    assert summary.skip_counts == {SkipReason.DUPLICATE: 1}
    assert [venue["hours"] for venue in await list_venues(client, member)] == ["24/7"]


async def test_import_skips_duplicate_of_moderator_venue(session, import_elements):
    await create_venue(session)

    assert (await import_elements(build_element())).skip_counts == {SkipReason.DUPLICATE: 1}


@pytest.mark.parametrize(
    ("should_close_missing", "expected_names"),
    [(False, {"Turnip House", "Added", "New"}), (True, {"Added", "New"})],
)
async def test_import_closes_missing_venues_on_request(
    client, session, member, import_elements, imported_venue_id, should_close_missing, expected_names
):
    await create_venue(session, name="Added")

    await import_elements(build_element({"name": "New"}, id=2), should_close_missing=should_close_missing)

    assert set(await list_venue_names(client, member)) == expected_names


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        pytest.param(gzip.compress(VALID_EXTRACT)[:-20], "is truncated", id="truncated gzip"),
        pytest.param(VALID_EXTRACT[:-20], "is truncated", id="truncated JSON"),
        pytest.param('{"name": "蘿'.encode()[:-1], "is truncated", id="truncated character"),
        pytest.param('{"name": "Rübe"}'.encode("cp1252"), "is not UTF-8", id="legacy encoding"),
        pytest.param(b"\x1f\x8b" + VALID_EXTRACT, "corrupt gzip", id="corrupt gzip"),
        pytest.param(b"<?xml version='1.0'?><osm/>", "is not JSON", id="XML"),
        pytest.param(b'{"features": []}', 'no "elements" array', id="GeoJSON"),
        pytest.param(
            encode_extract([build_element()], remark="runtime error: timeout"), "is incomplete", id="timeout"
        ),
        pytest.param(encode_extract([build_element({"amenity": "bench"})]), "has no named", id="other query"),
    ],
)
async def test_import_with_invalid_file_changes_nothing(session, tmp_path, content, expected_cause):
    valid_path, invalid_path = tmp_path / "valid.json", tmp_path / "invalid.json"
    valid_path.write_bytes(VALID_EXTRACT)
    invalid_path.write_bytes(content)

    with pytest.raises(InvalidExtractError, match=f"invalid.json .*{expected_cause}"):
        await import_venues(session, [valid_path, invalid_path], print)

    assert await count_venues(session) == 0


async def test_seed_venues_names_missing_file(session, tmp_path):
    with pytest.raises(InvalidExtractError, match="VENUES_FILE"):
        await seed_venues(session, tmp_path / "absent.json")


async def test_export_venues_writes_csv(session, imported_venue_id):
    output = io.StringIO()

    await export_venues(session, output)

    assert [row["osm_ref"] for row in csv.DictReader(output.getvalue().splitlines())] == ["node/1"]


@pytest.mark.skipif(not os.environ.get("VENUES_FILE"), reason="VENUES_FILE names no extract")
async def test_seeded_extract_has_more_than_5000_vegetarian_restaurants(session):
    await seed_venues(session, Path(os.environ["VENUES_FILE"]))

    assert await count_venues(session, Venue.kind == "restaurant", Venue.diet != "vegan_options") > 5000
