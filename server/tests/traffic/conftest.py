"""
       n ---- Back Lane ---- o
       |                     |
w ---- a ---- m ------------ b ---- e
              Front Street
"""

from datetime import datetime, timedelta

import pytest
from typer.testing import CliRunner

from clearway.cli import cli
from clearway.traffic.road_map import MapView
from clearway.traffic.stretches import StretchKey
from tests.routing.support import AMBULANCE
from tests.support.osm import OsmMap

EXEMPT_AMBULANCE = {
    **AMBULANCE,
    "exemptionKinds": ["restrictedTurn", "busGate", "ltnFilter", "busLane", "noEntry"],
}


@pytest.fixture
def osm_map(import_osm):
    osm_map = OsmMap(
        {"w": (-100, 0), "a": (0, 0), "m": (100, 0), "b": (300, 0), "e": (400, 0)}
        | {"n": (0, 100), "o": (300, 100)}
    )
    osm_map.add_way("w a", {"highway": "residential", "name": "West Road"})
    osm_map.add_way("a m b", {"highway": "residential", "name": "Front Street"})
    osm_map.add_way("a n o b", {"highway": "residential", "name": "Back Lane"})
    osm_map.add_way("b e", {"highway": "residential", "name": "East Road"})
    import_osm(osm_map)
    return osm_map


@pytest.fixture
def compute_route(osm_map, member_client):
    def compute(origin="w", destination="e", client=member_client, avoid_traffic=False):
        body = {
            "origin": osm_map.get_position(origin),
            "destination": osm_map.get_position(destination),
            "profile": EXEMPT_AMBULANCE,
            "patientMode": False,
            "avoidTraffic": avoid_traffic,
        }
        return client.post("/routes", json=body).raise_for_status().json()["exempt"]

    return compute


@pytest.fixture
def is_detoured(compute_route):
    """Whether the route is the 700 m one by Back Lane and not the 500 m one by Front Street."""
    return lambda **options: compute_route(**options)["distanceM"] > 600


@pytest.fixture
def submit_entry(osm_map, console_client, settings):
    """Submit the editor. Each stretch is named by the two nodes of its first segment."""

    def format_key(from_node, to_node):
        return StretchKey(
            **osm_map.get_position(from_node),
            from_node_id=osm_map.get_id(from_node),
            to_node_id=osm_map.get_id(to_node),
        ).model_dump_json()

    def submit(segments=("a m",), path="/console/traffic", **fields):
        ends_at = datetime.now(settings.map_time_zone) + timedelta(hours=3)
        form = {
            "view": MapView(**osm_map.get_position("m")).model_dump_json(),
            "stretch_keys": [format_key(*segment.split()) for segment in segments],
            "speed_kph": 0,
            "ends_at": f"{ends_at:%Y-%m-%dT%H:%M}",
        }
        return console_client.post(path, data=form | fields)

    return submit


@pytest.fixture
def import_speeds(osm_map, tmp_path):
    """Run `clearway import-traffic` on `template`, in which {a} stands for the id of node a."""

    def run_command(template, *options):
        path = tmp_path / "speeds.csv"
        path.write_text(template.format(**{name: osm_map.get_id(name) for name in "wambe"}))
        return CliRunner().invoke(cli, ["import-traffic", str(path), *options])

    return run_command
