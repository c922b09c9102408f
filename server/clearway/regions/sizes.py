"""Size estimates, and the limits on one region and on an account's regions together."""

import math
from collections.abc import Sequence
from http import HTTPStatus

from sqlalchemy.orm import Session

from clearway.errors import ClearwayError
from clearway.map_import.versions import get_active_map_version
from clearway.places.candidates import METRES_PER_DEGREE
from clearway.region_packs.boxes import Box
from clearway.region_packs.builder import load_pack_source
from clearway.region_packs.estimate import estimate_pack_size_bytes
from clearway.regions.schemas import RegionSize
from clearway.settings import StorageSettings

MAX_REGION_BYTES = 2_000_000_000
MAX_TOTAL_BYTES = 10_000_000_000
MAX_REGION_COUNT = 50

# The phone's Mapbox library offers no estimate, so these are allowances, not measurements: the
# style, fonts and low zoom levels; open country; and buildings, which follow the pack's density.
BASE_TILE_BYTES = 30_000_000
TILE_BYTES_PER_KM2 = 25_000
TILE_BYTES_PER_PACK_BYTE = 2


class RegionTooLargeError(ClearwayError):
    code = "region_too_large"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class TotalTooLargeError(ClearwayError):
    code = "total_too_large"
    status_code = HTTPStatus.CONFLICT


class TooManyRegionsError(ClearwayError):
    code = "too_many_regions"
    status_code = HTTPStatus.CONFLICT


def get_area_km2(box: Box) -> float:
    middle_lat_rad = math.radians((box.south + box.north) / 2)
    area_deg2 = (box.north - box.south) * (box.east - box.west) * math.cos(middle_lat_rad)
    return area_deg2 * (METRES_PER_DEGREE / 1000) ** 2


def check_region_limit(size_bytes: int) -> None:
    if size_bytes > MAX_REGION_BYTES:
        raise RegionTooLargeError(
            f"size_bytes={size_bytes} exceeds MAX_REGION_BYTES={MAX_REGION_BYTES}"
        )


def estimate_region_size(session: Session, settings: StorageSettings, box: Box) -> RegionSize:
    """Raise RegionTooLargeError or NoMapDataError if `box` cannot be a region."""
    area_tile_bytes = BASE_TILE_BYTES + round(get_area_km2(box) * TILE_BYTES_PER_KM2)
    # Refuses a whole country before its addresses are counted.
    check_region_limit(area_tile_bytes)
    source = load_pack_source(session, settings, get_active_map_version(session))
    pack_bytes = estimate_pack_size_bytes(source, box)
    tile_bytes = area_tile_bytes + pack_bytes * TILE_BYTES_PER_PACK_BYTE
    check_region_limit(pack_bytes + tile_bytes)
    return RegionSize(pack_bytes=pack_bytes, tile_bytes=tile_bytes)


def check_account_limits(sizes: Sequence[RegionSize]) -> None:
    """Raise unless one account may hold regions of all these `sizes`."""
    if len(sizes) > MAX_REGION_COUNT:
        raise TooManyRegionsError(f"An account holds at most {MAX_REGION_COUNT} regions")
    total_bytes = sum(size.pack_bytes + size.tile_bytes for size in sizes)
    if total_bytes > MAX_TOTAL_BYTES:
        raise TotalTooLargeError(
            f"total_bytes={total_bytes} exceeds MAX_TOTAL_BYTES={MAX_TOTAL_BYTES}"
        )
