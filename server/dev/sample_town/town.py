"""The geometry of Ashenford, the fictional sample town."""

import random
from collections.abc import Iterator
from dataclasses import dataclass

import shapely
from shapely import LineString, MultiPoint, Point, Polygon
from shapely.geometry.base import BaseGeometry

from dev.sample_town.geometry import create_curve, create_rectangle
from dev.sample_town.houses import Building, create_houses
from dev.sample_town.plan import NamedPlace, TownPlan, load_town_plan
from dev.sample_town.street_network import StreetNetwork

ROAD_CLEARANCE_M = 7.5
FOOTPATH_CLEARANCE_M = 2
RIVER_CLEARANCE_M = 28
RAILWAY_CLEARANCE_M = 16
LANDMARK_CLEARANCE_M = 5
FARMYARD_RADIUS_M = 70

POSTCODE_LETTERS = "ABDEFGHJLNPQRSTUWXYZ"
HOUSE_NUMBERS_PER_POSTCODE = 40

COUNTRYSIDE_HALF_SIZE_M = (3200, 2600)
FIELD_SIZE_M = 260
FIELD_JITTER_M = 130
MIN_FIELD_AREA_M2 = 8000
HEDGE_WIDTH_M = 10
FIELD_CORNER_RADIUS_M = 12
WOOD_SHARE = 0.13


@dataclass(frozen=True)
class Field:
    outline: Polygon
    land_use: str


@dataclass(frozen=True)
class Town:
    plan: TownPlan
    network: StreetNetwork
    buildings: list[Building]
    fields: list[Field]


def create_town() -> Town:
    plan = load_town_plan()
    network = StreetNetwork(plan)
    corridors = create_corridors(plan, network)
    landmarks = [
        Building(
            create_rectangle(building.centre, building.size_m, building.angle_deg),
            {"building": "yes", **building.tags},
        )
        for building in plan.buildings
    ]
    reserved_land = shapely.union_all(
        [
            corridors,
            *(Polygon(ground.outline) for ground in plan.grounds),
            *(landmark.outline.buffer(LANDMARK_CLEARANCE_M) for landmark in landmarks),
        ]
    )
    houses = create_houses(network.streets, Polygon(plan.built_up_boundary) - reserved_land)
    assign_postcodes(houses, plan)
    assign_shops(houses, plan)
    farm_buildings = [building for farm in plan.farms for building in create_farm_buildings(farm)]
    fields = list(generate_fields(plan, corridors))
    return Town(plan, network, [*landmarks, *houses, *farm_buildings], fields)


def create_corridors(plan: TownPlan, network: StreetNetwork) -> BaseGeometry:
    """Return the land that the roads, footpaths, river and railway take."""
    footpaths = [path for ground in plan.grounds for path in ground.footpaths]
    return shapely.union_all(
        [
            *(street.line.buffer(ROAD_CLEARANCE_M) for street in network.streets),
            *(LineString(create_curve(path)).buffer(FOOTPATH_CLEARANCE_M) for path in footpaths),
            LineString(create_curve(plan.river)).buffer(RIVER_CLEARANCE_M),
            LineString(create_curve(plan.railway)).buffer(RAILWAY_CLEARANCE_M),
        ]
    )


def assign_postcodes(houses: list[Building], plan: TownPlan) -> None:
    street_indexes = {street.name: index for index, street in enumerate(plan.streets)}
    for house in houses:
        street_index = street_indexes[house.tags["addr:street"]]
        sector, letter_index = divmod(street_index, len(POSTCODE_LETTERS))
        block_index = int(house.tags["addr:housenumber"]) // HOUSE_NUMBERS_PER_POSTCODE
        unit = POSTCODE_LETTERS[letter_index] + POSTCODE_LETTERS[block_index]
        house.tags["addr:postcode"] = f"{plan.postcode_district} {sector + 1}{unit}"
        house.tags["addr:city"] = plan.name


def assign_shops(houses: list[Building], plan: TownPlan) -> None:
    """Spread the named shops evenly over the shopping streets."""
    street_names = {street.name for street in plan.streets if street.housing == "shops"}
    premises = [house for house in houses if house.tags["addr:street"] in street_names]
    for house, shop in zip(premises[:: len(premises) // len(plan.shops)], plan.shops, strict=False):
        house.tags.update(shop, building="retail")


def create_farm_buildings(farm: NamedPlace) -> list[Building]:
    x, y = farm.centre
    farmhouse_tags = {"building": "farm", "addr:housename": farm.name}
    return [
        Building(create_rectangle((x, y + 20), (18, 11), 10), farmhouse_tags),
        Building(create_rectangle((x - 32, y + 8), (14, 34), 10), {"building": "barn"}),
        Building(create_rectangle((x + 34, y + 26), (28, 16), 10), {"building": "barn"}),
    ]


def generate_fields(plan: TownPlan, corridors: BaseGeometry) -> Iterator[Field]:
    """Divide the countryside into the Voronoi cells of a jittered grid."""
    generator = random.Random(plan.name)
    half_width_m, half_height_m = COUNTRYSIDE_HALF_SIZE_M
    seeds = [
        (x + generator.random() * FIELD_JITTER_M, y + generator.random() * FIELD_JITTER_M)
        for x in range(-half_width_m, half_width_m, FIELD_SIZE_M)
        for y in range(-half_height_m, half_height_m, FIELD_SIZE_M)
    ]
    extent = shapely.box(-half_width_m, -half_height_m, half_width_m, half_height_m)
    farmyards = [Point(farm.centre).buffer(FARMYARD_RADIUS_M) for farm in plan.farms]
    used_land = shapely.union_all([corridors, Polygon(plan.built_up_boundary), *farmyards])
    for cell in shapely.voronoi_polygons(MultiPoint(seeds), ordered=True).geoms:
        if not extent.contains(cell):
            continue
        land_use = "forest" if generator.random() < WOOD_SHARE else "farmland"
        core = (cell - used_land).buffer(-FIELD_CORNER_RADIUS_M - HEDGE_WIDTH_M / 2)
        for part in shapely.get_parts(core.buffer(FIELD_CORNER_RADIUS_M).simplify(1)):
            if part.area >= MIN_FIELD_AREA_M2:
                yield Field(part, land_use)
