"""The reader of the scenario files, whose format scenarios/README.md describes."""

import re
from functools import cached_property
from pathlib import Path

import polyline
import yaml
from pydantic import ConfigDict

from clearway.schemas import ApiModel
from clearway.vehicles.schemas import ExemptionKind
from tests.routing.support import create_request_body
from tests.support.osm import OsmMap

SCENARIO_DIRECTORY = Path(__file__).parents[3] / "scenarios"
POSITION_TOLERANCE_DEG = 2e-6


def parse_tags(text):
    return dict(item.split("=", 1) for item in re.split(r", (?=[\w:]+=)", text)) if text else {}


class StrictModel(ApiModel):
    model_config = ConfigDict(extra="forbid", coerce_numbers_to_str=True)


class Case(StrictModel):
    name: str
    trip: str
    profile: dict | None = None
    heading_deg: int | None = None
    street: str | None = None
    entrance: str | None = None
    blocked: tuple[str, ...] = ()
    patient_mode: bool = False
    depart_at: str = "2027-01-11T12:00:00Z"
    expected: dict


class Scenario(StrictModel):
    name: str
    grid_m: float = 50
    map: str
    ways: dict[str, str | None]
    nodes: dict[str, str] | None = None
    restrictions: dict[str, str] | None = None
    cases: list[Case]

    @cached_property
    def offsets(self):
        offsets = {}
        for row, line in enumerate(self.map.splitlines()):
            for match in re.finditer(r"[a-z\d]", line):
                assert match[0] not in offsets, f"{self.name} draws {match[0]} twice"
                offsets[match[0]] = (match.start() * self.grid_m / 2, -row * self.grid_m)
        return offsets

    @cached_property
    def osm_map(self):
        osm_map = OsmMap()
        tags_by_node = dict.fromkeys(filter(str.isalpha, self.offsets)) | (self.nodes or {})
        for name, tags in tags_by_node.items():
            osm_map.add_node(name, self.offsets[name], parse_tags(tags))
        for names, tags in self.ways.items():
            osm_map.add_way(" ".join(names), {"highway": "residential"} | parse_tags(tags))
        for members, tags in (self.restrictions or {}).items():
            first, *via, last = (" ".join(member) for member in members.split())
            osm_map.add_relation(
                [("from", first), *(("via", member) for member in via), ("to", last)],
                {"type": "restriction"} | parse_tags(tags),
            )
        return osm_map

    def get_position(self, name):
        return self.osm_map.get_position(self.offsets[name])

    def create_request_body(self, case):
        origin, destination = map(self.get_position, case.trip.split())
        entrance = case.entrance and self.get_position(case.entrance)
        profile = dict(case.profile or {})
        if profile.get("exemptionKinds") == "all":
            profile["exemptionKinds"] = list(ExemptionKind)
        return create_request_body(
            origin | {"headingDeg": case.heading_deg},
            destination | {"street": case.street, "entrance": entrance},
            profile,
            patientMode=case.patient_mode,
            departAt=case.depart_at,
            blockedPositions=[self.get_position(name) for name in case.blocked],
        )

    def list_passed_nodes(self, route):
        nodes = {name: self.get_position(name) for name in self.offsets if name.isalpha()}
        return "".join(
            name
            for lat, lon in polyline.decode(route.polyline, 6)
            for name, node in nodes.items()
            if max(abs(node["lat"] - lat), abs(node["lon"] - lon)) < POSITION_TOLERANCE_DEG
        )

    def summarise_route(self, route):
        """Return `route` under every key that a case's `expected` may have."""
        *turns, arrival = route.maneuvers
        return {
            "nodes": self.list_passed_nodes(route),
            "endsOn": arrival.road_name,
            "exemptions": [exemption.description for exemption in route.exemptions_used],
            "maneuvers": [format_maneuver(maneuver) for maneuver in turns],
            "lanes": [lane.is_recommended for lane in route.maneuvers[0].lanes],
            "signpost": route.maneuvers[0].signposted_destination,
            "arrivalSide": arrival.side,
            "humpCount": route.hump_count,
            "walkDistanceM": route.walk_distance_m,
        }


def format_maneuver(maneuver):
    detail = maneuver.side if maneuver.type == "keep" else maneuver.exit_number
    parts = (maneuver.type, detail, maneuver.road_name or maneuver.road_number)
    return " ".join(str(part) for part in parts if part)


def load_scenarios():
    return [
        Scenario.model_validate(scenario)
        for path in sorted(SCENARIO_DIRECTORY.glob("*.yaml"))
        for scenario in yaml.safe_load(path.read_text())
    ]
