import { MINUTE } from '@tracker/shared';
import moment from 'moment';

export const formatAge = (at, now) =>
  now - moment(at) < MINUTE ? 'just now' : moment(at).from(now);

export const formatClock = (at) => moment(at).format('HH:mm');

export const toDay = (at) => moment(at).format('YYYY-MM-DD');

export function formatDay(day) {
  const date = moment(day);
  const other = date.isSame(moment(), 'year') ? 'ddd, MMM D' : 'MMM D, YYYY';
  return date.calendar(null, {
    sameDay: '[Today]',
    lastDay: '[Yesterday]',
    nextDay: '[Tomorrow]',
    lastWeek: other,
    nextWeek: other,
    sameElse: other,
  });
}

export const formatMoment = (at) => `${formatDay(at)}, ${formatClock(at)}`;

export const formatMinutes = (minutes) =>
  minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function formatWeekdays(weekdays) {
  const runs = { 12345: 'Mon to Fri', 1234567: 'Every day' };
  return runs[weekdays.join('')] ?? weekdays.map((day) => WEEKDAYS[day - 1]).join(', ');
}

/** The time of day, with its date unless that is today. */
export const formatRecent = (at) =>
  moment(at).format(moment().isSame(at, 'day') ? 'HH:mm' : 'MMM D, HH:mm');

export const ownTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "New York (America)" */
export function formatTimeZone(name) {
  const parts = name.replace(/_/g, ' ').split('/');
  return parts.length > 1 ? `${parts.at(-1)} (${parts[0]})` : name;
}
