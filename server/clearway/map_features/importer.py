"""Streaming of roads, overlay features and buildings from a normalised file to PostGIS."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import osmium
import shapely
from osmium.filter import EmptyTagFilter, EntityFilter, KeyFilter
from osmium.osm import Area, Node, Way
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from clearway.bulk_copy import copy_rows
from clearway.graph_build.osm_reader import select_rule_tags
from clearway.map_features.models import MapBuilding, MapOverlayFeature, MapRoad
from clearway.map_features.osm_geometry import (
    encode_area,
    encode_node,
    encode_way,
    get_travel_direction,
)
from clearway.map_features.overlays import Overlay, list_node_overlays, list_way_overlays
from clearway.map_features.schemas import OverlayKind
from clearway.map_import.osm_tags import read_tags
from clearway.road_rules.one_way import is_one_way
from clearway.road_rules.roads import Tags, get_road_class, get_value, is_affirmed, is_tunnel
from clearway.road_rules.signs import get_road_name, get_road_number
from clearway.road_rules.speeds import get_speed_limit_kph

LAYER_PATTERN = re.compile(r"[+-]?[0-9]")

Row = tuple[object, ...]


@dataclass(frozen=True)
class FeatureCounts:
    overlay_count: int
    building_count: int


def import_map_features(session: Session, map_version_id: int, osm_path: Path) -> FeatureCounts:
    reader = FeatureReader(osm_path)
    for model, read_rows in (
        (MapRoad, reader.read_roads),
        (MapOverlayFeature, reader.read_overlays),
        (MapBuilding, reader.read_buildings),
    ):
        copy_rows(session, model.__tablename__, ((map_version_id, *row) for row in read_rows()))
    building_count = select(func.count()).where(MapBuilding.map_version_id == map_version_id)
    return FeatureCounts(len(reader.overlays), session.scalars(building_count).one())


def parse_layer(tag_value: str) -> int:
    return int(tag_value) if LAYER_PATTERN.fullmatch(tag_value) else 0


class FeatureReader:
    """Yields rows in their table's column order, without the leading `map_version_id`."""

    def __init__(self, osm_path: Path) -> None:
        self._osm_path = osm_path
        self.overlays: list[Row] = []
        # A node's overlays are kept only when a drivable way turns out to pass through it.
        self._pending_overlays: dict[int, list[Row]] = {}

    def read_roads(self) -> Iterator[Row]:
        way_filter = KeyFilter("highway")
        way_filter.enable_for(osmium.osm.WAY)
        processor = osmium.FileProcessor(self._osm_path, osmium.osm.NODE | osmium.osm.WAY)
        processor.with_locations().with_filter(EmptyTagFilter()).with_filter(way_filter)
        for entity in processor:
            tags = read_tags(entity.tags)
            if isinstance(entity, Node):
                self._collect_node_overlays(entity, tags)
            elif isinstance(entity, Way) and get_road_class(tags):
                yield from self._read_road(entity, tags)

    def read_overlays(self) -> Iterator[Row]:
        """Yield the overlay features that `read_roads` has collected."""
        for overlay_id, overlay in enumerate(self.overlays):
            yield overlay_id, *overlay

    def read_buildings(self) -> Iterator[Row]:
        processor = osmium.FileProcessor(self._osm_path).with_areas(KeyFilter("building"))
        processor.with_filter(EntityFilter(osmium.osm.AREA)).with_filter(KeyFilter("building"))
        for area in processor:
            assert isinstance(area, Area)
            if area.tags["building"] != "no" and (geometry := encode_area(area)):
                yield area.id, geometry

    def _read_road(self, way: Way, tags: Tags) -> Iterator[Row]:
        direction = get_travel_direction(tags)
        geometry = encode_way(way, direction)
        if geometry is None:
            return
        self._collect_way_overlays(way, tags, geometry)
        yield (
            way.id,
            get_road_name(tags) or None,
            get_road_number(tags) or None,
            get_value(tags, "highway"),
            is_one_way(tags),
            is_tunnel(tags),
            is_affirmed(tags, "bridge"),
            parse_layer(get_value(tags, "layer")),
            get_speed_limit_kph(tags, direction),
            geometry,
        )

    def _collect_node_overlays(self, node: Node, tags: Tags) -> None:
        if tags.get("emergency") == "fire_hydrant":
            self.overlays.append((*Overlay(OverlayKind.HYDRANT), encode_node(node)))
        if overlays := list_node_overlays(select_rule_tags(tags)):
            self._pending_overlays[node.id] = [(*item, encode_node(node)) for item in overlays]

    def _collect_way_overlays(self, way: Way, tags: Tags, geometry: str) -> None:
        for node in way.nodes:
            self.overlays += self._pending_overlays.pop(node.ref, ())
        for overlay in list_way_overlays(select_rule_tags(tags)):
            midpoint = shapely.from_wkb(geometry).interpolate(0.5, normalized=True)
            self.overlays.append((*overlay, midpoint.wkb_hex))
