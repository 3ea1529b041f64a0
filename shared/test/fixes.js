import { SECOND, shiftBy } from '../src/index.js';

export const HOME = { id: 'home', lat: 40, lng: -75, radiusM: 100, isDestination: true };

/** A fix so many metres north of Home. */
export const at = (seconds, northM, rest) => ({
  ...shiftBy(HOME, northM, 0),
  at: seconds * SECOND,
  accuracy: 10,
  speed: null,
  ...rest,
});
