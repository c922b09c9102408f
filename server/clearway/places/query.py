"""A search text as words, and the phrases that those words may stand for."""

import re
from collections import defaultdict
from collections.abc import Mapping
from typing import NamedTuple

from clearway.places.house_numbers import is_number_word
from clearway.places.keys import list_spans
from clearway.places.text import get_canonical_word

MIN_PREFIX_LENGTH = 2

PREFIX_COST = 0.35
KEY_START_LENGTH = 3

# For each typed word, the cost of reading it as each other word.
Corrections = Mapping[str, Mapping[str, float]]

POSTCODE_PATTERN = re.compile(r"[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}")


class Phrase(NamedTuple):
    """A reading of the query's words from `start` to the exclusive `end`."""

    start: int
    end: int
    # Zero for the words as typed.
    cost: float


class Query:
    def __init__(self, typed_words: list[str], corrections: Corrections) -> None:
        self.typed_words = typed_words
        self.words = [get_canonical_word(word) for word in typed_words]
        # Keyed like `place_keys`, by the words without spaces.
        self.phrases: dict[str, list[Phrase]] = defaultdict(list)
        # The phrases that end at the last word, which may be unfinished. Longest first.
        self.prefixes: dict[str, Phrase] = {}
        self.number_indexes = [
            index for index in range(len(self.words)) if self.is_house_number(index)
        ]
        for start, end in list_spans(len(self.words)):
            self.add_phrases(start, end, corrections)
        self._key_starts = {
            key[:length]
            for key in (*self.phrases, *self.prefixes)
            for length in range(1, KEY_START_LENGTH + 1)
        }

    def can_start_phrase(self, word: str) -> bool:
        """Rule out, by its first letters, a word with which no phrase or prefix can begin."""
        return (
            word[:KEY_START_LENGTH] in self._key_starts or word[:MIN_PREFIX_LENGTH] in self.prefixes
        )

    def is_house_number(self, index: int) -> bool:
        is_inward_code = POSTCODE_PATTERN.fullmatch(" ".join(self.words[index - 1 : index + 1]))
        return is_number_word(self.words[index]) and not is_inward_code

    def is_explained_by(self, word_indexes: frozenset[int]) -> bool:
        """Return whether `word_indexes` cover every word that is not a number."""
        return len(word_indexes.union(self.number_indexes)) == len(self.words)

    def add_phrases(self, start: int, end: int, corrections: Corrections) -> None:
        words, typed_words = self.words[start:end], self.typed_words[start:end]
        # As typed too: a space inside a word can leave a part that looks like an abbreviation.
        for key in {"".join(words), "".join(typed_words)}:
            self.phrases[key].append(Phrase(start, end, 0))
        for index, word in enumerate(typed_words):
            for correction, cost in corrections.get(word, {}).items():
                key = "".join([*words[:index], correction, *words[index + 1 :]])
                self.phrases[key].append(Phrase(start, end, cost))

        prefix = "".join([*words[:-1], typed_words[-1]])
        is_number = end - start == 1 and is_number_word(prefix)
        if end == len(self.words) and len(prefix) >= MIN_PREFIX_LENGTH and not is_number:
            self.prefixes[prefix] = Phrase(start, end, PREFIX_COST)
