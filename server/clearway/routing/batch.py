"""Routing for `clearway compute-routes`."""

import time

from sqlalchemy.orm import Session

from clearway.routing.active_map import load_graph_and_traffic
from clearway.routing.graph import Graph
from clearway.routing.schemas import RouteComparison, RouteRequest
from clearway.routing.service import compare_routes
from clearway.routing.traffic_overrides import Traffic
from clearway.routing.warm_up import compile_kernels
from clearway.settings import StorageSettings

# A query takes about as long as a route, so a batch checks for a new map or traffic this rarely.
REFRESH_INTERVAL_S = 0.5


class BatchRouter:
    def __init__(self, session: Session, settings: StorageSettings) -> None:
        self._session = session
        self._settings = settings
        self._graph_and_traffic: tuple[Graph, Traffic] | None = None
        self._refresh_time = 0.0
        compile_kernels()

    def compute_routes(self, request: RouteRequest) -> RouteComparison:
        if self._graph_and_traffic is None or time.monotonic() >= self._refresh_time:
            with self._session.begin():
                self._graph_and_traffic = load_graph_and_traffic(
                    self._session, self._settings, None
                )
            self._refresh_time = time.monotonic() + REFRESH_INTERVAL_S
        return compare_routes(*self._graph_and_traffic, request, self._settings.map_time_zone)
