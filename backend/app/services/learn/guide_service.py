"""The published guides, and the links in their Markdown."""

import math
import re
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.learn import Guide
from app.nutrition.catalogue import NUTRIENTS
from app.schemas.learn import GuideRead, GuideSummary
from app.services.learn.learn_catalogue_service import (
    describe_item,
    get_item,
    list_linked_recipes,
    select_published_items,
)
from app.services.learn.render_job_service import list_pending_keys

WORDS_PER_MINUTE = 200
NUTRIENT_PAGE_CODES = {nutrient.code for nutrient in NUTRIENTS if nutrient.group != "form"}


def list_link_targets(body: str, scheme: str) -> list[str]:
    """Return each target of a link of the form [text](scheme:target)."""
    return re.findall(rf"\]\({scheme}:([^()]*)\)", body)


async def list_broken_links(session: AsyncSession, body: str) -> list[str]:
    slugs = list_link_targets(body, "recipe")
    known_slugs = {recipe.slug for recipe in await list_linked_recipes(session, slugs)}
    return [
        *(f"recipe:{slug}" for slug in slugs if slug not in known_slugs),
        *(
            f"nutrient:{code}"
            for code in list_link_targets(body, "nutrient")
            if code not in NUTRIENT_PAGE_CODES
        ),
    ]


async def list_guides(session: AsyncSession) -> list[GuideSummary]:
    pending_keys = await list_pending_keys(session)
    return [
        _summarize_guide(guide, pending_keys) for guide in await session.exec(select_published_items(Guide))
    ]


async def get_guide(session: AsyncSession, guide_id: UUID) -> GuideRead:
    guide = await get_item(session, select_published_items(Guide), guide_id)
    return GuideRead(
        **dict(_summarize_guide(guide, await list_pending_keys(session))),
        body=guide.body,
        recipes=await list_linked_recipes(session, list_link_targets(guide.body, "recipe")),
    )


def _summarize_guide(guide: Guide, pending_keys: set[str]) -> GuideSummary:
    reading_minutes = math.ceil(len(guide.body.split()) / WORDS_PER_MINUTE)
    return GuideSummary(**dict(describe_item(guide, pending_keys)), reading_minutes=reading_minutes)
