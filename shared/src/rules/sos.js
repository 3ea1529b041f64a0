import { distanceM } from './geo.js';
import { HOUR, MINUTE, SECOND } from './time.js';

/** The phone that raised an SOS says where it is for this long, unless its owner extends that. */
export const SOS_SHARING_TIME = 2 * HOUR;
export const SOS_LAPSES_AFTER = 24 * HOUR;

const MOVED_BEYOND_M = 25;
const UPDATE_INTERVAL = { moving: 10 * SECOND, still: 2 * MINUTE };

/** Whether a position is close enough in time to count as where the call was made. */
export const isSameMoment = (a, b) => Math.abs(a - b) <= 2 * MINUTE;

/**
 * The places of a call made `at`, after one more fix: where it was made, and where the phone is
 * now if that is later. A fix from the moment of the call replaces any before it.
 */
export function placesAfterFix({ at, places }, fix) {
  if (!fix || fix.at <= places.at(-1)?.at) return places;
  const place = { lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy, at: fix.at };
  return places.length === 0 || fix.at < at || isSameMoment(fix.at, at)
    ? [place]
    : [places[0], place];
}

export function isSosUpdateDue(lastSent, fix) {
  if (!lastSent) return true;
  const hasMoved =
    distanceM(lastSent, fix) > MOVED_BEYOND_M || fix.accuracy < lastSent.accuracy / 2;
  return fix.at - lastSent.at >= UPDATE_INTERVAL[hasMoved ? 'moving' : 'still'];
}
