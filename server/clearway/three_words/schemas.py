"""Request and response bodies of the three-word endpoints."""

import re
import unicodedata
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from clearway.schemas import ApiModel, Position

MAX_ADDRESS_LENGTH = 100
ADDRESS_PATTERN = re.compile(r"[^\W\d_]+(\.[^\W\d_]+){2}")


def normalise_address(text: str) -> str:
    address = unicodedata.normalize("NFKC", text).strip().lstrip("/ ").lower()
    if not ADDRESS_PATTERN.fullmatch(address):
        raise ValueError("expected three words joined by dots, such as filled.count.soap")
    return address


ThreeWords = Annotated[str, Field(max_length=MAX_ADDRESS_LENGTH), AfterValidator(normalise_address)]


class ThreeWordSource(StrEnum):
    IMPORTED = "imported"
    CLEARWAY = "clearway"


class ThreeWordLookupRequest(ApiModel):
    words: ThreeWords
    """Three dotted words in any letter case, with or without a leading `///`."""
    crew_position: Position | None = None


class ThreeWordAddress(Position):
    words: str
    """Lower case, dotted, and without a prefix."""
    source: ThreeWordSource


class ThreeWordMatch(ThreeWordAddress):
    distance_m: int | None
    """The straight-line distance from `crewPosition`, or null without one."""
    needs_confirmation: bool
    """True beyond 50 km from `crewPosition`, where a word was probably misheard."""
