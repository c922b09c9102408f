import { computeRoutes, type RouteRequest, type RouteResponse } from '../../shared/api/generated';
import { getServices } from '../../shared/services/services';
import { getRouteFailureReason, RouteError } from './routeError';

export interface RouteRequestOptions {
  /** Authorises a reroute of the running trip after the session or entitlement has ended. */
  tripToken?: string | null;
  signal?: AbortSignal;
}

/** Returns the best routes with and without exemptions. Rejects with a `RouteError`. */
export async function requestRoutes(
  request: RouteRequest,
  options: RouteRequestOptions = {},
): Promise<RouteResponse> {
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
async function computeRoutesFromBestSource(
  request: RouteRequest,
  { tripToken, signal }: RouteRequestOptions,
): Promise<RouteResponse> {
  const headers = tripToken ? { 'X-Trip-Token': tripToken } : {};
  const { data } = await computeRoutes({ body: request, headers, signal });
  return data;
}
