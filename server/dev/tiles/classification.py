"""Translation of OpenStreetMap tags to the layers and fields of Mapbox Streets v8."""

from collections.abc import Iterator, Mapping
from typing import NamedTuple

from clearway.road_rules.one_way import is_one_way
from clearway.road_rules.roads import Tags, is_affirmed, is_tunnel

MAX_ZOOM = 16

# Each `highway` or `railway` value's class and minimum zoom.
ROAD_CLASSES = {
    "motorway": ("motorway", 5),
    "trunk": ("trunk", 6),
    "primary": ("primary", 8),
    "secondary": ("secondary", 10),
    "tertiary": ("tertiary", 11),
    "motorway_link": ("motorway_link", 11),
    "trunk_link": ("trunk_link", 11),
    "primary_link": ("primary_link", 12),
    "secondary_link": ("secondary_link", 12),
    "tertiary_link": ("tertiary_link", 12),
    **dict.fromkeys(["residential", "unclassified", "living_street", "road"], ("street", 12)),
    "busway": ("street_limited", 13),
    "pedestrian": ("pedestrian", 14),
    "service": ("service", 14),
    "track": ("track", 13),
    **dict.fromkeys(["footway", "path", "cycleway", "bridleway", "steps"], ("path", 15)),
    "rail": ("major_rail", 10),
    **dict.fromkeys(["light_rail", "subway", "tram", "narrow_gauge"], ("minor_rail", 13)),
}
WATERWAY_MIN_ZOOMS = {"river": 8, "canal": 11, "stream": 14}
LAND_USE_KEYS = ("natural", "leisure", "landuse", "amenity", "waterway")
WATER_VALUES = {"water", "reservoir", "basin", "riverbank", "dock"}
LAND_USE_CLASSES = {
    **dict.fromkeys(["park", "recreation_ground", "village_green", "common"], "park"),
    **dict.fromkeys(["golf_course", "playground"], "park"),
    **dict.fromkeys(["grass", "grassland", "heath", "allotments"], "grass"),
    **dict.fromkeys(["farmland", "meadow", "orchard"], "agriculture"),
    **dict.fromkeys(["wood", "forest"], "wood"),
    **dict.fromkeys(["cemetery", "grave_yard"], "cemetery"),
    **{value: value for value in ["scrub", "pitch", "hospital", "parking"]},
}
# Each `place` value's class and minimum zoom, which is also its symbol rank.
PLACE_CLASSES = {
    "city": ("settlement", 5),
    "town": ("settlement", 8),
    "village": ("settlement", 10),
    "hamlet": ("settlement", 12),
    "suburb": ("settlement_subdivision", 11),
    "quarter": ("settlement_subdivision", 13),
    "neighbourhood": ("settlement_subdivision", 13),
}
POINT_OF_INTEREST_KEYS = ("amenity", "emergency", "shop", "leisure", "tourism", "railway", "place")
ICONS = {"hospital": "hospital", "police": "police", "fire_station": "fire-station"}
PARK_VALUES = {"park", "recreation_ground", "nature_reserve", "golf_course"}
FILTER_RANKS = {
    **dict.fromkeys([*ICONS, *PARK_VALUES, "ambulance_station", "station", "farm"], 1),
    **dict.fromkeys(["school", "college", "place_of_worship", "supermarket", "stadium"], 2),
}
LOWEST_FILTER_RANK = 5
LANDMARK_MIN_ZOOM = 13

LINE_KEYS = ("highway", "railway", "waterway")
SOURCE_KEYS = {"addr:housenumber", *LINE_KEYS, *LAND_USE_KEYS, *POINT_OF_INTEREST_KEYS}


class TileFeature(NamedTuple):
    layer: str
    min_zoom: int
    properties: Mapping[str, object]


def get_road_properties(tags: Tags) -> dict[str, object]:
    road_number = tags.get("ref", "").split(";")[0]
    return {
        "name": tags.get("name"),
        "type": tags.get("footway"),
        "oneway": "true" if is_one_way(tags) else "false",
        "structure": "tunnel"
        if is_tunnel(tags)
        else "bridge"
        if is_affirmed(tags, "bridge")
        else "none",
        **({"ref": road_number, "reflen": len(road_number)} if road_number else {}),
    }


def classify_line(tags: Tags) -> Iterator[TileFeature]:
    road_type = tags.get("highway") or tags.get("railway", "")
    is_siding = "railway" in tags and "service" in tags
    if road_type in ROAD_CLASSES and not is_siding and tags.get("area") != "yes":
        road_class, min_zoom = ROAD_CLASSES[road_type]
        yield TileFeature("road", min_zoom, {"class": road_class, **get_road_properties(tags)})
    waterway = tags.get("waterway", "")
    if waterway in WATERWAY_MIN_ZOOMS and not is_tunnel(tags):
        yield TileFeature("waterway", WATERWAY_MIN_ZOOMS[waterway], {"class": waterway})
        if "name" in tags:
            label = {"class": waterway, "name": tags["name"]}
            yield TileFeature("natural_label", LANDMARK_MIN_ZOOM, label)


def classify_area(tags: Tags) -> Iterator[TileFeature]:
    """Yield fills. Their minimum zoom is raised later, according to their size."""
    for value in {tags[key] for key in LAND_USE_KEYS if key in tags}:
        if value in WATER_VALUES:
            yield TileFeature("water", 0, {})
        elif value in LAND_USE_CLASSES:
            yield TileFeature("landuse", 0, {"class": LAND_USE_CLASSES[value]})


def classify_label(tags: Tags) -> Iterator[TileFeature]:
    """Yield the point labels of a node or an area."""
    if "addr:housenumber" in tags:
        house_number = tags["addr:housenumber"].replace(";", ", ")
        yield TileFeature("housenum_label", MAX_ZOOM, {"house_num": house_number})
    category = next((tags[key] for key in POINT_OF_INTEREST_KEYS if key in tags), None)
    if category and category not in PLACE_CLASSES and "name" in tags:
        filter_rank = FILTER_RANKS.get(category, LOWEST_FILTER_RANK)
        min_zoom = LANDMARK_MIN_ZOOM if filter_rank == 1 else MAX_ZOOM
        properties = {
            "name": tags["name"],
            "class": "park_like" if category in PARK_VALUES else "general",
            "maki": ICONS.get(category, "marker"),
            "filterrank": filter_rank,
        }
        yield TileFeature("poi_label", min_zoom, properties)


def classify_place(tags: Tags) -> Iterator[TileFeature]:
    """Yield the label of a settlement's node. Its boundary would only repeat the name."""
    if tags.get("place") in PLACE_CLASSES and "name" in tags:
        place_class, min_zoom = PLACE_CLASSES[tags["place"]]
        properties = {"class": place_class, "type": tags["place"], "symbolrank": min_zoom}
        yield TileFeature("place_label", min_zoom, {"name": tags["name"], **properties})
