from typing import Annotated

import typer

from clearway.database import open_session
from clearway.settings import StorageSettings

commands = typer.Typer()


@commands.command()
def import_three_words(
    file: Annotated[typer.FileBinaryRead, typer.Argument(help="CSV file of words, lat, lon.")],
) -> None:
    """Add or update three-word addresses that you hold from another scheme."""
    # Deferred, because it reads the word lists and the grid.
    from clearway.three_words.importer import import_addresses

    with open_session(StorageSettings()) as session:
        address_count = import_addresses(session, file.read())
    print(f"Three-word addresses imported: {address_count:,}")
