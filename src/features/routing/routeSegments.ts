import type { Route, RouteSegment } from '../../shared/api/generated';
import { getFraction } from './routeLine';
import { findIntervalIndex, getItemAt } from './sortedArrays';

/** Returns the road's attributes at `distanceM`. A route of zero length may have none. */
export function findRouteSegmentAt(route: Route, distanceM: number): RouteSegment | undefined {
  return route.segments[findRouteSegmentIndex(route, distanceM)];
}

/** Returns the router's driving time from `distanceM` to the end of `route`. */
export function getRemainingDurationS(route: Route, distanceM: number): number {
  if (distanceM >= route.distanceM) {
    return 0;
  }
  const index = findRouteSegmentIndex(route, distanceM);
  const start = route.segments[index - 1] ?? { endDistanceM: 0, endDurationS: 0 };
  const end = getItemAt(route.segments, index);
  const fraction = getFraction(distanceM, start.endDistanceM, end.endDistanceM);
  const elapsedS = start.endDurationS + (end.endDurationS - start.endDurationS) * fraction;
  return Math.max(0, route.durationS - elapsedS);
}

function findRouteSegmentIndex(route: Route, distanceM: number): number {
  return findIntervalIndex(route.segments, distanceM, segment => segment.endDistanceM);
}
