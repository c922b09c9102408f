from typing import Annotated

from fastapi import Depends

from clearway.dependencies import AppSettings, DatabaseSession
from clearway.routing.active_map import load_active_graph
from clearway.routing.graph import Graph


def get_active_graph(session: DatabaseSession, settings: AppSettings) -> Graph:
    return load_active_graph(session, settings)


ActiveGraph = Annotated[Graph, Depends(get_active_graph)]
