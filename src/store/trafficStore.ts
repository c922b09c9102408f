import { z } from 'zod';
import type { TrafficCondition } from '../shared/api/generated';
import { zTrafficCondition } from '../shared/api/generated/zod.gen';
import { createPersistedStore } from './persistedStore';

/** The last known closures and congestion, which stay available offline. */
export const useTrafficStore = createPersistedStore({
  name: 'traffic',
  scope: 'user',
  version: 1,
  schema: z.object({
    /** The map version to which each stretch's `edgeIndex` refers. */
    dataVersion: z.string().nullable(),
    conditions: z.array(zTrafficCondition),
  }),
  initialState: { dataVersion: null, conditions: [] },
});

export function getActiveConditions(): TrafficCondition[] {
  const now = Date.now();
  return useTrafficStore.getState().conditions.filter(({ endsAt }) => Date.parse(endsAt) > now);
}
