"""The working memory of a search: one label per edge, reused without being cleared."""

from collections.abc import Iterator
from contextlib import contextmanager
from weakref import WeakKeyDictionary

import numpy as np

from clearway.routing.graph import Graph
from clearway.routing.graph_format import define_record

# A label belongs to the traversal whose `generation` it holds, and counts as unset for any other.
LABEL = define_record(generation="i4", cost="i4", estimate="i4", predecessor="i4")
# More than the starts, or one edge, can push between two checks of the heap's size.
HEAP_RESERVE = 1 << 18
MAX_GENERATION = np.iinfo(np.int32).max


class Workspace:
    def __init__(self, graph: Graph) -> None:
        # The operating system backs only the pages that a search touches.
        self.labels = np.zeros(len(graph.arrays.edges), LABEL)
        self.heap = np.zeros(len(graph.arrays.turns) + 2 * HEAP_RESERVE, np.int64)
        self._generation = 0

    def start_generation(self) -> int:
        if self._generation == MAX_GENERATION:
            self.labels["generation"] = self._generation = 0
        self._generation += 1
        return self._generation


idle_workspaces: WeakKeyDictionary[Graph, list[Workspace]] = WeakKeyDictionary()


@contextmanager
def acquire_workspace(graph: Graph) -> Iterator[Workspace]:
    """Yield a workspace that no other thread is using."""
    pool = idle_workspaces.setdefault(graph, [])
    try:
        workspace = pool.pop()
    except IndexError:
        workspace = Workspace(graph)
    try:
        yield workspace
    finally:
        pool.append(workspace)
