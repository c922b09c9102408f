"""Traffic as the operator states it: by OSM node ids, which survive a new import."""

from typing import NamedTuple


class SegmentSpeed(NamedTuple):
    """The speed in one direction between two consecutive nodes of a way. 0 means closed."""

    from_node_id: int
    to_node_id: int
    speed_kph: int
