"""Deletes stored files after the transaction that made them obsolete has committed."""

import asyncio
from collections.abc import Iterable

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.integrations.media_storage import MediaStorage
from app.models.images import ObsoleteFile


def schedule_file_deletion(session: AsyncSession, keys: Iterable[str]) -> None:
    session.add_all(ObsoleteFile(key=key) for key in keys)


async def delete_obsolete_files(session: AsyncSession, storage: MediaStorage) -> None:
    for key in (await session.exec(delete(ObsoleteFile).returning(col(ObsoleteFile.key)))).scalars():
        await asyncio.to_thread(storage.delete_file, key)
