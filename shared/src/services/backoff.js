/** Doubles from a second up to `longestMs`, with jitter so that phones do not return in step. */
export const backoffMs = (failures, longestMs) =>
  Math.min(longestMs, 1000 * 2 ** failures) * (0.5 + Math.random() / 2);
