"""Searches for a food whose query can have a word that the food table lacks, such as a brand or a cut."""

import re

from app.search.text_index import TextIndex

# The app splits a combination into its foods itself, and labels them as partial matches.
_COMBINATION = re.compile(r"\b(and|n|with|w|on|y|con)\b|[&+]", re.IGNORECASE)
# A result for "vegan cheesecake" or "pan sin gluten" would read as suitable.
_RESTRICTION = re.compile(r"\b(vegan\w*|free|gf|no|non|without|sin)\b", re.IGNORECASE)


def search_similar_foods(index: TextIndex, query: str, limit: int) -> list[int]:
    """Return the foods that match all but one word of `query`."""
    if _COMBINATION.search(query) or _RESTRICTION.search(query):
        return []
    return index.search_without_one_token(query, limit)
