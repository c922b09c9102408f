"""A row of the `places` table as a search reads it."""

import math
from collections.abc import Iterable, Iterator
from typing import NamedTuple, Protocol

from clearway.places.categories import EMERGENCY_HOSPITAL, JUNCTION
from clearway.places.schemas import MatchType, PlaceResult
from clearway.schemas import Position

METRES_PER_DEGREE = 111_200
# Places of one label within this distance are one thing that is mapped several times.
DUPLICATE_DISTANCE_M = 150
DUPLICATE_DISTANCES_M_BY_CATEGORY = {EMERGENCY_HOSPITAL: 1_000, JUNCTION: 2_000, "bus_stop": 1_000}

CANDIDATE_COLUMNS = """
    map_version_id, place_index, match_type, category, label, address, street, locality, postcode,
    ST_Y(position), ST_X(position), ST_Y(entrance), ST_X(entrance),
    names, context, number_keys, street_index
"""


class Located(Protocol):
    @property
    def lat(self) -> float: ...
    @property
    def lon(self) -> float: ...


class Candidate(NamedTuple):
    map_version_id: int
    place_index: int
    match_type: str
    category: str
    label: str
    address: str
    street: str | None
    locality: str | None
    postcode: str | None
    lat: float
    lon: float
    entrance_lat: float | None
    entrance_lon: float | None
    names: list[str]
    context: list[str]
    number_keys: list[str]
    street_index: int | None

    def to_result(self) -> PlaceResult:
        entrance = None
        if self.entrance_lat is not None and self.entrance_lon is not None:
            entrance = Position(lat=self.entrance_lat, lon=self.entrance_lon)
        return PlaceResult(
            id=f"{self.map_version_id}-{self.place_index}",
            label=self.label,
            address=self.address,
            lat=round(self.lat, 7),
            lon=round(self.lon, 7),
            match_type=MatchType(self.match_type),
            category=self.category,
            street=self.street,
            locality=self.locality,
            postcode=self.postcode,
            entrance=entrance,
        )


def estimate_distance_m(start: Located, end: Located) -> float:
    """Return the equirectangular distance, which is accurate enough to rank by."""
    east_deg = (end.lon - start.lon) * math.cos(math.radians(start.lat))
    return math.hypot(east_deg, end.lat - start.lat) * METRES_PER_DEGREE


def drop_duplicates(places: Iterable[Candidate]) -> Iterator[Candidate]:
    """Yield the first of each group of `places` that stand for the same thing."""
    yielded: list[Candidate] = []
    for place in places:
        min_distance_m = DUPLICATE_DISTANCES_M_BY_CATEGORY.get(place.category, DUPLICATE_DISTANCE_M)
        namesakes = (other for other in yielded if other.label == place.label)
        if all(estimate_distance_m(place, other) > min_distance_m for other in namesakes):
            yielded.append(place)
            yield place
