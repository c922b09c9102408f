import typer

from clearway.database import open_session
from clearway.json_lines import process_json_lines
from clearway.places.schemas import PlaceSearchRequest, PlaceSearchResponse
from clearway.places.search import run_search
from clearway.settings import StorageSettings

commands = typer.Typer()


@commands.command()
def search_places() -> None:
    """Read one POST /places/search body per line on stdin and write one response per line."""
    with open_session(StorageSettings()) as session:

        def handle_request(request: PlaceSearchRequest) -> PlaceSearchResponse:
            # One transaction per line, so that none stays open while stdin is idle.
            with session.begin():
                return run_search(session, request)

        process_json_lines(PlaceSearchRequest, handle_request)
