"""The positions of humps along links. A hump at a vertex belongs to the turns through it."""

import numpy as np

from clearway.graph_build.links import Network
from clearway.graph_build.tables import Integers, expand_ranges, get_range_starts
from clearway.road_rules.humps import HUMP_SPACING_M
from clearway.routing.graph_format import DM_PER_M, Records, define_record

HUMP = define_record(link="i4", offset_dm="i4")
# A way that is drawn slightly short of a whole number of spacings still gets its last hump.
WAY_LENGTH_TOLERANCE_DM = 50


def locate_humps(network: Network) -> Records:
    """Return all humps, sorted by link and offset."""
    return np.sort(np.concatenate([locate_node_humps(network), locate_way_humps(network)]))


def create_humps(links: Integers, offsets_dm: Integers) -> Records:
    humps = np.zeros(len(links), HUMP)
    humps["link"], humps["offset_dm"] = links, offsets_dm
    return humps


def locate_node_humps(network: Network) -> Records:
    links, points = network.links, network.points
    is_hump = network.node_attributes["is_hump"][points["tag_set"], 0]
    is_hump[links["first_point"]] = is_hump[links["last_point"]] = False
    hump_links = np.searchsorted(links["last_point"], np.flatnonzero(is_hump))
    return create_humps(hump_links, points["offset_dm"][is_hump])


def locate_way_humps(network: Network) -> Records:
    """Spread the humps of each calmed way evenly along it, whatever its division into links."""
    is_calmed = np.logical_or.reduce(network.way_attributes["has_humps"], axis=1)
    link_indexes = np.flatnonzero(is_calmed[network.ways["tag_set"][network.links["way"]]])
    link_indexes = link_indexes[np.argsort(network.links["file_order"][link_indexes])]
    lengths_dm = network.links["length_dm"][link_indexes]
    _, ways = np.unique(network.links["way"][link_indexes], return_inverse=True)

    way_lengths_dm = np.bincount(ways, lengths_dm).astype(np.int64)
    way_hump_counts = (way_lengths_dm + WAY_LENGTH_TOLERANCE_DM) // (HUMP_SPACING_M * DM_PER_M)
    spacings_dm = (way_lengths_dm / np.maximum(way_hump_counts, 1))[ways]
    starts_dm = get_range_starts(lengths_dm) - get_range_starts(way_lengths_dm)[ways]

    # Hump n of a way lies n + 0.5 spacings from its start.
    first_ordinals = np.ceil(starts_dm / spacings_dm - 0.5).astype(np.int64)
    end_ordinals = np.ceil((starts_dm + lengths_dm) / spacings_dm - 0.5).astype(np.int64)
    counts = end_ordinals - first_ordinals
    way_offsets_dm = (expand_ranges(first_ordinals, counts) + 0.5) * np.repeat(spacings_dm, counts)
    offsets_dm = way_offsets_dm.astype(np.int64) - np.repeat(starts_dm, counts)
    return create_humps(np.repeat(link_indexes, counts), offsets_dm)
