import { createOneTurnRoute, startTestTrip } from '../../dev/testing/guidance';
import { getScreenName, runAndSettle, TestApp } from '../../dev/testing/TestApp';

test('a new installation opens on Welcome', async () => {
  await new TestApp().launch();

  expect(getScreenName()).toBe('Welcome');
});

test('the app starts when every stored value is corrupt', async () => {
  const app = new TestApp();
  await app.launchSignedIn();
  const { items } = app.keyValueStorage;
  items.forEach((value, key) => items.set(key, value.slice(0, 20)));

  await app.restart();

  expect(getScreenName()).toBe('Welcome');
});

test('the app starts offline when the keychain is unreadable', async () => {
  const app = new TestApp();
  await app.launchSignedIn();
  await app.setOnline(false);
  jest.spyOn(app.tokenStorage, 'getToken').mockRejectedValue(new Error('Keystore failure'));

  await app.restart();

  expect(getScreenName()).toBe('Map');
});

test('the app starts when a saved trip has no geometry', async () => {
  const app = new TestApp();
  await app.launchSignedIn();
  await runAndSettle(() => startTestTrip(createOneTurnRoute()));
  const { items } = app.keyValueStorage;
  items.forEach((value, key) =>
    items.set(key, value.replace(/"polyline":"[^"]*"/, '"polyline":""')),
  );

  await app.restart();

  expect(getScreenName()).toBe('Map');
});

test('the app starts when a native module throws', async () => {
  const app = new TestApp();
  await app.launchSignedIn();
  jest.spyOn(app.network, 'watchConnectivity').mockImplementationOnce(() => {
    throw new Error('NetInfo failure');
  });

  await app.restart();

  expect(getScreenName()).toBe('Map');
});

describe('when the keychain cannot be written', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = new TestApp();
    jest.spyOn(app.tokenStorage, 'setToken').mockRejectedValue(new Error('Keystore failure'));
    await app.launchSignedIn();
  });

  test('sign-in succeeds', () => {
    expect(getScreenName()).toBe('Map');
  });

  test('the next launch asks for sign-in again', async () => {
    await app.setOnline(false);

    await app.restart();

    expect(getScreenName()).toBe('Welcome');
  });
});
