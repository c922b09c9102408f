import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ENTITLEMENTS } from '../../../../dev/testing/FakeAccountApi';
import { createErrorReply } from '../../../../dev/testing/InMemoryServer';
import {
  advanceTime,
  getScreenName,
  pressButton,
  runAndSettle,
  TestApp,
} from '../../../../dev/testing/TestApp';
import { searchPlaces } from '../../../shared/api/generated';
import { ENTITLEMENT_CHECK_INTERVAL_MS } from '../entitlementChecks';

const CHECK = 'GET /entitlement';
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const REPLY_DELAY_MS = 5_000;

let app: TestApp;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  app = new TestApp();
  await app.launchSignedIn();
});

describe('offline', () => {
  beforeEach(() => app.setOnline(false));

  test('a start within 7 days opens Map', async () => {
    await app.restart(7 * DAY_MS - HOUR_MS);

    expect(getScreenName()).toBe('Map');
  });

  test('a start after 7 days shows the Paywall', async () => {
    await app.restart(7 * DAY_MS);

    expect(screen.getByText(/offline for 7 days/)).toBeOnTheScreen();
  });

  test('the cache expires while the app is running', async () => {
    await app.restart(7 * DAY_MS - 60_000);

    await advanceTime(ENTITLEMENT_CHECK_INTERVAL_MS);

    expect(getScreenName()).toBe('Paywall');
  });

  test('reconnecting renews an expired cache', async () => {
    await app.restart(8 * DAY_MS);

    await app.setOnline(true);

    expect(getScreenName()).toBe('Map');
  });

  test('setting the clock back does not renew an expired cache', async () => {
    await app.restart(7 * DAY_MS);

    await app.restart(-HOUR_MS);

    expect(getScreenName()).toBe('Paywall');
  });

  test('the cache is not trusted while the clock is days behind', async () => {
    await app.restart(6 * DAY_MS);

    await app.restart(-5 * DAY_MS);

    expect(screen.getByText(/date has gone back/)).toBeOnTheScreen();
  });

  test('the cache is trusted again once the clock is corrected', async () => {
    await app.restart(-5 * DAY_MS);

    await app.restart(5 * DAY_MS);

    expect(getScreenName()).toBe('Map');
  });

  test('a one-hour clock correction does not block the user', async () => {
    await app.restart(-HOUR_MS);

    expect(getScreenName()).toBe('Map');
  });
});

test.each([
  ['a fresh cache opens Map', DAY_MS, 'Map'],
  ['an expired cache does not show the Paywall', 8 * DAY_MS, 'Loading'],
])('%s before the first check has finished', async (_description, cacheAgeMs, expectedScreen) => {
  app.server.setReplyDelay(CHECK, REPLY_DELAY_MS);

  await app.restart(cacheAgeMs);

  expect(getScreenName()).toBe(expectedScreen);
});

test('returning to the app after 8 days waits for the check instead of showing the Paywall', async () => {
  app.server.setReplyDelay(CHECK, REPLY_DELAY_MS);
  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;

  await runAndSettle(() => subscriptions.forEach(([, listener]) => listener('active')));

  expect(getScreenName()).toBe('Loading');
});

test('a timeout keeps the cached state', async () => {
  app.server.setTimeoutFailure(CHECK);

  await app.restart();

  expect(getScreenName()).toBe('Map');
});

test.each([
  ['a 5xx', createErrorReply(503, 'database_unavailable')],
  ["a proxy's 403", { status: 403, body: '<h1>Forbidden</h1>' }],
])('%s keeps the cached state', async (_description, reply) => {
  app.server.setReply(CHECK, reply);

  await app.restart();

  expect(getScreenName()).toBe('Map');
});

test('a 403 for a removed member shows "Ask your administrator"', async () => {
  app.server.setReply(CHECK, createErrorReply(403, 'member_removed'));

  await app.publishEntitlementChange();

  expect(screen.getByText('Ask your administrator')).toBeOnTheScreen();
});

test('a refusal still applies after an offline restart', async () => {
  app.server.setReply(CHECK, createErrorReply(403, 'member_removed'));
  await app.publishEntitlementChange();
  await app.setOnline(false);

  await app.restart();

  expect(screen.getByText('Ask your administrator')).toBeOnTheScreen();
});

test('Retry opens Map once the member is restored', async () => {
  app.server.setNextReply(CHECK, createErrorReply(403, 'member_removed'));
  await app.publishEntitlementChange();

  await pressButton('Retry');

  expect(getScreenName()).toBe('Map');
});

test('a 402 from another endpoint shows the Paywall', async () => {
  app.accountApi.getAccount().entitlement = ENTITLEMENTS.trialEnded;
  app.server.setReply('POST /places/search', createErrorReply(402, 'subscription_required'));

  await runAndSettle(() => searchPlaces({ body: { query: 'high street' }, throwOnError: false }));

  expect(getScreenName()).toBe('Paywall');
});

test('the periodic check notices an expiry with no live event', async () => {
  app.accountApi.getAccount().entitlement = ENTITLEMENTS.trialEnded;

  await advanceTime(ENTITLEMENT_CHECK_INTERVAL_MS);

  expect(getScreenName()).toBe('Paywall');
});

test('a grace period that begins during use is announced at the next launch', async () => {
  app.accountApi.getAccount().entitlement = ENTITLEMENTS.grace;
  await app.publishEntitlementChange();
  expect(getScreenName()).toBe('Map');

  await app.restart();

  expect(getScreenName()).toBe('Paywall');
});

test('a check that began before a purchase does not undo it', async () => {
  app.accountApi.getAccount().entitlement = ENTITLEMENTS.trialEnded;
  await app.publishEntitlementChange();
  app.server.setReplyDelay(CHECK, REPLY_DELAY_MS);
  await app.publishEntitlementChange();

  await pressButton(/^Subscribe/);
  await advanceTime(REPLY_DELAY_MS);

  expect(getScreenName()).toBe('Map');
});
