import type { KeyValueStorage, RefreshTokenStorage } from '../../src/native/deviceServices';

/** Hand the same instance to a second app to simulate a restart. */
export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** While set, `setItem` rejects with it, as on a full disk. */
  writeError: Error | null = null;

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.items.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    if (this.writeError) {
      return Promise.reject(this.writeError);
    }
    this.items.set(key, value);
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    this.items.delete(key);
    return Promise.resolve();
  }

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.items.keys()]);
  }
}

export class FakeRefreshTokenStorage implements RefreshTokenStorage {
  constructor(public token: string | null = null) {}

  readToken(): Promise<string | null> {
    return Promise.resolve(this.token);
  }

  writeToken(refreshToken: string): Promise<void> {
    this.token = refreshToken;
    return Promise.resolve();
  }

  deleteToken(): Promise<void> {
    this.token = null;
    return Promise.resolve();
  }
}
