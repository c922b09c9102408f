import re
from hashlib import sha256

import pytest

from clearway.three_words.word_lists import DATA_DIRECTORY, LONG_WORDS, SHORT_WORDS

ALL_WORDS = {*SHORT_WORDS, *LONG_WORDS}

# Never update this digest: any change to the files moves every address that has been shared.
FROZEN_SHA256 = "bae224e1302621a99dd7c2998b6e9be3bbad10f1f06ec5627614bbde1626a986"
FROZEN_FILE_NAMES = ["short_words.txt", "long_words.txt", "tile_runs.csv"]

EXCLUDED_WORDS = {
    "phonetic alphabet": "alpha bravo charlie delta echo foxtrot golf hotel india juliet kilo lima "
    "mike november oscar papa quebec romeo sierra tango uniform victor whiskey yankee zulu",
    "number": "zero one two three four five six seven eight nine ten eleven twelve twenty hundred "
    "thousand million first second third fourth fifth tenth dozen half double treble",
    "direction": "north south east west left right up down ahead behind back forward opposite",
    "radio procedure": "over out roger copy repeat affirm negative mayday urgent cancel standby",
    "alarming": "dead death fatal blood fire bomb gun knife kill crash cardiac stroke body help",
    "two spellings": "colour color grey gray tyre tire kerb curb centre center metre meter",
}


def test_data_files_are_frozen():
    texts = [(DATA_DIRECTORY / name).read_text() for name in FROZEN_FILE_NAMES]
    content = " ".join(" ".join(texts).split())

    assert sha256(content.encode()).hexdigest() == FROZEN_SHA256


def test_short_words_have_three_letters():
    assert all(re.fullmatch("[a-z]{3}", word) for word in SHORT_WORDS)


def test_long_words_have_four_to_ten_letters():
    assert all(re.fullmatch("[a-z]{4,10}", word) for word in LONG_WORDS)


def test_no_word_is_repeated():
    assert len(ALL_WORDS) == len(SHORT_WORDS) + len(LONG_WORDS)


def test_no_word_is_the_plural_of_another():
    plurals = {word + suffix for word in ALL_WORDS for suffix in ("s", "es")}

    assert plurals & ALL_WORDS == set()


@pytest.mark.parametrize("category", EXCLUDED_WORDS)
def test_lists_exclude_words_that_mislead_on_the_radio(category):
    assert set(EXCLUDED_WORDS[category].split()) & ALL_WORDS == set()
