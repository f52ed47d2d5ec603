from sqlmodel import literal, select
from sqlmodel.ext.asyncio.session import AsyncSession


async def ping_database(session: AsyncSession) -> None:
    await session.exec(select(literal(1)))
