"""Compilation of the router's inner loops with Numba."""

import hashlib
import os
from collections.abc import Callable
from pathlib import Path
from typing import ParamSpec, TypeVar

import numba

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")
# The fields of a named tuple. A kernel returns a list of these several times faster.
PlainTuple = tuple[int, ...]

PACKAGE_DIRECTORY = Path(__file__).parents[1]
# The modules whose functions or constants are compiled into another module's kernels.
SHARED_SOURCES = (
    "road_rules/restrictions.py",
    "road_rules/roads.py",
    "routing/costs.py",
    "routing/geometry.py",
    "routing/graph_format.py",
    "routing/heap.py",
    "routing/kernels.py",
    "routing/labels.py",
    "routing/reachability.py",
)


def get_cache_directory() -> Path:
    """Return a directory that changes with SHARED_SOURCES.

    Numba invalidates a cached kernel only when its own module changes.
    """
    sources = b"".join((PACKAGE_DIRECTORY / source).read_bytes() for source in SHARED_SOURCES)
    root = Path(os.environ.get("NUMBA_CACHE_DIR") or PACKAGE_DIRECTORY / "__pycache__")
    return root / f"kernels-{hashlib.sha256(sources).hexdigest()[:16]}"


# Numba creates its settings at run time, so they are unknown to a type checker.
numba.config.CACHE_DIR = str(get_cache_directory())  # type: ignore[attr-defined]


def kernel(function: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """Compile `function` on first use, cache it on disk, and let it run without the GIL."""
    compiled: Callable[Parameters, ResultT] = numba.njit(cache=True, nogil=True)(function)
    return compiled


def inline_kernel(function: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """Compile `function` into its callers, which saves reference counting of its arrays."""
    compiled: Callable[Parameters, ResultT] = numba.njit(forceinline=True)(function)
    return compiled
