import { getTripTokenHeaders } from '../../shared/api/authorisation';
import { computeRoutes, type RouteRequest } from '../../shared/api/generated';
import { getServices } from '../../shared/services/services';
import { preferServer } from '../offline/lookups/preferServer';
import { createRouteLookup } from '../offline/lookups/routes';
import type { RouteComparison } from '../offline/router/service';
import { getRouteFailureReason, RouteError } from './routeError';

interface RouteRequestOptions {
  /** Authorises a reroute of the running trip after the session or entitlement has ended. */
  tripToken?: string | null;
  signal?: AbortSignal;
}

export interface ComputedRoutes extends RouteComparison {
  /** Null if the routes were computed on the phone. */
  tripToken: string | null;
}

/** Returns the best routes with and without exemptions. Rejects with a `RouteError`. */
export async function requestRoutes(
  request: RouteRequest,
  options: RouteRequestOptions = {},
): Promise<ComputedRoutes> {
  const { crashReporter } = getServices();
  crashReporter.addBreadcrumb('route.requested');
  try {
    const response = await computeRoutesFromBestSource(request, options);
    crashReporter.addBreadcrumb(
      response.exempt.computedOffline ? 'route.computedOffline' : 'route.computedOnline',
    );
    return response;
  } catch (error) {
    if (!options.signal?.aborted) {
      crashReporter.addBreadcrumb('route.failed');
    }
    throw new RouteError(getRouteFailureReason(error));
  }
}

/** The only function that decides where routes are computed. */
function computeRoutesFromBestSource(
  request: RouteRequest,
  options: RouteRequestOptions,
): Promise<ComputedRoutes> {
  const headers = getTripTokenHeaders(options.tripToken);
  const lookUpRoutes = createRouteLookup(request);
  return preferServer<ComputedRoutes>({
    server: async signal => (await computeRoutes({ body: request, headers, signal })).data,
    device:
      lookUpRoutes && (async signal => ({ ...(await lookUpRoutes(signal)), tripToken: null })),
    signal: options.signal,
  });
}
