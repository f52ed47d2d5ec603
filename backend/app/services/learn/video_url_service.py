"""Signed video URLs, which a player can open without a session token."""

import hmac
from datetime import datetime, timedelta
from uuid import UUID

from app import clock
from app.errors import ForbiddenError
from app.schemas.learn import VideoUrlQuery
from app.security import calculate_keyed_digest
from app.settings import Settings

URL_LIFETIME = timedelta(minutes=15)


class InvalidVideoUrlError(ForbiddenError):
    code = "invalid_video_url"


def calculate_expiry() -> datetime:
    return (clock.get_now() + URL_LIFETIME).replace(microsecond=0)


def create_video_url(settings: Settings, lesson_id: UUID, viewer_id: UUID) -> str:
    expires = int(calculate_expiry().timestamp())
    signature = _calculate_signature(settings, lesson_id, viewer_id, expires)
    return f"/lessons/{lesson_id}/video.mp4?viewerId={viewer_id}&expires={expires}&signature={signature}"


def verify_video_url(settings: Settings, lesson_id: UUID, query: VideoUrlQuery) -> None:
    expected_signature = _calculate_signature(settings, lesson_id, query.viewer_id, query.expires)
    if not hmac.compare_digest(query.signature.encode(), expected_signature.encode()):
        raise InvalidVideoUrlError("signature does not match the lesson, viewerId and expires")
    if query.expires <= clock.get_now().timestamp():
        raise InvalidVideoUrlError(f"the URL expired at {query.expires}")


def _calculate_signature(settings: Settings, lesson_id: UUID, viewer_id: UUID, expires: int) -> str:
    return calculate_keyed_digest(settings, f"lesson-video:{lesson_id}:{viewer_id}:{expires}")
