import re

SPACE_BEFORE_UNIT = re.compile(r"(?<=\d) (?=([mµ]?g|ml|kcal|IU|tbsp|tsp)\b)")


def join_units(text: str) -> str:
    """Put a no-break space between each number and its unit."""
    return SPACE_BEFORE_UNIT.sub("\N{NO-BREAK SPACE}", text)
