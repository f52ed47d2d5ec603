from typing import Annotated

from pydantic import Field

from app.schemas.common import ApiModel, Text

CityId = Annotated[int, Field(ge=1, le=2**31 - 1)]


class CityRead(ApiModel):
    id: int
    name: str
    name_es: str | None
    region_code: str | None
    country_code: str
    time_zone: str
    lat: float
    lng: float
    venue_count: int


class CityQuery(ApiModel):
    q: Text = Field(default="", max_length=100)
    limit: int = Field(default=20, ge=1, le=100)


class MemberCityUpdate(ApiModel):
    city_id: CityId | None


class MemberCityRead(ApiModel):
    city: CityRead | None
