"""Alignment of a place's name and context with the words of a query."""

from collections.abc import Iterable, Set
from functools import lru_cache
from typing import NamedTuple

from clearway.places.keys import MAX_KEY_WORD_COUNT
from clearway.places.query import Phrase, Query
from clearway.places.text import is_generic_word

DISTINCTIVE_WORD_WEIGHT = 1.0
GENERIC_WORD_WEIGHT = 0.5
NUMBER_WEIGHT = 0.3
# The fraction of its weight that a word of the name costs when the query omits it.
OMISSION_FACTOR = 0.25
# Paid each time the name's words are reordered or interrupted in the query.
FRAGMENT_COST = 0.3


class NameMatch(NamedTuple):
    score: float
    # The indexes of the query's words that the name accounts for.
    word_indexes: frozenset[int]
    # The matched fraction of the name, by weight.
    completeness: float

    @property
    def is_complete(self) -> bool:
        return self.completeness == 1


@lru_cache(maxsize=50_000)
def get_word_weight(word: str) -> float:
    if word.isdigit():
        return NUMBER_WEIGHT
    is_distinctive = word.isalpha() and len(word) > 1 and not is_generic_word(word)
    return DISTINCTIVE_WORD_WEIGHT if is_distinctive else GENERIC_WORD_WEIGHT


def sum_word_weights(words: Iterable[str]) -> float:
    return sum(map(get_word_weight, words))


def find_phrase(query: Query, words: list[str], used: Set[int]) -> tuple[Phrase, int] | None:
    """Return the unused phrase that spells the most leading `words`, and the count of those."""
    if not words or not query.can_start_phrase(words[0]):
        return None
    for word_count in range(min(len(words), MAX_KEY_WORD_COUNT), 0, -1):
        key = "".join(words[:word_count])
        for phrase in query.phrases.get(key, ()):
            if used.isdisjoint(range(phrase.start, phrase.end)):
                return phrase, word_count
        last_word_offset = len(key) - len(words[word_count - 1])
        for prefix, phrase in query.prefixes.items():
            ends_in_last_word = len(prefix) > last_word_offset and key.startswith(prefix)
            if ends_in_last_word and used.isdisjoint(range(phrase.start, phrase.end)):
                return phrase, word_count
    return None


def match_name(query: Query, name: str) -> NameMatch:
    """Match the normalised `name` from left to right, in any order of the query's words."""
    words = name.split()
    name_weight = sum_word_weights(words)
    used: set[int] = set()
    score = omitted_weight = 0.0
    while words:
        found = find_phrase(query, words, used)
        if found is None:
            omitted_weight += get_word_weight(words.pop(0))
            continue
        phrase, word_count = found
        weight = sum_word_weights(query.words[phrase.start : phrase.end])
        score += weight - phrase.cost - (FRAGMENT_COST if used else 0)
        used.update(range(phrase.start, phrase.end))
        del words[:word_count]
    completeness = 1 - omitted_weight / name_weight if used else 0
    return NameMatch(score - OMISSION_FACTOR * omitted_weight, frozenset(used), completeness)


def mentions_phrase(query: Query, text: str) -> bool:
    return find_phrase(query, text.split(), frozenset()) is not None


def match_context(query: Query, context: Iterable[str], used: Set[int]) -> set[int]:
    """Return the indexes of the unused query words that begin a phrase of `context`."""
    explained = set(used)
    for text in context:
        if found := find_phrase(query, text.split(), explained):
            phrase, _ = found
            explained.update(range(phrase.start, phrase.end))
    return explained - set(used)
