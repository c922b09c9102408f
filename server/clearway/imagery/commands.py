import sys
from pathlib import Path
from typing import Annotated

import typer
from rich.progress import track

from clearway.database import open_session
from clearway.settings import StorageSettings

commands = typer.Typer()


def list_visible_files(directory: Path) -> list[Path]:
    """Return the relative paths of the files under `directory`, except hidden ones."""
    paths = (path.relative_to(directory) for path in directory.rglob("*") if path.is_file())
    return sorted(path for path in paths if not any(part.startswith(".") for part in path.parts))


@commands.command()
def import_imagery(
    directory: Annotated[
        Path, typer.Argument(exists=True, file_okay=False, help="Searched recursively.")
    ],
) -> None:
    """Add street photos that every user can see. Exits with status 1 if any is rejected."""
    # Deferred, because it loads Pillow and GeoAlchemy.
    from clearway.imagery.store import PhotoImporter

    relative_paths = list_visible_files(directory)
    if not relative_paths:
        raise typer.BadParameter(f"{directory} contains no files")
    settings = StorageSettings()
    with open_session(settings) as session:
        importer = PhotoImporter(session, settings.data_directory)
        for relative_path in track(relative_paths, "Importing", disable=not sys.stdout.isatty()):
            importer.import_path(directory, relative_path)
            # An interrupted import keeps its photos, and a second run skips them.
            session.commit()
    for file_name, cause in importer.rejections:
        print(f"Rejected {file_name}: {cause}", file=sys.stderr)
    print(
        f"Photos added: {len(importer.added_file_names):,}; "
        f"already stored: {len(importer.duplicate_file_names):,}; "
        f"rejected: {len(importer.rejections):,}"
    )
    if importer.rejections:
        raise typer.Exit(1)
