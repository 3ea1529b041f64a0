// Not in the package's index: the table of time zones is large, and only the server needs it.
import moment from 'moment-timezone';

/**
 * The first time after `now` that an expected arrival falls due, by the clock on the wall in its
 * zone. A time that a clock change skips moves an hour on; one that it repeats counts the first time.
 */
export function nextOccurrence({ time, weekdays, timeZone, skips }, now) {
  const date = moment.utc(dayIn(timeZone, now));
  for (; ; date.add(1, 'day')) {
    const day = date.format('YYYY-MM-DD');
    const skip = skips.find(({ from, to }) => day >= from && day <= to);
    if (skip) date.set(moment.utc(skip.to).toObject());
    else if (weekdays.includes(date.isoWeekday())) {
      const at = moment.tz(`${day} ${time}`, timeZone).valueOf();
      if (at > now) return at;
    }
  }
}

export const isKnownTimeZone = (name) => moment.tz.zone(name) != null;

export const dayIn = (timeZone, at) => moment.tz(at, timeZone).format('YYYY-MM-DD');

/** Whether an instant falls in a zone's night hours, which may run past midnight. */
export function isAtNight({ from, to, timeZone }, at) {
  const time = moment.tz(at, timeZone).format('HH:mm');
  return from < to ? time >= from && time < to : time >= from || time < to;
}

/** The zones that a person may pick: one for each region that keeps its own clock. */
export const timeZoneNames = () =>
  [
    ...new Set([
      ...moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code)),
      'UTC',
    ]),
  ].sort();
