import { fireEvent, screen } from '@testing-library/react-native';
import {
  EMAIL,
  ENTITLEMENTS,
  type EntitlementFields,
} from '../../../../dev/testing/FakeAccountApi';
import {
  advanceTime,
  getScreenName,
  pressButton,
  runAndSettle,
  TestApp,
} from '../../../../dev/testing/TestApp';
import { navigationRef } from '../../../navigation/routes';
import { useSettingsStore } from '../../../store/settingsStore';

const REPLY_DELAY_MS = 1_000;

let app: TestApp;

async function openAccount(entitlement?: EntitlementFields) {
  app = new TestApp();
  await app.launchSignedIn(entitlement);
  await runAndSettle(() => navigationRef.navigate('Tabs', { screen: 'Account' }));
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete everything');
}

function listUserItems() {
  return [...app.keyValueStorage.items].filter(
    ([key, value]) => key.startsWith('user/') || value.includes(EMAIL),
  );
}

test('a trial shows its end date', async () => {
  await openAccount();

  expect(screen.getByText('Ends on 22 Jan 2027')).toBeOnTheScreen();
});

test('a work account shows its organisation and seat use', async () => {
  await openAccount(ENTITLEMENTS.member);

  expect(screen.getByText('Westshire Ambulance')).toBeOnTheScreen();
  expect(screen.getByText('12 of 50 seats in use')).toBeOnTheScreen();
});

test('restoring a purchase changes the plan', async () => {
  await openAccount();
  app.billing.addSubscription();

  await pressButton('Restore purchase');

  expect(screen.getByText('Individual plan')).toBeOnTheScreen();
});

test.each([
  ['Kilometres', { units: 'km' }],
  ['Night', { mapTheme: 'night' }],
])('the choice %s survives a restart', async (name, expectedSettings) => {
  await openAccount();

  fireEvent.press(screen.getByRole('radio', { name }));
  await app.restart();

  expect(useSettingsStore.getState()).toMatchObject(expectedSettings);
});

test("the map credit opens OpenStreetMap's copyright page", async () => {
  await openAccount();
  await pressButton('Licences and attribution');

  await pressButton(/OpenStreetMap contributors/);

  expect(app.links.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
});

test('a confirmed sign-out opens Welcome', async () => {
  await openAccount();
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(getScreenName()).toBe('Welcome');
});

test('signing out offline warns that nobody can sign in', async () => {
  await openAccount();
  await app.setOnline(false);

  await pressButton('Sign out');

  expect(screen.getByText(/nobody can sign in/)).toBeOnTheScreen();
});

test("deleting the account removes the user's data and token from the phone", async () => {
  await openAccount();

  await confirmDeletion();

  expect(listUserItems()).toEqual([]);
  expect(await app.tokenStorage.getToken()).toBeNull();
});

test("a 401 that precedes the deletion's reply still removes the data", async () => {
  await openAccount();
  app.server.setReplyDelay('DELETE /account', REPLY_DELAY_MS);
  await confirmDeletion();

  await app.publishEntitlementChange();
  await advanceTime(REPLY_DELAY_MS);

  expect(listUserItems()).toEqual([]);
});

test('a failed deletion says so and keeps the data', async () => {
  await openAccount();
  app.server.setTimeoutFailure('DELETE /account');
  const expectedItems = listUserItems();

  await confirmDeletion();

  expect(screen.getByText(/Could not delete your account/)).toBeOnTheScreen();
  expect(listUserItems()).toEqual(expectedItems);
});
