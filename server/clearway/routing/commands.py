import typer

from clearway.database import open_session
from clearway.json_lines import process_json_lines
from clearway.routing.schemas import RouteRequest
from clearway.settings import StorageSettings

commands = typer.Typer()


@commands.command()
def compute_routes() -> None:
    """Read one `POST /routes` body per line from stdin, and write one response per line."""
    # Imported here because it loads Numba, which would slow the start of every other command.
    from clearway.routing.batch import BatchRouter

    settings = StorageSettings()
    with open_session(settings) as session:
        process_json_lines(RouteRequest, BatchRouter(session, settings).compute_routes)
