import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../crashReporter';

const PRIVATE_TEXT = '204 Stapleton Road at 51.46440, -2.57066';
const PRIVATE_PATTERN = /Stapleton|51\.46440|2\.57066/;

const fetchMock = jest.fn<Promise<Response>, [string, RequestInit]>();
Object.assign(globalThis, { fetch: fetchMock });
const crashReporter = createCrashReporter('http://key@127.0.0.1/1', '1.0.0');

async function getSentEnvelope(error: unknown) {
  crashReporter.captureError(error);
  await Sentry.flush();
  expect(fetchMock).toHaveBeenCalledTimes(1);
  return fetchMock.mock.calls[0]?.[1].body;
}

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue(new Response());
});

afterAll(() => Sentry.close());

test('sends the type and stack of an error', async () => {
  expect(await getSentEnvelope(new RangeError('first'))).toMatch(/"RangeError","stacktrace"/);
});

test.each([
  ['an error message', new Error(PRIVATE_TEXT)],
  ['the cause of an error', new Error('second', { cause: new Error(PRIVATE_TEXT) })],
  ['a thrown object', { address: PRIVATE_TEXT }],
  ['a thrown string', PRIVATE_TEXT],
])('sends no coordinate or address from %s', async (_description, error) => {
  expect(await getSentEnvelope(error)).not.toMatch(PRIVATE_PATTERN);
});

test('drops breadcrumbs that the app did not add', async () => {
  Sentry.addBreadcrumb({ category: 'console', message: PRIVATE_TEXT });

  expect(await getSentEnvelope(new Error('third'))).not.toMatch(PRIVATE_PATTERN);
});

test('sends the breadcrumbs of the app', async () => {
  crashReporter.addBreadcrumb('route.requested');

  expect(await getSentEnvelope(new Error('fourth'))).toContain('route.requested');
});

test('does not resend an event that could not be delivered', async () => {
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  await getSentEnvelope(new EvalError('undelivered'));
  fetchMock.mockClear();

  expect(await getSentEnvelope(new Error('fifth'))).not.toContain('EvalError');
});
