import { byTime, inPresentGpsEra, MINUTE } from '@tracker/shared';
import { contentId } from '../secrets.js';

// One wild date must not push the rest far into the past.
const LONGEST_SPACING = 15 * MINUTE;

/** A request's pings, none of them in the future. `sentAt` is the time that each came with. */
export function readPings({ session, items }, now) {
  const pings = items.map(({ value }) => toPing(value, session.userId, now));
  const early = pings.filter(({ at }) => at > now).sort(byTime);
  // The newest is taken to be from now, and the others keep their distance from it.
  for (let i = early.length - 1; i >= 0; i--) {
    const next = early[i + 1];
    early[i].at = next ? next.at - Math.min(next.sentAt - early[i].sentAt, LONGEST_SPACING) : now;
  }
  return pings;
}

function toPing(sent, userId, now) {
  const at = inPresentGpsEra(sent.at, now);
  return {
    id: sent.id ?? contentId(sent),
    userId,
    lat: sent.lat,
    lng: sent.lng,
    accuracy: sent.accuracy,
    at,
    sentAt: at,
    speed: sent.speed ?? null,
    battery: sent.battery ?? null,
    vehicleId: sent.vehicleId ?? null,
    isParked: sent.isParked ?? false,
    isDoubtful: sent.isDoubtful ?? false,
  };
}
