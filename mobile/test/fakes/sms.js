import { Platform } from 'react-native';
import { nativeCalls, phone } from './phone';

export const { isAvailableAsync, sendSMSAsync } = nativeCalls({
  isAvailableAsync: () => true,
  // It only opens the composer, and Android never says what became of it.
  sendSMSAsync(addresses, message) {
    phone().composed.push({ addresses, message });
    return { result: Platform.OS === 'ios' ? 'sent' : 'unknown' };
  },
});
