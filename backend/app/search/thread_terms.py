"""Builds the `tsvector` and `tsquery` literals of the forum's search. Tokens need no quoting in either."""

from app.search.tokenizer import stem_token, tokenize_text

# PostgreSQL rejects a lexeme of more than 2,046 bytes.
MAX_TOKEN_LENGTH = 100


def build_search_vector(text: str) -> str:
    tokens = {token[:MAX_TOKEN_LENGTH] for token in tokenize_text(text)}
    return " ".join(tokens | {stem_token(token) for token in tokens})


def build_search_query(text: str) -> str:
    """Require the stem of each token of `text`. The result is empty if there is no token."""
    tokens = tokenize_text(text)
    terms = [stem_token(token) for token in tokens]
    if tokens:
        # Only the last word can be unfinished, and the index reads every match of a prefix.
        terms[-1] = f"({terms[-1]} | {tokens[-1]}:*)"
    return " & ".join(terms)
