"""Builds the `tsvector` and `tsquery` literals of the forum's search. Tokens need no quoting in either."""

from app.search.tokenizer import stem_token, tokenize_text

# PostgreSQL rejects a lexeme of more than 2,046 bytes.
MAX_TOKEN_LENGTH = 100


def build_search_vector(text: str) -> str:
    tokens = {token[:MAX_TOKEN_LENGTH] for token in tokenize_text(text)}
    return " ".join(tokens | {stem_token(token) for token in tokens})


def build_search_query(text: str) -> str:
    """Require each token of `text`, as a prefix or by its stem. The result is empty if there is no token."""
    return " & ".join(f"({token}:* | {stem_token(token)})" for token in tokenize_text(text))
