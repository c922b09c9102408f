import { ENTITLEMENTS } from '../../dev/testing/FakeAccountApi';
import { createOneTurnRoute, startTestTrip } from '../../dev/testing/guidance';
import { createErrorReply } from '../../dev/testing/InMemoryServer';
import { createRouteResponse } from '../../dev/testing/routes';
import { getScreenName, runAndSettle, TestApp } from '../../dev/testing/TestApp';
import { MAX_CACHE_AGE_MS, useEntitlementStore } from '../store/entitlementStore';
import { endTrip, getTrip } from '../store/tripStore';

const MINUTE_MS = 60_000;

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  await app.launchSignedIn();
  await runAndSettle(() => startTestTrip(createOneTurnRoute()));
});

async function revokeSession() {
  app.accountApi.sessions.clear();
  await app.publishEntitlementChange();
}

async function removeMember() {
  app.server.setReply('GET /entitlement', createErrorReply(403, 'member_removed'));
  await app.publishEntitlementChange();
}

async function expireTrial() {
  app.accountApi.getAccount().entitlement = ENTITLEMENTS.trialEnded;
  await app.publishEntitlementChange();
}

async function expireCache() {
  await app.setOnline(false);
  useEntitlementStore.setState({ cacheAgeMs: MAX_CACHE_AGE_MS - MINUTE_MS });
  await app.restart(MINUTE_MS);
}

test('a restart returns to the running trip', async () => {
  await app.restart();

  expect(getScreenName()).toBe('Guidance');
});

test('ending the trip opens Map', async () => {
  await runAndSettle(endTrip);

  expect(getScreenName()).toBe('Map');
});

describe.each([
  ['a 401', revokeSession, 'Welcome'],
  ['a 403', removeMember, 'Paywall'],
  ['an expired trial', expireTrial, 'Paywall'],
  ['the 7-day limit', expireCache, 'Paywall'],
])('%s during a trip', (_description, refuseAccess, expectedScreen) => {
  beforeEach(refuseAccess);

  test('does not interrupt it', () => {
    expect(getScreenName()).toBe('Guidance');
  });

  test('does not interrupt it after a restart', async () => {
    await app.restart();

    expect(getScreenName()).toBe('Guidance');
  });

  test('takes effect when it ends, even after an offline restart', async () => {
    await app.setOnline(false);
    await app.restart();

    await runAndSettle(endTrip);

    expect(getScreenName()).toBe(expectedScreen);
  });
});

test('a trip that ended with a sign-out is not restored by the next sign-in', async () => {
  await revokeSession();
  await runAndSettle(endTrip);

  await app.signIn();

  expect(getScreenName()).toBe('Map');
});

describe('a trip that began offline, once the connection returns,', () => {
  const offlineRoute = createOneTurnRoute({ computedOffline: true });
  const response = createRouteResponse(createOneTurnRoute());

  beforeEach(async () => {
    app.server.setReply('POST /routes', { body: response });
    await app.setOnline(false);
    await runAndSettle(() => startTestTrip(offlineRoute, { tripToken: null }));
    await app.setOnline(true);
  });

  test('obtains a trip token', () => {
    expect(getTrip()?.tripToken).toBe(response.tripToken);
  });

  test('keeps its route', () => {
    expect(getTrip()?.route).toBe(offlineRoute);
  });
});
