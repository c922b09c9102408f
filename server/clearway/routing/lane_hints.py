"""Which of the marked lanes lead to a manoeuvre."""

from collections.abc import Sequence

from clearway.road_rules.lanes import LaneDirection, MarkedLane
from clearway.routing.schemas import Lane, Side

ANGLE_DEG_BY_DIRECTION = {
    LaneDirection.SHARP_LEFT: -135,
    LaneDirection.LEFT: -90,
    LaneDirection.SLIGHT_LEFT: -45,
    LaneDirection.STRAIGHT: 0,
    LaneDirection.SLIGHT_RIGHT: 45,
    LaneDirection.RIGHT: 90,
    LaneDirection.SHARP_RIGHT: 135,
    LaneDirection.U_TURN: 180,
}
# A slip road leaves at a shallow angle, but its lane has a turn arrow.
MIN_SIDE_ANGLE_DEG = 50
SIGN_BY_SIDE = {Side.LEFT: -1, None: 0, Side.RIGHT: 1}


def create_lane_hint(
    lanes: Sequence[MarkedLane], side: Side | None, angle_deg: int, may_use_bus_lanes: bool
) -> list[Lane]:
    """Recommend the lanes with the best-matching arrow. With no such arrow, give no hint."""
    sign = SIGN_BY_SIDE[side]
    target_deg = sign * max(abs(angle_deg), MIN_SIDE_ANGLE_DEG)

    def list_deviations_deg(lane: MarkedLane) -> list[int]:
        arrows_deg = (ANGLE_DEG_BY_DIRECTION[direction] for direction in lane.directions)
        return [abs(arrow_deg - target_deg) for arrow_deg in arrows_deg if arrow_deg * sign >= 0]

    public_lanes = [lane for lane in lanes if not lane.is_bus_lane]
    deviations_deg = [deviation for lane in public_lanes for deviation in list_deviations_deg(lane)]
    if not deviations_deg:
        return []
    return [
        Lane(
            directions=list(lane.directions),
            is_recommended=(may_use_bus_lanes or not lane.is_bus_lane)
            and any(deviation <= min(deviations_deg) for deviation in list_deviations_deg(lane)),
            is_bus_lane=lane.is_bus_lane,
        )
        for lane in lanes
    ]
