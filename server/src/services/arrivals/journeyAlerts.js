import {
  distanceToZoneM,
  formatDistance,
  formatPhoneBattery,
  isPaused,
  LATE_AFTER,
  memberName,
  spellSpan,
} from '@tracker/shared';
import moment from 'moment';
import { clockFor } from '../../localTime.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { zoneOf } from '../family/groupAccess.js';
import { watchersOf } from './zoneAlerts.js';

const NEWS = {
  check: ({ place, due }) => ({
    title: `Still on your way to ${place}?`,
    body: `You were expected by ${due}. Add time, or your group is told in ${spellSpan(LATE_AFTER)}.`,
  }),
  late: ({ name, place, due, whereabouts }) => ({
    title: `${name} has not arrived at ${place}`,
    body: `Expected by ${due}. ${whereabouts}`,
  }),
  postponed: ({ name, place, due }) => ({
    title: `${name} added time`,
    body: `Now expected at ${place} by ${due}.`,
  }),
  left: ({ name, place }) => ({
    title: `${name} left the group`,
    body: `You will not hear whether they reach ${place}.`,
  }),
  cancelled: ({ name, place }) => ({
    title: `${name} is not going to ${place}`,
    body: 'They called the journey off.',
  }),
};

/** `check` goes to the traveller, who is the circle's `me`. All other news goes to the watchers. */
export function alertAboutJourney(tx, circle, journey, kind) {
  const member = circle.me;
  const zone = zoneOf(circle, journey.zoneId);
  const recipients =
    kind === 'check' ? [member.userId] : watchersOf({ circle, zone, member, journey });
  const drafts = recipients.map((userId) => ({
    userId,
    type: 'arrival',
    kind: kind === 'left' ? 'cancelled' : kind,
    at: tx.now,
    about: { groupId: zone.groupId, zoneId: zone.id, userId: member.userId, journeyId: journey.id },
    isUrgent: kind !== 'check',
    wordFor: (user) =>
      NEWS[kind]({
        name: memberName(member),
        place: zone.name,
        due: clockFor(user, tx.now)(journey.expectBy),
        whereabouts: describeWhereabouts(member, zone, user, tx.now),
      }),
  }));
  return raiseAlerts(tx, drafts);
}

// An alert outlives a pause or a removal, so it gives a distance and leaves the position to the map.
function describeWhereabouts({ consent, lastPing }, zone, { units }, now) {
  if (isPaused(consent)) return 'Sharing is paused, so there is no position.';
  if (!lastPing) return 'Their phone has not reported a position.';
  const distance = formatDistance(distanceToZoneM(zone, lastPing) / 1000, units);
  const battery =
    lastPing.battery == null ? '' : ` Phone battery ${formatPhoneBattery(lastPing.battery)}.`;
  return `Last seen ${distance} away, ${moment(lastPing.at).from(now)}.${battery}`;
}
