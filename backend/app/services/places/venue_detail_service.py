from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.models.cities import City
from app.models.venues import Review, Venue
from app.places.schedule import list_week_hours, parse_hours
from app.schemas.venues import VenueDetail
from app.services.places import review_service, venue_rating_service, venue_service

SELECT_DETAIL = (
    select(Venue, City, Review)
    .outerjoin(City, col(City.id) == Venue.city_id)
    .outerjoin(Review, (col(Review.venue_id) == Venue.id) & (col(Review.author_id) == bindparam("viewer_id")))
    .where(Venue.id == bindparam("venue_id"))
)


async def get_venue_detail(session: AsyncSession, viewer: User, venue_id: UUID) -> VenueDetail:
    row = (await session.exec(SELECT_DETAIL, params={"venue_id": venue_id, "viewer_id": viewer.id})).first()
    if row is None:
        raise venue_service.VenueNotFoundError(venue_id)
    venue, city, own_review = row
    schedule = parse_hours(venue.hours, venue.country_code)
    return VenueDetail(
        **dict(venue_service.build_summary(venue)),
        city=city,
        country_code=venue.country_code,
        website=venue.website,
        osm_ref=venue.osm_ref,
        week_hours=list_week_hours(schedule, clock.get_local_date(venue.time_zone)) if schedule else [],
        star_counts=await venue_rating_service.count_stars(session, venue),
        own_review=own_review and review_service.build_review(own_review, viewer.display_name),
    )
