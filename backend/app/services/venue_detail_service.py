from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.models.accounts import User
from app.places.schedule import list_week_hours, parse_hours
from app.schemas.venues import VenueDetail
from app.services import city_service, review_service, venue_rating_service, venue_service


async def get_venue_detail(session: AsyncSession, viewer: User, venue_id: UUID) -> VenueDetail:
    venue = await venue_service.get_venue(session, venue_id)
    schedule = parse_hours(venue.hours, venue.country_code)
    return VenueDetail(
        **dict(venue_service.build_summary(venue)),
        city=None if venue.city_id is None else await city_service.get_city(session, venue.city_id),
        country_code=venue.country_code,
        website=venue.website,
        osm_ref=venue.osm_ref,
        week_hours=list_week_hours(schedule, clock.get_local_date(venue.time_zone)) if schedule else [],
        star_counts=await venue_rating_service.count_stars(session, venue.id),
        own_review=await review_service.find_own_review(session, viewer, venue.id),
    )
