// Rules count time in epoch milliseconds. Only the API speaks ISO 8601.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (ms) => (ms == null ? null : new Date(ms).toISOString());

export const byTime = (a, b) => a.at - b.at;

/** The calendar day (YYYY-MM-DD) on which an instant falls at the given UTC offset. */
export const localDay = (ms, utcOffsetMinutes) =>
  toIso(ms + utcOffsetMinutes * MINUTE).slice(0, 10);

/** This machine's offset from UTC at an instant, in minutes. */
export const utcOffsetAt = (ms) => -new Date(ms).getTimezoneOffset();
