import { distinct, isWaiting, journeyWatchers } from '@tracker/shared';
import { memberIds } from '../family/groupAccess.js';
import { wordJourneyNews } from './journeyWords.js';

// For each piece of news: the alert's `kind` if that differs, who it goes `to` if not the
// watchers, and when a twin journey `covers` it, so that nobody hears the same thing twice.
const NEWS = {
  check: { to: 'traveller', covers: ({ state }) => state === 'asked' || state === 'late' },
  leftEarly: { kind: 'check', to: 'traveller' },
  late: { covers: ({ state }) => state === 'late' },
  unconfirmed: { covers: isWaiting },
  sharingStopped: {},
  lowBattery: {},
  checkedIn: { kind: 'arrived', isEnding: true },
  postponed: { isEnding: true },
  tooEarly: { kind: 'postponed', isEnding: true },
  cancelled: { isEnding: true },
  withdrawn: { kind: 'cancelled', isEnding: true, covers: isWaiting },
  zoneDeleted: { kind: 'cancelled', to: 'both', isEnding: true },
  groupEnded: { kind: 'cancelled', to: 'both', isEnding: true },
  leftGroup: { kind: 'cancelled', isEnding: true },
  accountDeleted: { kind: 'cancelled', isEnding: true, isNameless: true },
  lapsed: { isEnding: true, covers: isWaiting },
};

/** A journey's watchers, with those who were told that it was late. */
export const audienceOf = (journey, circle) =>
  distinct([
    ...journeyWatchers(journey, circle),
    ...journey.worriedIds.filter((id) => memberIds(circle).includes(id)),
  ]);

export function journeyTidings(scene, news) {
  const { circle, member, now } = scene;
  const said = new Set();
  const isFirstTime = (...parts) => !said.has(parts.join()) && said.add(parts.join());

  // Of twins only the first is heard, and that must be one whose worry it ends.
  const worriedFirst = [...news].sort(
    (a, b) => (b.journey.lateAt != null) - (a.journey.lateAt != null),
  );
  return worriedFirst.map(({ kind: name, journey, twins }) => {
    const { kind = name, to, covers, isEnding, isNameless } = NEWS[name];
    const recipientsOf = (each) => [
      ...(to === 'traveller' ? [] : audienceOf(each, circle)),
      ...(to ? [member.userId] : []),
    ];
    const coveredIds = twins
      .filter((twin) => covers?.(twin) && twin.expectBy >= journey.createdAt)
      .flatMap(recipientsOf);
    const endsWorry = Boolean(isEnding) && journey.lateAt != null;

    return {
      travellerId: member.userId,
      userIds: recipientsOf(journey).filter(
        (userId) => !coveredIds.includes(userId) && isFirstTime(userId, kind, journey.zoneId),
      ),
      contactIds: to === 'traveller' ? [] : journey.contactIds,
      draft: {
        type: 'arrival',
        kind,
        at: now,
        about: {
          groupId: journey.groupId,
          zoneId: journey.zoneId,
          journeyId: journey.id,
          ...(!isNameless && { userId: member.userId }),
          ...(endsWorry && { isEnding: true }),
        },
        wordFor: (reader) => wordJourneyNews(name, { ...scene, journey, reader }),
      },
    };
  });
}
