from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AwareDatetime, Field

from clearway.places.schemas import MatchType
from clearway.schemas import ApiModel, Position, UserText

MAX_CHANGE_COUNT = 100
MAX_CUSTOM_NAME_LENGTH = 60
MAX_TEXT_LENGTH = 1_000

PlaceText = Annotated[UserText, Field(max_length=MAX_TEXT_LENGTH)]
Timestamp = Annotated[AwareDatetime, Field(ge=datetime.fromtimestamp(0, UTC))]


class PlaceSource(StrEnum):
    SEARCH = "search"
    THREE_WORDS = "threeWords"
    MAP_PRESS = "mapPress"


class UserPlace(Position):
    """A place in the Saved list, the Recent list, both, or neither (the record of a removal).

    The state of each list has its own change time and is merged separately, so driving to a
    place on one phone does not undo its renaming on another.
    """

    id: Annotated[UserText, Field(min_length=1, max_length=64)]
    label: PlaceText
    address: PlaceText
    source: PlaceSource
    three_words: PlaceText | None = None
    match_type: MatchType | None = None
    category: PlaceText | None = None
    street: PlaceText | None = None
    entrance: Position | None = None

    custom_name: Annotated[UserText, Field(max_length=MAX_CUSTOM_NAME_LENGTH)] | None = None
    saved_at: Timestamp | None = None
    """Null if the place is not in the Saved list."""
    saved_changed_at: Timestamp | None = None
    """When `customName` or `savedAt` last changed."""

    last_used_at: Timestamp | None = None
    """Null if the place is not in the Recent list."""
    recent_changed_at: Timestamp | None = None
    """When `lastUsedAt` last changed."""


class PlaceSyncRequest(ApiModel):
    changes: Annotated[list[UserPlace], Field(max_length=MAX_CHANGE_COUNT)]


class PlaceSyncResponse(ApiModel):
    places: list[UserPlace]
    """Every saved and recent place of the user, after the merge."""
