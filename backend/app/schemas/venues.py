import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.places.classification import VenueCategory, VenueDiet, VenueKind
from app.places.venue_fields import MAX_CUISINE_COUNT, MAX_TEXT_LENGTH, MAX_WEBSITE_LENGTH, normalize_website
from app.schemas.cities import CityId, CityRead
from app.schemas.common import ApiModel, PageQuery, Text
from app.schemas.reviews import ReviewRead

MAX_MAP_SPAN_DEGREES = 3


def validate_website(address: str) -> str:
    website = normalize_website(address)
    if address and not website:
        raise ValueError("must be an http or https URL")
    return website


def round_coordinate(degrees: float) -> float:
    """Keep OpenStreetMap's precision. Squaring a far smaller difference underflows in PostgreSQL."""
    return round(degrees, 7)


Latitude = Annotated[float, Field(ge=-90, le=90), AfterValidator(round_coordinate)]
Longitude = Annotated[float, Field(ge=-180, le=180), AfterValidator(round_coordinate)]
MapSpan = Annotated[float, Field(ge=1e-6, le=MAX_MAP_SPAN_DEGREES)]
VenueText = Annotated[Text, Field(max_length=MAX_TEXT_LENGTH)]
Website = Annotated[Text, Field(max_length=MAX_WEBSITE_LENGTH), AfterValidator(validate_website)]


class VenueSort(StrEnum):
    DISTANCE = "distance"
    RATING = "rating"


class VenueFilters(ApiModel):
    q: Text = Field(default="", max_length=100)
    kind: VenueKind | None = None
    cuisine: VenueText = ""
    vegan_only: bool = False
    # Adds venues that also serve meat. `vegan_only` takes precedence.
    include_vegan_options: bool = False
    open_now: bool = False


class VenueListQuery(PageQuery, VenueFilters):
    """Needs `cityId`, or `lat` and `lng`. With all three, the position is the origin of distances."""

    city_id: CityId | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    sort: VenueSort = VenueSort.DISTANCE


class VenueMapQuery(VenueFilters):
    lat: Latitude
    lng: Longitude
    lat_span: MapSpan
    lng_span: MapSpan


class VenueDraft(ApiModel):
    name: VenueText = Field(min_length=1)
    category: VenueCategory
    diet: VenueDiet
    address_text: VenueText = ""
    website: Website = ""
    lat: Latitude
    lng: Longitude


class VenueWrite(VenueDraft):
    alternate_name: VenueText = ""
    cuisines: list[Annotated[VenueText, Field(min_length=1)]] = Field(
        default=[], max_length=MAX_CUISINE_COUNT
    )
    hours: VenueText = ""


class VenueClosureUpdate(ApiModel):
    is_closed: bool


class OpenStatusRead(ApiModel):
    """Dates and times are the venue's. The change is null if it is a week or more away."""

    is_open: bool
    local_date: datetime.date
    change_date: datetime.date | None
    change_time: str | None


class OpenPeriodRead(ApiModel):
    opens: str
    closes: str


class DayHoursRead(ApiModel):
    date: datetime.date
    periods: list[OpenPeriodRead]


class VenueSummary(ApiModel):
    id: UUID
    name: str
    alternate_name: str
    kind: VenueKind
    category: VenueCategory
    diet: VenueDiet
    vegan_only: bool
    cuisines: list[str]
    city_id: int | None
    address_text: str
    lat: float
    lng: float
    hours: str
    # None if `hours` is blank or cannot be evaluated.
    open_status: OpenStatusRead | None
    rating_avg: float
    review_count: int
    is_closed: bool


class VenueDetail(VenueSummary):
    city: CityRead | None
    country_code: str
    website: str
    osm_ref: str | None
    # Seven days from the venue's today. Empty if `hours` cannot be evaluated.
    week_hours: list[DayHoursRead]
    # The numbers of reviews with 1 to 5 stars.
    star_counts: list[int]
    own_review: ReviewRead | None


class VenueCluster(ApiModel):
    lat: float
    lng: float
    venue_count: int


class VenueMarkers(ApiModel):
    venues: list[VenueSummary]
    clusters: list[VenueCluster]
