import { useShallow } from 'zustand/react/shallow';
import { useEntitlementStore } from '../../../store/entitlementStore';
import { useLaunchStore } from '../entitlementChecks';
import { getPaywallReason, type PaywallReason } from '../utils/paywallReason';

export function usePaywallReason(): PaywallReason | null {
  const isGraceDismissed = useLaunchStore(state => state.isGraceDismissed);
  return useEntitlementStore(useShallow(cache => getPaywallReason(cache, isGraceDismissed)));
}
