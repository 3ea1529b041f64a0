import { distanceM, isRealPlace } from '../geo.js';
import { DAY, SECOND, toIso } from '../time.js';

// A fix is `{lat, lng, at, accuracy, speed}`, in metres and metres a second, with null for unknown.

export const WORST_ACCURACY_M = 50;
const ASSUMED_ACCURACY_M = 10;
const FASTEST_MPS = 70;
// GPS counts weeks up to 1,024 and starts again, which leaves old receivers that far behind.
const GPS_ERA = 1024 * 7 * DAY;

/** Android reports an unknown accuracy as 0 and iOS as a negative number. */
export const isUsableFix = (fix) => isRealPlace(fix) && fix.accuracy > 0;

/** How far apart two fixes of one place may be. */
export const errorM = (a, b) =>
  (a.accuracy ?? ASSUMED_ACCURACY_M) + (b.accuracy ?? ASSUMED_ACCURACY_M);

/** Whether anything on a road could get from one fix to the other in the time between them. */
export const isReachable = (a, b) =>
  distanceM(a, b) <= (FASTEST_MPS * Math.abs(b.at - a.at)) / SECOND + errorM(a, b);

/** A fix's true time, if its receiver has lost count of the weeks. */
export function inPresentGpsEra(at, now) {
  const moved = at + Math.round((now - at) / GPS_ERA) * GPS_ERA;
  return Math.abs(now - moved) < 30 * DAY ? moved : at;
}

/** A fix as the API takes it, in a ping or in a trip. */
export const fixForApi = ({ lat, lng, at, accuracy, speed, isDoubtful }) => ({
  lat,
  lng,
  at: toIso(at),
  ...(accuracy != null && { accuracy: Math.ceil(accuracy * 10) / 10 }),
  ...(speed != null && speed >= 0 && { speed: Math.round(speed * 100) / 100 }),
  ...(isDoubtful && { isDoubtful }),
});
