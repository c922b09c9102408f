import { startSyncLoop } from '../../../shared/api/syncLoop';
import { getServices } from '../../../shared/services/services';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/services/subscription';
import { waitForStoreWrites } from '../../../store/persistedStore';
import { getRegions, useRegionStore, type Region } from '../../../store/regionStore';
import { getTilePackPrefix } from './tileQueue';

/** Deletes the user's files and tile packs as soon as no region refers to them. */
export function startStorageCleanup(userId: string): Unsubscribe {
  const loop = startSyncLoop(async signal => {
    // Until a swap is saved, a restart would need the old pack.
    const savedPrefixes = listReferencedPrefixes(userId, getRegions());
    await waitForStoreWrites();
    await deleteRegionStorage(userId, name => {
      const prefixes = [...savedPrefixes, ...listReferencedPrefixes(userId, getRegions())];
      return signal.aborted || prefixes.some(prefix => name.startsWith(prefix));
    });
  });
  const unsubscribe = useRegionStore.subscribe((state, previousState) => {
    const prefixes = listReferencedPrefixes(userId, state.regions);
    const previousPrefixes = listReferencedPrefixes(userId, previousState.regions);
    if (previousPrefixes.some(prefix => !prefixes.includes(prefix))) {
      loop.requestSync();
    }
  });
  return combineUnsubscribes([unsubscribe, loop.stop]);
}

/** Deletes the user's files and tile packs, except those whose path or name is to be kept. */
export async function deleteRegionStorage(
  userId: string,
  shouldKeep: (name: string) => boolean = () => false,
): Promise<void> {
  const { files, tilePacks } = getServices();
  for (const { path } of await files.listFiles(userId)) {
    if (!shouldKeep(path)) {
      await files.deleteFile(path);
    }
  }
  for (const name of await tilePacks.listPackNames()) {
    if (name.startsWith(`${userId}/`) && !shouldKeep(name)) {
      await tilePacks.deletePack(name);
    }
  }
}

/** A pack's path is also the prefix of its chunk file. */
function listReferencedPrefixes(userId: string, regions: Region[]): string[] {
  return regions
    .flatMap(region => [
      region.installedPack?.path,
      region.download?.pack?.path,
      getTilePackPrefix(userId, region),
    ])
    .filter(prefix => prefix !== undefined);
}
