"""Reads the JSON output of the Overpass API, plain or gzipped."""

import gzip
import json
import zlib
from pathlib import Path

from pydantic_core import from_json

from app.errors import ApiError

GZIP_SIGNATURE = b"\x1f\x8b"


class InvalidExtractError(ApiError):
    def __init__(self, path: Path, cause: str) -> None:
        super().__init__(f"{path} {cause}. Nothing was imported.")


def read_decompressed_bytes(path: Path) -> bytes:
    try:
        content = path.read_bytes()
        return gzip.decompress(content) if content.startswith(GZIP_SIGNATURE) else content
    except EOFError as error:
        raise InvalidExtractError(path, "is truncated: the gzip stream ends early") from error
    except (gzip.BadGzipFile, zlib.error) as error:
        raise InvalidExtractError(path, f"is a corrupt gzip file: {error}") from error
    except OSError as error:
        raise InvalidExtractError(path, f"cannot be read: {error.strerror}") from error


def read_elements(path: Path) -> list[object]:
    content = read_decompressed_bytes(path)
    try:
        # Windows tools add a byte order mark or write UTF-16. Unlike `json`, `from_json` reports truncation.
        document = from_json(content.decode(json.detect_encoding(content)))
    except UnicodeDecodeError as error:
        cause = (
            "is truncated" if error.end == len(error.object) else "is not UTF-8 text (query with [out:json])"
        )
        raise InvalidExtractError(path, f"{cause}: {error}") from error
    except ValueError as error:
        cause = "is truncated" if str(error).startswith("EOF") else "is not JSON (query with [out:json])"
        raise InvalidExtractError(path, f"{cause}: {error}") from error

    match document:
        # After a timeout, Overpass still returns valid JSON with the elements found so far.
        case {"remark": str(remark)} if "error" in remark:
            raise InvalidExtractError(path, f"is incomplete: Overpass reported {remark!r}")
        case {"elements": list(elements)}:
            return elements
        case _:
            raise InvalidExtractError(path, 'is not Overpass JSON: it has no "elements" array')
