import { z } from 'zod';
import { zPosition, zRoute, zRouteProfile } from '../shared/api/generated/zod.gen';
import { getServices } from '../shared/services/services';
import { placeSchema } from '../shared/types/place';
import { createPersistedStore } from './persistedStore';

const tripSchema = z.object({
  id: z.string(),
  destination: placeSchema,
  profile: zRouteProfile,
  /** The crew's choice for this trip. It cannot enable an exemption that `profile` disallows. */
  useExemptions: z.boolean(),
  /** Points on roads that the crew reported as blocked. */
  blockedPositions: z.array(zPosition),
  route: zRoute,
  tripToken: z.string().nullable(),
});

export type Trip = z.infer<typeof tripSchema>;

export const useTripStore = createPersistedStore({
  name: 'trip',
  scope: 'user',
  version: 1,
  schema: z.object({
    patientMode: z.boolean(),
    avoidTraffic: z.boolean(),
    /** Set from Start until the crew ends the trip or closes the arrival panel. */
    trip: tripSchema.nullable(),
  }),
  initialState: { patientMode: false, avoidTraffic: false, trip: null },
});

export function getTrip(): Trip | null {
  return useTripStore.getState().trip;
}

export function setPatientMode(patientMode: boolean): void {
  useTripStore.setState({ patientMode });
}

export function setAvoidTraffic(avoidTraffic: boolean): void {
  useTripStore.setState({ avoidTraffic });
}

export function startTrip(plan: Omit<Trip, 'id' | 'blockedPositions'>): void {
  const id = getServices().crypto.createUuid();
  useTripStore.setState({ trip: { ...plan, id, blockedPositions: [] } });
}

export function updateTrip(changes: Partial<Omit<Trip, 'id' | 'destination'>>): void {
  useTripStore.setState(({ trip }) => ({ trip: trip && { ...trip, ...changes } }));
}

export function endTrip(): void {
  useTripStore.setState({ trip: null });
}
