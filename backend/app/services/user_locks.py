from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User


async def lock_user(session: AsyncSession, user: User) -> None:
    """Lock and reload `user`, so that simultaneous changes apply in turn and each sees the previous one."""
    statement = select(User).where(User.id == user.id).with_for_update(key_share=True)
    (await session.exec(statement.execution_options(populate_existing=True))).one()
