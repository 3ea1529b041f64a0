import { distanceToZoneM, formatDistance } from '@tracker/shared';
import { formatAge, formatRecent } from './time';

/** `name` is null for the reader's own journey, and `place` for a check-in by time alone. */
export function journeyTitle({ state, leftAt, expectedArrivalId }, name, place) {
  const [who, is, has] = name ? [name, 'is', 'has'] : ['You', 'are', 'have'];
  if (state === 'arrived') return `${who} arrived at ${place}`;
  if (leftAt) return `${who} stopped at ${place} and left`;
  if (!place) {
    const status = {
      underWay: 'will check in',
      asked: `${is} due to check in`,
      late: `${has} not checked in`,
    };
    return `${who} ${status[state]}`;
  }
  const status = {
    underWay: expectedArrivalId ? 'expected at' : 'on the way to',
    asked: 'due at',
    late: 'late to',
  };
  return `${who} ${is} ${status[state]} ${place}`;
}

/** How far a pin is from a destination. Inside it, that is only where the phone was last heard. */
export function describeWayLeft(destination, pin, units, now) {
  const metres = distanceToZoneM(destination, pin);
  const age = formatAge(pin.at, now);
  return metres === 0
    ? `last heard there ${age}`
    : `${formatDistance(metres / 1000, units)} to go, seen ${age}`;
}

export function journeyDetail(journey, { destination, pin, units, now }) {
  const due = `By ${formatRecent(journey.expectBy)}`;
  if (journey.state === 'arrived')
    return journey.arrivedAt ? `At ${formatRecent(journey.arrivedAt)}` : 'There already';
  if (!destination) return due;
  return `${due} · ${pin ? describeWayLeft(destination, pin, units, now) : 'no position'}`;
}
