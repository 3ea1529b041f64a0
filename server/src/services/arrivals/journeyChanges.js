import {
  destinationOf,
  distanceToZoneM,
  isWaiting,
  MINUTE,
  newPresence,
  newProgress,
  presenceOnTheWay,
} from '@tracker/shared';
import { changeJourney, closeWatches, twinsOf, watchOf, whereaboutsOf } from './memberWatch.js';

// What can be done to a member's journeys, by them or by an organizer. Each works on a watch.

const BLANK = {
  zoneId: null,
  place: null,
  expectedArrivalId: null,
  scheduledFor: null,
  isDropOff: false,
  alertUserIds: null,
  contactIds: [],
  worriedIds: [],
  warnings: [],
};

export function beginJourney(watch, terms, now) {
  const { circle, member } = watch;
  const { groupId, userId } = member;
  const journey = { ...BLANK, groupId, userId, createdAt: now, timedAt: now, ...terms };
  const destination = destinationOf(journey, circle.zones);
  const known = member.lastPing && member.track.trust.trusted;
  if (destination) {
    const presence = member.presence[destination.id] ?? newPresence(destination, known);
    member.presence[destination.id] = presenceOnTheWay(presence);
  }
  const begun = {
    ...newProgress(journey, whereaboutsOf(watch, journey), now),
    ...journey,
    startDistanceM: destination && known && distanceToZoneM(destination, known),
  };
  changeJourney(watch, begun);
  return begun;
}

// Watchers who were told to worry, or who set the time themselves, must hear of any change.
const isAwaited = ({ lateAt, expectedArrivalId }) => lateAt != null || expectedArrivalId != null;

export function postpone(watch, journey, { expectBy, timedAt }) {
  const changed = { ...journey, state: 'underWay', expectBy, timedAt, reopenedAt: null };
  // Times are told to the minute, so a smaller change is no news to anyone who is not yet worried.
  const isNews = journey.lateAt != null || Math.abs(expectBy - journey.expectBy) >= MINUTE;
  changeJourney(watch, changed, isAwaited(journey) && isNews && 'postponed');
}

/** Time that is added for a place holds for every journey there. */
export function postponeTwins(watch, journey) {
  for (const twin of twinsOf(watch, journey).filter(isWaiting))
    if (twin.expectBy < journey.expectBy) postpone(watch, twin, journey);
}

export function callOff(watch, journey) {
  const isTold = isAwaited(journey) || journey.contactIds.length > 0;
  if (isWaiting(journey))
    changeJourney(watch, { ...journey, state: 'cancelled' }, isTold && 'cancelled');
  else changeJourney(watch, { ...journey, state: 'arrived' });
}

/** Ends the circle's journeys that `isDoomed` picks, and says why to those who count on them. */
export function abandonJourneys(tx, circle, isDoomed, news) {
  const watches = circle.members.map((member) => watchOf(circle, member));
  for (const watch of watches) {
    for (const journey of watch.journeys.filter(isDoomed))
      changeJourney(watch, { ...journey, state: 'withdrawn' }, isWaiting(journey) && news(journey));
  }
  return closeWatches(tx, watches);
}
