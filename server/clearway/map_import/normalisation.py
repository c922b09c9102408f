"""Conversion of an OpenStreetMap file to the one form that the importers read.

That form is PBF, sorted, with positive ids, no deleted objects and every node of every way.
"""

import shutil
from pathlib import Path
from tempfile import TemporaryDirectory
from xml.etree.ElementTree import ParseError, iterparse

import osmium
from osmium.osm import Node, Relation, Way

from clearway.map_import.errors import InvalidMapFileError
from clearway.map_import.incomplete_ways import split_incomplete_ways

OSMIUM_FORMATS_BY_SUFFIX = {".pbf": "pbf", ".osm": "osm", ".xml": "osm"}
# Editors give new objects negative ids, which move above every id that OpenStreetMap has assigned.
NEGATIVE_ID_OFFSET = 2**36


def normalise_osm_file(source_path: Path, output_path: Path) -> None:
    file_format = OSMIUM_FORMATS_BY_SUFFIX.get(source_path.suffix.lower())
    if not source_path.is_file():
        raise InvalidMapFileError(f"{source_path} does not exist or is not a file")
    if file_format is None:
        raise InvalidMapFileError(f"{source_path} is not an .osm.pbf or .osm file")
    if source_path.stat().st_size == 0:
        raise InvalidMapFileError(f"{source_path} is empty")

    source = osmium.io.File(source_path.resolve(), file_format)
    try:
        if file_format == "osm":
            rewrite_file(source, find_deleted_objects(source_path), output_path)
        elif is_normalised(source):
            shutil.copyfile(source_path, output_path)
        else:
            rewrite_file(source, set(), output_path)
    except (RuntimeError, ValueError, ParseError, osmium.InvalidLocationError) as error:
        raise InvalidMapFileError(
            f"{source_path} is truncated or is not OpenStreetMap data: {error}"
        ) from error


def is_normalised(source: osmium.io.File) -> bool:
    """Check `source` in native code. The area handler is what rejects ways that are unsorted."""
    locations = osmium.NodeLocationsForWays(osmium.index.create_map("flex_mem"))
    area_manager = osmium.area.AreaManager()
    try:
        osmium.apply(source, locations, area_manager.second_pass_handler())
    except (KeyError, RuntimeError, osmium.InvalidLocationError):
        return False
    return True


def find_deleted_objects(xml_path: Path) -> set[tuple[str, int]]:
    """Return the type letter and id of each object with JOSM's `action="delete"` attribute."""
    deleted_objects = set()
    for _, element in iterparse(xml_path):
        if element.get("action") == "delete":
            deleted_objects.add((element.tag[0], int(element.get("id", 0))))
        element.clear()
    return deleted_objects


def rewrite_file(
    source: osmium.io.File, deleted_objects: set[tuple[str, int]], output_path: Path
) -> None:
    with TemporaryDirectory(dir=output_path.parent) as temporary_directory:
        renumbered_path = Path(temporary_directory, "renumbered.osm.pbf")
        sorted_path = Path(temporary_directory, "sorted.osm.pbf")
        renumber_objects(source, deleted_objects, renumbered_path)
        sort_objects(renumbered_path, sorted_path)
        split_incomplete_ways(sorted_path, output_path)


def get_positive_id(osm_id: int) -> int:
    return osm_id if osm_id > 0 else NEGATIVE_ID_OFFSET - osm_id


def renumber_objects(
    source: osmium.io.File, deleted_objects: set[tuple[str, int]], output_path: Path
) -> None:
    with osmium.SimpleWriter(output_path) as writer:
        for entity in osmium.FileProcessor(source):
            if not isinstance(entity, Node | Way | Relation):
                continue
            if entity.deleted or (entity.type_str(), entity.id) in deleted_objects:
                continue
            osm_id = get_positive_id(entity.id)
            if isinstance(entity, Way):
                node_ids = [get_positive_id(node.ref) for node in entity.nodes]
                writer.add_way(entity.replace(id=osm_id, nodes=node_ids))
            elif isinstance(entity, Relation):
                members = [
                    (member.type, get_positive_id(member.ref), member.role)
                    for member in entity.members
                ]
                writer.add_relation(entity.replace(id=osm_id, members=members))
            elif entity.location.valid():
                writer.add_node(entity if osm_id == entity.id else entity.replace(id=osm_id))


def sort_objects(source_path: Path, output_path: Path) -> None:
    """Sort by type and id, keeping the newest version of an object that occurs twice."""
    reader = osmium.MergeInputReader()
    reader.add_file(str(source_path))
    with osmium.SimpleWriter(output_path) as writer:
        reader.apply(writer)
