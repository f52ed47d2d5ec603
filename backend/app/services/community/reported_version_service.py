"""Keeps the content that members reported, since its author can edit it before a moderator reads it."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.forum import Reply, Thread
from app.models.report_targets import Target
from app.models.safety import PostContent, ReportedVersion
from app.models.venues import Review


def build_content(target: Target) -> PostContent:
    if isinstance(target, Thread):
        return PostContent(title=target.title, text=target.body, image_id=target.image_id)
    if isinstance(target, Reply):
        return PostContent(text=target.body)
    if isinstance(target, Review):
        return PostContent(text=target.text, stars=target.stars)
    return PostContent(text=target.text, image_id=target.image_id)


async def save_version(session: AsyncSession, case_id: UUID, target: Target) -> None:
    """Store the content of `target`, unless its case already has it. The caller must have locked `target`."""
    values = {"case_id": case_id, **build_content(target).model_dump()}
    if await session.scalar(select(ReportedVersion.id).filter_by(**values)) is None:
        session.add(ReportedVersion(**values))


async def list_versions_by_case(
    session: AsyncSession, case_ids: Collection[UUID]
) -> defaultdict[UUID, list[ReportedVersion]]:
    """Each case's versions are in the order of their first reports."""
    statement = select(ReportedVersion).where(col(ReportedVersion.case_id).in_(case_ids))
    versions_by_case = defaultdict(list)
    for version in await session.exec(statement.order_by(col(ReportedVersion.id))):
        versions_by_case[version.case_id].append(version)
    return versions_by_case


async def is_image_reported(session: AsyncSession, image_id: UUID) -> bool:
    return (await session.exec(select(exists().where(col(ReportedVersion.image_id) == image_id)))).one()
