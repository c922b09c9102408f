import { z } from 'zod';
import { installTestServices, type TestServices } from '../../../dev/testing/testServices';
import { attachUserStores, createPersistedStore, deleteUserStores } from '../persistedStore';
import { useToastStore } from '../toastStore';

const useCounterStore = createPersistedStore({
  name: 'counter',
  scope: 'user',
  version: 2,
  migrate: storedCount => ({ count: storedCount }),
  schema: z.object({ count: z.number() }),
  initialState: { count: 0 },
});

let services: TestServices;

async function saveCount(userId: string, count: number) {
  const detach = await attachUserStores(userId);
  useCounterStore.setState({ count });
  detach();
}

async function loadCount(userId: string) {
  const detach = await attachUserStores(userId);
  const { count } = useCounterStore.getState();
  detach();
  return count;
}

beforeEach(() => {
  services = installTestServices();
});

test('restores the state that the same user saved', async () => {
  await saveCount('first', 3);

  expect(await loadCount('first')).toBe(3);
});

test('does not load the state of another user', async () => {
  await saveCount('first', 3);

  expect(await loadCount('second')).toBe(0);
});

test('resets the store on detach', async () => {
  await saveCount('first', 3);

  expect(useCounterStore.getState().count).toBe(0);
});

test('deleteUserStores removes every key of the user', async () => {
  await saveCount('first', 3);

  await deleteUserStores('first');

  expect(services.keyValueStorage.items.size).toBe(0);
});

test('migrates the state of an older version', async () => {
  await services.keyValueStorage.setItem('user/first/counter', '{"version":1,"state":7}');

  expect(await loadCount('first')).toBe(7);
});

test.each([
  ['truncated JSON', '{"version":2,"sta'],
  ['a value of the wrong shape', '{"version":2,"state":{"count":"three"}}'],
])('uses the initial state for %s', async (_description, storedValue) => {
  await services.keyValueStorage.setItem('user/first/counter', storedValue);

  expect(await loadCount('first')).toBe(0);
});

test('shows a message when a write fails', async () => {
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await saveCount('first', 3);

  expect(useToastStore.getState().toast?.message).toContain('Could not save');
});
