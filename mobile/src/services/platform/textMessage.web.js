// A browser opens another app only from a tap.
export const canOpenComposerUnasked = false;

export async function composeText(numbers, text) {
  window.location.href = `sms:${numbers.join(',')}?body=${encodeURIComponent(text)}`;
  return 'unknown';
}
