"""Lets seeding skip bundled content that has not changed."""

import hashlib
from collections.abc import Iterable
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.content_versions import ContentVersion


async def update_content_version(session: AsyncSession, name: str, paths: Iterable[Path]) -> bool:
    """Store the digest of `paths` under `name`, and return whether it differs from the stored one."""
    digest = hashlib.sha256(b"".join(path.read_bytes() for path in sorted(paths))).hexdigest()
    version = await session.get(ContentVersion, name)
    if version is not None and version.digest == digest:
        return False
    await session.merge(ContentVersion(name=name, digest=digest))
    return True
