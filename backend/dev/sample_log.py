from sqlmodel.ext.asyncio.session import AsyncSession


async def seed_sample_log(session: AsyncSession) -> None:
    pass
