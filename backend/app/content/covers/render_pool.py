"""Renders covers in worker processes, because resvg holds the GIL."""

import asyncio
import multiprocessing
import os
import signal
import threading
from concurrent.futures import BrokenExecutor, ProcessPoolExecutor
from functools import cache

from app.content.covers.renderer import render_cover
from app.content.covers.specification import CoverSpecification
from app.content.image_encoding import encode_webp

MAX_WORKER_COUNT = 4


async def render_cover_file(cover: CoverSpecification, side: int) -> bytes:
    """Return a WebP file of `side` by `side` pixels."""
    try:
        return await asyncio.wrap_future(_get_pool().submit(_render_webp, cover, side))
    except BrokenExecutor:
        # A pool stays unusable after one worker is killed. The next request starts a new one.
        _get_pool.cache_clear()
        raise


@cache
def _get_pool() -> ProcessPoolExecutor:
    worker_count = min(MAX_WORKER_COUNT, os.cpu_count() or 1)
    return ProcessPoolExecutor(worker_count, multiprocessing.get_context("spawn"), _initialize_worker)


def _initialize_worker() -> None:
    """Tie the worker's lifetime to the API process, which runs no exit handlers when a signal ends it."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(0)


def _render_webp(cover: CoverSpecification, side: int) -> bytes:
    return encode_webp(render_cover(cover.seed, cover.layout, cover.ingredients, side, cover.title), side)
