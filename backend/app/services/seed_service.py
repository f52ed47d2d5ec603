from sqlmodel.ext.asyncio.session import AsyncSession

from app.services.community import community_seed_service
from app.services.learn import learn_seed_service
from app.services.places import city_seed_service, venue_seed_service
from app.services.plans import plan_seed_service
from app.services.recipes import recipe_seed_service
from app.services.tracking import food_seed_service
from app.settings import Settings


async def seed_content(session: AsyncSession, settings: Settings) -> None:
    """Bring the bundled content up to date. Running it again changes nothing."""
    await food_seed_service.seed_foods(session)
    await recipe_seed_service.seed_recipes(session)
    await plan_seed_service.seed_plans(session)
    await learn_seed_service.seed_learning_content(session)
    await city_seed_service.seed_cities(session)
    await community_seed_service.seed_channels(session)
    if settings.venues_file is not None:
        await venue_seed_service.seed_venues(session, settings.venues_file)
