"""Writes a venue's address tags as one line, in the order that its country uses."""

import re

NUMBER_FIRST_COUNTRIES = {
    *("AU", "CA", "FR", "GB", "HK", "IE", "IN", "LK", "LU", "MY", "NZ", "PH", "SG", "TH", "US", "VN", "ZA")
}
HOUSE_NUMBER_SUFFIXES = {"TW": "號", "CN": "号"}
_HAN_CHARACTER = re.compile("[\u4e00-\u9fff]")


def get_address_part(tags: dict[str, str], part: str) -> str:
    return tags.get(f"addr:{part}") or tags.get(f"contact:{part}", "")


def format_address(tags: dict[str, str], country_code: str) -> str:
    street = get_address_part(tags, "street") or get_address_part(tags, "place")
    if not street:
        return get_address_part(tags, "full")
    number, district, city, postcode = (
        get_address_part(tags, part) for part in ("housenumber", "district", "city", "postcode")
    )
    if country_code in HOUSE_NUMBER_SUFFIXES and _HAN_CHARACTER.search(street):
        suffix = HOUSE_NUMBER_SUFFIXES[country_code] if number[-1:].isdigit() else ""
        return f"{city}{district}{street}{number}{suffix}"
    if country_code in NUMBER_FIRST_COUNTRIES:
        lines = [f"{number} {street}", f"{city} {postcode}"]
    else:
        lines = [f"{street} {number}", f"{postcode} {city}"]
    return ", ".join(filter(None, map(str.strip, lines)))
