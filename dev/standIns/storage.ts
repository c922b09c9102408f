import type { KeyValueStorage, TokenStorage } from '../../src/shared/services/storage';

const TOKEN_KEY = 'keychain/token';

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.items.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    this.items.delete(key);
    return Promise.resolve();
  }
}

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: token => storage.setItem(TOKEN_KEY, token),
    removeToken: () => storage.removeItem(TOKEN_KEY),
  };
}
