"""Storage of uploaded and rendered files, by key, such as "covers/red-lentil-dal.webp".

The methods block, so callers on the event loop run them in a thread.
"""

import shutil
from pathlib import Path
from typing import IO, Protocol
from uuid import uuid4


class MediaStorage(Protocol):
    def save_file(self, key: str, source: IO[bytes]) -> None: ...

    def find_file(self, key: str) -> Path | None:
        """Return a local path from which the file can be served, or None if `key` is not stored."""

    def delete_file(self, key: str) -> None: ...


class FileSystemMediaStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory.resolve()

    def save_file(self, key: str, source: IO[bytes]) -> None:
        """Write through a temporary file, so that a reader never sees part of the content."""
        path = self._resolve_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_name(f"{uuid4()}.tmp")
        with temporary_path.open("wb") as destination:
            shutil.copyfileobj(source, destination)
        temporary_path.replace(path)

    def find_file(self, key: str) -> Path | None:
        path = self._resolve_path(key)
        return path if path.is_file() else None

    def delete_file(self, key: str) -> None:
        self._resolve_path(key).unlink(missing_ok=True)

    def _resolve_path(self, key: str) -> Path:
        path = (self.root_directory / key).resolve()
        if not path.is_relative_to(self.root_directory):
            raise ValueError(f"key must stay inside the media directory, got {key!r}")
        return path
