from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Enum, NullPool, create_engine
from sqlmodel import SQLModel
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

from app import models
from app.modules import import_submodules
from app.settings import DatabaseSettings


def include_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Leave out the tables that Celery's PostgreSQL broker creates for itself."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


def render_item(_object_type: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Write plain SQLAlchemy types, so that a migration depends on neither SQLModel nor our enums."""
    if isinstance(item, AutoString):
        return "sa.String()"
    if isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    if isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    return False


import_submodules(models)
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=SQLModel.metadata,
        include_name=include_name,
        render_item=render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
