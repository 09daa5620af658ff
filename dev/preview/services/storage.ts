import type { KeyValueStorage, RefreshTokenStorage } from '../../../src/native/deviceServices';

const ITEM_KEY_PREFIX = 'storage:';
const REFRESH_TOKEN_KEY = 'keychain:refresh-token';

/** Turns an exception of `operation`, such as an exceeded quota, into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise(resolve => resolve(operation()));
}

export const keyValueStorage: KeyValueStorage = {
  getItem: key => runAsync(() => localStorage.getItem(ITEM_KEY_PREFIX + key)),
  setItem: (key, value) => runAsync(() => localStorage.setItem(ITEM_KEY_PREFIX + key, value)),
  removeItem: key => runAsync(() => localStorage.removeItem(ITEM_KEY_PREFIX + key)),
  getAllKeys: () =>
    runAsync(() =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(ITEM_KEY_PREFIX))
        .map(key => key.slice(ITEM_KEY_PREFIX.length))
    ),
};

export const refreshTokenStorage: RefreshTokenStorage = {
  readToken: () => runAsync(() => localStorage.getItem(REFRESH_TOKEN_KEY)),
  writeToken: token => runAsync(() => localStorage.setItem(REFRESH_TOKEN_KEY, token)),
  deleteToken: () => runAsync(() => localStorage.removeItem(REFRESH_TOKEN_KEY)),
};
