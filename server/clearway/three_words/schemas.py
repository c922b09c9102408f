"""Request and response bodies of the three-word endpoints."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field

from clearway.schemas import ApiModel, Position, UserText

MAX_ADDRESS_LENGTH = 100


class ThreeWordSource(StrEnum):
    IMPORTED = "imported"
    CLEARWAY = "clearway"


class ThreeWordLookupRequest(ApiModel):
    words: Annotated[UserText, Field(max_length=MAX_ADDRESS_LENGTH)]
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
