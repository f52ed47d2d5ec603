"""Database engine and session construction."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pydantic_core import from_json, to_json
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from app.settings import Settings

SessionFactory = async_sessionmaker[AsyncSession]


@asynccontextmanager
async def connect_database(settings: Settings) -> AsyncIterator[SessionFactory]:
    """Yield a session factory, and close its connection pool on exit."""
    engine = create_async_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        json_serializer=to_json,
        json_deserializer=from_json,
        hide_parameters=True,
    )
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_transaction(settings: Settings) -> AsyncIterator[AsyncSession]:
    """Yield one session for a command-line job. It commits unless the block raises."""
    async with connect_database(settings) as session_factory, session_factory.begin() as session:
        yield session
