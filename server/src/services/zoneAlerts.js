import { MINUTE } from '@tracker/shared';
import { groupBy } from '../collections.js';
import { clockFor } from '../views/clock.js';
import { memberName } from '../views/groups.js';

const LATE_AFTER = 5 * MINUTE;
const VERBS = { enter: 'entered', exit: 'left', arrived: 'arrived at' };
const zoneList = new Intl.ListFormat('en');

/** One alert for each watcher of each crossing. Nobody is told about themselves. */
export function zoneAlertDrafts(crossings, now) {
  const told = crossings.flatMap((crossing) =>
    crossing.zone.alertUserIds
      .filter((id) => id !== crossing.member.userId)
      .map((watcherId) => ({ ...crossing, watcherId })),
  );
  // A member first seen outside several zones is one piece of news.
  const together = groupBy(told, (item) =>
    item.event.certainty === 'firstSeen' ? `${item.watcherId} ${item.member.userId}` : item,
  );

  return [...together.values()].map((items) => {
    const [{ watcherId, zone, member, event }] = items;
    const place = zoneList.format(items.map((item) => item.zone.name));
    return {
      userId: watcherId,
      type: event.kind === 'arrived' ? 'arrival' : 'zone',
      kind: event.kind,
      at: event.at,
      about: { groupId: zone.groupId, zoneId: zone.id, userId: member.userId },
      isUrgent: event.kind === 'arrived',
      wordFor: (watcher) =>
        wordCrossing(event, memberName(member), place, clockFor(watcher, now), now),
    };
  });
}

function wordCrossing({ kind, certainty, at, after }, name, place, clock, now) {
  const lateNote =
    now - at > LATE_AFTER ? ` This came late: the phone reported it at ${clock(now)}.` : '';
  if (certainty === 'firstSeen') {
    return {
      title: `${name} is outside ${place}`,
      body: `First seen there at ${clock(at)}.${lateNote}`,
    };
  }
  if (certainty === 'lastSeen') {
    return {
      title: `${name} was last seen at ${place}`,
      body: `At ${clock(at)}. Phones often go quiet on parking.${lateNote}`,
    };
  }
  const when = after ? `Between ${clock(after)} and ${clock(at)}.` : `At ${clock(at)}.`;
  return { title: `${name} ${VERBS[kind]} ${place}`, body: when + lateNote };
}
