import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { RouteRequest } from '../../../shared/api/generated';
import { combineUnsubscribes } from '../../../shared/services/subscription';
import type { Place } from '../../../shared/types/place';
import { useNetworkStore, watchReconnection } from '../../../store/networkStore';
import { usePositionStore } from '../../../store/positionStore';
import { useTrafficStore } from '../../../store/trafficStore';
import { useTripStore } from '../../../store/tripStore';
import { getActiveVehicle, useActiveVehicle } from '../../../store/vehicleStore';
import { requestRoutes, type ComputedRoutes } from '../../routing/requestRoutes';
import { getRouteFailureReason, type RouteFailureReason } from '../../routing/routeError';
import { createRouteRequest } from '../../routing/routeRequest';
import { hasLeftOrigin, watchOriginChanges } from '../utils/routeOrigin';

/** After this long, Start takes the route on screen and leaves any reroute to guidance. */
export const START_REFRESH_TIMEOUT_MS = 2_000;

export interface RoutePlan extends ComputedRoutes {
  request: RouteRequest;
}

export type RouteProblem = RouteFailureReason | 'offline' | 'permissionRefused';

export type RoutePlanState =
  | { status: 'locating' | 'loading' }
  | { status: 'failed'; problem: RouteProblem; retry: () => void }
  | { status: 'ready'; plan: RoutePlan; getCurrentPlan: () => Promise<RoutePlan> };

/** Keeps the routes to `destination` current with the position, vehicle, modes and traffic. */
export function useRoutePlan(destination: Place): RoutePlanState {
  const isFocused = useIsFocused();
  const isOnline = useNetworkStore(state => state.isOnline);
  const isRefused = usePositionStore(state => state.permission === 'refused');
  const hasFix = usePositionStore(state => state.fix !== null);
  const vehicle = useActiveVehicle();
  const patientMode = useTripStore(state => state.patientMode);
  const avoidTraffic = useTripStore(state => state.avoidTraffic);

  // Position and traffic are not in the key, so a failed refresh keeps the previous routes.
  const {
    data: plan,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['routePlan', destination, vehicle, patientMode, avoidTraffic],
    queryFn: ({ signal }) => requestRoutePlan(destination, signal),
    enabled: isFocused && hasFix && !isRefused,
    gcTime: 0,
  });

  useEffect(() => {
    if (!isFocused || !hasFix) {
      return undefined;
    }
    return combineUnsubscribes([
      // A request in flight continues, or a slow connection would never deliver a route.
      watchOriginChanges(() => void refetch({ cancelRefetch: false })),
      useTrafficStore.subscribe(() => void refetch()),
      watchReconnection(() => void refetch()),
    ]);
  }, [hasFix, isFocused, refetch]);

  async function refreshIfOutdated(shownPlan: RoutePlan): Promise<RoutePlan> {
    const { fix } = usePositionStore.getState();
    if (!isFetching && !(fix && hasLeftOrigin(shownPlan.request.origin, fix))) {
      return shownPlan;
    }
    const timeout = new Promise<null>(resolve =>
      setTimeout(() => resolve(null), START_REFRESH_TIMEOUT_MS),
    );
    return (await Promise.race([refetch(), timeout]))?.data ?? shownPlan;
  }

  const reason = error && getRouteFailureReason(error);
  if (isRefused) {
    return { status: 'failed', problem: 'permissionRefused', retry: () => void refetch() };
  }
  // After `noRoute` the previous routes can lead through a road that has just been closed.
  if (plan && reason !== 'noRoute') {
    return { status: 'ready', plan, getCurrentPlan: () => refreshIfOutdated(plan) };
  }
  if (reason) {
    const problem = reason === 'noConnection' && !isOnline ? 'offline' : reason;
    return { status: 'failed', problem, retry: () => void refetch() };
  }
  return { status: hasFix ? 'loading' : 'locating' };
}

async function requestRoutePlan(
  destination: Place,
  signal: AbortSignal,
): Promise<RoutePlan | null> {
  const { fix } = usePositionStore.getState();
  const { patientMode, avoidTraffic } = useTripStore.getState();
  const profile = getActiveVehicle();
  if (!fix || !profile) {
    return null;
  }
  const request = createRouteRequest({ fix, destination, profile, patientMode, avoidTraffic });
  return { request, ...(await requestRoutes(request, { signal })) };
}
