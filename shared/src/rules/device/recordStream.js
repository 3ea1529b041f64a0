import { LIMITS } from '../limits.js';

const [OPEN, CLOSE, QUOTE, BACKSLASH] = [...'{}"\\'].map((sign) => sign.charCodeAt(0));
const decoder = new TextDecoder();

/**
 * Turns the bytes of a device's notifications into records. One record may span several
 * notifications and one notification may hold several records. Junk and cut records are dropped.
 *
 * A cut record can end anywhere, even inside a string, so reading forward cannot tell where the
 * next one starts. Instead each closing brace is matched backward to its opening one.
 */
export function createRecordStream() {
  const held = new Uint8Array(2 * LIMITS.deviceRecordBytes);
  let length = 0;

  function take(byte) {
    if (length === held.length) {
      held.copyWithin(0, LIMITS.deviceRecordBytes);
      length = LIMITS.deviceRecordBytes;
    }
    held[length++] = byte;
    if (byte !== CLOSE) return null;
    const record = recordAtEndOf(
      held.subarray(Math.max(0, length - LIMITS.deviceRecordBytes), length),
    );
    if (record) length = 0;
    return record;
  }

  return {
    /** Gives the records that these bytes complete. */
    push(bytes) {
      const records = [];
      for (const byte of bytes) {
        const record = take(byte);
        if (record) records.push(record);
      }
      return records;
    },
  };
}

function recordAtEndOf(bytes) {
  const start = matchingOpenBrace(bytes);
  if (start < 0) return null;
  try {
    const value = JSON.parse(decoder.decode(bytes.subarray(start)));
    // The version field tells a record from an object inside one.
    return typeof value.v === 'number' ? value : null;
  } catch {
    return null;
  }
}

function matchingOpenBrace(bytes) {
  let depth = 0;
  let inString = false;
  for (let i = bytes.length - 1; i >= 0; i--) {
    if (bytes[i] === QUOTE && !isEscaped(bytes, i)) inString = !inString;
    else if (inString) continue;
    else if (bytes[i] === CLOSE) depth++;
    else if (bytes[i] === OPEN && --depth === 0) return i;
  }
  return -1;
}

function isEscaped(bytes, index) {
  let backslashes = 0;
  while (bytes[index - 1 - backslashes] === BACKSLASH) backslashes++;
  return backslashes % 2 === 1;
}
