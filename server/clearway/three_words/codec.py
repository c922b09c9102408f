"""Conversion between a position and its Clearway words.

An address is two different long words and one three-letter word, which may come first, second or
third. English what3words addresses have no three-letter word, so none of them decodes here.
"""

from clearway.schemas import Position
from clearway.three_words.grid import CELL_COUNT, find_cell_index, get_cell_centre
from clearway.three_words.permutation import FeistelPermutation
from clearway.three_words.word_lists import (
    LONG_WORD_INDEXES,
    LONG_WORDS,
    SHORT_WORD_INDEXES,
    SHORT_WORDS,
)

WORD_COUNT = 3
SHORT_PLACEMENT_COUNT = len(SHORT_WORDS) * WORD_COUNT
LONG_PAIR_COUNT = len(LONG_WORDS) * (len(LONG_WORDS) - 1)
ADDRESS_COUNT = SHORT_PLACEMENT_COUNT * LONG_PAIR_COUNT

CELL_PERMUTATION = FeistelPermutation(ADDRESS_COUNT // len(LONG_WORDS), len(LONG_WORDS))


def format_address(address_index: int) -> str:
    placement_index, pair_index = divmod(address_index, LONG_PAIR_COUNT)
    short_index, short_slot = divmod(placement_index, WORD_COUNT)
    skipped_count, first_index = divmod(pair_index, len(LONG_WORDS))
    second_index = (first_index + 1 + skipped_count) % len(LONG_WORDS)
    words = [LONG_WORDS[first_index], LONG_WORDS[second_index]]
    words.insert(short_slot, SHORT_WORDS[short_index])
    return ".".join(words)


def parse_address(address: str) -> int | None:
    """Invert `format_address`, or return None if it never produces `address`."""
    words = address.split(".")
    short_words = [word for word in words if word in SHORT_WORD_INDEXES]
    long_indexes = [LONG_WORD_INDEXES[word] for word in words if word in LONG_WORD_INDEXES]
    if len(words) != WORD_COUNT or len(short_words) != 1 or len(set(long_indexes)) != 2:
        return None
    [short_word] = short_words
    first_index, second_index = long_indexes
    placement_index = SHORT_WORD_INDEXES[short_word] * WORD_COUNT + words.index(short_word)
    skipped_count = (second_index - first_index - 1) % len(LONG_WORDS)
    return placement_index * LONG_PAIR_COUNT + skipped_count * len(LONG_WORDS) + first_index


def encode_position(position: Position) -> str | None:
    """Return the Clearway words of `position`, or None outside the grid."""
    cell_index = find_cell_index(position)
    if cell_index is None:
        return None
    return format_address(CELL_PERMUTATION.permute_index(cell_index))


def decode_address(address: str) -> Position | None:
    """Return the centre of the cell that the normalised `address` names, or None if none."""
    address_index = parse_address(address)
    if address_index is None:
        return None
    cell_index = CELL_PERMUTATION.restore_index(address_index)
    return get_cell_centre(cell_index) if cell_index < CELL_COUNT else None
