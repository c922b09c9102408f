import { z } from 'zod';
import type { Entitlement } from '../shared/api/generated';
import { zEntitlement } from '../shared/api/generated/zod.gen';
import { organisationRefusalSchema } from '../shared/api/organisationRefusal';
import { createPersistedStore } from './persistedStore';

const HOUR_MS = 3_600_000;
export const MAX_CACHE_AGE_MS = 7 * 24 * HOUR_MS;
/** Covers a time sync, or a clock changed by hand at the end of summer time. */
const MAX_CLOCK_CORRECTION_MS = 2 * HOUR_MS;

const entitlementStateSchema = z.object({
  entitlement: zEntitlement.nullable(),
  /** The latest 403, until a check succeeds. */
  refusal: organisationRefusalSchema.nullable(),
  /** Time since the last successful check. It only grows, whatever the phone's clock does. */
  cacheAgeMs: z.number(),
  /** The phone's time, in epoch milliseconds, at which `cacheAgeMs` was measured. */
  measuredAt: z.number(),
  isClockSetBack: z.boolean(),
});

export type EntitlementCache = z.infer<typeof entitlementStateSchema>;

export const useEntitlementStore = createPersistedStore({
  name: 'entitlement',
  scope: 'user',
  version: 1,
  schema: entitlementStateSchema,
  initialState: {
    entitlement: null,
    refusal: null,
    cacheAgeMs: 0,
    measuredAt: 0,
    isClockSetBack: false,
  },
});

/** Caches an entitlement that the server has just returned. */
export function storeEntitlement(entitlement: Entitlement): void {
  useEntitlementStore.setState({
    entitlement,
    refusal: null,
    cacheAgeMs: 0,
    measuredAt: Date.now(),
    isClockSetBack: false,
  });
}

export function updateCacheAge(): void {
  const { cacheAgeMs, measuredAt } = useEntitlementStore.getState();
  const now = Date.now();
  const elapsedMs = now - measuredAt;
  useEntitlementStore.setState(
    elapsedMs < -MAX_CLOCK_CORRECTION_MS
      ? { isClockSetBack: true }
      : { cacheAgeMs: cacheAgeMs + Math.max(elapsedMs, 0), measuredAt: now, isClockSetBack: false },
  );
}

export function isCacheExpired({ cacheAgeMs }: EntitlementCache): boolean {
  return cacheAgeMs >= MAX_CACHE_AGE_MS;
}

/** Returns the time, in epoch milliseconds, at which the cache expires without another check. */
export function getCacheExpiryTime({ cacheAgeMs, measuredAt }: EntitlementCache): number {
  return measuredAt + MAX_CACHE_AGE_MS - cacheAgeMs;
}
