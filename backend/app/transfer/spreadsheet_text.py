"""Keeps users' text from being run as a formula when a spreadsheet opens an export."""

ESCAPED_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "'")


def escape_text(text: str) -> str:
    return f"'{text}" if text.startswith(ESCAPED_PREFIXES) else text


def unescape_text(text: str) -> str:
    return text[1:] if text.startswith("'") and text[1:].startswith(ESCAPED_PREFIXES) else text
