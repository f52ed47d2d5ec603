"""Finds the indexed words that a query token may stand for."""

from bisect import bisect_left
from collections.abc import Iterable
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from app.search.query_terms import SYNONYMS_BY_STEM
from app.search.tokenizer import stem_token

SYNONYM_PENALTY = 0.05
PREFIX_PENALTY = 0.5
PENALTY_PER_EDIT = 0.4
MIN_LENGTH_FOR_ONE_EDIT = 4
MIN_LENGTH_FOR_TWO_EDITS = 7


class WordRange(NamedTuple):
    """The matching words `Vocabulary.words[start:stop]`, and the score penalty of the match."""

    start: int
    stop: int
    penalty: float


class Vocabulary:
    def __init__(self, words: Iterable[str]) -> None:
        self.words = sorted(words)
        self._indexes_by_stem: dict[str, list[int]] = {}
        for index, word in enumerate(self.words):
            self._indexes_by_stem.setdefault(stem_token(word), []).append(index)

    def __contains__(self, token: str) -> bool:
        return stem_token(token) in self._indexes_by_stem

    def match_token(self, token: str) -> list[WordRange]:
        """Match by stem, synonym and prefix. Only a token without such a match is treated as a typo."""
        matches = self._match_word(token, 0)
        start, stop = self._find_prefix_range(token)
        if start < stop:
            matches.append(WordRange(start, stop, PREFIX_PENALTY))
        if matches or len(token) < MIN_LENGTH_FOR_ONE_EDIT:
            return matches
        return self._match_misspelled_word(token) or self._match_misspelled_prefix(token)

    def _match_word(self, word: str, penalty: float) -> list[WordRange]:
        stem = stem_token(word)
        penalties = {stem: penalty} | dict.fromkeys(SYNONYMS_BY_STEM.get(stem, ()), penalty + SYNONYM_PENALTY)
        return [
            WordRange(index, index + 1, stem_penalty)
            for candidate, stem_penalty in penalties.items()
            for index in self._indexes_by_stem.get(candidate, ())
        ]

    def _match_misspelled_word(self, token: str) -> list[WordRange]:
        if len(token) >= MIN_LENGTH_FOR_TWO_EDITS:
            candidates, max_edits = self.words, 2
        else:
            # Short words that differ in their first letter are usually unrelated, as in milk and silk.
            start, stop = self._find_prefix_range(token[0])
            candidates, max_edits = self.words[start:stop], 1
        results = process.extract(token, candidates, scorer=OSA.distance, score_cutoff=max_edits)
        min_edits = min((edits for _, edits, _ in results), default=0)
        closest_words = [word for word, edits, _ in results if edits == min_edits]
        return [
            match for word in closest_words for match in self._match_word(word, min_edits * PENALTY_PER_EDIT)
        ]

    def _match_misspelled_prefix(self, token: str) -> list[WordRange]:
        if len(token) <= MIN_LENGTH_FOR_ONE_EDIT:
            return []
        lengths = (len(token), len(token) + 1)
        return [
            WordRange(index, index + 1, PREFIX_PENALTY + PENALTY_PER_EDIT)
            for index in range(*self._find_prefix_range(token[:2]))
            if any(OSA.distance(token, self.words[index][:length]) <= 1 for length in lengths)
        ]

    def _find_prefix_range(self, prefix: str) -> tuple[int, int]:
        return bisect_left(self.words, prefix), bisect_left(self.words, prefix + "\U0010ffff")
