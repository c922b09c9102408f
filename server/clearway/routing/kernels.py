"""Compilation of the router's inner loops with Numba."""

import hashlib
from collections.abc import Callable
from pathlib import Path
from typing import ParamSpec, TypeVar

import numba

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

PACKAGE_DIRECTORY = Path(__file__).parents[1]
# The modules whose functions or constants are compiled into another module's kernels.
SHARED_SOURCES = (
    "road_rules/restrictions.py",
    "road_rules/roads.py",
    "routing/costs.py",
    "routing/geometry.py",
    "routing/graph_format.py",
)


def get_cache_directory() -> Path:
    """Return a directory that changes with SHARED_SOURCES.

    Numba invalidates a cached kernel only when its own module changes.
    """
    sources = b"".join((PACKAGE_DIRECTORY / source).read_bytes() for source in SHARED_SOURCES)
    root = Path(numba.config.CACHE_DIR or PACKAGE_DIRECTORY / "__pycache__")
    return root / f"kernels-{hashlib.sha256(sources).hexdigest()[:16]}"


numba.config.CACHE_DIR = str(get_cache_directory())


def kernel(function: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """Compile `function` on first use, cache it on disk, and let it run without the GIL."""
    compiled: Callable[Parameters, ResultT] = numba.njit(cache=True, nogil=True)(function)
    return compiled
