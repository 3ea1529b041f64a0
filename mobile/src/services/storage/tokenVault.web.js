import { phoneStorage } from './jsonStorage';

// A browser has no keychain.
export const tokenVault = {
  read: () => phoneStorage.read('token'),
  write: (token) => phoneStorage.write('token', token),
  clear: () => phoneStorage.remove(['token']),
};
