"""Converts every exception to an ErrorResponse."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from app.errors import ApiError, InvalidFieldError
from app.schemas.common import ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 20
MAX_FIELD_PATH_LENGTH = 100


def create_error_response(
    status_code: int, code: str, message: str, fields: dict[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, fields=fields)
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def format_field_path(location: tuple[str | int, ...]) -> str:
    """Convert ("body", "steps", 2) to "steps.2", and ("body",) to "body"."""
    return ".".join(str(part) for part in location[1:] or location)[:MAX_FIELD_PATH_LENGTH]


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, error.message, error.fields)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # The rejected input is left out: it can be a password, NaN or very large.
        fields = {
            format_field_path(item["loc"]): item["msg"] for item in error.errors()[:MAX_REPORTED_FIELDS]
        }
        message = "; ".join(f"{field}: {reason}" for field, reason in fields.items())
        return create_error_response(InvalidFieldError.status_code, InvalidFieldError.code, message, fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        response = create_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database operation failed: %s", error.orig)
        return create_error_response(503, "database_unavailable", "the database did not complete the request")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(500, "server_error", "unexpected server error")
