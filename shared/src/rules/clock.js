import { inPresentGpsEra } from './location/fixes.js';
import { SECOND } from './time.js';

// Less than this is not worth correcting, and would make the times of pings waver.
const TOLERANCE = 2 * SECOND;

/**
 * How far the server's clock is ahead of the phone's, after one more answer. The server read its
 * clock between `askedAt` and `answeredAt`, so an offset that fits that span stands.
 */
export function offsetAfterAnswer(offset, { serverAt, askedAt, answeredAt }) {
  const readAt = serverAt - offset;
  const fits = readAt >= askedAt - TOLERANCE && readAt <= answeredAt + TOLERANCE;
  // An older server gives no time, and the phone's clock may have been set while it waited.
  const isUsable = Number.isFinite(serverAt) && answeredAt >= askedAt;
  return fits || !isUsable ? offset : Math.round(serverAt - (askedAt + answeredAt) / 2);
}

/**
 * Dates a delivery of fixes by the phone's own clock, and none in the future. A receiver may date
 * them by the satellites, which agree with the server and not with a phone that is wrong.
 * `shift` is by how much that moved them. It is tried next time too, in case the server goes wrong.
 */
export function onOwnClock(fixes, { now, offset, lastShift = 0 }) {
  const dated = fixes.map((fix) => ({ ...fix, at: inPresentGpsEra(fix.at, now) }));
  const newestAt = dated.reduce((newest, { at }) => Math.max(newest, at), -Infinity);
  const ageWith = (shift) => Math.abs(newestAt - shift - now);
  const shift = [lastShift, offset].reduce(
    (best, each) => (ageWith(each) < ageWith(best) ? each : best),
    0,
  );
  return { shift, fixes: dated.map((fix) => ({ ...fix, at: Math.min(fix.at - shift, now) })) };
}
