"""A real API process on loopback, for benchmarks and tests."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import httpx

from app.settings import BACKEND_DIRECTORY, Settings

HOST = "127.0.0.1"
# httpx doubles the delay from 0.5 s between attempts, so this waits for about two minutes.
CONNECTION_RETRY_COUNT = 9


@dataclass(frozen=True)
class ApiProcess:
    url: str
    process: subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_api_process(settings: Settings, app_path: str = "dev.main:app") -> Iterator[ApiProcess]:
    port = find_free_port()
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "REDIS_URL": settings.redis_url or "",
    }
    command = [
        sys.executable,
        "-m",
        "uvicorn",
        app_path,
        f"--host={HOST}",
        f"--port={port}",
        "--log-level=warning",
        "--timeout-graceful-shutdown=2",
    ]
    with subprocess.Popen(command, cwd=BACKEND_DIRECTORY, env=environment) as process:
        try:
            url = f"http://{HOST}:{port}"
            with httpx.Client(
                transport=httpx.HTTPTransport(retries=CONNECTION_RETRY_COUNT), timeout=60
            ) as client:
                client.get(f"{url}/health").raise_for_status()
            yield ApiProcess(url, process)
        finally:
            process.terminate()
