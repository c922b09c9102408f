/** Which of the marked lanes lead to a manoeuvre. */

import type { Lane, LaneDirection, Maneuver } from '../../../shared/api/generated';
import type { MarkedLane } from './graphFormat';

const ANGLE_DEG_BY_DIRECTION: Record<LaneDirection, number> = {
  sharpLeft: -135,
  left: -90,
  slightLeft: -45,
  straight: 0,
  slightRight: 45,
  right: 90,
  sharpRight: 135,
  uTurn: 180,
};
/** A slip road leaves at a shallow angle, but its lane has a turn arrow. */
const MIN_SIDE_ANGLE_DEG = 50;
const SIGN_BY_SIDE = { left: -1, right: 1 };

/** Recommends the lanes with the best-matching arrow. With no such arrow, it gives no hint. */
export function createLaneHint(
  lanes: MarkedLane[],
  { side, angleDeg }: Pick<Maneuver, 'side' | 'angleDeg'>,
  mayUseBusLanes: boolean,
): Lane[] {
  const sign = side ? SIGN_BY_SIDE[side] : 0;
  const targetDeg = sign * Math.max(Math.abs(angleDeg), MIN_SIDE_ANGLE_DEG);
  const listDeviationsDeg = (lane: MarkedLane) =>
    lane.directions
      .map(direction => ANGLE_DEG_BY_DIRECTION[direction])
      .filter(arrowDeg => arrowDeg * sign >= 0)
      .map(arrowDeg => Math.abs(arrowDeg - targetDeg));

  const deviationsDeg = lanes.filter(lane => !lane.is_bus_lane).flatMap(listDeviationsDeg);
  if (deviationsDeg.length === 0) {
    return [];
  }
  const minDeviationDeg = Math.min(...deviationsDeg);
  return lanes.map(lane => ({
    directions: lane.directions,
    isRecommended:
      (mayUseBusLanes || !lane.is_bus_lane) &&
      listDeviationsDeg(lane).some(deviationDeg => deviationDeg <= minDeviationDeg),
    isBusLane: lane.is_bus_lane,
  }));
}
