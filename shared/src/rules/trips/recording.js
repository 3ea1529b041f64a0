import { LIMITS } from '../limits.js';
import { fixForApi } from '../location/fixes.js';
import { SECOND, toIso } from '../time.js';
import { isAccurate } from './route.js';

// About one a second, with room for a receiver whose clock wavers.
const POINT_INTERVAL = 0.9 * SECOND;
// A phone's first answer can be a cached fix from long before the trip.
const CACHED_FIX_AGE = 10 * SECOND;

export const isWorthRecording = (fix, lastPoint, startAt) =>
  isAccurate(fix) &&
  fix.at >= startAt - CACHED_FIX_AGE &&
  (lastPoint == null || lastPoint.at < startAt || fix.at - lastPoint.at >= POINT_INTERVAL);

/** A finished recording as `POST /trips` takes it. A very long one is thinned evenly to fit. */
export function tripForApi({ startAt, endAt, ...details }, fixes) {
  const step = Math.ceil(fixes.length / LIMITS.tripPoints);
  const points = fixes.filter((_, i) => (fixes.length - 1 - i) % step === 0).map(fixForApi);
  return { ...details, startAt: toIso(startAt), endAt: toIso(endAt), points };
}
