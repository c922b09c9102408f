import { requestRoutes } from '../../src/features/routing/requestRoutes';
import {
  createRouteLine,
  getPointAt,
  projectOntoSegments,
  type RouteLine,
} from '../../src/features/routing/routeLine';
import type { Route } from '../../src/shared/api/generated';
import { createRuler, toLonLat, toPosition } from '../../src/shared/utils/geo';
import type { Trip } from '../../src/store/tripStore';

const TARGET_DISTANCE_M = 600;
/** Relative to the direction of travel, in order of preference. */
const TARGET_BEARINGS_DEG = [45, -45, 90, -90, 0, 135, -135];
const MIN_END_OFFSET_M = 150;

/** Returns a route from `distanceM` along the trip's route to a point well away from it. */
export async function findWrongTurnRoute(trip: Trip, distanceM: number): Promise<Route | null> {
  const tripLine = createRouteLine(trip.route);
  const origin = getPointAt(tripLine, distanceM);
  const ruler = createRuler(origin.lat);
  for (const bearingDeg of TARGET_BEARINGS_DEG) {
    const destination = toPosition(
      ruler.destination(toLonLat(origin), TARGET_DISTANCE_M, origin.headingDeg + bearingDeg),
    );
    // A target can lie outside the map, and then the next bearing is tried.
    const response = await requestRoutes({ origin, destination, profile: trip.profile }).catch(
      () => null,
    );
    if (response && getEndOffsetM(response.nonExempt, tripLine) > MIN_END_OFFSET_M) {
      return response.nonExempt;
    }
  }
  return null;
}

function getEndOffsetM(route: Route, tripLine: RouteLine): number {
  const end = getPointAt(createRouteLine(route), route.distanceM);
  return projectOntoSegments(tripLine.segments, end).offsetM;
}
