import { HttpStatusCode } from 'axios';
import { create } from 'zustand';
import { getErrorStatus } from '../../shared/api/errors';
import { deleteVehicle, listVehicles, saveVehicle } from '../../shared/api/generated';
import { startSyncLoop } from '../../shared/api/syncLoop';
import { combineUnsubscribes, type Unsubscribe } from '../../shared/services/subscription';
import { watchForeground } from '../../shared/utils/appState';
import { findVehicle, useVehicleStore, vehicleSchema } from '../../store/vehicleStore';
import { mergeVehicles } from './utils/mergeVehicles';

/** Vehicle Setup waits for the first sync, which may bring the vehicles of another phone. */
export const useVehicleSyncStore = create(() => ({ isFirstSyncPending: true }));

export function startVehicleSync(): Unsubscribe {
  useVehicleSyncStore.setState({ isFirstSyncPending: true });
  const { requestSync, stop } = startSyncLoop(syncVehicles);
  const unsubscribe = useVehicleStore.subscribe((state, previousState) => {
    if (state.editCount !== previousState.editCount) {
      requestSync();
    }
  });
  return combineUnsubscribes([unsubscribe, watchForeground(requestSync), stop]);
}

async function syncVehicles(signal: AbortSignal): Promise<void> {
  try {
    const { unsyncedIds } = useVehicleStore.getState();
    // Saves go first, because the server refuses to delete its only vehicle.
    const savedIds = unsyncedIds.filter(id => findVehicle(id));
    const deletedIds = unsyncedIds.filter(id => !findVehicle(id));
    for (const vehicleId of [...savedIds, ...deletedIds]) {
      await uploadEdit(vehicleId, signal);
    }
    await downloadVehicles(signal);
  } finally {
    if (!signal.aborted) {
      useVehicleSyncStore.setState({ isFirstSyncPending: false });
    }
  }
}

async function uploadEdit(vehicleId: string, signal: AbortSignal): Promise<void> {
  const vehicle = findVehicle(vehicleId);
  const options = { path: { vehicleId }, signal };
  try {
    await (vehicle ? saveVehicle({ ...options, body: vehicle }) : deleteVehicle(options));
  } catch (error) {
    if (getErrorStatus(error) !== HttpStatusCode.Conflict) {
      throw error;
    }
    // Another phone has filled or emptied the account. A save waits; a deletion is abandoned.
    if (vehicle) {
      return;
    }
  }
  const wasEditedAgain = findVehicle(vehicleId) !== vehicle;
  if (!wasEditedAgain) {
    useVehicleStore.setState(({ unsyncedIds }) => ({
      unsyncedIds: unsyncedIds.filter(id => id !== vehicleId),
    }));
  }
}

async function downloadVehicles(signal: AbortSignal): Promise<void> {
  const { data: profiles } = await listVehicles({ signal });
  const serverVehicles = profiles.map(profile => vehicleSchema.parse(profile));
  useVehicleStore.setState(state => mergeVehicles(state, serverVehicles));

  const { activeVehicleId } = useVehicleStore.getState();
  const activeProfile = profiles.find(({ id }) => id === activeVehicleId);
  if (activeProfile && !activeProfile.isActive) {
    const body = { ...activeProfile, isActive: true };
    await saveVehicle({ path: { vehicleId: activeProfile.id }, body, signal });
  }
}
