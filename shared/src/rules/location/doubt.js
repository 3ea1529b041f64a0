import { distanceM } from '../geo.js';
import { MINUTE } from '../time.js';
import { isReachable, WORST_ACCURACY_M } from './fixes.js';

/** Fixes that say the same for this long are believed, however they began. */
export const AGREEING_TIME = MINUTE;

/** `trusted` is the newest fix that was no jump. `jump` is the run of fixes since, if they were. */
export const newTrust = (trusted = null) => ({ trusted, jump: null });

export const newestFixOf = ({ trusted, jump }) => jump?.fix ?? trusted;

/**
 * Gives the next `trust`, and why to doubt the fix: `isJump` if the phone could not have got
 * there, and `isVague` if the fix is too rough to show that the phone moved.
 */
export function weighFix({ trusted, jump }, { lat, lng, accuracy, at }) {
  const fix = { lat, lng, accuracy, at };
  const goesOnFromJump =
    jump != null &&
    isReachable(jump.fix, fix) &&
    distanceM(jump.fix, fix) < distanceM(trusted, fix);
  const isJump = goesOnFromJump
    ? at - jump.since < AGREEING_TIME
    : trusted != null && !isReachable(trusted, fix);
  // A stated accuracy holds two times in three. Twice that is nearly sure.
  const isVague =
    accuracy > WORST_ACCURACY_M &&
    trusted != null &&
    distanceM(trusted, fix) < 2 * accuracy + trusted.accuracy;
  const since = goesOnFromJump ? jump.since : at;
  return { trust: isJump ? { trusted, jump: { fix, since } } : newTrust(fix), isJump, isVague };
}
