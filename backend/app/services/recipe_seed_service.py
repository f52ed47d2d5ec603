from sqlmodel.ext.asyncio.session import AsyncSession


async def seed_recipes(session: AsyncSession) -> None:
    pass
