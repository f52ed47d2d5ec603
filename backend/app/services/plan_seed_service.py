from sqlmodel.ext.asyncio.session import AsyncSession


async def seed_plans(session: AsyncSession) -> None:
    pass
