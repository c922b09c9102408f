import { startEntitlementChecks } from './features/billing/entitlementChecks';
import { startGuidance } from './features/guidance/runtime/startGuidance';
import { startPositionTracking } from './features/map/position/positionTracking';
import { deleteRegionStorage } from './features/offline/downloads/storageCleanup';
import { startOfflineRegions } from './features/offline/startOfflineRegions';
import { startTrafficSync } from './features/routing/trafficSync';
import { startVehicleSync } from './features/vehicle/vehicleSync';
import { startPlaceSync } from './features/search/placeSync';
import { startShareEventSync } from './features/share/shareEventSync';
import { startLiveUpdates } from './shared/api/liveUpdates';
import type { Unsubscribe } from './shared/services/subscription';
import { startTasks } from './shared/utils/tasks';
import { deleteUserStores } from './store/persistedStore';

/** Starts the work that runs while a user is signed in. That user's stores are already loaded. */
export function startUserTasks(userId: string, sessionToken: string): Unsubscribe {
  return startTasks([
    startEntitlementChecks,
    startVehicleSync,
    startPositionTracking,
    startTrafficSync,
    startGuidance,
    startPlaceSync,
    startShareEventSync,
    () => startOfflineRegions(userId),
    () => startLiveUpdates(sessionToken),
  ]);
}

/** Removes everything that a deleted account kept on this phone. Its tasks have already stopped. */
export async function deleteUserData(userId: string): Promise<void> {
  await deleteUserStores(userId);
  await deleteRegionStorage(userId);
}
