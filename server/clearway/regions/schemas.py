from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from clearway.schemas import ApiModel, Latitude, Longitude, UserText

MAX_NAME_LENGTH = 60

BoxEdges = tuple[Longitude, Latitude, Longitude, Latitude]
PackStatus = Literal["queued", "building", "ready", "failed"]


def check_edge_order(bbox: BoxEdges) -> BoxEdges:
    west, south, east, north = bbox
    if west >= east or south >= north:
        raise ValueError("must be [west, south, east, north] with west < east and south < north")
    return bbox


class RegionArea(ApiModel):
    bbox: Annotated[BoxEdges, AfterValidator(check_edge_order)]
    """West, south, east and north."""


class RegionFields(RegionArea):
    name: Annotated[UserText, Field(min_length=1, max_length=MAX_NAME_LENGTH)]


class RegionSize(ApiModel):
    pack_bytes: int
    """The estimated size of the roads and addresses."""
    tile_bytes: int
    """An allowance for the map provider's tiles."""


class RegionEstimate(RegionSize):
    suggested_name: str | None


class AccountRegion(RegionFields, RegionSize):
    id: str


class RegionList(ApiModel):
    data_version: str
    """The active map. A pack of any other version is outdated."""
    regions: list[AccountRegion]


class PackManifest(ApiModel):
    data_version: str
    format_version: int
    size_bytes: int
    sha256: str
    """In hexadecimal. In quotation marks, it is the file's ETag."""
    chunk_size_bytes: int
    chunk_hashes: list[str]
    """The SHA-256 of each chunk. The last chunk may be shorter than the others."""


class PackBuild(ApiModel):
    status: PackStatus
    progress: float
    manifest: PackManifest | None
    """Set once the status is `ready`."""
