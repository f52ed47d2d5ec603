"""Maps a food to its search document."""

from collections.abc import Sequence

from app.search.text_index import SearchDocument


def build_food_document(
    name: str, name_es: str | None, aliases: Sequence[str], description: str, search_rank: int
) -> SearchDocument:
    names = (name, name_es, *aliases) if name_es else (name, *aliases)
    return SearchDocument(names=names, keywords=(description,), rank=search_rank)
