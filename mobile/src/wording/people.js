import { formatPhoneBattery, MINUTE } from '@tracker/shared';
import { formatAge, formatMoment } from './time';

// A still phone pings every 15 minutes, so a little more than that is a missed ping.
const STALE_AFTER = 20 * MINUTE;

const LOWERED = {
  whileUsing: 'Location permission is lowered to "While Using"',
  off: 'Location permission is off',
  signedOut: 'Signed out on the phone that shared',
};

export const capitalized = (words) => words[0].toUpperCase() + words.slice(1);

export const isStale = (pin, now) => now - Date.parse(pin.at) > STALE_AFTER;

export const formatAccuracy = (metres, units) =>
  units === 'mi' ? `${Math.round(metres / 0.3048)} ft` : `${Math.round(metres)} m`;

/** A pin's age, or why it cannot be believed. */
export function pinStatus(member, pin, now) {
  const lastSeenAt = pin?.at ?? member.lastSeenAt;
  const lastSeen = lastSeenAt ? ` · last seen ${formatAge(lastSeenAt, now)}` : '';
  if (member.sharing === 'paused') return { text: `Sharing paused${lastSeen}`, tone: 'neutral' };
  if (LOWERED[member.locationAccess])
    return {
      text: LOWERED[member.locationAccess] + lastSeen,
      tone: 'warning',
    };
  if (!pin) return { text: 'No position yet', tone: 'neutral' };
  if (isStale(pin, now))
    return {
      text: `Not heard from since ${formatMoment(pin.at)}`,
      tone: 'warning',
    };
  return { text: `Updated ${formatAge(pin.at, now)}`, tone: 'good' };
}

export function pinDetails(member, pin, units) {
  const roughly = member.locationAccess === 'approximate' ? 'approximate, ' : '';
  return [
    pin.vehicleName && !pin.isParked && `In ${pin.vehicleName}`,
    `${roughly}±${formatAccuracy(pin.accuracy, units)}`,
    pin.battery != null && `phone ${formatPhoneBattery(pin.battery)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
