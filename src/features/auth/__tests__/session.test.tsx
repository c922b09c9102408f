import { screen } from '@testing-library/react-native';
import { isCancel } from 'axios';
import { createErrorReply } from '../../../../dev/testing/InMemoryServer';
import {
  advanceTime,
  getScreenName,
  pressButton,
  runAndSettle,
  TestApp,
} from '../../../../dev/testing/TestApp';
import { queryClient } from '../../../shared/api/client';
import { listVehicles } from '../../../shared/api/generated';
import { SYNC_RETRY_DELAY_MS } from '../../../shared/api/syncLoop';
import { useVehicleStore } from '../../../store/vehicleStore';
import { closeSession, signOut } from '../session';

const NEXT_EMAIL = 'next@example.com';
const REPLY_DELAY_MS = 5_000;

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  await app.launchSignedIn();
});

async function changeUser() {
  await runAndSettle(signOut);
  await app.signIn(NEXT_EMAIL);
}

/** Returns the reply or error of a request that the server answers after the user has changed. */
async function changeUserDuringRequest() {
  app.server.setReplyDelay('GET /vehicles', REPLY_DELAY_MS);
  const outcome = listVehicles().catch((error: unknown) => error);
  await advanceTime();
  await changeUser();
  await advanceTime(REPLY_DELAY_MS);
  return outcome;
}

test('a restart keeps the user signed in', async () => {
  await app.restart();

  expect(getScreenName()).toBe('Map');
});

test('a 401 signs the user out and says so', async () => {
  app.accountApi.sessions.clear();

  await app.publishEntitlementChange();

  expect(screen.getByText(/You have been signed out/)).toBeOnTheScreen();
});

test('each sign-in sends the same device id', async () => {
  await runAndSettle(signOut);
  await app.restart();

  await app.signIn();

  const [first, second] = app.server.getRequests('POST /auth/email/verify');
  expect(second?.body).toEqual(first?.body);
});

describe('sign-out', () => {
  test('revokes the session and removes its token', async () => {
    await runAndSettle(signOut);

    expect(app.accountApi.sessions.size).toBe(0);
    expect(await app.tokenStorage.getToken()).toBeNull();
  });

  test('offline, leaves no session to continue', async () => {
    await app.setOnline(false);

    await runAndSettle(signOut);
    await app.restart();

    expect(getScreenName()).toBe('Welcome');
    expect(screen.queryByText('Continue offline')).toBeNull();
  });

  test('offline, frees the seat on reconnection after a restart', async () => {
    await app.setOnline(false);
    await runAndSettle(signOut);
    await app.restart();

    await app.setOnline(true);

    expect(app.accountApi.sessions.size).toBe(0);
  });
});

describe('the next user', () => {
  test("has none of the previous user's vehicles", async () => {
    await changeUser();

    expect(useVehicleStore.getState().vehicles).toEqual([]);
  });

  test("has none of the previous user's cached queries", async () => {
    queryClient.setQueryData(['search'], '204 Stapleton Road');

    await changeUser();

    expect(queryClient.getQueryData(['search'])).toBeUndefined();
  });

  test('does not receive a late reply to the previous user', async () => {
    expect(isCancel(await changeUserDuringRequest())).toBe(true);
  });

  test('is not signed out by a late 401 to the previous user', async () => {
    app.accountApi.sessions.clear();

    await changeUserDuringRequest();

    expect(getScreenName()).toBe('VehicleSetup');
  });

  test("keeps their token when the previous user's is revoked late", async () => {
    app.server.setTimeoutFailure('POST /auth/sign-out');
    await changeUser();

    app.server.setReply('POST /auth/sign-out', createErrorReply(401, 'unauthenticated'));
    await advanceTime(SYNC_RETRY_DELAY_MS);
    await app.restart();

    expect(getScreenName()).toBe('VehicleSetup');
  });
});

describe('Welcome with a cached session', () => {
  beforeEach(() => runAndSettle(closeSession));

  test('continues offline to Map', async () => {
    await app.setOnline(false);

    await pressButton('Continue offline');

    expect(getScreenName()).toBe('Map');
  });

  test('revokes that session when another user signs in', async () => {
    await app.signIn(NEXT_EMAIL);

    expect([...app.accountApi.sessions.values()]).toMatchObject([{ email: NEXT_EMAIL }]);
  });
});
