import moment from 'moment-timezone';

/** Spells instants in a user's time zone: "17:45", or "Tue, Jan 5, 17:45" on another day than `now`. */
export function clockFor({ timeZone }, now) {
  const isKnown = Boolean(timeZone && moment.tz.zone(timeZone));
  const local = (at) => moment.tz(at, isKnown ? timeZone : 'UTC');
  return (at) => {
    const day = local(at).isSame(local(now), 'day') ? '' : 'ddd, MMM D, ';
    return local(at).format(`${day}HH:mm`) + (isKnown ? '' : ' UTC');
  };
}
