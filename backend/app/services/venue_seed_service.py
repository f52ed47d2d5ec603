from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession


async def seed_venues(session: AsyncSession, venues_file: Path) -> None:
    pass
