import { captureError } from '../../../shared/services/services';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/services/subscription';
import { watchPendingLinks } from '../../../store/pendingLinkStore';
import { endTrip, getTrip, useTripStore, type Trip } from '../../../store/tripStore';
import { isTripResumable } from './checkpoint';
import { GuidanceSession } from './GuidanceSession';

/** Guides each trip of the trip store, including one saved before the app was killed. */
export function startGuidance(): Unsubscribe {
  let session: GuidanceSession | null = null;

  function switchSession(trip: Trip | null): void {
    session?.stop();
    session = trip && new GuidanceSession(trip);
    session?.start();
  }

  const savedTrip = getTrip();
  if (savedTrip && !isTripResumable(savedTrip)) {
    endTrip();
  }
  try {
    switchSession(getTrip());
  } catch (error) {
    // A saved route that cannot be followed would otherwise fail again at each launch.
    captureError(error);
    switchSession(null);
    endTrip();
  }

  return combineUnsubscribes([
    useTripStore.subscribe(({ trip }, previous) => {
      if (trip?.id !== previous.trip?.id) {
        switchSession(trip);
      }
    }),
    watchPendingLinks(() => session?.handleNewDestination()),
    () => switchSession(null),
  ]);
}
