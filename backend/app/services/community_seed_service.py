from sqlmodel.ext.asyncio.session import AsyncSession


async def seed_channels(session: AsyncSession) -> None:
    pass
