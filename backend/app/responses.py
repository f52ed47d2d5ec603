"""Responses that several routers share."""

from pathlib import Path

from fastapi.responses import FileResponse

PUBLIC_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}
PRIVATE_HEADERS = {"Cache-Control": "private, max-age=86400, immutable", "Vary": "Authorization"}


def create_webp_response(path: Path, *, is_public: bool) -> FileResponse:
    """Serve a picture whose URL changes whenever its content does."""
    return FileResponse(
        path, media_type="image/webp", headers=PUBLIC_HEADERS if is_public else PRIVATE_HEADERS
    )
