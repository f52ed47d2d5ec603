from sqlmodel.ext.asyncio.session import AsyncSession


async def seed_sample_community(session: AsyncSession) -> None:
    pass
