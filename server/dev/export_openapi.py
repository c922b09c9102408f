"""Print the API's OpenAPI document: `python -m dev.export_openapi`."""

import json
from importlib.metadata import version

from fastapi import FastAPI

from clearway.api import api_router

if __name__ == "__main__":
    app = FastAPI(title="Clearway", version=version("clearway"))
    app.include_router(api_router)
    print(json.dumps(app.openapi(), indent=2, ensure_ascii=False))
