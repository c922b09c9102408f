import { z } from 'zod';
import { create } from 'zustand';
import { captureUnexpectedError, getErrorCode } from '../../shared/api/errors';
import {
  exchangeSsoCode,
  lookUpSsoOrganisation,
  type StartSsoData,
} from '../../shared/api/generated';
import { client } from '../../shared/api/generated/client.gen';
import {
  getOrganisationRefusal,
  type OrganisationRefusal,
} from '../../shared/api/organisationRefusal';
import { getServices } from '../../shared/services/services';
import type { Unsubscribe } from '../../shared/services/subscription';
import { watchIncomingUrls } from '../../shared/utils/incomingUrls';
import { createPersistedStore } from '../../store/persistedStore';
import { useSessionStore } from '../../store/sessionStore';
import { releaseCachedSession, signIn } from './session';
import { computeCodeChallenge, createRandomSecret } from './utils/pkce';
import { getSignInFailure, parseSsoError, type SignInFailure } from './utils/signInFailure';

const attemptSchema = z.object({ email: z.string(), state: z.string(), codeVerifier: z.string() });

type SsoAttempt = z.infer<typeof attemptSchema>;

/** An attempt that has returned from the browser, with either a code or an error. */
type SsoReturn = SsoAttempt & { code: string | null; errorCode: string | null };

type SsoProgress =
  | { status: 'idle' | 'exchanging' }
  | { status: 'refused'; refusal: OrganisationRefusal; ssoReturn: SsoReturn }
  | { status: 'failed'; failure: SignInFailure; ssoReturn: SsoReturn };

// Persisted, because the system can end the app while the browser is in front.
const attemptStore = createPersistedStore({
  name: 'ssoAttempt',
  scope: 'device',
  version: 1,
  schema: z.object({ attempt: attemptSchema.nullable() }),
  initialState: { attempt: null },
});

export const useSsoStore = create<SsoProgress>(() => ({ status: 'idle' }));

export function resetSsoProgress(): void {
  setProgress({ status: 'idle' });
}

/** Opens the identity provider of `email` in the system browser. Returns the organisation's name. */
export async function openSsoProvider(email: string): Promise<string> {
  const { config, links } = getServices();
  const { data } = await lookUpSsoOrganisation({ body: { email } });
  const attempt = { email, state: createRandomSecret(), codeVerifier: createRandomSecret() };
  attemptStore.setState({ attempt });
  const query = {
    email,
    redirectUri: config.ssoRedirectUri,
    state: attempt.state,
    codeChallenge: await computeCodeChallenge(attempt.codeVerifier),
  };
  await links.openUrl(client.buildUrl<StartSsoData>({ url: '/auth/sso/start', query }));
  return data.organisationName;
}

export function startSsoLinkHandling(): Unsubscribe {
  resetSsoProgress();
  return watchIncomingUrls(handleLink);
}

/** Posts the code again, which a 403 leaves valid, and reopens the browser once it has expired. */
export async function retrySsoSignIn(ssoReturn: SsoReturn): Promise<void> {
  try {
    if (!(await redeemCode(ssoReturn))) {
      await openSsoProvider(ssoReturn.email);
    }
  } catch (error) {
    showError(error, ssoReturn);
  }
}

function handleLink(url: string): void {
  const ssoReturn = parseLink(url);
  if (!ssoReturn || useSessionStore.getState().user) {
    return;
  }
  if (useSsoStore.getState().status !== 'exchanging') {
    void finishSsoSignIn(ssoReturn);
  }
}

/** Returns undefined unless `url` is the redirect of the attempt that this phone started. */
function parseLink(url: string): SsoReturn | undefined {
  const { attempt } = attemptStore.getState();
  if (!attempt || !url.startsWith(`${getServices().config.ssoRedirectUri}?`)) {
    return undefined;
  }
  const parameters = new URL(url).searchParams;
  return parameters.get('state') === attempt.state
    ? { ...attempt, code: parameters.get('code'), errorCode: parameters.get('error') }
    : undefined;
}

async function finishSsoSignIn(ssoReturn: SsoReturn): Promise<void> {
  setProgress({ status: 'exchanging' });
  try {
    if (!(await redeemCode(ssoReturn))) {
      setProgress({ status: 'failed', failure: parseSsoError(ssoReturn.errorCode), ssoReturn });
    }
  } catch (error) {
    showError(error, ssoReturn);
  }
}

/** Signs in, or returns false if the code is missing, used or expired. */
async function redeemCode({ code, codeVerifier }: SsoReturn): Promise<boolean> {
  if (code === null) {
    return false;
  }
  // The previous user of this phone may hold the last seat.
  await releaseCachedSession();
  try {
    await signIn(device => exchangeSsoCode({ body: { code, codeVerifier, device } }));
  } catch (error) {
    if (getErrorCode(error) === 'invalid_code') {
      return false;
    }
    throw error;
  }
  attemptStore.setState({ attempt: null });
  resetSsoProgress();
  return true;
}

function showError(error: unknown, ssoReturn: SsoReturn): void {
  captureUnexpectedError(error);
  const refusal = getOrganisationRefusal(error);
  setProgress(
    refusal
      ? { status: 'refused', refusal, ssoReturn }
      : { status: 'failed', failure: getSignInFailure(error), ssoReturn },
  );
}

function setProgress(progress: SsoProgress): void {
  useSsoStore.setState(progress, true);
}
