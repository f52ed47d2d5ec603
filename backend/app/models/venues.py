from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, String, TextClause, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from app.models.columns import create_enum_type, get_timestamp
from app.places.classification import VenueCategory, VenueDiet, VenueKind

# The predicates of partial indexes. A prepared statement can use those only if it repeats the literals.
IS_MEAT_FREE_SQL = f"diet <> '{VenueDiet.VEGAN_OPTIONS}'"
IS_RATED_SQL = "review_count > 0"


def create_area_index(name: str, area: str | TextClause, predicate: TextClause | None = None) -> Index:
    """Index `area` with the trigrams of `search_text`, so that a search skips the matches in other areas.

    GIN would read the whole index for a pattern of fewer than three letters.
    """
    return Index(
        name,
        area,
        "search_text",
        postgresql_using="gist",
        postgresql_ops={"search_text": "gist_trgm_ops"},
        postgresql_where=predicate,
    )


class Venue(SQLModel, table=True):
    __tablename__ = "venues"
    __table_args__ = (
        Index(None, "city_id", "diet"),
        create_area_index("ix_venues_city_id_search_text", "city_id"),
        create_area_index("ix_venues_meat_free_city_id_search_text", "city_id", text(IS_MEAT_FREE_SQL)),
        create_area_index("ix_venues_position_search_text", text("point(lng, lat)")),
        create_area_index(
            "ix_venues_meat_free_position_search_text", text("point(lng, lat)"), text(IS_MEAT_FREE_SQL)
        ),
        Index("ix_venues_rated_city_id", "city_id", postgresql_where=text(IS_RATED_SQL)),
        Index(None, "name", "id", postgresql_where=text("is_closed")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The element's type and id, such as "node/42". None for a venue that a moderator added.
    osm_ref: str | None = Field(default=None, unique=True)
    name: str
    # Shown under `name`: the English name of a venue whose own is in another language.
    alternate_name: str = ""
    search_text: str
    kind: VenueKind = Field(sa_type=create_enum_type(VenueKind))
    category: VenueCategory = Field(sa_type=create_enum_type(VenueCategory))
    diet: VenueDiet = Field(sa_type=create_enum_type(VenueDiet))
    cuisines: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    address_text: str = ""
    # In OpenStreetMap's opening_hours syntax, and in `time_zone`.
    hours: str = ""
    website: str = ""

    lat: float
    lng: float
    city_id: int | None = Field(default=None, foreign_key="cities.id", ondelete="SET NULL")
    country_code: str
    time_zone: str

    is_closed: bool = False
    # The columns that a moderator changed, which imports leave as they are.
    edited_columns: list[str] = Field(default_factory=list, sa_type=ARRAY(String))

    # Both cover visible reviews only.
    review_count: int = 0
    rating_avg: float = 0


class Review(SQLModel, table=True):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("author_id", "venue_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),
        Index(None, "venue_id", "created_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE")
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    stars: int
    text: str
    is_hidden: bool = False
    created_at: datetime = Field(default_factory=get_timestamp)
    updated_at: datetime = Field(default_factory=get_timestamp)


class VenueSuggestion(SQLModel, table=True):
    """An entry of the moderation queue. A moderator's decision deletes it."""

    __tablename__ = "venue_suggestions"
    __table_args__ = (
        UniqueConstraint("author_id", "venue_id"),
        CheckConstraint("(venue_id IS NULL) <> (draft IS NULL)", name="single_subject"),
        Index(None, "created_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    # The venue that is reported as closed down.
    venue_id: UUID | None = Field(default=None, foreign_key="venues.id", ondelete="CASCADE", index=True)
    # The VenueDraft of a missing venue.
    draft: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    note: str
    created_at: datetime = Field(default_factory=get_timestamp)
