from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.services import (
    audit_service,
    community_erasure_service,
    recipe_erasure_service,
    review_erasure_service,
)


async def delete_account(session: AsyncSession, user: User) -> None:
    """Delete `user`. Foreign keys cascade to every row that is theirs alone."""
    await community_erasure_service.erase_member_content(session, user)
    await review_erasure_service.erase_member_reviews(session, user)
    await recipe_erasure_service.erase_member_recipes(session, user)
    await audit_service.erase_member_labels(session, user)
    await session.delete(user)
