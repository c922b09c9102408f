import type { PositionFix } from '../../../shared/services/positioning';
import { getDistanceM } from '../../../shared/utils/geo';
import { advanceHypotheses, isSameRoad, type Hypothesis } from './hypotheses';
import type { Road, RoadNetwork } from './RoadNetwork';

/** A less accurate fix could be on any of several roads, and a wrong name is worse than none. */
const MAX_MATCHABLE_ACCURACY_M = 100;
/** After a longer gap between fixes, the speed says little about the distance driven. */
const MAX_FIX_INTERVAL_S = 10;
const MAX_PARKED_SPEED_MPS = 0.5;
const MAX_PARKED_DRIFT_M = 35;
/** Another road must be this much more likely before it replaces the one that is shown. */
const ROAD_SWITCH_COST_MARGIN = 0.5;

/** Follows one vehicle along the roads, fix by fix. */
export class RoadMatcher {
  private hypotheses: Hypothesis[] = [];
  private matchedFix: PositionFix | undefined;
  private previousFix: PositionFix | undefined;
  private road: Road | null = null;

  /** Returns the road that the vehicle is on, or null. `network` may differ between calls. */
  matchFix(fix: PositionFix, network: RoadNetwork): Road | null {
    if (fix.accuracyM > MAX_MATCHABLE_ACCURACY_M) {
      return null;
    }
    if (!this.isParked(fix)) {
      const travelM = this.previousFix && estimateTravelM(this.previousFix, fix);
      const previous = travelM === undefined ? [] : this.hypotheses;
      this.hypotheses = advanceHypotheses(previous, { network, fix, travelM: travelM ?? 0 });
      this.matchedFix = fix;
      this.road = this.selectRoad();
    }
    this.previousFix = fix;
    return this.road;
  }

  /** A parked vehicle's fixes drift, which is no evidence unless they become far more accurate. */
  private isParked(fix: PositionFix): boolean {
    return (
      this.matchedFix !== undefined &&
      fix.speedMps !== null &&
      fix.speedMps <= MAX_PARKED_SPEED_MPS &&
      fix.accuracyM >= this.matchedFix.accuracyM / 2 &&
      getDistanceM(this.matchedFix, fix) <= MAX_PARKED_DRIFT_M
    );
  }

  private selectRoad(): Road | null {
    const shownRoad = this.road;
    const onShownRoad = this.hypotheses.find(
      ({ segment, cost }) =>
        shownRoad && isSameRoad(segment.road, shownRoad) && cost <= ROAD_SWITCH_COST_MARGIN,
    );
    return (onShownRoad ?? this.hypotheses[0])?.segment.road ?? null;
  }
}

/** Prefers the receiver's speed, which is far more precise than the distance between two fixes. */
function estimateTravelM(from: PositionFix, to: PositionFix): number | undefined {
  const elapsedS = (to.at - from.at) / 1000;
  if (elapsedS < 0 || elapsedS > MAX_FIX_INTERVAL_S) {
    return undefined;
  }
  return from.speedMps === null || to.speedMps === null
    ? getDistanceM(from, to)
    : ((from.speedMps + to.speedMps) / 2) * elapsedS;
}
