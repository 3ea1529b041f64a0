import {
  isSameMoment,
  mapLink,
  memberName,
  placesAfterFix,
  SOS_SHARING_TIME,
  spellPosition,
} from '@tracker/shared';
import { findSosCall, noteSosAnswer, updateSosCall } from '../../models/sosCalls.js';
import { lockUser } from '../../models/users.js';
import { invalid, notAllowed } from '../../refusals.js';
import { toPlace } from './raising.js';
import { isItsPhone, loadReadableCall, readSos } from './reading.js';
import { alertMembers, announceSos, findMailedContacts, mailContacts } from './telling.js';

/** A call changes under its sender's lock. */
export async function lockReadableCall(tx, userId, id) {
  const call = await findSosCall(tx.db, id);
  if (call) await lockUser(tx.db, call.userId);
  return loadReadableCall(tx, userId, id);
}

const idsOf = (watchers) => watchers.map(({ userId }) => userId);

/** A newer position from the phone that raised it, or more time in which to send them. */
export async function updateSos(tx, session, id, { extend, at, ...position }) {
  const loaded = await lockReadableCall(tx, session.userId, id);
  const { call, watchers } = loaded;
  const place = toPlace(position, at ?? tx.now, tx.now);
  if (call.userId !== session.userId || (place && !(await isItsPhone(tx.db, call, session))))
    throw notAllowed('Only the phone that raised an SOS can say where it is.');
  if (call.state !== 'open') throw invalid('That SOS is over.');
  if (!extend && tx.now > call.sharingUntil)
    throw invalid('The time for sharing this position has run out. Extend it to go on.');

  // A step in the server's clock must not leave the newest place in the future.
  const known = call.places.map((each) => ({ ...each, at: Math.min(each.at, tx.now - 1) }));
  const isFirstWord = !known.some((each) => each.at > call.at || isSameMoment(each.at, call.at));
  const isNewer = place && !(place.at <= known.at(-1)?.at);
  const later = isFirstWord
    ? placesAfterFix({ at: call.at, places: known }, place)
    : [known[0], place];
  const places = isNewer ? later : known;
  await updateSosCall(tx.db, id, {
    places,
    ...(extend && { sharingUntil: tx.now + SOS_SHARING_TIME }),
  });
  if (isNewer && isFirstWord && place.at > call.at) await tellOfPosition(tx, loaded, place);
  announceSos(tx, call, idsOf(watchers));
  return readSos(tx.db, session, id);
}

// The SOS went with no position, or an old one, and contacts have no screen on which to see this.
async function tellOfPosition(tx, loaded, place) {
  const { name, styleFor } = loaded.audience;
  const news = {
    kind: 'located',
    wordFor(reader) {
      const { clock, nameOf } = styleFor(reader);
      return {
        title: `Position for ${name}'s SOS`,
        body: `Position at ${clock(place.at)}: ${spellPosition(place, nameOf)}.`,
        link: mapLink(place),
      };
    },
  };
  await alertMembers(tx, loaded, idsOf(loaded.watchers), news);
  await mailContacts(tx, loaded, await findMailedContacts(tx.db, [loaded.call]), news);
}

/** "I'm on it". */
export async function answerSos(tx, session, id) {
  const loaded = await lockReadableCall(tx, session.userId, id);
  const { call, newest, audience, watchers } = loaded;
  const helper = watchers.find(({ userId }) => userId === session.userId);
  if (!helper) throw notAllowed('That is your own SOS.');
  if (call.state === 'open' && helper.answeredAt == null) {
    await noteSosAnswer(tx.db, [id, newest.id], helper.userId, tx.now);
    const others = [call.userId, ...idsOf(watchers).filter((userId) => userId !== helper.userId)];
    await alertMembers(tx, loaded, others, {
      kind: 'answered',
      // It names the helper, so it goes with their account.
      about: { userId: helper.userId, senderId: call.userId },
      wordFor: (reader) => ({
        title: `${memberName(helper)} is on it`,
        body: `They answered ${reader.id === call.userId ? 'your' : `${audience.name}'s`} SOS.`,
      }),
    });
    announceSos(tx, call, idsOf(watchers));
  }
  return readSos(tx.db, session, id);
}
