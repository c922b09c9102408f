import type { Vehicle, VehicleState } from '../../../store/vehicleStore';

/**
 * Takes the server's vehicles, except where this phone has an unsynced edit. The active vehicle
 * stays even if another phone deleted it, so that a crew's dimensions never change unnoticed.
 */
export function mergeVehicles(state: VehicleState, serverVehicles: Vehicle[]): VehicleState {
  const { unsyncedIds, activeVehicleId } = state;
  const retainedVehicles = state.vehicles.flatMap(vehicle => {
    if (unsyncedIds.includes(vehicle.id)) {
      return vehicle;
    }
    const serverVehicle = serverVehicles.find(({ id }) => id === vehicle.id);
    return serverVehicle ?? (vehicle.id === activeVehicleId ? vehicle : []);
  });
  const knownIds = new Set([...state.vehicles.map(({ id }) => id), ...unsyncedIds]);
  const vehicles = [...retainedVehicles, ...serverVehicles.filter(({ id }) => !knownIds.has(id))];
  return { ...state, vehicles, activeVehicleId: activeVehicleId ?? vehicles[0]?.id ?? null };
}
