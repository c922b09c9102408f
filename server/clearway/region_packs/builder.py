"""Assembly of a pack from one version of the map."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from clearway.map_import.models import MapVersion
from clearway.map_import.versions import get_map_directory
from clearway.region_packs.boxes import Box
from clearway.region_packs.graph_pages import write_graph_tables
from clearway.region_packs.place_tables import get_search_rules, write_place_tables
from clearway.region_packs.writer import PackWriter
from clearway.routing.graph import TABLES_ADAPTER, Graph, load_graph
from clearway.settings import StorageSettings

GRAPH_PROGRESS_SHARE = 0.2


@dataclass(frozen=True)
class PackSource:
    session: Session
    map_version: MapVersion
    graph: Graph
    time_zone: ZoneInfo


def load_pack_source(
    session: Session, settings: StorageSettings, map_version: MapVersion
) -> PackSource:
    graph = load_graph(get_map_directory(settings, map_version))
    return PackSource(session, map_version, graph, settings.map_time_zone)


def build_pack(
    source: PackSource,
    box: Box,
    output_path: Path,
    report_progress: Callable[[float], None] = lambda _fraction: None,
) -> None:
    """Write the pack of the region `box`. The same source and box always give the same bytes.

    `report_progress` receives ascending fractions up to 1, and must not commit `source.session`.
    """

    def report_graph_progress(fraction: float) -> None:
        report_progress(fraction * GRAPH_PROGRESS_SHARE)

    def report_place_progress(fraction: float) -> None:
        report_progress(GRAPH_PROGRESS_SHARE + fraction * (1 - GRAPH_PROGRESS_SHARE))

    with output_path.open("wb") as file:
        writer = PackWriter(file)
        tables = write_graph_tables(writer, source.graph, box, report_graph_progress)
        tables |= write_place_tables(
            writer, source.session, source.map_version.id, box, report_place_progress
        )
        graph_tables = TABLES_ADAPTER.dump_python(source.graph.tables, mode="json")
        writer.write_header(
            {
                "bbox": box,
                "dataVersion": source.map_version.data_version,
                "mapVersionId": source.map_version.id,
                "timeZone": source.time_zone.key,
                "graphTables": writer.write_json(graph_tables),
                "searchRules": writer.write_json(get_search_rules()),
                "tables": tables,
            }
        )
