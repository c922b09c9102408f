"""House numbers: "12", "12a", ranges such as "20-24", lists, and normalised units ("unit3")."""

import re
from functools import lru_cache

from clearway.places.text import split_words

MAX_RANGE_SPAN = 400

NUMBER_WORD_PATTERN = re.compile(r"\d+[a-z]{0,2}|\d+[a-z]?-\d+[a-z]?|unit[a-z]?\d+[a-z]?")
RANGE_PATTERN = re.compile(r"(\d{1,5})([a-z]?)-(\d{1,5})([a-z]?)")
SUFFIX_PATTERN = re.compile(r"^(\d+) ?([a-zA-Z])$")


def is_number_word(word: str) -> bool:
    return NUMBER_WORD_PATTERN.fullmatch(word) is not None


def expand_range(number: str, interpolation: str | None = None) -> list[str]:
    """Return the numbers of the range `number`, ends included, or [] if it is not a range.

    Ends of equal parity mean one side of the street, unless `interpolation` is "all".
    """
    match = RANGE_PATTERN.fullmatch(number)
    if match is None:
        return []
    first, first_suffix, last, last_suffix = int(match[1]), match[2], int(match[3]), match[4]
    if first == last and last_suffix:
        suffix_codes = range(ord(first_suffix or "a"), ord(last_suffix))
        inner_numbers = [f"{first}{chr(code)}" for code in suffix_codes]
    elif last - first <= MAX_RANGE_SPAN:
        step = 2 if (last - first) % 2 == 0 and interpolation not in ("all", "1") else 1
        inner_numbers = [str(value) for value in range(first + step, last, step)]
    else:
        inner_numbers = []
    first_number, last_number = number.split("-")
    return list(dict.fromkeys([first_number, *inner_numbers, last_number]))


def list_related_numbers(number: str, interpolation: str | None = None) -> list[str]:
    """Return `number`, the members of its range, and each of those without its letter."""
    numbers = [number, *expand_range(number, interpolation)]
    return list(dict.fromkeys(numbers + [SUFFIX_PATTERN.sub(r"\1", value) for value in numbers]))


@lru_cache(maxsize=10_000)
def list_number_keys(house_number: str, interpolation: str | None = None) -> list[str]:
    """Return every number that finds the tag value `house_number`, its own first."""
    words = split_words(SUFFIX_PATTERN.sub(r"\1\2", house_number))
    keys = [key for word in words for key in list_related_numbers(word, interpolation)]
    return [key for key in dict.fromkeys(keys) if is_number_word(key)]


def list_interpolated_numbers(start: str, end: str, interpolation: str) -> list[str]:
    """Return the numbers strictly between `start` and `end`, in order from `start`."""
    low, high = sorted([start, end], key=lambda number: (len(number), number))
    numbers = expand_range(f"{low}-{high}".lower(), interpolation)[1:-1]
    return numbers if low == start else numbers[::-1]
