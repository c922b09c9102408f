"""The graph of the active map, and the traffic on it.

An import only changes which directory is active. A request keeps the graph that it started with,
whose mapped files stay readable even after they are deleted.
"""

from functools import cache
from threading import Lock
from uuid import UUID
from weakref import WeakKeyDictionary

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from clearway.map_import.models import MapVersion
from clearway.map_import.versions import get_active_map_version, get_map_directory
from clearway.routing.graph import Graph, load_graph
from clearway.routing.traffic_overrides import NO_TRAFFIC, Traffic, create_traffic, resolve_traffic
from clearway.settings import StorageSettings
from clearway.traffic.service import list_segment_speeds, select_traffic_revision

# For each graph and organisation, the latest traffic revision and its resolved form.
traffic_cache: WeakKeyDictionary[Graph, dict[UUID | None, tuple[str, Traffic]]] = (
    WeakKeyDictionary()
)
traffic_lock = Lock()


def load_active_graph(session: Session, settings: StorageSettings) -> Graph:
    return load_graph(get_map_directory(settings, get_active_map_version(session)))


@cache
def select_map_and_revision(organisation_id: UUID | None) -> Select[MapVersion, str]:
    """Cached because building the statement takes longer than running it."""
    revision_query = select_traffic_revision(organisation_id).scalar_subquery()
    return select(MapVersion, revision_query).where(MapVersion.is_active)


def load_graph_and_traffic(
    session: Session, settings: StorageSettings, organisation_id: UUID | None
) -> tuple[Graph, Traffic]:
    """Return what a route needs. This takes one statement unless the traffic has changed."""
    row = session.execute(select_map_and_revision(organisation_id)).first()
    if row is None:
        return load_active_graph(session, settings), NO_TRAFFIC
    map_version, revision = row
    graph = load_graph(get_map_directory(settings, map_version))
    return graph, load_traffic(session, graph, organisation_id, revision)


def load_traffic(
    session: Session, graph: Graph, organisation_id: UUID | None, revision: str
) -> Traffic:
    graph_cache = traffic_cache.setdefault(graph, {})
    # Every crew reroutes when the traffic changes. The lock makes one of them do this work.
    with traffic_lock:
        cached_revision, traffic = graph_cache.get(organisation_id, ("", NO_TRAFFIC))
        if cached_revision != revision:
            segment_speeds = list_segment_speeds(session, organisation_id)
            traffic = create_traffic(resolve_traffic(graph, segment_speeds))
            graph_cache[organisation_id] = (revision, traffic)
    return traffic
