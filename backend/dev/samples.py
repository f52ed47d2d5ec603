"""Seeds the test logins and sample content into a development database."""

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ConflictError
from app.models.accounts import User
from app.models.content_versions import ContentVersion
from dev.sample_accounts import seed_sample_accounts
from dev.sample_community import seed_sample_community
from dev.sample_log import seed_sample_log
from dev.sample_recipes import seed_sample_recipes
from dev.sample_venues import seed_sample_venues

MARKER_NAME = "dev_samples"


async def seed_samples(session: AsyncSession) -> None:
    """Seed once. A database that has accounts but no marker may be a real one, and is refused."""
    if await session.get(ContentVersion, MARKER_NAME) is not None:
        return
    if (await session.exec(select(User.id).limit(1))).first() is not None:
        raise ConflictError(
            "DATABASE_URL has accounts that the dev seed did not create; name another database"
        )
    session.add(ContentVersion(name=MARKER_NAME, digest=""))
    await seed_sample_accounts(session)
    await seed_sample_log(session)
    await seed_sample_recipes(session)
    await seed_sample_venues(session)
    await seed_sample_community(session)
