"""The `clearway` console script."""

import atexit
import gc
import sys

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from clearway.entitlements.commands import commands as entitlement_commands
from clearway.errors import ClearwayError, format_validation_errors
from clearway.imagery.commands import commands as imagery_commands
from clearway.map_import.commands import commands as map_import_commands
from clearway.organisations.commands import commands as organisation_commands
from clearway.places.commands import commands as place_commands
from clearway.routing.commands import commands as routing_commands
from clearway.three_words.commands import commands as three_word_commands
from clearway.traffic.commands import commands as traffic_commands

GARBAGE_COLLECTION_THRESHOLD = 100_000

cli = typer.Typer(
    help="Operate a Clearway server. Commands read DATABASE_URL and DATA_DIRECTORY.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

for domain_commands in (
    map_import_commands,
    routing_commands,
    place_commands,
    traffic_commands,
    three_word_commands,
    imagery_commands,
    organisation_commands,
    entitlement_commands,
):
    cli.add_typer(domain_commands)


def reduce_garbage_collection() -> None:
    """Scanning Numba's modules, as they load and at exit, takes a quarter of a short command."""
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    atexit.register(gc.freeze)


def main() -> None:
    """Run the command line, reporting an expected failure as one line and exit status 1."""
    reduce_garbage_collection()
    try:
        cli()
    except (ClearwayError, OSError) as error:
        sys.exit(f"Error: {error}")
    except ValidationError as error:
        sys.exit(f"Error: {format_validation_errors(error.errors())}")
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"Error: cannot use PostgreSQL at DATABASE_URL: {reason}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        sys.exit("Error: the database is not migrated; run `alembic upgrade head` in server/")
