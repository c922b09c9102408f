import type { Vehicle } from '../../src/store/vehicleStore';

export function createVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: 'medic-1',
    name: 'Medic 1',
    vehicleClass: 'ambulance',
    widthM: 2.4,
    heightM: 2.8,
    lengthM: 6.9,
    weightT: 5,
    useExemptions: true,
    exemptionKinds: ['restrictedTurn', 'busGate', 'ltnFilter', 'busLane'],
    ...overrides,
  };
}
