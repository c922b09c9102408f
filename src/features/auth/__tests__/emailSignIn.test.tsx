import { screen } from '@testing-library/react-native';
import { EMAIL, EMAIL_CODE, WORK_EMAIL } from '../../../../dev/testing/FakeAccountApi';
import { createErrorReply } from '../../../../dev/testing/InMemoryServer';
import {
  advanceTime,
  enterText,
  getScreenName,
  pressButton,
  TestApp,
} from '../../../../dev/testing/TestApp';
import { RESEND_DELAY_S } from '../screens/EmailCodeScreen';

const CODE_REQUEST = 'POST /auth/email/request';
const VERIFICATION = 'POST /auth/email/verify';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  await app.launch();
});

async function requestCode(email = EMAIL) {
  await pressButton('Sign in with email');
  await enterText('Email address', email);
  await pressButton('Send code');
}

async function signInWithCode(code = EMAIL_CODE) {
  await requestCode();
  await enterText('Six-digit code', code);
}

test('a first sign-in opens Vehicle Setup', async () => {
  await signInWithCode();

  expect(getScreenName()).toBe('VehicleSetup');
});

test('a first sign-in starts the trial', async () => {
  await signInWithCode();

  expect(app.accountApi.getAccount().entitlement.state).toBe('trial');
});

test('the token is stored in TokenStorage only', async () => {
  await signInWithCode();

  const token = await app.tokenStorage.getToken();
  expect(app.accountApi.sessions.has(`Bearer ${token}`)).toBe(true);
  expect([...app.keyValueStorage.items.values()].join()).not.toContain(token);
});

test('the address is trimmed and lower-cased', async () => {
  await requestCode(' Crew@Example.com ');

  expect(app.server.getRequests(CODE_REQUEST)[0]?.body).toEqual({ email: EMAIL });
});

test('a malformed address is refused without a request', async () => {
  await requestCode('crew@');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(app.server.getRequests(CODE_REQUEST)).toEqual([]);
});

test('an address that must use SSO is carried over to the work sign-in', async () => {
  app.server.setReply(CODE_REQUEST, createErrorReply(409, 'sso_required'));
  await requestCode(WORK_EMAIL);

  await pressButton('Sign in with work account');

  expect(screen.getByLabelText('Work email address')).toHaveDisplayValue(WORK_EMAIL);
});

test.each([
  [429, 'rate_limited', /Too many attempts/],
  [503, 'mail_unavailable', /could not send the email/],
  [500, 'internal_error', 'Sign-in needs a connection'],
])('a %i %s on requesting a code is explained', async (status, code, expectedMessage) => {
  app.server.setReply(CODE_REQUEST, createErrorReply(status, code));

  await requestCode();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a timeout shows "Sign-in needs a connection"', async () => {
  app.server.setTimeoutFailure(CODE_REQUEST);

  await requestCode();

  expect(screen.getByText('Sign-in needs a connection')).toBeOnTheScreen();
});

test('Welcome shows "Sign-in needs a connection" with no network', async () => {
  await app.setOnline(false);

  expect(screen.getByText('Sign-in needs a connection')).toBeOnTheScreen();
});

test.each(['123 456', 'Valid for 10 minutes: 123456'])(
  'the pasted text %j signs in',
  async text => {
    await signInWithCode(text);

    expect(getScreenName()).toBe('VehicleSetup');
  },
);

test('a wrong code is explained and cleared', async () => {
  await signInWithCode('000000');

  expect(screen.getByText(/That code is not right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('an expired code can be replaced without the resend delay', async () => {
  app.server.setReply(VERIFICATION, createErrorReply(400, 'code_expired'));
  await signInWithCode();

  await pressButton('Send a new code');

  expect(screen.getByText('We have sent a new code.')).toBeOnTheScreen();
});

test('resending is offered only after the delay', async () => {
  await requestCode();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await advanceTime(RESEND_DELAY_S * 1_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('a code that met a 5xx can be submitted again without retyping', async () => {
  app.server.setNextReply(VERIFICATION, createErrorReply(503, 'database_unavailable'));
  await signInWithCode();

  await pressButton('Sign in');

  expect(getScreenName()).toBe('VehicleSetup');
});
