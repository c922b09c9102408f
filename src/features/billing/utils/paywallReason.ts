import type { Entitlement } from '../../../shared/api/generated';
import type { OrganisationRefusal } from '../../../shared/api/organisationRefusal';
import { isCacheExpired, type EntitlementCache } from '../../../store/entitlementStore';

export type UnverifiedCause = 'cacheMissing' | 'cacheExpired' | 'clockSetBack';

export type PaywallReason =
  | { kind: 'refused'; refusal: OrganisationRefusal }
  | { kind: 'unverified'; cause: UnverifiedCause }
  | { kind: 'unpaid'; entitlement: Entitlement };

/** Returns why the Paywall is shown, or null if the user may use the app. */
export function getPaywallReason(
  cache: EntitlementCache,
  isGraceDismissed: boolean,
): PaywallReason | null {
  const { entitlement, refusal, isClockSetBack } = cache;
  if (refusal) {
    return { kind: 'refused', refusal };
  }
  if (!entitlement) {
    return { kind: 'unverified', cause: 'cacheMissing' };
  }
  if (entitlement.state === 'expired') {
    return entitlement.source === 'enterprise'
      ? { kind: 'refused', refusal: 'licence_expired' }
      : { kind: 'unpaid', entitlement };
  }
  if (isCacheExpired(cache)) {
    return { kind: 'unverified', cause: 'cacheExpired' };
  }
  if (isClockSetBack) {
    return { kind: 'unverified', cause: 'clockSetBack' };
  }
  const isGraceDue = entitlement.state === 'grace' && !isGraceDismissed;
  return isGraceDue ? { kind: 'unpaid', entitlement } : null;
}
