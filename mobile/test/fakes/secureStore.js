import { nativeCalls, phone } from './phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlock';

export const { getItemAsync, setItemAsync, deleteItemAsync } = nativeCalls({
  getItemAsync(key) {
    const { keychain, isLocked, wasUnlockedSinceBoot } = phone();
    const item = keychain.get(key);
    const isReadable =
      !isLocked || (wasUnlockedSinceBoot && item?.level === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
    if (!isReadable) throw new Error('User interaction is not allowed');
    return item?.value ?? null;
  },
  // Overwriting keeps the level that the item was made with.
  setItemAsync: (key, value, options) =>
    phone().keychain.set(key, {
      level: options?.keychainAccessible,
      ...phone().keychain.get(key),
      value,
    }),
  deleteItemAsync: (key) => phone().keychain.delete(key),
});
