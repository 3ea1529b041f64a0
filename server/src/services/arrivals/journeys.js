import { randomUUID } from 'node:crypto';
import {
  applyOwnWord,
  destinationOf,
  distanceM,
  isOpenJourney,
  isPaused,
  isWaiting,
  LONGEST_JOURNEY,
  POINT_RADIUS_M,
  spellSpan,
} from '@tracker/shared';
import { findContactsOf } from '../../models/contacts.js';
import { lockGroupsOf } from '../../models/groups.js';
import { findJourney, findWatchedJourneysOf } from '../../models/journeys.js';
import { findZone } from '../../models/zones.js';
import { invalid, notFound, repeatOf } from '../../refusals.js';
import { journeyView } from '../../views/journeys.js';
import { lockCircle, lockCircleIfMember } from '../family/groupAccess.js';
import { beginJourney, callOff, postpone, postponeTwins } from './journeyChanges.js';
import { changeJourney, closeWatches, stepPresence, twinsOf, watchOf } from './memberWatch.js';

const UNNAMED_PLACE = 'the place on the map';

const hasPlace = ({ zoneId, place }) => Boolean(zoneId || place);

const findOpenJourneysOf = async (db, userId) =>
  (await findWatchedJourneysOf(db, [userId])).filter(isOpenJourney);

export const listJourneys = async (db, userId) =>
  (await findOpenJourneysOf(db, userId)).map(journeyView);

function checkTime(expectBy, now) {
  if (expectBy <= now) throw invalid('That time has already passed.', 'expectBy');
  if (expectBy > now + LONGEST_JOURNEY)
    throw invalid(`Pick a time within the next ${spellSpan(LONGEST_JOURNEY)}.`, 'expectBy');
}

async function checkContacts(db, userId, contactIds) {
  const contacts = contactIds.length > 0 ? await findContactsOf(db, userId) : [];
  for (const contactId of contactIds) {
    const contact = contacts.find(({ id }) => id === contactId);
    if (!contact) throw notFound('contact', 'contactIds');
    if (!contact.email) throw invalid(`${contact.name} has no e-mail address.`, 'contactIds');
  }
}

/** The circle that is to watch, and where the journey ends: a zone, a point, or neither. */
async function lockDestination({ db }, userId, { zoneId, groupId, lat, lng, placeName }) {
  if (!zoneId) {
    const place = lat == null ? null : { lat, lng, name: placeName ?? UNNAMED_PLACE };
    return { circle: await lockCircle(db, groupId, userId), zoneId: null, place };
  }
  const zone = await findZone(db, zoneId);
  const circle = zone && (await lockCircleIfMember(db, zone.groupId, userId));
  if (!circle) throw notFound('zone', 'zoneId');
  if (!zone.isDestination) throw invalid(`${zone.name} is not marked as a destination.`, 'zoneId');
  return { circle, zoneId, place: null };
}

/** "On my way". It replaces the user's earlier journey, and a check-in replaces their earlier check-in. */
export async function startJourney(tx, userId, { id = randomUUID(), expectBy, ...given }) {
  await lockGroupsOf(tx.db, [userId]);
  const existing = repeatOf(await findJourney(tx.db, id), { userId });
  if (existing) return journeyView(existing);

  const { contactIds = [] } = given;
  const { circle, zoneId, place } = await lockDestination(tx, userId, given);
  if (!zoneId && circle.members.length + contactIds.length === 1)
    throw invalid(
      'Nobody would be told. Invite someone to the group, or pick a contact to e-mail.',
    );
  if (hasPlace({ zoneId, place }) && isPaused(circle.me.consent))
    throw invalid('Resume sharing with this group first, or nobody will see you arrive.');
  checkTime(expectBy, tx.now);
  await checkContacts(tx.db, userId, contactIds);

  const watch = watchOf(circle, circle.me);
  const terms = { id, zoneId, place, expectBy, contactIds };
  const journey = beginJourney(watch, terms, tx.now);
  for (const earlier of await findWatchedJourneysOf(tx.db, [userId]))
    if (!earlier.expectedArrivalId && hasPlace(earlier) === hasPlace(journey))
      await replace(tx, watch, earlier, journey);
  postponeTwins(watch, journey);
  return closeWith(tx, watch, id);
}

async function replace(tx, watch, earlier, journey) {
  if (earlier.groupId !== journey.groupId) return actOn(tx, earlier, callOff);
  const isSamePlace =
    earlier.zoneId === journey.zoneId &&
    (!journey.place || distanceM(earlier.place, journey.place) <= POINT_RADIUS_M);
  if (!isWaiting(earlier) || !isSamePlace) return callOff(watch, earlier);

  // To its watchers it is the same journey with more time, and a worry about it still needs an end.
  const { lateAt, worriedIds } = earlier;
  const contactIds = [...journey.contactIds, ...(lateAt ? earlier.contactIds : [])];
  changeJourney(watch, { ...earlier, state: 'cancelled' });
  return postpone(watch, { ...journey, lateAt, worriedIds, contactIds }, journey);
}

async function closeWith(tx, watch, id) {
  await closeWatches(tx, [watch]);
  return journeyView(watch.journeys.find((journey) => journey.id === id));
}

async function actOn(tx, journey, act) {
  const circle = await lockCircle(tx.db, journey.groupId, journey.userId);
  const watch = watchOf(circle, circle.me);
  act(watch, journey);
  return closeWith(tx, watch, journey.id);
}

// With no id, it is the user's newest open journey.
async function lockOwnJourney({ db }, userId, id) {
  await lockGroupsOf(db, [userId]);
  const journey = id ? await findJourney(db, id) : (await findOpenJourneysOf(db, userId)).at(-1);
  if (journey?.userId !== userId) throw notFound('journey');
  return journey;
}

const withOpenTwins = (watch, journey) => [
  journey,
  ...twinsOf(watch, journey).filter(isOpenJourney),
];

export async function postponeJourney(tx, userId, id, { expectBy }) {
  const journey = await lockOwnJourney(tx, userId, id);
  checkTime(expectBy, tx.now);
  if (!isWaiting(journey)) throw invalid('That journey is already over.');
  return actOn(tx, journey, (watch) => {
    const later = { ...journey, expectBy, timedAt: tx.now };
    postpone(watch, journey, later);
    postponeTwins(watch, later);
  });
}

export async function cancelJourney(tx, userId, id) {
  const journey = await lockOwnJourney(tx, userId, id);
  if (!isOpenJourney(journey)) return journeyView(journey);
  return actOn(tx, journey, (watch) => {
    for (const each of withOpenTwins(watch, journey)) callOff(watch, each);
  });
}

/** "I'm here", or for a check-in "I'm OK". The traveller's word ends it, wherever their phone is. */
export async function checkIn(tx, userId, id) {
  const journey = await lockOwnJourney(tx, userId, id);
  if (!isOpenJourney(journey)) return journeyView(journey);
  return actOn(tx, journey, (watch) => {
    const placeId = destinationOf(journey, watch.circle.zones)?.id;
    const settle = (presence, { id: each }) =>
      each === placeId ? applyOwnWord(presence) : { presence, events: [] };
    stepPresence(watch, settle, tx.now);

    const current = watch.journeys.find((each) => each.id === journey.id);
    for (const each of withOpenTwins(watch, current))
      changeJourney(watch, { ...each, state: 'arrived' }, isWaiting(each) && 'checkedIn');
  });
}
