import { isRealPlace } from '../geo.js';
import { toIso } from '../time.js';

// A fix is `{lat, lng, at, accuracy, speed}`, in metres and metres a second, with null for unknown.

/** Android reports an unknown accuracy as 0 and iOS as a negative number. */
export const isUsableFix = (fix) => isRealPlace(fix) && fix.accuracy > 0;

/** A fix as the API takes it, in a ping or in a trip. */
export const fixForApi = ({ lat, lng, at, accuracy, speed }) => ({
  lat,
  lng,
  at: toIso(at),
  ...(accuracy != null && { accuracy: Math.ceil(accuracy * 10) / 10 }),
  ...(speed != null && speed >= 0 && { speed: Math.round(speed * 100) / 100 }),
});
