import { screen } from '@testing-library/react-native';
import { ENTITLEMENTS } from '../../../../dev/testing/FakeAccountApi';
import { createErrorReply } from '../../../../dev/testing/InMemoryServer';
import { getScreenName, pressButton, TestApp } from '../../../../dev/testing/TestApp';

const SUBSCRIBE = 'Subscribe for £4.99 a month';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

describe('after the trial has ended', () => {
  beforeEach(() => app.launchSignedIn(ENTITLEMENTS.trialEnded));

  test('the trial is not offered again', () => {
    expect(screen.getByText('Your trial has ended')).toBeOnTheScreen();
    expect(screen.queryByText('Start free trial')).toBeNull();
  });

  test('a purchase opens Map', async () => {
    await pressButton(SUBSCRIBE);

    expect(getScreenName()).toBe('Map');
  });

  test.each([
    ['fail', /store could not complete/],
    ['cancel', /Purchase cancelled/],
  ] as const)('a purchase set to %s is explained', async (outcome, expectedMessage) => {
    app.billing.outcome = outcome;

    await pressButton(SUBSCRIBE);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a purchase that the server did not confirm points to Restore', async () => {
    app.server.setTimeoutFailure('POST /receipts');

    await pressButton(SUBSCRIBE);

    expect(screen.getByText(/Your purchase is safe/)).toBeOnTheScreen();
  });

  test('restoring a subscription opens Map', async () => {
    app.billing.addSubscription();

    await pressButton('Restore purchase');

    expect(getScreenName()).toBe('Map');
  });

  test('restoring with no subscription says so', async () => {
    await pressButton('Restore purchase');

    expect(screen.getByText(/no current subscription to restore/)).toBeOnTheScreen();
  });

  test("restoring another account's receipt says so", async () => {
    app.billing.addSubscription();
    app.server.setReply('POST /receipts', createErrorReply(409, 'receipt_already_used'));

    await pressButton('Restore purchase');

    expect(screen.getByText(/belongs to another Clearway account/)).toBeOnTheScreen();
  });

  test('the account can still be deleted', async () => {
    await pressButton('Account');
    await pressButton('Delete account');
    await pressButton('Delete everything');

    expect(getScreenName()).toBe('Welcome');
  });
});

test('a trial that failed to start at sign-in can be started from the Paywall', async () => {
  app.server.setNextReply('POST /trial', createErrorReply(503, 'database_unavailable'));
  await app.launchSignedIn(ENTITLEMENTS.trialUnused);

  await pressButton('Start free trial');

  expect(getScreenName()).toBe('Map');
});

test('buying is unavailable when the server cannot verify receipts', async () => {
  await app.launchSignedIn({ ...ENTITLEMENTS.trialEnded, purchaseAvailable: false });

  expect(screen.getByText(/Buying in the app is unavailable/)).toBeOnTheScreen();
});

test('buying is unavailable when the phone has no store', async () => {
  app.billing.isAvailable = false;

  await app.launchSignedIn(ENTITLEMENTS.trialEnded);

  expect(screen.getByText(/Buying in the app is unavailable/)).toBeOnTheScreen();
});

test('the grace period shows its end date', async () => {
  await app.launchSignedIn(ENTITLEMENTS.grace);

  expect(screen.getByText(/until 29 Jan 2027/)).toBeOnTheScreen();
});

test('Continue opens Map during the grace period', async () => {
  await app.launchSignedIn(ENTITLEMENTS.grace);

  await pressButton('Continue');

  expect(getScreenName()).toBe('Map');
});

test('an expired licence shows "Ask your administrator" and nothing to buy', async () => {
  await app.launchSignedIn(ENTITLEMENTS.licenceExpired);

  expect(screen.getByText('Ask your administrator')).toBeOnTheScreen();
  expect(screen.queryByText(/Subscribe|Restore/)).toBeNull();
});
