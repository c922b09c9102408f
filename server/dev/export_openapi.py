"""Write the API's OpenAPI document: `python -m dev.export_openapi OUTPUT_PATH`."""

import json
from importlib.metadata import version
from pathlib import Path

import typer
from fastapi import FastAPI

from clearway.api import api_router


def export_openapi(output_path: Path) -> None:
    app = FastAPI(title="Clearway", version=version("clearway"))
    app.include_router(api_router)
    output_path.write_text(json.dumps(app.openapi(), indent=2) + "\n")


if __name__ == "__main__":
    typer.run(export_openapi)
