import * as SMS from 'expo-sms';

export const canOpenComposerUnasked = true;

/** Opens the phone's own composer. Gives `sent`, `cancelled`, `unavailable`, or on Android `unknown`. */
export async function composeText(numbers, text) {
  if (!(await SMS.isAvailableAsync())) return 'unavailable';
  return (await SMS.sendSMSAsync(numbers, text)).result;
}
