// Not in the package's index: the table of time zones is large, and only the server needs it.
import moment from 'moment-timezone';

/**
 * The first time after `now` that an expected arrival falls due, by the clock on the wall in its
 * zone. A time that a clock change skips moves an hour on; one that it repeats counts the first time.
 */
export function nextOccurrence({ time, weekdays, timeZone, skip }, now) {
  const date = moment.utc(moment.tz(now, timeZone).format('YYYY-MM-DD'));
  for (; ; date.add(1, 'day')) {
    const day = date.format('YYYY-MM-DD');
    if (skip && day >= skip.from && day <= skip.to) date.set(moment.utc(skip.to).toObject());
    else if (weekdays.includes(date.isoWeekday())) {
      const at = moment.tz(`${day} ${time}`, timeZone).valueOf();
      if (at > now) return at;
    }
  }
}

export const isKnownTimeZone = (name) => moment.tz.zone(name) != null;
