from collections.abc import Sequence

from sqlmodel import case, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.accounts import User
from app.models.cities import City
from app.search.proper_names import normalize_name


class CityNotFoundError(NotFoundError):
    code = "city_not_found"


async def get_city(session: AsyncSession, city_id: int) -> City:
    city = await session.get(City, city_id)
    if city is None:
        raise CityNotFoundError(f"city {city_id} does not exist")
    return city


async def search_cities(session: AsyncSession, query: str, limit: int) -> Sequence[City]:
    """Match `query` to the start of a word in any name. A blank one lists the cities with most venues."""
    if not query:
        by_venue_count = select(City).order_by(col(City.venue_count).desc(), col(City.population).desc())
        return (await session.exec(by_venue_count.limit(limit))).all()
    term = normalize_name(query)
    if not term:
        return []

    names = col(City.search_names)
    # A closer match outranks a larger city, so "York" lists York before New York.
    match_weight = case(
        (names.like(f"|{term}|%"), 100.0),
        (names.like(f"%|{term}|%"), 10.0),
        (names.like(f"|{term}%"), 5.0),
        else_=0.25,
    )
    statement = (
        select(City)
        .where(names.like(f"%|{term}%") | names.like(f"% {term}%"))
        .order_by((match_weight * City.population).desc(), col(City.id))
    )
    return (await session.exec(statement.limit(limit))).all()


async def get_member_city(session: AsyncSession, user: User) -> City | None:
    return None if user.city_id is None else await get_city(session, user.city_id)


async def set_member_city(session: AsyncSession, user: User, city_id: int | None) -> City | None:
    city = None if city_id is None else await get_city(session, city_id)
    user.city_id = city_id
    return city
