import { useSsoStore } from '../features/auth/ssoSignIn';
import { useLaunchStore } from '../features/billing/entitlementChecks';
import { usePaywallReason } from '../features/billing/hooks/usePaywallReason';
import { useVehicleSyncStore } from '../features/vehicle/vehicleSync';
import { useSessionStore } from '../store/sessionStore';
import { useTripStore } from '../store/tripStore';
import { useVehicleStore } from '../store/vehicleStore';

export type AppPhase =
  'signedOut' | 'ssoResult' | 'loading' | 'paywall' | 'vehicleSetup' | 'ready' | 'trip';

/** Decides which screens exist. A trip takes precedence over every refusal. */
export function useAppPhase(): AppPhase {
  const isSignedIn = useSessionStore(state => state.user !== null);
  const isSsoIdle = useSsoStore(state => state.status === 'idle');
  const hasTrip = useTripStore(state => state.trip !== null);
  const paywallReason = usePaywallReason();
  const isFirstCheckPending = useLaunchStore(state => state.isFirstCheckPending);
  const hasVehicle = useVehicleStore(state => state.vehicles.length > 0);
  const isFirstSyncPending = useVehicleSyncStore(state => state.isFirstSyncPending);

  if (!isSignedIn) {
    return isSsoIdle ? 'signedOut' : 'ssoResult';
  }
  if (hasTrip) {
    return 'trip';
  }
  if (paywallReason) {
    return paywallReason.kind === 'unverified' && isFirstCheckPending ? 'loading' : 'paywall';
  }
  if (!hasVehicle) {
    return isFirstSyncPending ? 'loading' : 'vehicleSetup';
  }
  return 'ready';
}
