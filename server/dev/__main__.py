"""The development entry point: `python -m dev prepare`, then `python -m dev serve`.

Each command imports its own large modules, so that the other starts without them.
"""

import sys

import typer
import uvicorn
from pydantic import ValidationError

from clearway.errors import ClearwayError, format_validation_errors
from dev.database import DatabaseSetupError, create_database, migrate_database
from dev.ports import is_port_in_use
from dev.settings import LOOPBACK_ADDRESS, DevSettings

SHUTDOWN_TIMEOUT_S = 2

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_database() -> None:
    """Create, migrate and seed the database at DATABASE_URL."""
    from dev.seed import seed_database

    settings = DevSettings()
    create_database(settings.database_url)
    migrate_database(settings.database_url)
    seed_database(settings)


@cli.command("serve")
def serve_api() -> None:
    """Serve the API with its stand-ins on API_PORT, and the mail sink on the next port."""
    from dev.app import create_dev_app
    from dev.mail_sink import MailSink

    settings = DevSettings()
    for port in (settings.api_port, settings.smtp_port):
        if is_port_in_use(port):
            sys.exit(f"Port {port} is in use: stop the other server, or set API_PORT.")
    with MailSink(settings.smtp_port, prints_codes=True) as mail_sink:
        uvicorn.run(
            create_dev_app(settings, mail_sink),
            host=LOOPBACK_ADDRESS,
            port=settings.api_port,
            # Tile requests would bury every other line.
            access_log=False,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
        )


if __name__ == "__main__":
    try:
        cli()
    except (DatabaseSetupError, ClearwayError) as error:
        sys.exit(str(error))
    except ValidationError as error:
        sys.exit(format_validation_errors(error.errors()))
