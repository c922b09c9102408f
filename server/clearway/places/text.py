"""Normalisation of names and queries. Both go through the same rules, so they agree.

The rules are data, in text_rules.json, because region packs carry them to the phone:

- `replacements` are applied in order to NFKD-decomposed lower-case text. Patterns are valid in
  both Python and JavaScript, and templates use JavaScript's `$1`.
- `synonyms` give each word one form. "St" abbreviates both "Saint" and "Street", so those two
  share a form, as do "Doctor" and "Drive".
- `genericWords` identify no place on their own.
"""

import re
import unicodedata
from functools import lru_cache
from pathlib import Path

from clearway.schemas import ApiModel


class TextRules(ApiModel):
    replacements: list[tuple[str, str]]
    synonyms: dict[str, str]
    generic_words: frozenset[str]


TEXT_RULES_PATH = Path(__file__).with_name("text_rules.json")
TEXT_RULES = TextRules.model_validate_json(TEXT_RULES_PATH.read_bytes())
REPLACEMENTS = [
    (re.compile(pattern), re.sub(r"\$(\d)", r"\\g<\1>", template))
    for pattern, template in TEXT_RULES.replacements
]


def split_words(text: str) -> list[str]:
    """Return the words of `text` with their abbreviations unexpanded."""
    text = unicodedata.normalize("NFKD", text).lower()
    for pattern, template in REPLACEMENTS:
        text = pattern.sub(template, text)
    return text.split()


def get_canonical_word(word: str) -> str:
    return TEXT_RULES.synonyms.get(word, word)


@lru_cache(maxsize=50_000)
def normalise_text(text: str) -> str:
    """Return the canonical words of `text`, separated by spaces."""
    return " ".join(map(get_canonical_word, split_words(text)))


def is_generic_word(word: str) -> bool:
    return word in TEXT_RULES.generic_words
