import { journeyWatchers, memberName } from '@tracker/shared';
import { formatDay, formatTimeZone, formatWeekdays, ownTimeZone } from './time';

export const namesOf = ({ members }, userIds) =>
  members
    .filter(({ userId }) => userIds.includes(userId))
    .map(memberName)
    .join(', ') || 'nobody';

const inZone = (timeZone) =>
  timeZone === ownTimeZone() ? '' : `, ${formatTimeZone(timeZone)} time`;

export const describeNight = ({ from, to, timeZone }) =>
  `Leaving from ${from} to ${to}${inZone(timeZone)} is urgent`;

export const formatSkip = ({ from, to }) =>
  from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;

/** The terms of an expected arrival, a line each. Skips that ended before `today` are left out. */
export function describeExpectedArrival(arrival, group, today) {
  const skips = arrival.skips.filter(({ to }) => to >= today);
  return [
    `${formatWeekdays(arrival.weekdays)}${inZone(arrival.timeZone)}${arrival.isDropOff ? ' · drop-off' : ''}`,
    `Tells ${namesOf(group, journeyWatchers(arrival, group))}`,
    skips.length > 0 && `Skips: ${skips.map(formatSkip).join('; ')}`,
  ]
    .filter(Boolean)
    .join('\n');
}
