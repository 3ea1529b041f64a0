import { distanceM } from '../geo.js';
import { MINUTE, SECOND } from '../time.js';
import { isUsableFix } from './fixes.js';
import { sideOfZone } from './zones.js';

export const FOLLOW_TIME = 10 * MINUTE;
const PING_INTERVAL = { followed: 5 * SECOND, moving: MINUTE, still: 15 * MINUTE };

const MOVING_FROM_MPS = 3;
const MOVED_BEYOND_M = 50;
const STOPPED_AFTER = 20 * SECOND;
// The server needs a second ping to believe an exit, and a later one to believe some arrivals.
const CONFIRM_AFTER = { outside: 15 * SECOND, inside: 45 * SECOND };

export const newCadence = () => ({
  anchor: null,
  movedAt: null,
  isMoving: false,
  sides: {},
  pingedAt: null,
  confirmAt: null,
});

/**
 * Decides whether a fix is worth a ping: on the clock, and at once on starting, stopping or
 * crossing a zone's edge. `since` is when the newest group began to be shared with.
 */
export function paceFix(previous, fix, { zones, since = 0, isFollowed = false }) {
  const stale = previous.pingedAt != null && fix.at <= previous.pingedAt;
  if (!isUsableFix(fix) || fix.at < since || stale) return { cadence: previous, isPingDue: false };

  const motion = senseMotion(previous, fix);
  const { sides, crossedTo } = senseEdges(previous.sides, zones, fix);
  const movingInterval = isFollowed ? PING_INTERVAL.followed : PING_INTERVAL.moving;
  const isConfirming = previous.confirmAt != null && fix.at >= previous.confirmAt;
  const isPingDue =
    previous.pingedAt == null ||
    previous.pingedAt < since ||
    motion.isMoving !== previous.isMoving ||
    crossedTo != null ||
    isConfirming ||
    fix.at - previous.pingedAt >= (motion.isMoving ? movingInterval : PING_INTERVAL.still);

  const pendingConfirmAt = isConfirming ? null : previous.confirmAt;
  return {
    cadence: {
      ...motion,
      sides,
      pingedAt: isPingDue ? fix.at : previous.pingedAt,
      confirmAt: crossedTo ? fix.at + CONFIRM_AFTER[crossedTo] : pendingConfirmAt,
    },
    isPingDue,
  };
}

function senseMotion({ anchor, movedAt }, fix) {
  const here = { lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy };
  const hasMoved =
    fix.speed > MOVING_FROM_MPS ||
    (anchor != null &&
      distanceM(anchor, fix) > Math.max(MOVED_BEYOND_M, anchor.accuracy + fix.accuracy));
  if (hasMoved) return { anchor: here, movedAt: fix.at, isMoving: true };
  return {
    anchor: anchor == null || fix.accuracy < anchor.accuracy / 2 ? here : anchor,
    movedAt,
    isMoving: movedAt != null && fix.at - movedAt < STOPPED_AFTER,
  };
}

function senseEdges(previousSides, zones, fix) {
  const sides = {};
  let crossedTo = null;
  for (const zone of zones) {
    const side = sideOfZone(zone, fix);
    const was = previousSides[zone.id];
    sides[zone.id] = side === 'unsure' ? was : side;
    if (was && sides[zone.id] !== was && crossedTo !== 'outside') crossedTo = side;
  }
  return { sides, crossedTo };
}
