import { z } from 'zod';
import { zVehicleProfile } from '../shared/api/generated/zod.gen';
import { createPersistedStore } from './persistedStore';

export const vehicleSchema = zVehicleProfile.omit({ isActive: true });

export type Vehicle = z.infer<typeof vehicleSchema>;

const vehicleStateSchema = z.object({
  vehicles: z.array(vehicleSchema),
  activeVehicleId: z.string().nullable(),
  /** Vehicles saved or deleted on this phone since the server last confirmed them. */
  unsyncedIds: z.array(z.string()),
  /** Incremented by each edit on this phone, and not by a sync. */
  editCount: z.number(),
});

export type VehicleState = z.infer<typeof vehicleStateSchema>;

export const useVehicleStore = createPersistedStore({
  name: 'vehicles',
  scope: 'user',
  version: 1,
  schema: vehicleStateSchema,
  initialState: { vehicles: [], activeVehicleId: null, unsyncedIds: [], editCount: 0 },
});

function selectActiveVehicle({ vehicles, activeVehicleId }: VehicleState): Vehicle | undefined {
  return vehicles.find(({ id }) => id === activeVehicleId);
}

/** Returns undefined only before Vehicle Setup and after sign-out. */
export function getActiveVehicle(): Vehicle | undefined {
  return selectActiveVehicle(useVehicleStore.getState());
}

export function useActiveVehicle(): Vehicle | undefined {
  return useVehicleStore(selectActiveVehicle);
}

export function findVehicle(vehicleId: string): Vehicle | undefined {
  return useVehicleStore.getState().vehicles.find(({ id }) => id === vehicleId);
}

export function activateVehicle(vehicleId: string): void {
  useVehicleStore.setState(({ editCount }) => ({
    activeVehicleId: vehicleId,
    editCount: editCount + 1,
  }));
}

/** Replaces the vehicle with the same id, or adds `vehicle` and makes it active. */
export function storeVehicle(vehicle: Vehicle): void {
  const { vehicles } = useVehicleStore.getState();
  recordEdit(
    vehicle.id,
    vehicles.some(({ id }) => id === vehicle.id)
      ? { vehicles: vehicles.map(other => (other.id === vehicle.id ? vehicle : other)) }
      : { vehicles: [...vehicles, vehicle], activeVehicleId: vehicle.id },
  );
}

/** Does nothing for the only vehicle. Removing the active one activates the first that remains. */
export function removeVehicle(vehicleId: string): void {
  const { vehicles, activeVehicleId } = useVehicleStore.getState();
  const remainingVehicles = vehicles.filter(({ id }) => id !== vehicleId);
  const [firstVehicle] = remainingVehicles;
  if (firstVehicle) {
    recordEdit(vehicleId, {
      vehicles: remainingVehicles,
      activeVehicleId: activeVehicleId === vehicleId ? firstVehicle.id : activeVehicleId,
    });
  }
}

function recordEdit(vehicleId: string, changes: Partial<VehicleState>): void {
  useVehicleStore.setState(({ unsyncedIds, editCount }) => ({
    ...changes,
    unsyncedIds: [...new Set([...unsyncedIds, vehicleId])],
    editCount: editCount + 1,
  }));
}
