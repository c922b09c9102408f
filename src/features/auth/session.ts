import { HttpStatusCode } from 'axios';
import { startAuthorisingRequests, watchRequestErrors } from '../../shared/api/authorisation';
import { queryClient } from '../../shared/api/client';
import { captureUnexpectedError, getErrorStatus } from '../../shared/api/errors';
import {
  deleteAccount,
  type Account,
  type Device,
  type Entitlement,
  type SignInResponse,
} from '../../shared/api/generated';
import { captureError, getServices } from '../../shared/services/services';
import { combineUnsubscribes, type Unsubscribe } from '../../shared/services/subscription';
import { storeEntitlement } from '../../store/entitlementStore';
import { attachUserStores } from '../../store/persistedStore';
import { useSessionStore } from '../../store/sessionStore';
import { useSignInStore } from '../../store/signInStore';
import { useTripStore } from '../../store/tripStore';
import { deleteUserData, startUserTasks } from '../../userTasks';
import { startFreeTrial } from '../billing/purchases';
import { queueTokenRevocation, revokeQueuedToken } from './tokenRevocation';

/** The token of `cachedUser`. Empty if there is none or TokenStorage could not be read. */
let sessionToken = '';
let stopSessionTasks: Unsubscribe | undefined;
let isDeletingAccount = false;

/** Opens the cached session at launch, with no request, and returns its stop function. */
export async function restoreSession(): Promise<Unsubscribe> {
  sessionToken = (await getServices().tokenStorage.getToken().catch(captureError)) ?? '';
  const { cachedUser } = useSignInStore.getState();
  if (cachedUser) {
    await openSession(cachedUser);
  } else {
    signOut();
  }
  return closeSession;
}

/** Replaces any cached session with the one that `requestSession` obtains for this device. */
export async function signIn(
  requestSession: (device: Device) => Promise<{ data: SignInResponse }>,
): Promise<void> {
  const { data } = await requestSession(getDevice());
  await releaseCachedSession().catch(captureUnexpectedError);
  const isTokenStored = await storeToken(data.token);
  sessionToken = data.token;
  useSignInStore.setState({ isRevoked: false });
  await openSession(data.user, data.entitlement);
  if (!isTokenStored) {
    // The session lasts until the app ends. TokenStorage may still hold the previous user's token.
    useSignInStore.setState({ cachedUser: null });
  }
}

/** Loads the stores of `user` and starts their tasks. A new sign-in passes its `entitlement`. */
export async function openSession(user: Account, entitlement?: Entitlement): Promise<void> {
  const detachUserStores = await attachUserStores(user.id);
  const stopAuthorisingRequests = startAuthorisingRequests(sessionToken);
  if (entitlement) {
    storeEntitlement(entitlement);
  }
  if (entitlement?.trialAvailable) {
    // If this fails, the Paywall offers the trial.
    await startFreeTrial().catch(captureUnexpectedError);
  }
  stopSessionTasks = combineUnsubscribes([
    watchRequestErrors(handleRequestError),
    startUserTasks(user.id, sessionToken),
    useTripStore.subscribe(signOutIfRevoked),
    stopAuthorisingRequests,
    detachUserStores,
  ]);
  useSignInStore.setState({ cachedUser: user });
  useSessionStore.setState({ user });
  signOutIfRevoked();
}

/** Returns to Welcome but keeps the cached session, which `openSession` can reopen offline. */
export function closeSession(): void {
  useSessionStore.setState({ user: null });
  const stopTasks = stopSessionTasks;
  stopSessionTasks = undefined;
  if (stopTasks) {
    stopTasks();
    queryClient.clear();
  }
}

/** Works offline. The user's stores stay under their own id, so unsent edits are not lost. */
export function signOut(): void {
  useSignInStore.setState({ cachedUser: null });
  closeSession();
  if (sessionToken) {
    queueTokenRevocation(sessionToken);
    sessionToken = '';
  }
}

/** Signs out, and resolves once the server has freed the seat. */
export async function releaseCachedSession(): Promise<void> {
  signOut();
  await revokeQueuedToken();
}

export async function deleteAccountAndData(userId: string): Promise<void> {
  // Another request can get its 401 first, and signing out then would discard this reply.
  isDeletingAccount = true;
  try {
    await deleteAccount();
    useSignInStore.setState({ isRevoked: false });
    signOut();
    await deleteUserData(userId);
  } finally {
    isDeletingAccount = false;
    signOutIfRevoked();
  }
}

async function storeToken(token: string): Promise<boolean> {
  try {
    await getServices().tokenStorage.setToken(token);
    return true;
  } catch (error) {
    captureError(error);
    return false;
  }
}

function getDevice(): Device {
  const { config, crypto } = getServices();
  const deviceId = useSignInStore.getState().deviceId ?? crypto.createUuid();
  useSignInStore.setState({ deviceId });
  return { id: deviceId, name: config.deviceName };
}

function handleRequestError(error: unknown): void {
  if (getErrorStatus(error) === HttpStatusCode.Unauthorized) {
    useSignInStore.setState({ isRevoked: true });
    signOutIfRevoked();
  }
}

function signOutIfRevoked(): void {
  if (useSignInStore.getState().isRevoked && !useTripStore.getState().trip && !isDeletingAccount) {
    signOut();
  }
}
