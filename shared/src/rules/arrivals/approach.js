import { AGREEING_TIME } from '../location/doubt.js';
import { TRAVELLING_FROM_MPS } from '../location/motion.js';
import { SECOND } from '../time.js';
import { isAtRoadSpeed } from './stays.js';

// `entering` is a member who has been heard inside a zone, and has not yet entered or arrived:
//   at, after   their first ping inside, and the one before if a gap lay between
//   heardAt     their newest ping inside
//   isBelieved  one of the pings was beyond doubt, or they have agreed for long enough
//   slowed      `{at, after}` of the first ping since they last travelled
//   halted      the same, of the first ping on the spot where they stand
//   silence     how long a silence would mean that they parked, or null if none would
//   silentAt    when that will have passed, by the server's clock

/** A red light, a queue or a level crossing. */
export const LONGEST_ROAD_HALT = 90 * SECOND;
// Rolling up to a light and away from it looks like part of the halt.
const ROLLING_MPS = 5;
const WALKING_IN_TIME = 30 * SECOND;

export function approachAfterPing(entering, sighting, receivedAt) {
  const { at, after, isMarked, isJump, isVague, isParked } = sighting;
  const first = entering ?? { at, after };
  const isBelieved =
    first.isBelieved ||
    !(isMarked || isJump || (isVague && !isParked)) ||
    at - first.at >= AGREEING_TIME;
  // Ground covered since the ping before says nothing of the speed now.
  const isRolling = sighting.speed >= TRAVELLING_FROM_MPS && !isParked;
  const slowed = (!sighting.isTravelling && first.slowed) || { at, after };
  const halted = (!sighting.hasMoved && first.halted) || { at, after };
  const mayPark = isBelieved && !isAtRoadSpeed(sighting) && !sighting.isDying;
  const silence = mayPark ? sighting.silence : null;
  return {
    at: first.at,
    after: first.after,
    heardAt: at,
    isBelieved,
    slowed: isRolling ? null : slowed,
    halted: isRolling ? null : halted,
    silence,
    silentAt: silence && receivedAt + silence,
  };
}

/** When the member stopped for good, and not just for the traffic. Null if they have not. */
export function stopOf({ isBelieved, slowed, halted }, { at, isParked, isOnFoot, spotRadiusM }) {
  if (!isBelieved || !slowed) return null;
  const longestHalt = LONGEST_ROAD_HALT + (spotRadiusM * SECOND) / ROLLING_MPS;
  if (isParked || at - halted.at >= longestHalt) return halted;
  return isOnFoot && at - slowed.at >= WALKING_IN_TIME ? slowed : null;
}

/** Whether a ping shows that the silence before it was spent where the phone was last heard. */
export const wasSilentStay = ({ silence, heardAt }, { previousAt, stoodUntil }) =>
  silence != null && previousAt != null && stoodUntil - heardAt >= silence;
