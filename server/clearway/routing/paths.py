"""The cheapest path between given points of the road network."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from clearway.routing.costs import IMPASSABLE, Costing, get_span_cost
from clearway.routing.geometry import SpanTable
from clearway.routing.graph import Graph, Span
from clearway.routing.graph_format import U_TURN_DURATION_DS, Records
from clearway.routing.labels import Workspace
from clearway.routing.reachability import TERMINAL, Traversal, list_reachable_edges, probe_approach
from clearway.routing.search import MAX_COST, NOT_FOUND, search_path
from clearway.routing.steps import Step, list_steps


class SearchContext(NamedTuple):
    graph: Graph
    workspace: Workspace
    costing: Costing
    congestion: Records
    """Marked on a path, whether or not `costing` counts it."""


class Start(NamedTuple):
    """One way of setting off."""

    span: Span
    """Runs to the end of its edge."""
    lead: Span | None = None
    """What the vehicle drives before it turns in the road onto `span`, if it does."""
    penalty_ds: int = 0


class Path(NamedTuple):
    cost: int
    spans: SpanTable
    steps: list[Step]

    @property
    def duration_ds(self) -> int:
        return self.steps[-1].total_duration_ds

    @property
    def distance_dm(self) -> int:
        return self.steps[-1].end_distance_dm

    @property
    def hump_count(self) -> int:
        return self.steps[-1].total_hump_count


class PathSearch:
    """A search from any of `starts` to any of `ends`, which are spans from their edges' starts."""

    def __init__(
        self, context: SearchContext, starts: Sequence[Start], ends: Sequence[Span]
    ) -> None:
        self.context = context
        self.starts = starts
        self.ends = ends
        start_costs = {start: self._get_start_cost(start) for start in starts}
        end_costs = {end: self._get_span_cost(end) for end in ends}
        self._onward_starts = [start for start in starts if start_costs[start] != IMPASSABLE]
        self._open_ends = [end for end in ends if end_costs[end] != IMPASSABLE]
        self._terminals = (
            np.array(
                [(item.span.edge, start_costs[item]) for item in self._onward_starts], TERMINAL
            ),
            np.array([(end.edge, end_costs[end]) for end in self._open_ends], TERMINAL),
        )
        self.approach = probe_approach(self._create_traversal())

    def with_hump_penalty(self, hump_penalty_ds: int) -> "PathSearch":
        costing = self.context.costing._replace(hump_penalty_ds=hump_penalty_ds)
        return PathSearch(self.context._replace(costing=costing), self.starts, self.ends)

    def find_path(self, max_cost: int = MAX_COST) -> Path | None:
        """Return the cheapest path that costs at most `max_cost`."""
        best_path = None
        for start in self._list_direct_starts():
            cost = self._get_start_cost(start)
            if cost != IMPASSABLE and cost <= max_cost:
                best_path, max_cost = self._create_path(cost, start, []), cost - 1
        if not self.approach.is_open:
            return best_path

        heap, unit_ds = self.context.workspace.heap, self.context.graph.tables.landmark_unit_ds
        result = search_path(self._create_traversal(), self.approach, heap, unit_ds, max_cost)
        if result.cost == NOT_FOUND:
            return best_path
        start, end = self._onward_starts[result.start_index], self._open_ends[result.end_index]
        return self._create_path(result.cost, start, [result.inner_spans, np.array([end])])

    def list_reachable_edges(self, stop_flags: int = 0) -> NDArray[np.int64]:
        return list_reachable_edges(self._create_traversal(), stop_flags)

    def _list_direct_starts(self) -> Iterator[Start]:
        """Yield each start whose own edge holds an end further along, cut short at that end."""
        for start in self.starts:
            for end in self.ends:
                if end.edge == start.span.edge and end.end_dm >= start.span.start_dm:
                    yield start._replace(span=start.span._replace(end_dm=end.end_dm))

    def _get_span_cost(self, span: Span) -> int:
        return get_span_cost(self.context.graph.arrays, self.context.costing, *span)

    def _get_start_cost(self, start: Start) -> int:
        costs = [self._get_span_cost(start.span), start.penalty_ds]
        if start.lead:
            costs += [self._get_span_cost(start.lead), U_TURN_DURATION_DS]
        return IMPASSABLE if IMPASSABLE in costs else sum(costs)

    def _create_traversal(self) -> Traversal:
        graph, workspace, costing, _ = self.context
        generation = workspace.start_generation()
        return Traversal(graph.arrays, costing, *self._terminals, workspace.labels, generation)

    def _create_path(self, cost: int, start: Start, later_spans: list[SpanTable]) -> Path:
        graph, _, costing, congestion = self.context
        first_spans = [start.lead, start.span] if start.lead else [start.span]
        spans = np.concatenate([np.array(first_spans), *later_spans])
        steps = list_steps(graph.arrays, costing, spans, start.lead is not None, congestion)
        return Path(cost, spans, list(map(Step._make, steps)))
