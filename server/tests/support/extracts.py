import os
from pathlib import Path

import pytest


def get_extract_path(file_name):
    """Return the path of a real map extract, or skip the test without OSM_EXTRACT_DIRECTORY."""
    if not os.environ.get("OSM_EXTRACT_DIRECTORY"):
        pytest.skip("OSM_EXTRACT_DIRECTORY is not set")
    return Path(os.environ["OSM_EXTRACT_DIRECTORY"]) / file_name
