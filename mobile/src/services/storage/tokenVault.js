import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
// The default cannot be read while the phone is locked, which is when most pings are sent.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  /** Throws while the keychain is locked. That is not a sign-out. */
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  async write(token) {
    // Overwriting would keep the old item's level of access.
    await SecureStore.deleteItemAsync(KEY, OPTIONS);
    await SecureStore.setItemAsync(KEY, token, OPTIONS);
  },
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
