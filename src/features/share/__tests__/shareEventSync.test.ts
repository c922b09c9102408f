import { createErrorReply } from '../../../../dev/testing/InMemoryServer';
import { advanceTime, runAndSettle, TestApp } from '../../../../dev/testing/TestApp';
import { SYNC_RETRY_DELAY_MS } from '../../../shared/api/syncLoop';
import { enqueueShareEvent, useShareEventStore } from '../../../store/shareEventStore';
import { signOut } from '../../auth/session';

const ENDPOINT = 'POST /share-events';
const POSITION = { lat: 51.46, lon: -2.58 };

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  app.server.setReply(ENDPOINT, { status: 204 });
  await app.launchSignedIn();
});

function listSentEvents() {
  return app.server.getRequests(ENDPOINT).map(({ body }) => body);
}

async function enqueueOffline() {
  await app.setOnline(false);
  await runAndSettle(() => enqueueShareEvent(POSITION));
}

test('an event made offline survives a restart and is sent once', async () => {
  await enqueueOffline();
  await app.restart();
  await app.setOnline(true);
  await advanceTime(SYNC_RETRY_DELAY_MS);

  expect(listSentEvents()).toMatchObject([POSITION]);
});

test('a retry repeats the same event, so the server can discard the duplicate', async () => {
  app.server.setNextReply(ENDPOINT, createErrorReply(504, 'gateway_timeout'));
  await runAndSettle(() => enqueueShareEvent(POSITION));
  await advanceTime(SYNC_RETRY_DELAY_MS);

  const [firstAttempt] = listSentEvents();
  expect(listSentEvents()).toEqual([firstAttempt, firstAttempt]);
});

test('an invalid event does not block the next one', async () => {
  app.server.setNextReply(ENDPOINT, createErrorReply(422, 'invalid_request'));
  await enqueueOffline();
  await enqueueOffline();
  await app.setOnline(true);

  expect(listSentEvents()).toHaveLength(2);
  expect(useShareEventStore.getState().queue).toEqual([]);
});

describe('an event queued before signing out', () => {
  beforeEach(async () => {
    await enqueueOffline();
    await runAndSettle(signOut);
    await app.setOnline(true);
  });

  test('is not sent as the next user', async () => {
    await app.signIn('relief@example.com');

    expect(listSentEvents()).toEqual([]);
  });

  test('is sent when its user signs in again', async () => {
    await app.signIn();

    expect(listSentEvents()).toMatchObject([POSITION]);
  });
});
