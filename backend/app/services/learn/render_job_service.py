"""Renders the bundled videos and covers into the media storage."""

import asyncio
import logging
import time
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.content.learn.cover import render_cover_design
from app.content.learn.specifications import COVER_KEY_PREFIX, CoverDesign, LessonScript
from app.content.learn.video import render_video
from app.integrations.media_storage import MediaStorage
from app.models.learn import RenderJob

logger = logging.getLogger(__name__)


async def list_pending_keys(session: AsyncSession) -> set[str]:
    return set(await session.exec(select(RenderJob.storage_key).where(~col(RenderJob.is_complete))))


async def acquire_render_lock(session: AsyncSession) -> bool:
    """Return False if another worker is rendering. The lock ends with the transaction or its connection."""
    return bool(await session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext("render_jobs")))))


async def run_jobs(session: AsyncSession, storage: MediaStorage, time_limit_s: float) -> bool:
    """Render the files that `storage` lacks. Return True if `time_limit_s` ended the run.

    A file that exists is reused, and one that was lost is rendered again.
    """
    if not await acquire_render_lock(session):
        return False
    deadline = time.monotonic() + time_limit_s
    for job in await session.exec(select(RenderJob).order_by(col(RenderJob.priority))):
        if await asyncio.to_thread(storage.find_file, job.storage_key):
            job.is_complete = True
            continue
        job.is_complete = await asyncio.to_thread(try_render_file, storage, job)
        if job.is_complete and time.monotonic() >= deadline:
            return True
    return False


def try_render_file(storage: MediaStorage, job: RenderJob) -> bool:
    """Return False after a failure, so that later jobs still run."""
    try:
        with TemporaryDirectory() as directory:
            output_path = Path(directory) / "output"
            if job.storage_key.startswith(COVER_KEY_PREFIX):
                render_cover_design(CoverDesign.model_validate(job.specification), output_path)
            else:
                render_video(LessonScript.model_validate(job.specification), output_path)
            with output_path.open("rb") as file:
                storage.save_file(job.storage_key, file)
    except Exception:
        logger.exception("rendering %s failed and is retried in the next run", job.storage_key)
        return False
    return True
