"""The limits on the no-entry exemption that depend on geometry rather than on tags."""

from collections import defaultdict
from collections.abc import Iterator

import numpy as np
import shapely

from clearway.graph_build.links import Network, get_longitude_scales
from clearway.graph_build.sequences import RestrictedSequence
from clearway.graph_build.tables import Mask, has_flag
from clearway.road_rules.restrictions import ALWAYS_CLOSED
from clearway.routing.graph_format import DM_PER_MICRODEGREE, EdgeFlag, Records

MAX_RUN_LENGTH_DM = 1500
MAX_CARRIAGEWAY_SEPARATION_DM = 350
# The cosine of 150 degrees.
MAX_OPPOSING_ALIGNMENT = -0.866


def find_unsafe_no_entry_edges(edges: Records, network: Network) -> Mask:
    is_too_long = edges["length_dm"] > MAX_RUN_LENGTH_DM
    roundabout_vertices = edges["start_vertex"][has_flag(edges, EdgeFlag.ROUNDABOUT)]
    # Nobody who enters or leaves a roundabout expects oncoming traffic on its one-way arm.
    is_arm = np.isin(edges["start_vertex"], roundabout_vertices)
    is_arm |= np.isin(edges["end_vertex"], roundabout_vertices)
    is_unsafe: Mask = is_too_long | is_arm | find_dual_carriageways(edges, network)
    return has_flag(edges, EdgeFlag.NO_ENTRY) & is_unsafe


def find_dual_carriageways(edges: Records, network: Network) -> Mask:
    """Mark one-way roads that have an opposing one of the same name and number beside them.

    Few dual carriageways are tagged as such.
    """
    is_identified = (edges["name"] != 0) | (edges["number"] != 0)
    is_with_flow = has_flag(edges, EdgeFlag.ONE_WAY) & ~has_flag(edges, EdgeFlag.NO_ENTRY)
    candidates = edges[is_with_flow & is_identified]
    links = network.links[candidates["link"]]
    ends = network.points[np.stack([links["first_point"], links["last_point"]], axis=1)]
    scale = get_longitude_scales(network.points["lat"].mean())
    chords_dm = np.stack([ends["lon"] * scale, ends["lat"]], axis=2) * DM_PER_MICRODEGREE
    vectors = chords_dm[:, 1] - chords_dm[:, 0]
    vectors[has_flag(candidates, EdgeFlag.REVERSED)] *= -1
    vectors /= np.maximum(np.linalg.norm(vectors, axis=1, keepdims=True), 1)

    own, other = shapely.STRtree(np.asarray(shapely.linestrings(chords_dm))).query(
        shapely.points(chords_dm.mean(axis=1)), "dwithin", MAX_CARRIAGEWAY_SEPARATION_DM
    )
    is_pair = (
        (candidates["name"][own] == candidates["name"][other])
        & (candidates["number"][own] == candidates["number"][other])
        & (np.vecdot(vectors[own], vectors[other]) < MAX_OPPOSING_ALIGNMENT)
    )
    return np.isin(edges["link"], candidates["link"][own[is_pair]])


def list_overlong_runs(edges: Records, turns: Records) -> Iterator[RestrictedSequence]:
    """Yield each shortest sequence of no-entry edges that exceeds the limit."""
    is_no_entry = has_flag(edges, EdgeFlag.NO_ENTRY)
    run_turns = turns[is_no_entry[turns["from_edge"]] & is_no_entry[turns["to_edge"]]]
    successors = defaultdict(list)
    for from_edge, to_edge in run_turns[["from_edge", "to_edge"]].tolist():
        successors[from_edge].append(to_edge)

    lengths_dm = edges["length_dm"]
    runs: list[tuple[int, ...]] = [(edge,) for edge in successors]
    while runs:
        run = runs.pop()
        for edge in successors.get(run[-1], ()):
            longer_run = (*run, edge)
            if edge in run or sum(map(lengths_dm.item, longer_run)) > MAX_RUN_LENGTH_DM:
                yield RestrictedSequence(longer_run, (ALWAYS_CLOSED,))
            else:
                runs.append(longer_run)
