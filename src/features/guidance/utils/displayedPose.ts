import { PUCK_TRANSITION_MS } from '../../../shared/services/mapView';
import { getHeadingDeltaDeg, normaliseHeadingDeg } from '../../../shared/utils/geo';
import type { PositionState } from '../../../store/positionStore';
import { isLowAccuracy } from '../../map/position/fixRules';
import { getPointAt, type Pose } from '../../routing/routeLine';
import { getSpeedMps, isOnRoute } from '../core/selectors';
import type { GuidanceState } from '../core/types';

/** The heading averages the road this far behind and ahead, so that kinks do not shake the map. */
const HEADING_SAMPLE_DISTANCE_M = 6;

/** Returns where the vehicle will be when the puck finishes its glide, so that it does not lag. */
export function getDisplayedDistanceM(guidance: GuidanceState): number {
  const leadM = isOnRoute(guidance) ? (getSpeedMps(guidance) * PUCK_TRANSITION_MS) / 1000 : 0;
  return guidance.distanceM + leadM;
}

/** Returns a point of the route while the vehicle follows it, and otherwise the raw fix. */
export function getDisplayedPose(
  guidance: GuidanceState,
  { fix, headingDeg }: Pick<PositionState, 'fix' | 'headingDeg'>,
): Pose {
  const routePose = getSmoothedPose(guidance);
  const isSnapped = !fix || guidance.isEstimated || (isOnRoute(guidance) && !isLowAccuracy(fix));
  return isSnapped
    ? routePose
    : { lat: fix.lat, lon: fix.lon, headingDeg: headingDeg ?? routePose.headingDeg };
}

function getSmoothedPose(guidance: GuidanceState): Pose {
  const distanceM = getDisplayedDistanceM(guidance);
  const behindDeg = getPointAt(guidance.line, distanceM - HEADING_SAMPLE_DISTANCE_M).headingDeg;
  const aheadDeg = getPointAt(guidance.line, distanceM + HEADING_SAMPLE_DISTANCE_M).headingDeg;
  return {
    ...getPointAt(guidance.line, distanceM),
    headingDeg: normaliseHeadingDeg(behindDeg + getHeadingDeltaDeg(behindDeg, aheadDeg) / 2),
  };
}
