from typing import Annotated

from fastapi import APIRouter, Query

from app.dependencies import CurrentUser, Session
from app.schemas.cities import CityQuery, CityRead, MemberCityRead, MemberCityUpdate
from app.services.places import city_service

router = APIRouter(tags=["cities"])


@router.get("/cities")
async def search_cities(
    query: Annotated[CityQuery, Query()], user: CurrentUser, session: Session
) -> list[CityRead]:
    return await city_service.search_cities(session, query.q, query.limit)


@router.get("/me/city")
async def get_member_city(user: CurrentUser, session: Session) -> MemberCityRead:
    return MemberCityRead(city=await city_service.get_member_city(session, user))


@router.put("/me/city")
async def set_member_city(body: MemberCityUpdate, user: CurrentUser, session: Session) -> MemberCityRead:
    return MemberCityRead(city=await city_service.set_member_city(session, user, body.city_id))
