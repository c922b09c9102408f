import type { RouteRequest } from '../../../shared/api/generated';
import { getServices } from '../../../shared/services/services';
import { getActiveConditions, useTrafficStore } from '../../../store/trafficStore';
import { getTrip } from '../../../store/tripStore';
import { listInstalledPacks } from '../installedPacks';
import { findTripPacks, REGION_MARGIN_M, ROAD_MARGIN_M } from '../pack/coverage';
import { Graph } from '../router/Graph';
import { resolveTraffic, type KnownTraffic } from '../router/knownTraffic';
import { compareRoutes, type RouteComparison } from '../router/service';
import type { Lookup } from './preferServer';
import { readPacks } from './readPacks';
import { createYieldControl } from './scheduling';

/** Returns null unless joined packs cover both ends of the request. */
export function createRouteLookup(request: RouteRequest): Lookup<RouteComparison> | null {
  // A route may leave its region, and a crew that follows it there must still be rerouted.
  const originMarginM = getTrip() ? ROAD_MARGIN_M : REGION_MARGIN_M;
  const tripPacks = findTripPacks(listInstalledPacks(), request, originMarginM);
  if (!tripPacks) {
    return null;
  }
  return signal =>
    readPacks(tripPacks, async packs => {
      const graph = new Graph(packs);
      const yieldControl = createYieldControl(signal);
      const traffic = await resolveTraffic(graph, getKnownTraffic(), yieldControl);
      const createRouteId = () => getServices().crypto.createUuid();
      return compareRoutes({ graph, traffic, yieldControl, createRouteId }, request);
    });
}

function getKnownTraffic(): KnownTraffic {
  return {
    dataVersion: useTrafficStore.getState().dataVersion,
    stretches: getActiveConditions().flatMap(condition => condition.stretches),
  };
}
