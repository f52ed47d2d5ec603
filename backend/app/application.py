"""Builds the FastAPI application from the settings and integrations that an entry point chooses."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from app import routers
from app.database import connect_database
from app.error_handlers import register_error_handlers
from app.integrations import Integrations
from app.modules import import_submodules
from app.realtime.server import mount_chat_server
from app.resources import Resources
from app.schemas.common import ErrorResponse
from app.settings import Settings

# Upload routes set their own `max_body_size`.
DEFAULT_MAX_BODY_BYTES = 2 * 1024 * 1024
# The common foods and a month of log are above this size. A page of any list is below it.
MIN_COMPRESSED_BODY_BYTES = 32 * 1024
GC_ALLOCATION_THRESHOLD = 10_000


def reduce_gc_pauses() -> None:
    """A chat broadcast allocates thousands of tasks, which by default causes frequent full collections."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with connect_database(settings) as session_factory:
            app.state.resources = Resources(settings, integrations, session_factory)
            reduce_gc_pauses()
            yield

    app = FastAPI(
        title="Sorrel",
        version="1.0.0",
        lifespan=manage_resources,
        max_body_size=DEFAULT_MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The server failed"},
        },
    )
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BODY_BYTES, compresslevel=3)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware, allow_origins=settings.cors_origins, allow_methods=["*"], allow_headers=["*"]
        )
    register_error_handlers(app)
    for module in import_submodules(routers):
        app.include_router(module.router)
    mount_chat_server(app, settings)
    return app
