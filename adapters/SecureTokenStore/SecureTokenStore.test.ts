import * as SecureStore from 'expo-secure-store';
import {SecureTokenStore} from './SecureTokenStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => `value of ${key}`),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('stores the token for this device only', async () => {
  await new SecureTokenStore().setToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token-1', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

test('reads the token by its key', async () => {
  expect(await new SecureTokenStore().getToken()).toBe('value of sessionToken');
});

test('deletes the token by its key', async () => {
  await new SecureTokenStore().deleteToken();

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('sessionToken');
});
