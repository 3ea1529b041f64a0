import { distanceM } from '../geo.js';
import { HOUR, MINUTE } from '../time.js';
import { sharingSince } from './consent.js';

export const LATE_AFTER = 10 * MINUTE;
// After an outage, phones need a moment to deliver the pings that they queued.
const SETTLING_TIME = 2 * MINUTE;
// A phone that died at school yesterday does not show that anyone is there today.
const PRESENCE_COUNTS_FOR = 12 * HOUR;

export const LONGEST_JOURNEY = 24 * HOUR;
/** An expected arrival becomes a journey this long before its time. */
export const EXPECTED_JOURNEY_TIME = 30 * MINUTE;
export const OPEN_JOURNEY_STATES = ['underWay', 'asked', 'late'];

/** Whether a member is inside by recent word: none from before a pause, and none since contradicted. */
export function isKnownInside({ presence, lastSeenAt, consent }, zoneId, now) {
  const { side, leaving } = presence[zoneId] ?? {};
  const since = Math.max(sharingSince(consent) ?? Infinity, now - PRESENCE_COUNTS_FOR);
  return side === 'inside' && !leaving && lastSeenAt >= since;
}

/**
 * Lets time pass for an open journey. Gives its next `state`, the alerts due (`check` for the
 * traveller, `late` for the watchers), and when to look again, or null.
 */
export function reviewJourney(journey, { member, serverStartedAt }, now) {
  const { state, zoneId, expectBy, createdAt } = journey;
  if (state === 'late') return { state, alerts: [], reviewAt: null };
  if (now < expectBy) return { state, alerts: [], reviewAt: expectBy };
  if (isKnownInside(member, zoneId, now)) return { state: 'arrived', alerts: [], reviewAt: null };

  const alerts = state === 'underWay' ? ['check'] : [];
  const lateAt = Math.max(
    expectBy + LATE_AFTER,
    createdAt < serverStartedAt ? serverStartedAt + SETTLING_TIME : 0,
  );
  // Someone just seen rolling in is about to be called arrived.
  const waitUntil = Math.max(
    lateAt,
    Math.min(member.presence[zoneId]?.arrivalDueAt ?? 0, lateAt + SETTLING_TIME),
  );
  return now < waitUntil
    ? { state: 'asked', alerts, reviewAt: waitUntil }
    : { state: 'late', alerts: [...alerts, 'late'], reviewAt: null };
}

/** The straight line from a position to a zone's edge, in metres. */
export const distanceToZoneM = (zone, position) =>
  Math.max(0, distanceM(zone, position) - zone.radiusM);

/** How much of the way is behind, from 0 to 1. */
export const journeyProgress = ({ startDistanceM }, remainingM) =>
  startDistanceM > 0 ? Math.max(0, 1 - remainingM / startDistanceM) : 0;
