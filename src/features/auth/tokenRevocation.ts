import { HttpStatusCode } from 'axios';
import { create } from 'zustand';
import { signOut as revokeSession } from '../../shared/api/generated';
import { startSyncLoop } from '../../shared/api/syncLoop';
import { captureError, getServices } from '../../shared/services/services';
import { combineUnsubscribes, type Unsubscribe } from '../../shared/services/subscription';

const REVOKED_STATUSES: number[] = [HttpStatusCode.NoContent, HttpStatusCode.Unauthorized];

const revocationStore = create<{ token: string | null }>(() => ({ token: null }));

/** Revokes `token`, which frees its seat, as soon as the server can be reached. */
export function queueTokenRevocation(token: string): void {
  revocationStore.setState({ token });
}

export function startTokenRevocation(): Unsubscribe {
  revocationStore.setState({ token: null });
  const { requestSync, stop } = startSyncLoop(revokeQueuedToken);
  return combineUnsubscribes([revocationStore.subscribe(requestSync), stop]);
}

/** The token stays in TokenStorage until this succeeds, so that a restart retries it. */
export async function revokeQueuedToken(signal?: AbortSignal): Promise<void> {
  const { token } = revocationStore.getState();
  if (!token) {
    return;
  }
  await revokeSession({
    auth: token,
    signal,
    // A 401 means that the session has already ended.
    validateStatus: status => REVOKED_STATUSES.includes(status),
  });
  if (revocationStore.getState().token === token) {
    revocationStore.setState({ token: null });
  }
  // The seat is free, so a TokenStorage failure must not stop the next sign-in.
  await removeStoredToken(token).catch(captureError);
}

async function removeStoredToken(token: string): Promise<void> {
  const { tokenStorage } = getServices();
  if ((await tokenStorage.getToken()) === token) {
    await tokenStorage.removeToken();
  }
}
