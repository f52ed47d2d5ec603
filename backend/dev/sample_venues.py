from sqlmodel.ext.asyncio.session import AsyncSession


async def seed_sample_venues(session: AsyncSession) -> None:
    pass
