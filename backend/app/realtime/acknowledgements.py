"""Converts a socket handler's result or exception to its acknowledgement."""

import logging
from collections.abc import Awaitable, Callable
from functools import wraps
from typing import Any, TypeVar

from pydantic import ValidationError

from app.errors import ApiError, InvalidFieldError
from app.schemas.common import ApiModel, ErrorResponse

logger = logging.getLogger(__name__)

NamespaceT = TypeVar("NamespaceT")


def build_error_response(error: Exception) -> ErrorResponse:
    if isinstance(error, ValidationError):
        first_error = error.errors()[0]
        error = InvalidFieldError(".".join(map(str, first_error["loc"])) or "payload", first_error["msg"])
    if isinstance(error, ApiError):
        return ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    logger.error("socket handler failed", exc_info=error)
    return ErrorResponse(code="server_error", message="unexpected server error")


def acknowledge_event(
    handle_event: Callable[[NamespaceT, str, object], Awaitable[ApiModel | None]],
) -> Callable[..., Awaitable[dict[str, Any]]]:
    """Make a handler answer `{ok: true, data}` or `{ok: false, error}`, whatever the client sent."""

    @wraps(handle_event)
    async def run_handler(
        namespace: NamespaceT, socket_id: str, payload: object = None, *_: object
    ) -> dict[str, Any]:
        try:
            result = await handle_event(namespace, socket_id, payload)
        except Exception as error:
            return {"ok": False, "error": build_error_response(error).model_dump(exclude_none=True)}
        return {"ok": True, "data": result and result.model_dump(mode="json", by_alias=True)}

    return run_handler
