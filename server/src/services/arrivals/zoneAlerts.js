import { groupBy, memberName, zoneVerb } from '@tracker/shared';
import { clockFor } from '../../localTime.js';
import { DELAY_WORTH_TELLING } from '../alerts/alerts.js';

const zoneList = new Intl.ListFormat('en');

/** Who is told of a member at a zone. Nobody is told about themselves, and no journey goes unwatched. */
export function watchersOf({ circle, zone, member, journey }) {
  const others = circle.members.filter((other) => other !== member);
  const chosen = others.filter(({ userId }) => zone.alertUserIds.includes(userId));
  const fallbacks = journey ? [others.filter(({ role }) => role === 'organizer'), others] : [];
  return ([chosen, ...fallbacks].find((watchers) => watchers.length > 0) ?? []).map(
    ({ userId }) => userId,
  );
}

/** One alert for each watcher of each crossing. */
export function zoneAlertDrafts(crossings, now) {
  const told = crossings.flatMap((crossing) =>
    watchersOf(crossing).map((watcherId) => ({ ...crossing, watcherId })),
  );
  // A member first seen outside several zones is one piece of news.
  const together = groupBy(told, (item) =>
    item.event.certainty === 'firstSeen' ? `${item.watcherId} ${item.member.userId}` : item,
  );

  return [...together.values()].map((items) => {
    const [{ watcherId, zone, member, event, journey }] = items;
    const allClear = journey?.state === 'late' ? 'All clear: ' : '';
    const place = zoneList.format(items.map((item) => item.zone.name));
    return {
      userId: watcherId,
      type: event.kind === 'arrived' ? 'arrival' : 'zone',
      kind: event.kind,
      at: event.at,
      zoneEventId: event.id,
      about: { groupId: zone.groupId, zoneId: zone.id, userId: member.userId },
      isUrgent: event.kind === 'arrived',
      wordFor(watcher) {
        const { title, body } = wordCrossing(
          event,
          memberName(member),
          place,
          clockFor(watcher, now),
          now,
        );
        return { title: allClear + title, body };
      },
    };
  });
}

function wordCrossing({ kind, certainty, at, after }, name, place, clock, now) {
  const lateNote =
    now - at > DELAY_WORTH_TELLING
      ? ` This came late: the phone reported it at ${clock(now)}.`
      : '';
  if (certainty === 'firstSeen') {
    return {
      title: `${name} is outside ${place}`,
      body: `First seen there at ${clock(at)}.${lateNote}`,
    };
  }
  if (certainty === 'lastSeen') {
    return {
      title: `${name} ${zoneVerb({ certainty })} ${place}`,
      body: `At ${clock(at)}. Phones often go quiet on parking.${lateNote}`,
    };
  }
  const when = after ? `Between ${clock(after)} and ${clock(at)}.` : `At ${clock(at)}.`;
  return { title: `${name} ${zoneVerb({ kind, certainty })} ${place}`, body: when + lateNote };
}
