import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TYPE_CHECKING, Annotated

import typer

from clearway.settings import StorageSettings

if TYPE_CHECKING:
    from clearway.map_import.service import ImportSummary

commands = typer.Typer()


@contextmanager
def print_step(description: str) -> Iterator[None]:
    print(f"{description}... ", end="", flush=True)
    started_at_s = time.perf_counter()
    try:
        yield
    except BaseException:
        print("failed", flush=True)
        raise
    print(f"{time.perf_counter() - started_at_s:.1f} s", flush=True)


def print_summary(summary: "ImportSummary") -> None:
    print(f"\nMap version {summary.map_version.data_version} is active.")
    counts = {
        "drivable ways": summary.graph.way_count,
        "directed edges": summary.graph.edge_count,
        "turn restrictions": summary.graph.restriction_count,
        "overlay features": summary.features.overlay_count,
        "buildings": summary.features.building_count,
        "addresses and places": summary.place_count,
    }
    for description, count in counts.items():
        print(f"{count:>12,}  {description}")
    if summary.graph.unparsed_values:
        print("\nTag values that could not be parsed:")
        for tag, count in summary.graph.unparsed_values.most_common():
            print(f"{count:>12,}  {tag}")


@commands.command("import-map")
def import_map_file(
    file: Annotated[Path, typer.Argument(help="An .osm.pbf or .osm file", show_default=False)],
) -> None:
    """Import an OpenStreetMap file and activate it, without interrupting a running server."""
    # Imported here so that other commands do not load osmium and Numba.
    from clearway.map_import.service import import_map

    print_summary(import_map(StorageSettings(), file, print_step))
