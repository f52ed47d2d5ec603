"""Converts one OpenStreetMap element to a venue."""

from enum import StrEnum
from typing import Annotated, Literal, NamedTuple

from pydantic import AliasChoices, AliasPath, BaseModel, Field, StringConstraints, ValidationError

from app.places.city_locator import CityLocator
from app.places.classification import VenueCategory, VenueDiet, VenueKind
from app.places.geometry import Position
from app.places.osm_address import format_address
from app.places.osm_tags import get_category, get_cuisines, get_diet, get_tagged_diet, is_closed_to_public
from app.places.venue_fields import MAX_TEXT_LENGTH, build_search_text, normalize_website
from app.search.proper_names import normalize_name

TagValue = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]


class OsmElement(BaseModel):
    type: Literal["node", "way", "relation"]
    id: int = Field(ge=1, lt=2**63)
    lat: float = Field(ge=-90, le=90, validation_alias=AliasChoices("lat", AliasPath("center", "lat")))
    lng: float = Field(ge=-180, le=180, validation_alias=AliasChoices("lon", AliasPath("center", "lon")))
    tags: dict[str, TagValue] = {}


class SkipReason(StrEnum):
    MALFORMED = "malformed element"
    NO_POSITION = "no valid coordinates (query with `out center`)"
    NO_NAME = "no name"
    NOT_FOOD = "neither a restaurant nor a food shop"
    CLOSED = "closed down or private"
    NO_DIET = "neither vegetarian nor with vegan options"
    SERVES_MEAT = "tagged vegetarian but serves meat"
    REPEATED = "the same element twice"
    DUPLICATE = "the same name as a venue within 100 m"


class VenueRecord(NamedTuple):
    """The columns of the `venues` table that an import writes."""

    osm_ref: str
    name: str
    alternate_name: str
    search_text: str
    kind: VenueKind
    category: VenueCategory
    diet: VenueDiet
    cuisines: list[str]
    address_text: str
    hours: str
    website: str
    lat: float
    lng: float
    city_id: int | None
    country_code: str
    time_zone: str
    is_closed: bool = False


def get_alternate_name(name: str, english_name: str) -> str:
    """Return `english_name` unless `name` already contains it."""
    return english_name if english_name and normalize_name(english_name) not in normalize_name(name) else ""


def convert_element(raw_element: object, locator: CityLocator) -> VenueRecord | SkipReason:
    try:
        element = OsmElement.model_validate(raw_element)
    except ValidationError as error:
        is_position_error = {"lat", "lon"} & set(error.errors()[0]["loc"])
        return SkipReason.NO_POSITION if is_position_error else SkipReason.MALFORMED

    tags = {key: " ".join(value.split())[:MAX_TEXT_LENGTH] for key, value in element.tags.items()}
    name, category, diet = tags.get("name") or tags.get("name:en"), get_category(tags), get_diet(tags)
    if is_closed_to_public(tags):
        return SkipReason.CLOSED
    if not name:
        return SkipReason.NO_NAME
    if category is None:
        return SkipReason.NOT_FOOD
    if diet is None:
        return SkipReason.SERVES_MEAT if get_tagged_diet(tags) else SkipReason.NO_DIET

    locality = locator.find_locality(Position(element.lat, element.lng))
    alternate_name = get_alternate_name(name, tags.get("name:en", ""))
    websites = tags.get("website") or tags.get("contact:website", "")
    return VenueRecord(
        osm_ref=f"{element.type}/{element.id}",
        name=name,
        alternate_name=alternate_name,
        search_text=build_search_text(name, alternate_name),
        kind=category.kind,
        category=category,
        diet=diet,
        cuisines=get_cuisines(tags),
        address_text=format_address(tags, locality.country_code)[:MAX_TEXT_LENGTH],
        hours=tags.get("opening_hours", ""),
        website=normalize_website(websites.split(";")[0]),
        lat=element.lat,
        lng=element.lng,
        **locality._asdict(),
    )
