import { MINUTE } from '@tracker/shared';
import moment from 'moment';

const UNKNOWN_DISTANCE_MINUTES = 30;

// As the crow flies, town driving makes about 30 km/h and the open road 70. Parking takes time too.
function guessMinutes(distanceKm) {
  const driving = 2 * Math.min(distanceKm, 15) + (Math.max(0, distanceKm - 15) * 60) / 70;
  return Math.min(23 * 60, 5 * Math.ceil((driving + 8) / 5));
}

/** `when` is a number of minutes, the next time that the clock shows `HH:mm`, or null to guess. */
export function dueTime(when, distanceKm, now) {
  if (typeof when !== 'string')
    return (
      now +
      MINUTE * (when ?? (distanceKm > 0 ? guessMinutes(distanceKm) : UNKNOWN_DISTANCE_MINUTES))
    );
  const [hour, minute] = when.split(':').map(Number);
  const today = moment(now).startOf('day').set({ hour, minute });
  return (today > now ? today : today.add(1, 'day')).valueOf();
}
