from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.accounts import User
from app.models.venues import Review
from app.services.accounts.email_code_service import CODE_REQUEST_LIMIT
from app.services.community import community_erasure_service
from app.services.places import review_service
from app.services.recipes import recipe_erasure_service
from app.services.shared import audit_service, rate_limit_service


async def delete_rate_limit_counters(session: AsyncSession, user: User) -> None:
    await rate_limit_service.delete_counters(session, str(user.id))
    # An unconfirmed address can be someone else's, and its count of codes protects them from a flood of mail.
    retained_limit = None if user.is_email_confirmed else CODE_REQUEST_LIMIT
    await rate_limit_service.delete_counters(session, user.email, except_limit=retained_limit)


async def delete_account(session: AsyncSession, user: User) -> None:
    """Delete `user`. Foreign keys cascade to every row that is theirs alone."""
    # FOR UPDATE conflicts with foreign key checks, so no row of `user` can appear during the erasure.
    await session.exec(select(User.id).where(User.id == user.id).with_for_update())
    await community_erasure_service.erase_member_events(session, user)
    await community_erasure_service.erase_member_posts(session, user)
    await review_service.delete_reviews(session, col(Review.author_id) == user.id)
    await recipe_erasure_service.erase_member_recipes(session, user)
    await audit_service.erase_member_labels(session, user)
    await delete_rate_limit_counters(session, user)
    await session.delete(user)
