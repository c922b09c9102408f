import { combineUnsubscribes, type Unsubscribe } from '../../shared/services/subscription';
import { startPackQueue } from './downloads/packQueue';
import { startStorageCleanup } from './downloads/storageCleanup';
import { startTileQueue } from './downloads/tileQueue';
import { startRegionSync } from './regionSync';

/** Screens only edit the region store. These tasks bring the phone and the server in line with it. */
export function startOfflineRegions(userId: string): Unsubscribe {
  return combineUnsubscribes([
    startRegionSync(),
    startPackQueue(userId),
    startTileQueue(userId),
    startStorageCleanup(userId),
  ]);
}
