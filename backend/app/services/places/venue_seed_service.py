import logging
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.city_table import CITY_TABLE_PATH
from app.places.meat_detection import MEAT_CHAINS_PATH
from app.places.overpass_file import InvalidExtractError
from app.services.places import venue_import_service
from app.services.shared.content_version_service import update_content_version

logger = logging.getLogger(__name__)


async def seed_venues(session: AsyncSession, venues_file: Path) -> None:
    """Import `venues_file` if it, or a table that the import depends on, changed since the last seed."""
    try:
        has_changed = await update_content_version(
            session, "venues", [venues_file, CITY_TABLE_PATH, MEAT_CHAINS_PATH]
        )
    except OSError as error:
        raise InvalidExtractError(venues_file, f"(VENUES_FILE) cannot be read: {error.strerror}") from error
    if has_changed:
        await venue_import_service.import_venues(session, [venues_file], logger.info)
