"""Response bodies of the street imagery endpoints."""

from datetime import date, datetime
from uuid import UUID

from clearway.schemas import ApiModel


class StreetImage(ApiModel):
    id: UUID
    """Stable across requests, unlike `url`, so it is the image cache's key."""
    url: str
    """An absolute, signed address of the JPEG. It needs no Authorization header."""
    url_expires_at: datetime
    width_px: int
    height_px: int
    captured_on: date | None
    """Null if the photo's EXIF data had no date."""
    distance_m: int
    """The distance from the camera to the destination."""
