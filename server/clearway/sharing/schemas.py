from typing import Annotated

from pydantic import AwareDatetime, Field

from clearway.schemas import ClientId, Position, UserText


class ShareEvent(Position):
    id: ClientId
    at: AwareDatetime
    road_name: Annotated[UserText, Field(max_length=255)] | None = None
    heading: Annotated[int, Field(ge=0, le=359)] | None = None
    three_words: Annotated[UserText, Field(max_length=100)] | None = None
