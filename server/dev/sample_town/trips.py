"""Resolution of the planned trips to positions and addresses in the generated town."""

import math
from itertools import pairwise

from shapely import Point

from dev.osm_document import get_position
from dev.sample_town.geometry import get_midpoint
from dev.sample_town.houses import Building
from dev.sample_town.plan import DestinationPlan, StartPlan, TripPlan
from dev.sample_town.town import Town
from dev.trip_schemas import SampleTrip, SampleTrips, TripDestination, TripStart


def create_sample_trips(town: Town) -> SampleTrips:
    return SampleTrips(
        default_start=resolve_start(town, town.plan.default_start),
        trips=[resolve_trip(town, trip) for trip in town.plan.trips],
    )


def resolve_start(town: Town, start: StartPlan) -> TripStart:
    segments = [
        segment
        for street in town.network.streets
        if street.plan.name == start.street
        for segment in pairwise(street.vertices)
    ]
    segment = min(segments, key=lambda segment: math.dist(get_midpoint(*segment), start.near))
    ahead, behind = sorted(segment, key=lambda vertex: math.dist(vertex, start.towards))
    heading_deg = math.degrees(math.atan2(ahead[0] - behind[0], ahead[1] - behind[1]))
    return TripStart(
        **get_position(get_midpoint(*segment)).model_dump(),
        heading_deg=round(heading_deg) % 360,
        road_name=start.street,
    )


def get_address(building: Building) -> str:
    if "addr:housenumber" in building.tags:
        return f"{building.tags['addr:housenumber']} {building.tags['addr:street']}"
    return building.tags.get("addr:housename", "")


def find_destination(town: Town, destination: DestinationPlan) -> Building:
    candidates = [
        building
        for building in town.buildings
        if building.tags.get("addr:street") == destination.street and get_address(building)
    ]
    return min(candidates, key=lambda building: building.outline.distance(Point(destination.near)))


def resolve_trip(town: Town, trip: TripPlan) -> SampleTrip:
    building = find_destination(town, trip.destination)
    centre = building.outline.centroid
    position = get_position((centre.x, centre.y))
    return SampleTrip(
        id=trip.id,
        title=trip.title,
        start=resolve_start(town, trip.start),
        destination=TripDestination(**position.model_dump(), street=trip.destination.street),
        search_text=get_address(building),
    )
