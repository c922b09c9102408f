"""The keys and grid cells of the `place_keys` table."""

from collections.abc import Iterator

from clearway.places.categories import POSTCODE, PROMINENT_CATEGORIES
from clearway.places.house_numbers import is_number_word
from clearway.places.text import is_generic_word

MAX_KEY_WORD_COUNT = 5
CELL_SIZE_DEG = 0.05
CELL_COLUMN_COUNT = round(360 / CELL_SIZE_DEG)


def get_cell(lat: float, lon: float) -> int:
    return int((lat + 90) / CELL_SIZE_DEG) * CELL_COLUMN_COUNT + int((lon + 180) / CELL_SIZE_DEG)


def list_nearby_cells(lat: float, lon: float) -> list[int]:
    """Return the four cells that meet at the grid corner nearest to the position."""
    offsets_deg = (-CELL_SIZE_DEG / 2, CELL_SIZE_DEG / 2)
    return [get_cell(lat + north, lon + east) for north in offsets_deg for east in offsets_deg]


def list_spans(word_count: int) -> Iterator[tuple[int, int]]:
    """Yield the start and the exclusive end of every run of words that can be a key."""
    for start in range(word_count):
        for end in range(start + 1, min(start + MAX_KEY_WORD_COUNT, word_count) + 1):
            yield start, end


def is_specific_word(word: str) -> bool:
    return not is_generic_word(word) and not is_number_word(word)


def is_useful_part(words: list[str], start: int, end: int) -> bool:
    """Reject parts of a name that thousands share, such as "road" and "road station"."""
    if start > 0 and is_generic_word(words[start]):
        return False
    return any(map(is_specific_word, words[start:end]))


def compute_key_tiers(names: list[str], category: str) -> dict[str, int]:
    """Return the tier of each key of a place: lowest for the whole name of a prominent one."""
    tiers: dict[str, int] = {}
    for name in names:
        words = name.split()
        for start, end in list_spans(len(words)):
            is_partial = end - start < len(words)
            if is_partial and (category == POSTCODE or not is_useful_part(words, start, end)):
                continue
            key = "".join(words[start:end])
            tier = (category not in PROMINENT_CATEGORIES) + is_partial + (start > 0)
            tiers[key] = min(tier, tiers.get(key, tier))
    return tiers
