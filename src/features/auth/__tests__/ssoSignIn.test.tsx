import { screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { WORK_EMAIL } from '../../../../dev/testing/FakeAccountApi';
import { createErrorReply } from '../../../../dev/testing/InMemoryServer';
import {
  enterText,
  getScreenName,
  pressButton,
  runAndSettle,
  TestApp,
} from '../../../../dev/testing/TestApp';
import { zSsoCodeExchange } from '../../../shared/api/generated/zod.gen';
import { closeSession } from '../session';

const EXCHANGE = 'POST /auth/sso/exchange';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  await app.launch();
});

async function openProvider() {
  await pressButton('Sign in with work account');
  await enterText('Work email address', WORK_EMAIL);
  await pressButton('Continue');
}

function getStartParameter(name: string) {
  return new URL(app.links.openedUrls[0] ?? '').searchParams.get(name);
}

function createRedirectUrl(result = 'code=single-use', state = getStartParameter('state')) {
  return `${getStartParameter('redirectUri')}?state=${state}&${result}`;
}

async function receiveLink(url = createRedirectUrl()) {
  await runAndSettle(() => app.links.incomingUrls.emit(url));
}

async function signInWithRefusal(code = 'seat_limit_reached') {
  app.server.setNextReply(EXCHANGE, createErrorReply(403, code));
  await openProvider();
  await receiveLink();
}

test('the deep link completes the sign-in', async () => {
  await openProvider();

  await receiveLink();

  expect(getScreenName()).toBe('VehicleSetup');
});

test('the exchange sends the verifier of the S256 challenge', async () => {
  await openProvider();

  await receiveLink();

  const { codeVerifier } = zSsoCodeExchange.parse(app.server.getRequests(EXCHANGE)[0]?.body);
  const expectedChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  expect(getStartParameter('codeChallenge')).toBe(expectedChallenge);
});

test('the sign-in completes when the deep link cold-starts the app', async () => {
  await openProvider();
  app.links.initialUrl = createRedirectUrl();

  await app.restart();

  expect(getScreenName()).toBe('VehicleSetup');
});

test('a link with another state is ignored', async () => {
  await openProvider();

  await receiveLink(createRedirectUrl('code=single-use', 'another-state'));

  expect(app.server.getRequests(EXCHANGE)).toEqual([]);
});

test('a link delivered twice is exchanged once', async () => {
  app.server.setReplyDelay(EXCHANGE, 1_000);
  await openProvider();

  await receiveLink();
  await receiveLink();

  expect(app.server.getRequests(EXCHANGE)).toHaveLength(1);
});

test('an address with no organisation does not open the browser', async () => {
  app.server.setReply('POST /auth/sso/lookup', createErrorReply(404, 'organisation_not_found'));

  await openProvider();

  expect(screen.getByText(/No service uses Clearway/)).toBeOnTheScreen();
  expect(app.links.openedUrls).toEqual([]);
});

test("the provider's error is explained", async () => {
  await openProvider();

  await receiveLink(createRedirectUrl('error=sso_unavailable'));

  expect(screen.getByText(/sign-in page is not responding/)).toBeOnTheScreen();
});

test.each([
  ['member_removed', /have been removed/],
  ['member_not_listed', /have not been added/],
  ['seat_limit_reached', /Every seat/],
  ['licence_expired', /licence has expired/],
])('a 403 %s shows "Ask your administrator"', async (code, expectedReason) => {
  await signInWithRefusal(code);

  expect(screen.getByText('Ask your administrator')).toBeOnTheScreen();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test('Retry signs in with the same code once a seat is free', async () => {
  await signInWithRefusal();

  await pressButton('Retry');

  expect(getScreenName()).toBe('VehicleSetup');
});

test('Retry reopens the browser once the code has expired', async () => {
  await signInWithRefusal();
  app.server.setNextReply(EXCHANGE, createErrorReply(400, 'invalid_code'));

  await pressButton('Retry');

  expect(app.links.openedUrls).toHaveLength(2);
});

test("the previous user's seat is freed before the exchange", async () => {
  await app.signIn();
  await runAndSettle(closeSession);
  await openProvider();

  await receiveLink();

  const endpoints = app.server.requests.map(({ endpoint }) => endpoint);
  expect(endpoints[endpoints.indexOf(EXCHANGE) - 1]).toBe('POST /auth/sign-out');
});
