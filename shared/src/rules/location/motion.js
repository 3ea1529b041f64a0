import { distanceM } from '../geo.js';
import { SECOND } from '../time.js';

// Faster than anyone walks.
export const TRAVELLING_FROM_MPS = 2.5;
const SMALLEST_SPOT_M = 50;

export const newMotion = () => ({ anchor: null, movedAt: null, travelledAt: null });

/** Two fixes this close may be of a phone that has not moved. */
export const spotRadiusM = (a, b) => Math.max(SMALLEST_SPOT_M, a.accuracy + b.accuracy);

/** Metres a second in a straight line from one fix to a later one. */
export const paceBetween = (a, b) => (distanceM(a, b) * SECOND) / Math.max(1, b.at - a.at);

/**
 * The one rule for motion, which pings, arrivals and trips share. `anchor` is the spot where the
 * phone is. `movedAt` is when it last left a spot, and `travelledAt` when it last did so on wheels.
 */
export function senseMotion({ anchor, movedAt, travelledAt }, fix) {
  const here = { lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy, at: fix.at };
  const hasLeftSpot = anchor != null && distanceM(anchor, fix) > spotRadiusM(anchor, fix);
  // Android's speed is 0 when unknown, so the ground covered counts too.
  const speed = Math.max(fix.speed ?? 0, hasLeftSpot ? paceBetween(anchor, fix) : 0);
  if (speed >= TRAVELLING_FROM_MPS) return { anchor: here, movedAt: fix.at, travelledAt: fix.at };
  if (hasLeftSpot) return { anchor: here, movedAt: fix.at, travelledAt };
  const isSharper = anchor == null || fix.accuracy < anchor.accuracy / 2;
  return { anchor: isSharper ? here : anchor, movedAt, travelledAt };
}
