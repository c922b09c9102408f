import {
  deleteRegion,
  listRegions,
  saveRegion,
  type AccountRegion,
} from '../../shared/api/generated';
import { watchLiveEvents } from '../../shared/api/liveUpdates';
import { startSyncLoop } from '../../shared/api/syncLoop';
import { combineUnsubscribes, type Unsubscribe } from '../../shared/services/subscription';
import { watchForeground } from '../../shared/utils/appState';
import {
  createRegion,
  findRegion,
  getRegions,
  isOnPhone,
  updateRegion,
  useRegionStore,
  watchMatchingRegions,
  type Region,
} from '../../store/regionStore';

/** Keeps the server's copy of the list current, and learns of each new map version. */
export function startRegionSync(): Unsubscribe {
  const loop = startSyncLoop(async signal => {
    await sendDeletions(signal);
    await fetchAccountRegions(signal);
    await sendNames(signal);
  });
  return combineUnsubscribes([
    watchMatchingRegions(region => region.hasUnsentName, loop.requestSync),
    useRegionStore.subscribe((state, previousState) => {
      if (state.deletedIds.length > previousState.deletedIds.length) {
        loop.requestSync();
      }
    }),
    watchLiveEvents(({ type }) => {
      if (type === 'mapVersionChanged' || type === 'subscribed') {
        loop.requestSync();
      }
    }),
    watchForeground(loop.requestSync),
    loop.stop,
  ]);
}

async function sendDeletions(signal: AbortSignal): Promise<void> {
  for (const regionId of useRegionStore.getState().deletedIds) {
    await deleteRegion({ path: { regionId }, signal });
    useRegionStore.setState(({ deletedIds }) => ({
      deletedIds: deletedIds.filter(id => id !== regionId),
    }));
  }
}

async function sendNames(signal: AbortSignal): Promise<void> {
  const region = getRegions().find(({ hasUnsentName }) => hasUnsentName);
  if (region) {
    const { id, name, bbox } = region;
    await saveRegion({ path: { regionId: id }, body: { name, bbox }, signal });
    updateRegion(id, { hasUnsentName: findRegion(id)?.name !== name });
    await sendNames(signal);
  }
}

async function fetchAccountRegions(signal: AbortSignal): Promise<void> {
  const { data } = await listRegions({ signal });
  useRegionStore.setState(({ regions, deletedIds }) => ({
    dataVersion: data.dataVersion,
    regions: mergeRegions(
      regions,
      data.regions.filter(({ id }) => !deletedIds.includes(id)),
    ),
  }));
}

/** A deletion on another phone never removes a map from this one: a crew may be relying on it. */
function mergeRegions(localRegions: Region[], accountRegions: AccountRegion[]): Region[] {
  const keptRegions = localRegions.flatMap(region => {
    const accountRegion = accountRegions.find(({ id }) => id === region.id);
    if (!accountRegion) {
      return isOnPhone(region) ? region : [];
    }
    return region.hasUnsentName ? region : { ...region, name: accountRegion.name };
  });
  const newRegions = accountRegions.filter(
    ({ id }) => !localRegions.some(region => region.id === id),
  );
  return [...keptRegions, ...newRegions.map(createRegion)];
}
