"""The markers of a node or a way, derived from the rules that the router applies to it."""

from collections.abc import Iterable, Iterator
from functools import lru_cache
from typing import NamedTuple

from clearway.graph_build.osm_reader import TagSet
from clearway.map_features.schemas import OverlayKind
from clearway.road_rules.humps import is_hump
from clearway.road_rules.passage import Passage, get_node_passage, get_way_passage
from clearway.road_rules.roads import Direction, Tags
from clearway.vehicles.schemas import ExemptionKind

CENTIMETRES_PER_METRE = 100
KILOGRAMS_PER_TONNE = 1000
CACHED_TAG_SET_COUNT = 20_000
OVERLAY_KINDS_BY_EXEMPTION = {
    ExemptionKind.BUS_GATE: OverlayKind.BUS_GATE,
    ExemptionKind.LTN_FILTER: OverlayKind.LTN_FILTER,
}


class Overlay(NamedTuple):
    kind: OverlayKind
    max_width_m: float | None = None
    max_height_m: float | None = None
    max_length_m: float | None = None
    max_weight_t: float | None = None


@lru_cache(CACHED_TAG_SET_COUNT)
def list_node_overlays(rule_tags: TagSet) -> list[Overlay]:
    """Return the markers of a node that lies on a road."""
    tags = dict(rule_tags)
    passages = [get_node_passage(tags, direction) for direction in Direction]
    return list_overlays(tags, passages) if any(passages) else [Overlay(OverlayKind.BARRIER)]


@lru_cache(CACHED_TAG_SET_COUNT)
def list_way_overlays(rule_tags: TagSet) -> list[Overlay]:
    tags = dict(rule_tags)
    return list_overlays(tags, [get_way_passage(tags, direction) for direction in Direction])


def list_overlays(tags: Tags, passages: Iterable[Passage | None]) -> list[Overlay]:
    overlays = [Overlay(OverlayKind.HUMP)] if is_hump(tags) else []
    for passage in filter(None, passages):
        overlays += generate_passage_overlays(passage)
    return list(dict.fromkeys(overlays))


def generate_passage_overlays(passage: Passage) -> Iterator[Overlay]:
    for exemption_kind, overlay_kind in OVERLAY_KINDS_BY_EXEMPTION.items():
        if exemption_kind in passage.exemptions:
            yield Overlay(overlay_kind)
    limits = passage.limits
    if any(limits):
        yield Overlay(
            OverlayKind.DIMENSION_LIMIT,
            max_width_m=limits.width_cm and limits.width_cm / CENTIMETRES_PER_METRE,
            max_height_m=limits.height_cm and limits.height_cm / CENTIMETRES_PER_METRE,
            max_length_m=limits.length_cm and limits.length_cm / CENTIMETRES_PER_METRE,
            max_weight_t=limits.weight_kg and limits.weight_kg / KILOGRAMS_PER_TONNE,
        )
