"""Real packs and the server's answers, for the app's `*.pack.test.ts` files.

Jest runs `python -m tests.region_packs.phone_fixtures DIRECTORY`, and dev/testing/packFixtures.ts
reads the result.
"""

import os
import sys
from pathlib import Path
from random import Random
from tempfile import mkdtemp

from pydantic_core import to_json

from clearway.database import open_session
from clearway.map_import.models import MapVersion
from clearway.map_import.service import import_map
from clearway.places.candidates import estimate_distance_m
from clearway.places.index import MAX_PLACES_PER_KEY
from clearway.region_packs.boxes import Box
from clearway.region_packs.builder import PackSource, build_pack, load_pack_source
from clearway.routing.costs import IMPASSABLE
from clearway.routing.schemas import RouteRequest
from clearway.routing.service import get_local_departure
from clearway.routing.traffic_overrides import TrafficOverride
from clearway.schemas import Position
from dev.database import create_temporary_storage
from dev.sample_town.osm_export import write_town
from dev.sample_town.town import create_town
from tests.region_packs.corridor import ROW_COUNT, create_corridor, get_corridor_box
from tests.region_packs.place_cases import create_place_cases
from tests.region_packs.route_cases import create_random_cases, create_route_case
from tests.routing.random_town import create_random_town
from tests.routing.scenarios import load_scenarios
from tests.routing.support import TIME_ZONE, build_map_graph, create_trip_body
from tests.support.osm import create_street_map

GREAT_BRITAIN = Box(-8, 49, 2, 61)
GENERATED_MAP_TRIP_COUNT = 300
BRISTOL_TRIP_COUNT = 1_000
CAFE_COUNT = 900
CAFE_OFFSETS_M = range(-20_000, 20_000)
# The middle of the cafes, a corner, and 10 km outside.
CAFE_SEARCH_OFFSETS_M = [(0, 0), (19_000, -19_000), (-30_000, 0)]
CORRIDOR_RANGES_M = {"west": (0, 10_200), "east": (9_800, 20_000), "far-east": (12_200, 20_000)}


class FixtureWriter:
    def __init__(self, settings, session, output_directory):
        self.settings = settings
        self.session = session
        self.output_directory = output_directory

    def write_json(self, name, value):
        (self.output_directory / f"{name}.json").write_bytes(to_json(value))

    def write_pack(self, name, source, box=GREAT_BRITAIN):
        build_pack(source, box, self.output_directory / f"{name}.pack")

    def create_road_source(self, osm_map, data_version="1"):
        """Skip the import of places, which takes most of the time."""
        graph = build_map_graph(osm_map, Path(mkdtemp(dir=self.settings.data_directory)))
        map_version = MapVersion(id=0, data_version=data_version)
        return PackSource(self.session, map_version, graph, TIME_ZONE)

    def write_scenarios(self):
        cases = []
        for index, scenario in enumerate(load_scenarios()):
            pack_name = f"scenario-{index}"
            self.write_pack(pack_name, self.create_road_source(scenario.osm_map))
            cases += [
                describe_case(scenario, case) | {"pack": pack_name} for case in scenario.cases
            ]
        self.write_json("scenarios", cases)

    def write_grid(self):
        source = self.create_road_source(create_random_town(Random(1)))
        self.write_pack("grid", source)
        self.write_json("grid-routes", create_random_cases(source.graph, GENERATED_MAP_TRIP_COUNT))

    def write_corridor(self, data_version, row_count):
        """Write its regions, and a trip from end to end: first open, then with a closure."""
        osm_map = create_corridor(row_count)
        source = self.create_road_source(osm_map, data_version)
        for name, range_m in CORRIDOR_RANGES_M.items():
            self.write_pack(f"{name}-{data_version}", source, get_corridor_box(*range_m))
        body = create_trip_body(osm_map, (100, 210), (19_900, 210))
        open_trip = create_route_case(source.graph, body)
        edge = open_trip["expected"]["edges"][0][20]
        closure = TrafficOverride(
            edge, 0, source.graph.arrays.edges["length_dm"].item(edge), IMPASSABLE
        )
        closed_trip = create_route_case(source.graph, body, [closure])
        self.write_json(f"corridor-{data_version}", {"open": open_trip, "closed": closed_trip})

    def write_cafes(self):
        """Write a county whose places all share a word, and the nearest to some positions."""
        generator = Random(1)
        offsets = [generator.choices(CAFE_OFFSETS_M, k=2) for _ in range(CAFE_COUNT)]
        names = [f"Cafe {index}" for index in range(CAFE_COUNT)]
        osm_map = create_street_map()
        for name, offset in zip(names, offsets, strict=True):
            osm_map.add_node(name, offset, {"amenity": "cafe", "name": name})
        osm_path = osm_map.write(self.settings.data_directory / "cafes.osm")
        map_version = import_map(self.settings, osm_path).map_version
        self.write_pack("cafes", load_pack_source(self.session, self.settings, map_version))
        cases = [describe_nearest(osm_map, names, offset) for offset in CAFE_SEARCH_OFFSETS_M]
        self.write_json("cafes", cases)
        self.session.commit()

    def write_map(self, name, osm_path, trip_count):
        map_version = import_map(self.settings, osm_path).map_version
        source = load_pack_source(self.session, self.settings, map_version)
        self.write_pack(name, source)
        self.write_json(f"{name}-routes", create_random_cases(source.graph, trip_count))
        place_cases = create_place_cases(self.session, osm_path, trip_count // 10)
        self.write_json(f"{name}-places", place_cases)
        # A search changes the query planner's settings for the rest of its transaction.
        self.session.commit()


def describe_nearest(osm_map, names, offset):
    centre = Position(**osm_map.get_position(offset))

    def get_distance_m(name):
        return estimate_distance_m(centre, Position(**osm_map.get_position(name)))

    return {"centre": centre, "expected": sorted(names, key=get_distance_m)[:MAX_PLACES_PER_KEY]}


def describe_case(scenario, case):
    request = RouteRequest.model_validate(scenario.create_request_body(case))
    request.depart_at = get_local_departure(request, TIME_ZONE)
    return {
        "name": f"{scenario.name}: {case.name}",
        "nodes": {name: scenario.get_position(name) for name in scenario.offsets if name.isalpha()},
        "request": request,
        "expected": case.expected,
    }


def write_fixtures(output_directory):
    with create_temporary_storage("fixtures") as settings, open_session(settings) as session:
        writer = FixtureWriter(settings, session, output_directory)
        writer.write_cafes()
        town_path = write_town(create_town(), settings.data_directory / "town.osm")
        writer.write_map("town", town_path, GENERATED_MAP_TRIP_COUNT)
        writer.write_scenarios()
        writer.write_grid()
        writer.write_corridor("1", ROW_COUNT)
        writer.write_corridor("2", ROW_COUNT + 1)
        if extract_directory := os.environ.get("OSM_EXTRACT_DIRECTORY"):
            bristol_path = Path(extract_directory, "bristol-2026.osm.pbf")
            writer.write_map("bristol", bristol_path, BRISTOL_TRIP_COUNT)


if __name__ == "__main__":
    write_fixtures(Path(sys.argv[1]))
