from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User


async def erase_member_reviews(session: AsyncSession, user: User) -> None:
    pass
