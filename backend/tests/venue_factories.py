"""Invented venues and OpenStreetMap elements."""

import json

from app.models.venues import Venue
from app.places.geometry import KM_PER_DEGREE
from app.schemas.venues import VenueWrite
from app.services.places.venue_editing_service import build_columns
from tests.api_requests import list_all_pages

BERLIN_ID = 2950159
BERLIN = {"lat": 52.5244, "lng": 13.4105}
TAIPEI = {"lat": 25.0478, "lng": 121.5319}


def build_venue(*, km_north=0.0, **fields):
    return {
        "name": "Turnip House",
        "category": "restaurant",
        "diet": "vegan",
        "lat": BERLIN["lat"] + km_north / KM_PER_DEGREE,
        "lng": BERLIN["lng"],
        **fields,
    }


async def create_venue(session, **fields):
    venue = Venue(**await build_columns(session, VenueWrite(**build_venue(**fields))))
    session.add(venue)
    await session.commit()
    return venue.id


async def get_venue(client, account, venue_id):
    return (await client.get(f"/venues/{venue_id}", headers=account.headers)).json()


async def list_venues(client, account, **parameters):
    """Return the venues of every page. The area is Berlin unless `parameters` has a position."""
    parameters = parameters if "lat" in parameters else {"cityId": BERLIN_ID, **parameters}
    return await list_all_pages(client, account, "/venues", **parameters)


async def list_venue_names(client, account, **parameters):
    return [venue["name"] for venue in await list_venues(client, account, **parameters)]


async def get_berlin_venue_count(client, account):
    return (await client.get("/cities?q=Berlin", headers=account.headers)).json()[0]["venueCount"]


def save_review(client, account, venue_id, *, stars=5, text="Lovely turnip soup."):
    return client.put(
        f"/venues/{venue_id}/review", json={"stars": stars, "text": text}, headers=account.headers
    )


def build_element(tags=None, **fields):
    """A tag or field whose value is None is left out."""
    all_tags = {"name": "Turnip House", "amenity": "restaurant", "diet:vegan": "only", **(tags or {})}
    element = {"type": "node", "id": 1, "lat": BERLIN["lat"], "lon": BERLIN["lng"], **fields}
    return remove_null_values({**element, "tags": remove_null_values(all_tags)})


def remove_null_values(mapping):
    return {key: value for key, value in mapping.items() if value is not None}


def encode_extract(elements, **fields):
    return json.dumps({"version": 0.6, "elements": elements, **fields}).encode()
