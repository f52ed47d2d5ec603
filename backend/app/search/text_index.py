"""In-memory ranked search over short names.

Each name of a document is scored separately, and the document takes its best score. A name scores the
share of it that the query covers (at most 1), less penalties for inexact matches and for the rank.
"""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import accumulate

import numpy as np
from numpy.typing import NDArray

from app.search.query_terms import OPTIONAL_TOKENS
from app.search.tokenizer import tokenize_text
from app.search.vocabulary import Vocabulary

# The share of a name that follows its first comma, such as "cooked" in "Lentils, cooked".
QUALIFIER_SHARE = 0.05
KEYWORD_WEIGHT = -0.15
ALIAS_PENALTY = 0.15
PENALTY_PER_RANK = 0.08
MAX_PENALIZED_RANK = 15
MISSING_OPTIONAL_PENALTY = 0.2
RESPACING_PENALTY = 0.2
MIN_COMPOUND_PART_LENGTH = 3
MAX_QUERY_LENGTH = 120
MAX_RELAXED_TOKEN_COUNT = 5
MIN_RELAXED_SHARE = 0.25
MIN_SHARE_WITHOUT_LAST_TOKEN = 0.51

Scores = NDArray[np.float32]


@dataclass(frozen=True)
class SearchDocument:
    # The display name, then its aliases.
    names: tuple[str, ...]
    # Further matching text, which weighs less than any name.
    keywords: tuple[str, ...] = ()
    # Lower ranks sort first among similar matches.
    rank: int = 0


class TextIndex:
    def __init__(self, documents: Sequence[SearchDocument]) -> None:
        name_indexes: dict[str, list[int]] = defaultdict(list)
        weights: dict[str, list[float]] = defaultdict(list)
        document_indexes: list[int] = []
        base_scores: list[float] = []
        for document_index, document in enumerate(documents):
            tokens = tokenize_text(" ".join((*document.names, *document.keywords)))
            rank_penalty = PENALTY_PER_RANK * min(document.rank, MAX_PENALIZED_RANK)
            for position, name in enumerate(document.names):
                name_index = len(document_indexes)
                for token, weight in (dict.fromkeys(tokens, KEYWORD_WEIGHT) | _weigh_tokens(name)).items():
                    name_indexes[token].append(name_index)
                    weights[token].append(weight)
                document_indexes.append(document_index)
                base_scores.append(-rank_penalty - (ALIAS_PENALTY if position else 0))

        # Postings are concatenated in word order, so the words with a given prefix form one slice.
        self._vocabulary = Vocabulary(weights)
        words = self._vocabulary.words
        self._offsets = [0, *accumulate(len(weights[word]) for word in words)]
        self._name_indexes = np.array(
            [index for word in words for index in name_indexes[word]], dtype=np.intp
        )
        self._weights = np.array([weight for word in words for weight in weights[word]], dtype=np.float32)
        self._document_indexes = np.array(document_indexes, dtype=np.intp)
        self._base_scores = np.array(base_scores, dtype=np.float32)

    def search(self, query: str, limit: int | None = None) -> list[int]:
        """Return the indexes of the documents that match every required token of `query`, best first."""
        tokens = _tokenize_query(query)
        if not tokens:
            return []
        scores = self._score_names(tokens)
        for variant in self._generate_respacings(tokens):
            scores = np.maximum(scores, self._score_names(variant) - RESPACING_PENALTY)
        return self._rank_documents(scores, limit)

    def search_without_one_token(self, query: str, limit: int | None = None) -> list[int]:
        """Like `search`, but a document may lack any one required token of `query`."""
        tokens = [token for token in _tokenize_query(query) if token not in OPTIONAL_TOKENS]
        if not 2 <= len(tokens) <= MAX_RELAXED_TOKEN_COUNT:
            return []
        # The last token is usually the noun, so without it the others must be most of a name: "rocket
        # leaves" finds "Rocket", but "frozen gyoza" does not find "Frozen yogurt".
        scores = self._score_names(tokens[:-1])
        scores[scores - self._base_scores < MIN_SHARE_WITHOUT_LAST_TOKEN] = -np.inf
        for omitted in tokens[:-1]:
            scores = np.maximum(scores, self._score_names([token for token in tokens if token != omitted]))
        # Matches by a keyword or a distant spelling alone are too weak once a token is missing.
        scores[scores - self._base_scores < MIN_RELAXED_SHARE] = -np.inf
        return self._rank_documents(scores, limit)

    def _rank_documents(self, scores: Scores, limit: int | None) -> list[int]:
        matches = np.flatnonzero(scores > -np.inf)
        ordered = matches[np.argsort(-scores[matches], kind="stable")]
        return list(dict.fromkeys(self._document_indexes[ordered].tolist()))[:limit]

    def _score_names(self, tokens: list[str]) -> Scores:
        """Return one score per name; -inf marks a name that does not match."""
        has_required_token = not OPTIONAL_TOKENS.issuperset(tokens)
        scores = self._base_scores.copy()
        for token in tokens:
            is_optional = has_required_token and token in OPTIONAL_TOKENS
            token_scores = np.full_like(scores, -MISSING_OPTIONAL_PENALTY if is_optional else -np.inf)
            for start, stop, penalty in self._vocabulary.match_token(token):
                span = slice(self._offsets[start], self._offsets[stop])
                np.maximum.at(token_scores, self._name_indexes[span], self._weights[span] - penalty)
            scores += token_scores
        return scores

    def _generate_respacings(self, tokens: list[str]) -> Iterator[list[str]]:
        """Yield `tokens` with one pair joined ("chick peas") or one compound split ("oatmilk")."""
        for index, token in enumerate(tokens):
            before, after = tokens[:index], tokens[index + 1 :]
            if after and token + after[0] in self._vocabulary:
                yield [*before, token + after[0], *after[1:]]
            for length in range(MIN_COMPOUND_PART_LENGTH, len(token) - MIN_COMPOUND_PART_LENGTH + 1):
                if token[:length] in self._vocabulary and token[length:] in self._vocabulary:
                    yield [*before, token[:length], token[length:], *after]


def _tokenize_query(query: str) -> list[str]:
    return list(dict.fromkeys(tokenize_text(query[:MAX_QUERY_LENGTH])))


def _weigh_tokens(name: str) -> dict[str, float]:
    """Return the share of `name` that each of its tokens covers."""
    subject, _, qualifier = name.partition(",")
    subject_tokens, qualifier_tokens = tokenize_text(subject), tokenize_text(qualifier)
    subject_share = 1 - QUALIFIER_SHARE if qualifier_tokens else 1
    weights = {token: QUALIFIER_SHARE / len(qualifier_tokens) for token in qualifier_tokens}
    return weights | {token: subject_share / len(subject_tokens) for token in subject_tokens}
