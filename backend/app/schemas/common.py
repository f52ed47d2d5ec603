"""The base class and field types of all request and response bodies."""

import datetime
from typing import Annotated, Generic, TypeVar
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints

from app.nutrition.catalogue import NUTRIENTS_BY_CODE
from app.nutrition.entry_limits import EARLIEST_DATE, MAX_NUTRIENT_AMOUNT

ItemT = TypeVar("ItemT")

TIME_ZONES = available_timezones()
# One microgram. Dividing by an arbitrarily small weight overflows.
MIN_GRAMS = 0.000_001
MAX_GRAMS = 5000
# PostgreSQL cannot store the NUL character.
NUL_FREE_PATTERN = r"^[^\x00]*$"


def convert_to_camel_case(field_name: str) -> str:
    """Unlike pydantic's `to_camel`, this leaves the "g" of "per100g" in lower case."""
    first_word, *other_words = field_name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=convert_to_camel_case,
        populate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageQuery(ApiModel):
    """The query parameters of a paged list. A list with filters subclasses it."""

    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=20, ge=1, le=100)


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("must be an IANA time zone, such as Europe/Berlin")
    return time_zone


def validate_nutrient_code(code: str) -> str:
    if code not in NUTRIENTS_BY_CODE:
        raise ValueError("must be a code of the nutrient catalogue")
    return code


# Every field of this type also sets `max_length`.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NUL_FREE_PATTERN)]
TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
CalendarDate = Annotated[datetime.date, Field(ge=EARLIEST_DATE, lt=datetime.date(2200, 1, 1))]
Grams = Annotated[float, Field(ge=MIN_GRAMS, le=MAX_GRAMS)]
NutrientCode = Annotated[str, StringConstraints(max_length=40), AfterValidator(validate_nutrient_code)]
NutrientMap = dict[NutrientCode, Annotated[float, Field(ge=0, le=MAX_NUTRIENT_AMOUNT)]]
UnknownKcalShareMap = Annotated[
    dict[str, float],
    Field(description="By partly known nutrient, the share of a recipe's kcal whose ingredients lack it"),
]
