"""The frozen word lists. A word's line number is part of every address that contains it."""

from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"

SHORT_WORDS = (DATA_DIRECTORY / "short_words.txt").read_text().split()
LONG_WORDS = (DATA_DIRECTORY / "long_words.txt").read_text().split()

SHORT_WORD_INDEXES = {word: index for index, word in enumerate(SHORT_WORDS)}
LONG_WORD_INDEXES = {word: index for index, word in enumerate(LONG_WORDS)}
