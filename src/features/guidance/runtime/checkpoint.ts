import { z } from 'zod';
import { createPersistedStore } from '../../../store/persistedStore';
import type { Trip } from '../../../store/tripStore';
import type { GuidanceState } from '../core/types';

const CHECKPOINT_SPACING_M = 100;
/** The lifetime of a trip token. A trip left for longer belongs to an earlier call. */
export const MAX_CHECKPOINT_AGE_MS = 4 * 60 * 60 * 1000;

/** Kept apart from the trip, so that saving progress does not write the whole route again. */
const useCheckpointStore = createPersistedStore({
  name: 'tripCheckpoint',
  scope: 'user',
  version: 1,
  schema: z.object({
    tripId: z.string().nullable(),
    routeId: z.string().nullable(),
    distanceM: z.number(),
    hasArrived: z.boolean(),
    savedAt: z.number(),
  }),
  initialState: { tripId: null, routeId: null, distanceM: 0, hasArrived: false, savedAt: 0 },
});

export function saveCheckpoint(tripId: string, guidance: GuidanceState): void {
  const { route, distanceM, hasArrived } = guidance;
  const checkpoint = useCheckpointStore.getState();
  const isCurrent =
    checkpoint.tripId === tripId &&
    checkpoint.routeId === route.id &&
    checkpoint.hasArrived === hasArrived &&
    Math.abs(checkpoint.distanceM - distanceM) < CHECKPOINT_SPACING_M;
  if (!isCurrent) {
    const savedAt = Date.now();
    useCheckpointStore.setState({ tripId, routeId: route.id, distanceM, hasArrived, savedAt });
  }
}

/** Returns the progress that was saved for the trip's route, or 0. */
export function getCheckpointDistanceM(trip: Trip): number {
  const { tripId, routeId, distanceM } = useCheckpointStore.getState();
  return tripId === trip.id && routeId === trip.route.id ? distanceM : 0;
}

export function isTripResumable(trip: Trip): boolean {
  const { tripId, hasArrived, savedAt } = useCheckpointStore.getState();
  return tripId !== trip.id || (!hasArrived && Date.now() - savedAt <= MAX_CHECKPOINT_AGE_MS);
}
