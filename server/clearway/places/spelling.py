"""Spelling correction against the words of the map's own names."""

from string import ascii_lowercase

from clearway.places.index import PlaceIndex
from clearway.places.query import Corrections
from clearway.places.text import TEXT_RULES, get_canonical_word, is_generic_word

SINGLE_EDIT_COST = 0.45
SIMILAR_WORD_COST = 0.7

MAX_CORRECTED_WORD_COUNT = 8
CORRECTABLE_WORD_LENGTHS = range(2, 25)
# Shorter words have too few trigrams to compare.
MIN_TRIGRAM_WORD_LENGTH = 6
# Whole words that the index holds under another form, such as "saint".
UNABBREVIATED_SYNONYMS = {word for word in TEXT_RULES.synonyms if len(word) >= 5}


def list_single_edits(word: str) -> set[str]:
    """Return `word` and every string one deletion, swap, substitution or insertion from it."""
    edits = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[:1] + tail[2:])
        for letter in ascii_lowercase:
            edits.add(head + letter + tail[1:])
            edits.add(head + letter + tail)
    return edits


def list_splits(word: str) -> list[tuple[str, str]]:
    """Return the pairs of words that give `word` if their space is dropped or mistyped."""
    return [
        (get_canonical_word(word[:index]), get_canonical_word(word[index + gap :]))
        for index in range(2, len(word) - 1)
        for gap in (0, 1)
    ]


def is_correctable(word: str) -> bool:
    return (
        word.isalpha()
        and len(word) in CORRECTABLE_WORD_LENGTHS
        and not is_generic_word(get_canonical_word(word))
    )


def find_corrections(index: PlaceIndex, typed_words: list[str]) -> Corrections:
    """Return the canonical words that each of `typed_words` may be a misspelling of.

    Single edits catch slips of the finger. Trigrams catch a name spelt by ear ("glouster").
    """
    words = list(filter(is_correctable, typed_words))[:MAX_CORRECTED_WORD_COUNT]
    edits_by_word = {word: list_single_edits(word) for word in words}
    all_edits = [edit for edits in edits_by_word.values() for edit in edits]
    split_parts = [part for word in words for pair in list_splits(word) for part in pair]
    known_words = UNABBREVIATED_SYNONYMS.union(index.find_known_words(all_edits + split_parts))

    corrections = {}
    for word, edits in edits_by_word.items():
        costs = dict.fromkeys(sorted(edits & known_words), SINGLE_EDIT_COST)
        if word not in known_words and len(word) >= MIN_TRIGRAM_WORD_LENGTH:
            pairs = [pair for pair in list_splits(word) if known_words.issuperset(pair)]
            costs |= dict.fromkeys(map("".join, pairs), SINGLE_EDIT_COST)
            costs = dict.fromkeys(index.find_similar_words(word), SIMILAR_WORD_COST) | costs
        corrections[word] = {
            get_canonical_word(spelling): cost
            for spelling, cost in costs.items()
            if spelling != word
        }
    return corrections
