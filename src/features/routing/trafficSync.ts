import { getTrafficConditions, type LiveUpdate } from '../../shared/api/generated';
import { watchLiveEvents } from '../../shared/api/liveUpdates';
import { startSyncLoop } from '../../shared/api/syncLoop';
import { combineUnsubscribes, type Unsubscribe } from '../../shared/services/subscription';
import { getCrewPosition, watchFixes } from '../../store/positionStore';
import { useTrafficStore } from '../../store/trafficStore';

/** Follows the crew through the imported speeds, and covers for a live update that was lost. */
const TRAFFIC_REFRESH_INTERVAL_MS = 2 * 60 * 1000;

const REFETCH_EVENT_TYPES = new Set<LiveUpdate['type']>([
  'subscribed',
  'trafficChanged',
  'mapVersionChanged',
]);

/** Keeps the traffic store current. */
export function startTrafficSync(): Unsubscribe {
  const { requestSync, stop } = startSyncLoop(fetchConditions);
  let nextRefreshAt = 0;
  return combineUnsubscribes([
    stop,
    watchLiveEvents(({ type }) => {
      if (REFETCH_EVENT_TYPES.has(type)) {
        requestSync();
      }
    }),
    // Fixes stand in for a timer, which Android would stop in the background.
    watchFixes(() => {
      if (Date.now() >= nextRefreshAt) {
        nextRefreshAt = Date.now() + TRAFFIC_REFRESH_INTERVAL_MS;
        requestSync();
      }
    }),
  ]);
}

async function fetchConditions(signal: AbortSignal): Promise<void> {
  const crewPosition = getCrewPosition();
  const { data } = await getTrafficConditions({ body: { crewPosition }, signal });
  useTrafficStore.setState(data);
}
