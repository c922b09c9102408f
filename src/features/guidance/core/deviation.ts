import type { PositionFix } from '../../../shared/services/positioning';
import { isMoving } from '../../map/position/fixRules';
import type { RouteMatch } from './routeMatching';
import type { GuidanceState } from './types';

const OFF_ROUTE_OFFSET_M = 40;
const OFF_ROUTE_DURATION_MS = 3000;
const MIN_REVERSE_COURSE_ERROR_DEG = 135;
/** Below `OFF_ROUTE_OFFSET_M`, so that the drift of a parked vehicle does not join and leave. */
const MAX_PARKED_JOIN_OFFSET_M = 20;
const MIN_DRIVING_AWAY_DISTANCE_M = 20;

type Deviation = Pick<GuidanceState, 'hasJoinedRoute' | 'minOffsetM' | 'deviationStartedAt'>;

export function trackDeviation(
  previous: Deviation,
  fix: PositionFix,
  match: RouteMatch,
): Deviation {
  const joinOffsetM = isMoving(fix) ? OFF_ROUTE_OFFSET_M : MAX_PARKED_JOIN_OFFSET_M;
  const hasJoinedRoute = previous.hasJoinedRoute || match.offsetM <= joinOffsetM;
  const minOffsetM = Math.min(previous.minOffsetM, match.offsetM);
  const isDeviating = hasJoinedRoute
    ? match.offsetM > OFF_ROUTE_OFFSET_M || match.courseErrorDeg >= MIN_REVERSE_COURSE_ERROR_DEG
    : isMoving(fix) && match.offsetM - minOffsetM >= MIN_DRIVING_AWAY_DISTANCE_M;
  const deviationStartedAt = isDeviating ? (previous.deviationStartedAt ?? fix.at) : null;
  return { hasJoinedRoute, minOffsetM, deviationStartedAt };
}

export function isOffRoute({ deviationStartedAt, lastFix }: GuidanceState): boolean {
  return (
    deviationStartedAt !== null &&
    lastFix !== null &&
    lastFix.at - deviationStartedAt >= OFF_ROUTE_DURATION_MS
  );
}
