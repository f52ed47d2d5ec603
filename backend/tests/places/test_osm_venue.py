import pytest

from app.places.city_locator import CityLocator, CityPoint, Locality
from app.places.geometry import Position
from app.places.osm_address import format_address
from app.places.osm_venue import SkipReason, convert_element
from app.places.venue_fields import normalize_website
from tests.venue_factories import build_element

METROPOLIS = CityPoint(1, 50.0, 10.0, 3_000_000, "DE", "Europe/Berlin")
BOROUGH = CityPoint(2, 50.05, 10.0, 100_000, "DE", "Europe/Berlin")
BORDER_TOWN = CityPoint(3, 49.8, 10.0, 6_000, "PL", "Europe/Warsaw")
LOCATOR = CityLocator([METROPOLIS, BOROUGH, BORDER_TOWN])


@pytest.mark.parametrize(
    ("lat", "expected_locality"),
    [
        pytest.param(BOROUGH.lat, Locality(METROPOLIS.id, "DE", "Europe/Berlin"), id="borough"),
        pytest.param(BORDER_TOWN.lat, Locality(BORDER_TOWN.id, "PL", "Europe/Warsaw"), id="other country"),
        pytest.param(52, Locality(None, "DE", "Europe/Berlin"), id="out of range"),
    ],
)
def test_find_locality(lat, expected_locality):
    assert LOCATOR.find_locality(Position(lat, 10)) == expected_locality


@pytest.mark.parametrize(
    ("element", "expected_reason"),
    [
        ("node", SkipReason.MALFORMED),
        (build_element({"name": "a\0b"}), SkipReason.MALFORMED),
        (build_element(type="way", lat=None, lon=None), SkipReason.NO_POSITION),
        (build_element(lat=float("nan")), SkipReason.NO_POSITION),
        (build_element({"name": " "}), SkipReason.NO_NAME),
        (build_element({"amenity": None, "shop": "shoes"}), SkipReason.NOT_FOOD),
        (build_element({"disused": "yes"}), SkipReason.CLOSED),
        (build_element({"diet:vegan": "no"}), SkipReason.NO_DIET),
        (
            build_element({"name": "KFC", "diet:vegan": None, "diet:vegetarian": "only"}),
            SkipReason.SERVES_MEAT,
        ),
    ],
)
def test_convert_element_names_skip_reason(element, expected_reason):
    assert convert_element(element, LOCATOR) == expected_reason


@pytest.mark.parametrize("name", [" Turnip  House ", "Turnip\u00a0House", "Turnip\nHouse"])
def test_convert_element_collapses_whitespace(name):
    assert convert_element(build_element({"name": name}), LOCATOR).name == "Turnip House"


@pytest.mark.parametrize(
    ("tags", "expected_diet"),
    [
        ({"diet:vegan": "yes", "diet:vegetarian": "only"}, "vegetarian"),
        ({"diet:vegan": "yes"}, "vegan_options"),
        ({"name": "MCDONALDS Turnip Square"}, "vegan_options"),
        ({"name": "Subway"}, "vegan_options"),
        ({"name": "肯德基範例店"}, "vegan_options"),
        ({"brand": "Burger King"}, "vegan_options"),
        ({"diet:meat": "yes"}, "vegan_options"),
        ({"name": "Subway Sprouts"}, "vegan"),
        ({"cuisine": "chicken;burger"}, "vegan"),
    ],
)
def test_convert_element_classifies_diet(tags, expected_diet):
    assert convert_element(build_element(tags), LOCATOR).diet == expected_diet


@pytest.mark.parametrize(
    ("country_code", "tags", "expected_address"),
    [
        ("DE", {"addr:street": "Rübenweg", "addr:housenumber": "4", "addr:city": "Ulm"}, "Rübenweg 4, Ulm"),
        (
            "GB",
            {"addr:place": "Leek Yard", "addr:housenumber": "4", "addr:postcode": "N1"},
            "4 Leek Yard, N1",
        ),
        ("FR", {"contact:street": "Rue du Navet"}, "Rue du Navet"),
        ("TW", {"addr:street": "範例路", "addr:housenumber": "4", "addr:city": "臺北市"}, "臺北市範例路4號"),
        ("IN", {"addr:full": "Behind the okra market"}, "Behind the okra market"),
        ("DE", {"addr:housenumber": "4"}, ""),
    ],
)
def test_format_address(country_code, tags, expected_address):
    assert format_address(tags, country_code) == expected_address


@pytest.mark.parametrize(
    ("address", "expected_url"),
    [
        ("http://example.com/menu", "http://example.com/menu"),
        ("www.example.com", "https://www.example.com/"),
        ("javascript:alert(1)", ""),
        ("mailto:ana@example.com", ""),
        ("ftp://example.com", ""),
        ("turnip_house", ""),
    ],
)
def test_normalize_website(address, expected_url):
    assert normalize_website(address) == expected_url
