import { t } from '../../i18n';
import { getErrorCode } from '../../shared/api/errors';
import { syncSavedPlaces, type UserPlace } from '../../shared/api/generated';
import { startSyncLoop } from '../../shared/api/syncLoop';
import { combineUnsubscribes, type Unsubscribe } from '../../shared/services/subscription';
import { watchForeground } from '../../shared/utils/appState';
import { usePlacesStore } from '../../store/placesStore';
import { showToast } from '../../store/toastStore';

const MAX_CHANGES_PER_REQUEST = 100;

function listUnsyncedPlaces(): UserPlace[] {
  const { places, unsyncedIds } = usePlacesStore.getState();
  return places.filter(place => unsyncedIds.includes(place.id));
}

async function syncPlaces(signal: AbortSignal): Promise<void> {
  const changes = listUnsyncedPlaces().slice(0, MAX_CHANGES_PER_REQUEST);
  const { data } = await syncSavedPlaces({ body: { changes }, signal });

  // An edit made during the request replaced its object, so it is not among `changes`.
  const unsyncedPlaces = listUnsyncedPlaces().filter(place => !changes.includes(place));
  const unsyncedIds = unsyncedPlaces.map(place => place.id);
  const syncedPlaces = data.places.filter(place => !unsyncedIds.includes(place.id));
  usePlacesStore.setState({ places: [...unsyncedPlaces, ...syncedPlaces], unsyncedIds });
}

/** Sends this phone's edits of Saved and Recent, and adopts those of the user's other phones. */
export function startPlaceSync(): Unsubscribe {
  let isLimitReported = false;

  /** Phones that are each within the limit can exceed it together. The edits stay on this one. */
  function reportLimitAndRethrow(error: unknown): never {
    if (getErrorCode(error) === 'too_many_saved_places' && !isLimitReported) {
      isLimitReported = true;
      showToast(t('search.savedLimitSync'), 'caution');
    }
    throw error;
  }

  const { requestSync, stop } = startSyncLoop(signal =>
    syncPlaces(signal).catch(reportLimitAndRethrow),
  );
  const stopWatchingEdits = usePlacesStore.subscribe(({ unsyncedIds }) => {
    if (unsyncedIds.length > 0) {
      requestSync();
    }
  });
  return combineUnsubscribes([stop, stopWatchingEdits, watchForeground(requestSync)]);
}
