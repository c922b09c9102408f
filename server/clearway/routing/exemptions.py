"""The exemptions that a path uses, one for each unbroken run."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from clearway.road_rules.restrictions import EXEMPTION_KIND_BY_EFFECT, Effect
from clearway.routing.geometry import to_degrees, to_metres
from clearway.routing.graph import Graph
from clearway.routing.schemas import ExemptionUse
from clearway.routing.steps import Step
from clearway.routing.vehicle_rules import ALL_EXEMPTIONS
from clearway.vehicles.schemas import ExemptionKind

LABEL_BY_EFFECT = {
    Effect.RESTRICTED_TURN: "Restricted turn",
    Effect.BUS_GATE: "Bus gate",
    Effect.LTN_FILTER: "Traffic filter",
    Effect.BUS_LANE: "Contraflow bus lane",
    Effect.NO_ENTRY: "No entry",
    Effect.EMERGENCY_ACCESS: "Emergency access",
}


@dataclass
class Run:
    effect: Effect
    first_step: Step
    end_distance_dm: int


def uses_exemption(steps: Sequence[Step]) -> bool:
    return any(list_extents(steps))


def list_extents(steps: Sequence[Step]) -> Iterator[Run]:
    """Yield a run for each exemption of each step. One that only its turn needs has no length."""
    for step in steps:
        if effects := (step.turn_effects | step.edge_effects) & ALL_EXEMPTIONS:
            for effect in Effect(effects):
                is_on_edge = step.edge_effects & effect
                yield Run(
                    effect, step, step.end_distance_dm if is_on_edge else step.start_distance_dm
                )


def list_exemptions(graph: Graph, steps: Sequence[Step]) -> list[ExemptionUse]:
    runs: list[Run] = []
    latest_run_by_kind: dict[ExemptionKind, Run] = {}
    for extent in list_extents(steps):
        kind = EXEMPTION_KIND_BY_EFFECT[extent.effect]
        run = latest_run_by_kind.get(kind)
        if run and run.end_distance_dm >= extent.first_step.start_distance_dm:
            run.end_distance_dm = max(run.end_distance_dm, extent.end_distance_dm)
        else:
            runs.append(extent)
            latest_run_by_kind[kind] = extent
    return [describe_run(graph, run) for run in runs]


def describe_run(graph: Graph, run: Run) -> ExemptionUse:
    step = run.first_step
    description = LABEL_BY_EFFECT[run.effect]
    if road := graph.get_text(step.name or step.number):
        description += f" onto {road}" if run.effect is Effect.RESTRICTED_TURN else f" on {road}"
    start_m = to_metres(step.start_distance_dm)
    return ExemptionUse(
        kind=EXEMPTION_KIND_BY_EFFECT[run.effect],
        lat=to_degrees(step.lat),
        lon=to_degrees(step.lon),
        description=description,
        distance_from_start_m=start_m,
        length_m=to_metres(run.end_distance_dm) - start_m,
    )
