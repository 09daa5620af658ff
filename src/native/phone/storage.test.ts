import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keyValueStorage, refreshTokenStorage } from './storage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(async () => {
  await AsyncStorage.clear();
  getGenericPassword.mockResolvedValue({ password: 'token-1' });
  setGenericPassword.mockResolvedValue({ storage: 'keychain' });
});

it('reads a token that this installation wrote', async () => {
  await refreshTokenStorage.writeToken('token-1');

  await expect(refreshTokenStorage.readToken()).resolves.toBe('token-1');
});

it('deletes a token that an earlier installation left in the Keychain', async () => {
  await expect(refreshTokenStorage.readToken()).resolves.toBeNull();

  expect(resetGenericPassword).toHaveBeenCalledTimes(1);
});

it('reads null when the Keychain has no item', async () => {
  await refreshTokenStorage.writeToken('token-1');
  getGenericPassword.mockResolvedValue(false);

  await expect(refreshTokenStorage.readToken()).resolves.toBeNull();
});

it('rejects when the Keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(refreshTokenStorage.writeToken('token-1')).rejects.toThrow('returned false');
});

it('omits the installation marker from the keys that the app can erase', async () => {
  await refreshTokenStorage.writeToken('token-1');
  await keyValueStorage.setItem('drafts', '{}');

  await expect(keyValueStorage.getAllKeys()).resolves.toEqual(['drafts']);
});
