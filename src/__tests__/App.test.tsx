import { getScreenName, TestApp } from '../../dev/testing/TestApp';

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
