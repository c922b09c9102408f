import type { RouteOrigin } from '../../../shared/api/generated';
import type { PositionFix } from '../../../shared/services/positioning';
import type { Unsubscribe } from '../../../shared/services/subscription';
import { getDistanceM, getHeadingDeltaDeg } from '../../../shared/utils/geo';
import { usePositionStore, watchFixes } from '../../../store/positionStore';
import { getCourseDeg } from '../../map/position/fixRules';

/** Long enough that the routes on screen can be read between changes at driving speed. */
const REFRESH_DISTANCE_M = 150;
const MAX_ORIGIN_OFFSET_M = 25;
const MAX_COURSE_CHANGE_DEG = 60;

/** Calls `onChange` each time the vehicle has moved another `REFRESH_DISTANCE_M`. */
export function watchOriginChanges(onChange: () => void): Unsubscribe {
  let origin = usePositionStore.getState().fix;
  return watchFixes(fix => {
    if (!origin || getDistanceM(origin, fix) >= REFRESH_DISTANCE_M) {
      origin = fix;
      onChange();
    }
  });
}

/** True if the vehicle has moved on, set off or turned since a route was requested at `origin`. */
export function hasLeftOrigin(origin: RouteOrigin, fix: PositionFix): boolean {
  if (getDistanceM(origin, fix) > MAX_ORIGIN_OFFSET_M) {
    return true;
  }
  const courseDeg = getCourseDeg(fix);
  if (courseDeg === null) {
    return false;
  }
  return (
    origin.headingDeg == null ||
    Math.abs(getHeadingDeltaDeg(origin.headingDeg, courseDeg)) > MAX_COURSE_CHANGE_DEG
  );
}
