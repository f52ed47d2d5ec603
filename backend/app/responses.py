"""Responses that several routers share."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO

from fastapi.responses import FileResponse, StreamingResponse

PUBLIC_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}
PRIVATE_HEADERS = {"Cache-Control": "private, max-age=86400, immutable", "Vary": "Authorization"}
READ_SIZE_BYTES = 64 * 1024


def create_webp_response(path: Path, *, is_public: bool) -> FileResponse:
    """Serve a picture whose URL changes whenever its content does."""
    return FileResponse(
        path, media_type="image/webp", headers=PUBLIC_HEADERS if is_public else PRIVATE_HEADERS
    )


def read_and_close_file(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(READ_SIZE_BYTES):
            yield chunk


async def create_spooled_response(chunks: AsyncIterator[bytes], media_type: str) -> StreamingResponse:
    """Write `chunks` to a temporary file, and stream that.

    A slow download therefore holds no database connection, and a failure gives an error, not half a file.
    """
    file = TemporaryFile()  # noqa: SIM115 (the response closes it)
    try:
        async for chunk in chunks:
            await asyncio.to_thread(file.write, chunk)
    except BaseException:
        file.close()
        raise
    return StreamingResponse(read_and_close_file(file), media_type=media_type)
