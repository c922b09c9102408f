"""Seeded grid towns with every kind of rule, and random requests on them."""

from itertools import product

from clearway.vehicles.schemas import ExemptionKind, VehicleClass
from tests.routing.scenarios import parse_tags
from tests.routing.support import STREET, create_trip_body
from tests.support.osm import OsmMap

# Large enough to have a main network.
GRID_SIZE = 28
BLOCK_SIZE_M = 70

WAY_TAGS = [""] * 25 + [
    "highway=primary",
    "highway=tertiary",
    "oneway=yes",
    "oneway=-1",
    "oneway=yes, oneway:bus=no",
    "motor_vehicle=no, bus=yes",
    "motor_vehicle=no",
    "access=private",
    "motor_vehicle=destination, bus=yes",
    "maxheight=2.9",
    "maxwidth=2.3",
    "traffic_calming=hump",
    "narrow=yes",
]
NODE_TAGS = [""] * 60 + ["barrier=bollard", "barrier=gate", "traffic_calming=table"]


def create_grid_map(get_node_tags, get_way_tags):
    """Return a grid whose nodes are named "column,row". The functions take a node or way name."""
    osm_map = OsmMap()
    for column, row in product(range(GRID_SIZE), repeat=2):
        name = f"{column},{row}"
        osm_map.add_node(name, (column * BLOCK_SIZE_M, row * BLOCK_SIZE_M), get_node_tags(name))
    for along, across in product(range(GRID_SIZE - 1), range(GRID_SIZE)):
        for name in (
            f"{along},{across} {along + 1},{across}",
            f"{across},{along} {across},{along + 1}",
        ):
            osm_map.add_way(name, STREET | get_way_tags(name))
    return osm_map


def create_random_town(random):
    osm_map = create_grid_map(
        lambda _: parse_tags(random.choice(NODE_TAGS)),
        lambda _: parse_tags(random.choice(WAY_TAGS)),
    )
    for _ in range(100):
        x, y = random.randrange(GRID_SIZE - 1), random.randrange(GRID_SIZE - 1)
        south, north = (f"{x},{row} {x + 1},{row}" for row in (y, y + 1))
        east = f"{x + 1},{y} {x + 1},{y + 1}"
        via, to, value = random.choice(
            [(f"{x + 1},{y}", east, "only_left_turn"), (east, north, "no_u_turn")]
        )
        members = [("from", south), ("via", via), ("to", to)]
        osm_map.add_relation(members, {"type": "restriction", "restriction": value})
    return osm_map


def create_random_body(osm_map, random, **options):
    def pick_offset():
        return tuple(random.uniform(0, GRID_SIZE * BLOCK_SIZE_M) for _ in range(2))

    profile = {
        "vehicleClass": random.choice(list(VehicleClass)),
        "widthM": random.uniform(1.5, 3),
        "heightM": random.uniform(1.5, 4.5),
        "exemptionKinds": [kind for kind in ExemptionKind if random.random() < 0.5],
    }
    body = create_trip_body(osm_map, pick_offset(), pick_offset(), profile, **options)
    body["origin"]["headingDeg"] = random.choice([None, random.randrange(360)])
    blocked_count = random.choice([0, 20])
    body["blockedPositions"] = [osm_map.get_position(pick_offset()) for _ in range(blocked_count)]
    return body
