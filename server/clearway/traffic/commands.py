from datetime import UTC, datetime, timedelta
from typing import Annotated

import typer

from clearway.csv_files import InvalidCsvError
from clearway.database import open_session
from clearway.settings import StorageSettings
from clearway.traffic.importer import read_segment_speeds, replace_imported_speeds

DEFAULT_LIFETIME_MINUTES = 60
MAX_LIFETIME_MINUTES = 7 * 24 * 60

commands = typer.Typer()


@commands.command()
def import_traffic(
    file: Annotated[
        typer.FileBinaryRead, typer.Argument(help="CSV file of from node, to node, km/h.")
    ],
    expires_in_minutes: Annotated[
        int, typer.Option(min=1, max=MAX_LIFETIME_MINUTES, help="How long the speeds apply.")
    ] = DEFAULT_LIFETIME_MINUTES,
) -> None:
    """Replace the traffic speeds that apply to every user who has "Avoid traffic" on."""
    # Deferred, because they load Numba.
    from clearway.routing.active_map import load_active_graph
    from clearway.routing.traffic_overrides import count_matched_segments

    segment_speeds = read_segment_speeds(file.read())
    settings = StorageSettings()
    with open_session(settings) as session:
        matched_count = count_matched_segments(load_active_graph(session, settings), segment_speeds)
        if segment_speeds and matched_count == 0:
            raise InvalidCsvError(
                "Nothing was imported. No row names two consecutive OSM nodes of a road on the map."
            )
        ends_at = datetime.now(UTC) + timedelta(minutes=expires_in_minutes)
        replace_imported_speeds(session, segment_speeds, ends_at)
    print(
        f"Segment speeds imported: {len(segment_speeds):,}; on the current map: {matched_count:,}; "
        f"they expire in {expires_in_minutes} min"
    )
