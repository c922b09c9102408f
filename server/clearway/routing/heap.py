"""A binary min-heap in a preallocated array, which makes a search a third faster than `heapq` does.

Element 0 holds the size, and the children of element `i` are `2 * i` and `2 * i + 1`.
"""

import numpy as np
from numpy.typing import NDArray

from clearway.routing.kernels import kernel

Heap = NDArray[np.int64]


@kernel
def push_entry(heap: Heap, entry: int) -> None:
    """The caller must ensure that `heap` has room."""
    heap[0] += 1
    index = heap[0]
    while index > 1 and heap[index >> 1] > entry:
        heap[index] = heap[index >> 1]
        index >>= 1
    heap[index] = entry


@kernel
def pop_entry(heap: Heap) -> int:
    minimum: int = heap[1]
    entry = heap[heap[0]]
    size = heap[0] = heap[0] - 1
    index = 1
    while 2 * index <= size:
        # A right child beyond the end is `entry` itself, so choosing it ends the loop.
        child = 2 * index + (heap[2 * index + 1] < heap[2 * index])
        if heap[child] >= entry:
            break
        heap[index] = heap[child]
        index = child
    heap[index] = entry
    return minimum
