import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './secure-storage.service';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

describe('nativeSecureStorage', () => {
  it('stores a value so that a background task can read it on a locked phone', async () => {
    await nativeSecureStorage.setItem('session', 'tokens');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'tokens', {
      keychainAccessible: 'afterFirstUnlock',
    });
  });
});
