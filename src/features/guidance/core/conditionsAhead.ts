import type { TrafficCondition } from '../../../shared/api/generated';
import {
  createLineSegments,
  decodePolyline,
  getSegmentsBetween,
  type LineSegment,
} from '../../routing/routeLine';
import { findRouteSegmentAt } from '../../routing/routeSegments';
import type { GuidanceState } from './types';

/**
 * Returns the conditions that call for a new route: closures on the rest of the route and, with
 * "Avoid traffic" on, congestion that the router did not know of.
 */
export function findConditionsAhead(
  { route, line, distanceM }: GuidanceState,
  conditions: TrafficCondition[],
): TrafficCondition[] {
  const candidates = conditions.filter(({ kind }) => kind === 'closure' || route.avoidTraffic);
  if (candidates.length === 0) {
    return [];
  }
  const segmentsAhead = getSegmentsBetween(line, distanceM, line.lengthM);
  const freeFlowingSegments = segmentsAhead.filter(
    ({ startDistanceM, endDistanceM }) =>
      !findRouteSegmentAt(route, (startDistanceM + endDistanceM) / 2)?.isCongested,
  );
  const keysByKind = {
    closure: new Set(segmentsAhead.map(getSegmentKey)),
    congestion: new Set(freeFlowingSegments.map(getSegmentKey)),
  };
  return candidates.filter(({ kind, stretches }) =>
    stretches
      .flatMap(({ polyline }) => createLineSegments(decodePolyline(polyline)))
      .some(segment => keysByKind[kind].has(getSegmentKey(segment))),
  );
}

/** Routes and conditions are drawn through the same map nodes, so their coordinates are equal. */
function getSegmentKey({ start, end }: LineSegment): string {
  return [...start, ...end].join();
}
