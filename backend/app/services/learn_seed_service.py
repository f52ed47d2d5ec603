from sqlmodel.ext.asyncio.session import AsyncSession


async def seed_learning_content(session: AsyncSession) -> None:
    pass
