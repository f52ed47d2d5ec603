"""Rules for the fields that imported venues and moderators' venues share."""

from pydantic import HttpUrl, ValidationError

from app.search.proper_names import normalize_name

# The limit of an OpenStreetMap tag value.
MAX_TEXT_LENGTH = 255
MAX_WEBSITE_LENGTH = 2083
MAX_CUISINE_COUNT = 5


def build_search_text(name: str, alternate_name: str) -> str:
    return normalize_name(f"{name} {alternate_name}")


def normalize_website(address: str) -> str:
    """Return `address` as an http(s) URL with a domain name and no credentials, or "" if it is none."""
    try:
        url = HttpUrl(address if "://" in address else f"https://{address}")
    except ValidationError:
        return ""
    has_credentials = url.username is not None or url.password is not None
    return str(url) if "." in (url.host or "") and not has_credentials else ""
