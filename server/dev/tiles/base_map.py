"""Loading of the layers that Mapbox supplies in production and that the import therefore omits."""

import json
from collections.abc import Iterator
from pathlib import Path

import osmium
from osmium.osm import Area, Node, Way
from sqlalchemy import text
from sqlalchemy.orm import Session

from clearway.bulk_copy import copy_rows
from clearway.map_features.osm_geometry import (
    encode_area,
    encode_node,
    encode_way,
    get_travel_direction,
)
from clearway.map_import.models import MapVersion
from clearway.map_import.osm_tags import read_tags
from clearway.map_import.versions import get_osm_path
from clearway.settings import StorageSettings
from dev.tiles.classification import (
    LINE_KEYS,
    SOURCE_KEYS,
    TileFeature,
    classify_area,
    classify_label,
    classify_line,
    classify_place,
)


def read_sql(file_name: str) -> str:
    return Path(__file__).with_name(file_name).read_text(encoding="utf-8")


def load_base_map(session: Session, settings: StorageSettings, map_version: MapVersion) -> None:
    """Fill dev.tile_features from `map_version`, unless it already holds that version."""
    session.execute(text("SELECT pg_advisory_xact_lock(hashtext('dev.tile_features'))"))
    session.execute(text(read_sql("schema.sql")))
    loaded_version = session.scalar(text("SELECT data_version FROM dev.tile_sources"))
    if loaded_version == map_version.data_version:
        return
    session.execute(
        text("CREATE TEMP TABLE unprojected_features (LIKE dev.tile_features) ON COMMIT DROP")
    )
    rows = (
        (feature.layer, feature.min_zoom, json.dumps(feature.properties), geometry)
        for features, geometry in read_features(get_osm_path(settings, map_version))
        for feature in features
        if geometry is not None
    )
    copy_rows(session, "unprojected_features", rows)
    session.execute(text(read_sql("project_features.sql")))
    session.execute(
        text("INSERT INTO dev.tile_sources VALUES (:data_version)"),
        {"data_version": map_version.data_version},
    )


def read_features(osm_path: Path) -> Iterator[tuple[list[TileFeature], str | None]]:
    """Yield each object's tile features with its geometry."""
    key_filter = osmium.filter.KeyFilter(*SOURCE_KEYS)
    line_filter = osmium.filter.KeyFilter(*LINE_KEYS)
    line_filter.enable_for(osmium.osm.WAY)
    processor = osmium.FileProcessor(osm_path).with_areas(key_filter)
    for entity in processor.with_filter(key_filter).with_filter(line_filter):
        tags = read_tags(entity.tags)
        if isinstance(entity, Node):
            yield [*classify_place(tags), *classify_label(tags)], encode_node(entity)
        elif isinstance(entity, Area):
            yield [*classify_area(tags), *classify_label(tags)], encode_area(entity)
        elif isinstance(entity, Way):
            yield list(classify_line(tags)), encode_way(entity, get_travel_direction(tags))
