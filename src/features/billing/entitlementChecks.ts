import { HttpStatusCode } from 'axios';
import { create } from 'zustand';
import { watchRequestErrors } from '../../shared/api/authorisation';
import { getErrorStatus } from '../../shared/api/errors';
import { getEntitlement } from '../../shared/api/generated';
import { watchLiveEvents } from '../../shared/api/liveUpdates';
import { getOrganisationRefusal } from '../../shared/api/organisationRefusal';
import { startSyncLoop } from '../../shared/api/syncLoop';
import { combineUnsubscribes, type Unsubscribe } from '../../shared/services/subscription';
import { watchForeground } from '../../shared/utils/appState';
import {
  storeEntitlement,
  updateCacheAge,
  useEntitlementStore,
} from '../../store/entitlementStore';

/** Each check also renews the session on the server, so that none expires on shift. */
export const ENTITLEMENT_CHECK_INTERVAL_MS = 15 * 60_000;

/** What has happened since this launch or sign-in. */
export const useLaunchStore = create(() => ({
  /** Also set on each return to the foreground, where the cache may have expired unnoticed. */
  isFirstCheckPending: true,
  isGraceDismissed: false,
}));

export function dismissGrace(): void {
  useLaunchStore.setState({ isGraceDismissed: true });
}

export async function refreshEntitlement(signal?: AbortSignal): Promise<void> {
  const before = useEntitlementStore.getState();
  const { data } = await getEntitlement({ signal });
  const after = useEntitlementStore.getState();
  // A purchase or a refusal that arrived during the request is newer than its reply.
  if (after.entitlement === before.entitlement && after.refusal === before.refusal) {
    storeEntitlement(data);
  }
}

/** Keeps the entitlement cache current. A timeout or a 5xx leaves the cached state in force. */
export function startEntitlementChecks(): Unsubscribe {
  useLaunchStore.setState(useLaunchStore.getInitialState());
  const { requestSync, stop } = startSyncLoop(checkEntitlement);
  const timer = setInterval(requestSync, ENTITLEMENT_CHECK_INTERVAL_MS);
  return combineUnsubscribes([
    stop,
    () => clearInterval(timer),
    watchForeground(() => {
      useLaunchStore.setState({ isFirstCheckPending: true });
      requestSync();
    }),
    watchLiveEvents(({ type }) => {
      if (type === 'entitlementChanged' || type === 'subscribed') {
        requestSync();
      }
    }),
    watchRequestErrors(error => {
      const refusal = getOrganisationRefusal(error);
      if (refusal) {
        useEntitlementStore.setState({ refusal });
      } else if (getErrorStatus(error) === HttpStatusCode.PaymentRequired) {
        requestSync();
      }
    }),
  ]);
}

async function checkEntitlement(signal: AbortSignal): Promise<void> {
  updateCacheAge();
  try {
    await refreshEntitlement(signal);
  } finally {
    if (!signal.aborted) {
      finishLaunch();
    }
  }
}

function finishLaunch(): void {
  useLaunchStore.setState({ isFirstCheckPending: false });
  // A grace period that begins during a shift is announced at the next launch.
  if (useEntitlementStore.getState().entitlement?.state !== 'grace') {
    dismissGrace();
  }
}
