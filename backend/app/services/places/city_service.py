from typing import Any

from sqlalchemy import ColumnElement, Select, String, bindparam, select
from sqlmodel import case, col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.accounts import User
from app.models.cities import City
from app.places.geometry import Position
from app.schemas.cities import CityRead
from app.search.proper_names import normalize_name


def create_name_filter(prefix: str, suffix: str) -> ColumnElement[bool]:
    return col(City.search_names).like(prefix + bindparam("term", type_=String) + suffix)


SELECT_CITIES = select(*(getattr(City, name) for name in CityRead.model_fields)).limit(bindparam("limit"))
SELECT_BY_VENUE_COUNT = SELECT_CITIES.order_by(col(City.venue_count).desc(), col(City.population).desc())
# A closer match outranks a larger city, so "York" lists York before New York.
MATCH_WEIGHT = case(
    (create_name_filter("|", "|%"), 100.0),
    (create_name_filter("%|", "|%"), 10.0),
    (create_name_filter("|", "%"), 5.0),
    else_=0.25,
)
IS_MATCH = create_name_filter("%|", "%") | create_name_filter("% ", "%")
SELECT_BY_NAME = SELECT_CITIES.where(IS_MATCH).order_by((MATCH_WEIGHT * City.population).desc(), col(City.id))
# One letter matches thousands of cities, and this order stops at the first `limit` of them.
SELECT_BY_INITIAL = SELECT_BY_VENUE_COUNT.where(create_name_filter("|", "%"))

# Centres come from the bundled table, so they do not change while a process runs.
city_center_cache: dict[int, Position] = {}


class CityNotFoundError(NotFoundError):
    code = "city_not_found"


async def get_city(session: AsyncSession, city_id: int) -> City:
    city = await session.get(City, city_id)
    if city is None:
        raise CityNotFoundError(f"city {city_id} does not exist")
    return city


async def get_city_center(session: AsyncSession, city_id: int) -> Position:
    if city_id not in city_center_cache:
        city = await get_city(session, city_id)
        city_center_cache[city_id] = Position(city.lat, city.lng)
    return city_center_cache[city_id]


def get_search_statement(term: str) -> Select[Any]:
    if not term:
        return SELECT_BY_VENUE_COUNT
    return SELECT_BY_INITIAL if len(term) == 1 and term.isascii() else SELECT_BY_NAME


async def search_cities(session: AsyncSession, query: str, limit: int) -> list[CityRead]:
    """Match `query` to the start of a word in any name. A blank one lists the cities with most venues."""
    term = normalize_name(query)
    if query and not term:
        return []
    connection = await session.connection()
    rows = await connection.execute(get_search_statement(term), {"term": term, "limit": limit})
    return [CityRead(**row) for row in rows.mappings()]


async def get_member_city(session: AsyncSession, user: User) -> City | None:
    return None if user.city_id is None else await get_city(session, user.city_id)


async def set_member_city(session: AsyncSession, user: User, city_id: int | None) -> City | None:
    city = None if city_id is None else await get_city(session, city_id)
    user.city_id = city_id
    return city
