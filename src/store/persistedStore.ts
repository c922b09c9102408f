import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { captureError, getServices } from '../shared/services/services';
import { combineUnsubscribes, type Unsubscribe } from '../shared/services/subscription';
import { t } from '../i18n';
import { showToast } from './toastStore';

/** A user-scoped store is saved per user id, so users of a shared phone never see each other's. */
type StoreScope = 'device' | 'user';

interface PersistedStoreOptions<State> {
  name: string;
  scope: StoreScope;
  /** Increment with any change of shape, and convert the older versions in `migrate`. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
}

interface Registration {
  name: string;
  /** Loads the store from `key` and saves each change there. Detaching resets the store. */
  attach: (key: string) => Promise<Unsubscribe>;
}

const storedValueSchema = z.object({ version: z.number(), state: z.unknown() });
const registrations: Record<StoreScope, Registration[]> = { device: [], user: [] };
const pendingWrites = new Set<Promise<void>>();

export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => options.initialState);
  registrations[options.scope].push({
    name: options.name,
    attach: async key => {
      store.setState(await readState(key, options), true);
      const stopSaving = store.subscribe(state => {
        const write = writeState(key, options.version, state);
        pendingWrites.add(write);
        void write.then(() => pendingWrites.delete(write));
      });
      return () => {
        stopSaving();
        store.setState(options.initialState, true);
      };
    },
  });
  return store;
}

/** Resolves once every change made so far has been written. */
export async function waitForStoreWrites(): Promise<void> {
  await Promise.all([...pendingWrites]);
}

export function attachDeviceStores(): Promise<Unsubscribe> {
  return attachStores(registrations.device, 'device');
}

export function attachUserStores(userId: string): Promise<Unsubscribe> {
  return attachStores(registrations.user, `user/${userId}`);
}

export async function deleteUserStores(userId: string): Promise<void> {
  const { keyValueStorage } = getServices();
  await Promise.all(
    registrations.user.map(({ name }) => keyValueStorage.removeItem(`user/${userId}/${name}`)),
  );
}

async function attachStores(stores: Registration[], keyPrefix: string): Promise<Unsubscribe> {
  return combineUnsubscribes(
    await Promise.all(stores.map(({ name, attach }) => attach(`${keyPrefix}/${name}`))),
  );
}

/** Returns the initial state for a missing or corrupt value, so that the app always starts. */
async function readState<State>(
  key: string,
  { name, version, migrate, schema, initialState }: PersistedStoreOptions<State>,
): Promise<State> {
  try {
    const json = await getServices().keyValueStorage.getItem(key);
    if (json === null) {
      return initialState;
    }
    const stored = storedValueSchema.parse(JSON.parse(json));
    const isOutdated = migrate !== undefined && stored.version < version;
    return schema.parse(isOutdated ? migrate(stored.state, stored.version) : stored.state);
  } catch {
    // The cause is omitted because a parse error quotes the stored text, which holds addresses.
    captureError(new Error(`Stored state of "${name}" is unreadable`));
    return initialState;
  }
}

async function writeState(key: string, version: number, state: unknown): Promise<void> {
  try {
    await getServices().keyValueStorage.setItem(key, JSON.stringify({ version, state }));
  } catch (error) {
    captureError(error);
    showToast(t('common.saveFailed'), 'danger');
  }
}
