"""The sample town's plan, as written in streets.toml and landmarks.toml."""

import tomllib
from pathlib import Path
from typing import Annotated, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict

from dev.osm_document import Offset

PLAN_PATHS = [Path(__file__).with_name(name) for name in ("streets.toml", "landmarks.toml")]

PlanPoint = Annotated[Offset, BeforeValidator(lambda text: text.split(","))]
PlanPoints = Annotated[list[PlanPoint], BeforeValidator(lambda text: text.split())]
Housing = Literal["terraces", "semis", "detached", "shops"]


class PlanModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class Section(PlanModel):
    """A stretch of a street that has further tags."""

    centre: PlanPoint
    length_m: float
    tags: dict[str, str]


class StreetPlan(PlanModel):
    name: str | None = None
    path: PlanPoints
    """Control points of a spline. Its ends snap to earlier streets."""
    tags: dict[str, str] = {"highway": "residential", "maxspeed": "20 mph"}
    housing: Housing | None = None
    is_grade_separated: bool = False
    """Whether it crosses other streets without a junction."""
    sections: list[Section] = []
    bollards: list[PlanPoint] = []
    hump_spacing_m: float | None = None


class Roundabout(PlanModel):
    name: str
    centre: PlanPoint
    radius_m: float
    highway: str


class TurnRestriction(PlanModel):
    restriction: str
    approach: PlanPoint
    junction: PlanPoint
    exit: PlanPoint


class NamedPlace(PlanModel):
    name: str
    type: str = "farm"
    centre: PlanPoint


class Ground(PlanModel):
    """An area without houses."""

    outline: PlanPoints
    footpaths: list[PlanPoints] = []
    tags: dict[str, str]


class BuildingPlan(PlanModel):
    centre: PlanPoint
    size_m: tuple[float, float]
    angle_deg: float = 0
    tags: dict[str, str]


class StartPlan(PlanModel):
    street: str
    near: PlanPoint
    towards: PlanPoint


class DestinationPlan(PlanModel):
    """The address nearest `near` on `street`, or the nearest address that has no street."""

    street: str | None = None
    near: PlanPoint


class TripPlan(PlanModel):
    id: str
    title: str
    start: StartPlan
    destination: DestinationPlan


class TownPlan(PlanModel):
    name: str
    postcode_district: str
    built_up_boundary: PlanPoints
    river_name: str
    river: PlanPoints
    railway: PlanPoints
    roundabouts: list[Roundabout]
    streets: list[StreetPlan]
    turn_restrictions: list[TurnRestriction]
    places: list[NamedPlace]
    grounds: list[Ground]
    buildings: list[BuildingPlan]
    farms: list[NamedPlace]
    shops: list[dict[str, str]]
    default_start: StartPlan
    trips: list[TripPlan]


def load_town_plan() -> TownPlan:
    text = "\n".join(path.read_text(encoding="utf-8") for path in PLAN_PATHS)
    return TownPlan.model_validate(tomllib.loads(text))
