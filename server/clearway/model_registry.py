"""Registration of every domain's tables, for processes that do not import the whole API."""

import importlib
from pathlib import Path


def import_all_models() -> None:
    for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
        importlib.import_module(f"clearway.{models_path.parent.name}.models")
