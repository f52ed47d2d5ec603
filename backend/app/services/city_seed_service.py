from sqlmodel.ext.asyncio.session import AsyncSession


async def seed_cities(session: AsyncSession) -> None:
    pass
