import { computeRoutes } from '../../../shared/api/generated';
import { startSyncLoop } from '../../../shared/api/syncLoop';
import type { Unsubscribe } from '../../../shared/services/subscription';
import { getTrip, updateTrip } from '../../../store/tripStore';

/** Obtains the trip token of a trip that began with an offline route, once the server answers. */
export function startTripTokenSync(): Unsubscribe {
  return startSyncLoop(fetchMissingTripToken).stop;
}

/** The server issues a token only with a route. The crew keeps the route that it is driving. */
async function fetchMissingTripToken(signal: AbortSignal): Promise<void> {
  const trip = getTrip();
  if (!trip || trip.tripToken) {
    return;
  }
  const { route, destination, profile } = trip;
  const body = {
    origin: { lat: route.originLat, lon: route.originLon },
    destination: { lat: destination.lat, lon: destination.lon },
    profile,
  };
  const { data } = await computeRoutes({ body, signal });
  updateTrip({ tripToken: data.tripToken });
}
