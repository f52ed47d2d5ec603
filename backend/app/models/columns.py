"""Column definitions that several tables share."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import Enum

from app import clock


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the values of `enum_class` as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def get_timestamp() -> datetime:
    """A `default_factory` that follows a test's fixed clock."""
    return clock.get_now()
