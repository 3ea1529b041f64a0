import { distanceM } from '../geo.js';
import { MINUTE, SECOND } from '../time.js';

const STOPPED_UP_TO_MPS = 3;
// Android reports a speed of exactly 0 when it does not know, even on the move.
const UNKNOWN_SPEED_DWELL = 45 * SECOND;
// iPhones often fall silent on parking while their last fix still shows speed.
const SILENCE_IS_ARRIVAL = 2 * MINUTE;
// The still cadence is 15 minutes, but a phone on the move pings every minute.
const GAP = 20 * MINUTE;

/** `inside`, `outside`, or `unsure` when the fix is too vague to say. */
export function sideOfZone(zone, ping) {
  const distance = distanceM(zone, ping);
  if (distance > zone.radiusM + ping.accuracy) return 'outside';
  return distance <= zone.radiusM && ping.accuracy <= zone.radiusM ? 'inside' : 'unsure';
}

/**
 * A member's presence in a zone. `side` is `unknown`, `outside`, `inside`, or `passing` while
 * inside a destination without having stopped. A new zone starts from the member's known position.
 */
export function newPresence(zone, knownPing) {
  const side = knownPing ? sideOfZone(zone, knownPing) : 'unsure';
  return { side: side === 'unsure' ? 'unknown' : side, at: knownPing?.at ?? null };
}

/** Gives the next presence and the events (`enter`, `exit`, `arrived`) that the ping causes. */
export function applyPingToZone(presence, zone, ping, receivedAt) {
  if (presence.at != null && ping.at <= presence.at) return { presence, events: [] };

  if (presence.side === 'passing' && ping.at - presence.at >= SILENCE_IS_ARRIVAL) {
    const arrival = arriveInSilence(presence);
    const next = applyPingToZone(arrival.presence, zone, ping, receivedAt);
    return { presence: next.presence, events: [...arrival.events, ...next.events] };
  }

  // After a gap, all that is known is that it happened between two pings.
  const moment = {
    at: ping.at,
    after: presence.at != null && ping.at - presence.at > GAP ? presence.at : null,
  };
  const side = sideOfZone(zone, ping);
  if (side === 'outside') return whenOutside(presence, moment);
  if (side === 'inside') return whenInside(presence, zone, ping, moment, receivedAt);

  const { leaving: _interrupted, ...kept } = presence;
  const waiting = kept.side === 'passing' && { arrivalDueAt: receivedAt + SILENCE_IS_ARRIVAL };
  return { presence: { ...kept, ...waiting, at: ping.at }, events: [] };
}

function whenOutside(presence, moment) {
  const outside = { side: 'outside', at: moment.at };
  if (presence.side === 'outside' || presence.side === 'passing')
    return { presence: outside, events: [] };
  if (!presence.leaving)
    return { presence: { ...presence, at: moment.at, leaving: moment }, events: [] };
  const certainty = presence.side === 'unknown' ? 'firstSeen' : 'seen';
  return { presence: outside, events: [{ kind: 'exit', certainty, ...presence.leaving }] };
}

function whenInside(presence, zone, ping, moment, receivedAt) {
  const inside = { side: 'inside', at: ping.at };
  if (presence.side === 'inside' || presence.side === 'unknown')
    return { presence: inside, events: [] };
  if (!zone.isDestination)
    return { presence: inside, events: [{ kind: 'enter', certainty: 'seen', ...moment }] };

  const entered = presence.entered ?? moment;
  const hasStopped =
    ping.speed === 0
      ? ping.at - entered.at >= UNKNOWN_SPEED_DWELL
      : ping.speed == null || ping.speed <= STOPPED_UP_TO_MPS;
  if (hasStopped) {
    const when = ping.speed === 0 ? entered : moment;
    return { presence: inside, events: [{ kind: 'arrived', certainty: 'seen', ...when }] };
  }
  const arrivalDueAt = receivedAt + SILENCE_IS_ARRIVAL;
  return {
    presence: { side: 'passing', at: ping.at, insideAt: ping.at, entered, arrivalDueAt },
    events: [],
  };
}

/** Lets time pass with no ping. Call it at `presence.arrivalDueAt`. */
export function applySilenceToZone(presence, now) {
  const isDue = presence.side === 'passing' && now >= presence.arrivalDueAt;
  return isDue ? arriveInSilence(presence) : { presence, events: [] };
}

/** Silence that comes from a pause is no sign of having arrived. */
export const presenceAfterPause = ({ side, at }) => ({
  side: side === 'passing' ? 'outside' : side,
  at,
});

function arriveInSilence({ at, insideAt }) {
  return {
    presence: { side: 'inside', at },
    events: [{ kind: 'arrived', certainty: 'lastSeen', at: insideAt, after: null }],
  };
}
