import * as SecureStore from 'expo-secure-store';
import type {TokenStore} from '@/types/dependencies/TokenStore';

const TOKEN_KEY = 'sessionToken';

export class SecureTokenStore implements TokenStore {
  getToken(): Promise<string | null> {
    return SecureStore.getItemAsync(TOKEN_KEY);
  }

  setToken(token: string): Promise<void> {
    // With the default accessibility, an iOS backup would copy the token to another device.
    return SecureStore.setItemAsync(TOKEN_KEY, token, {keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY});
  }

  deleteToken(): Promise<void> {
    return SecureStore.deleteItemAsync(TOKEN_KEY);
  }
}
