"""Invented venues and reviews, for a development database without an OpenStreetMap extract."""

import math
from datetime import timedelta
from itertools import cycle
from pathlib import Path
from typing import Any

import yaml
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.cities import City
from app.models.venues import Review, Venue, VenueSuggestion
from app.places.classification import VenueCategory, VenueDiet
from app.places.geometry import KM_PER_DEGREE
from app.schemas.venues import VenueDraft, VenueWrite
from app.services.places import city_service, venue_city_service, venue_editing_service, venue_rating_service
from dev.sample_accounts import MEMBER_EMAIL

SAMPLES_PATH = Path(__file__).with_suffix(".yaml")
SAMPLE_LABEL = "Sample place"
# Successive multiples of the golden angle spread the venues evenly around the city's centre.
GOLDEN_ANGLE = math.pi * (3 - math.sqrt(5))
REVIEW_COUNTS = (5, 3, 4, 2, 1, 3, 2, 0, 1, 0, 1, 0)


def build_request(
    city: City, city_samples: dict[str, Any], template: dict[str, Any], index: int
) -> VenueWrite:
    offset_degrees = (0.3 + 0.17 * index) / KM_PER_DEGREE
    has_details = "hours" in template
    return VenueWrite(
        **template,
        name=city_samples["names"][index],
        alternate_name=SAMPLE_LABEL,
        address_text=city_samples["address"].format(number=7 * index + 3) if has_details else "",
        website="https://example.com/" if has_details else "",
        lat=city.lat + offset_degrees * math.cos(index * GOLDEN_ANGLE),
        lng=city.lng + offset_degrees * math.sin(index * GOLDEN_ANGLE) / math.cos(math.radians(city.lat)),
    )


async def add_reviews(session: AsyncSession, venues: list[Venue], reviews: list[dict[str, Any]]) -> None:
    for review_index, review in enumerate(reviews):
        author = User(email=f"reviewer{review_index + 1}@example.com", display_name=review["author"])
        session.add(author)
        await session.flush()
        written_at = clock.get_now() - timedelta(days=3 + 11 * review_index)
        session.add_all(
            Review(
                venue_id=venue.id,
                author_id=author.id,
                stars=review["stars"],
                text=review["text"],
                created_at=written_at,
                updated_at=written_at,
            )
            for venue, review_count in zip(venues, cycle(REVIEW_COUNTS))
            if review_index < review_count
        )
    await venue_rating_service.update_ratings(session, [venue.id for venue in venues])


async def add_suggestions(session: AsyncSession, venue: Venue) -> None:
    author_id = (await session.exec(select(User.id).where(User.email == MEMBER_EMAIL))).one()
    draft = VenueDraft(
        name="Tempeh Yard (sample)",
        category=VenueCategory.CAFE,
        diet=VenueDiet.VEGAN,
        lat=venue.lat + 0.002,
        lng=venue.lng,
    ).model_dump()
    session.add(VenueSuggestion(author_id=author_id, draft=draft, note="It opened last month."))
    session.add(
        VenueSuggestion(author_id=author_id, venue_id=venue.id, note="The shutters have been down for weeks.")
    )


async def seed_sample_venues(session: AsyncSession) -> None:
    if (await session.exec(select(Venue.id).limit(1))).first() is not None:
        return
    samples = yaml.safe_load(SAMPLES_PATH.read_text(encoding="utf-8"))
    venues = []
    for city_id, city_samples in samples["cities"].items():
        city = await city_service.get_city(session, city_id)
        for index, template in enumerate(samples["templates"]):
            request = build_request(city, city_samples, template, index)
            venues.append(Venue(**await venue_editing_service.build_columns(session, request)))
    session.add_all(venues)
    await venue_city_service.update_venue_counts(session, {venue.city_id for venue in venues})
    await add_reviews(session, venues, samples["reviews"])
    await add_suggestions(session, venues[-3])
